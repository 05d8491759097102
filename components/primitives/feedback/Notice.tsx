import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/design/tokens';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
}

export function Notice({ tone, title, message, icon = 'alert' }: NoticeProps): ReactElement {
  return (
    <View
      accessible
      className={`flex-row items-center gap-3 rounded-xl border px-3 py-2.5 bg-${tone}-fill border-${tone}-border`}
    >
      <Icon name={icon} color={tone} />
      <View className="flex-1">
        <Text color={tone} className="font-semibold">
          {title}
        </Text>
        {message ? (
          <Text color={tone} className="text-sm">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
