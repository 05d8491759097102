import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/design/tokens';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-4">
      <View
        className={`mb-1 h-16 w-16 items-center justify-center rounded-2xl border bg-${tone}-fill border-${tone}-border`}
      >
        <Icon name={icon} color={tone} size={32} />
      </View>
      <Text role="heading" className="text-center text-xl font-semibold">
        {title}
      </Text>
      <Text color="muted" className="max-w-[360px] text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
