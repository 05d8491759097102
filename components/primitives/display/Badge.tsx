import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/design/tokens';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View className={`rounded-full border px-2 py-0.5 bg-${tone}-fill border-${tone}-border`}>
      <Text color={tone} className="text-xs font-semibold">
        {label}
      </Text>
    </View>
  );
}
