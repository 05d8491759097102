import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/design/tokens';

import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  fill: ColorToken;
  color?: ColorToken;
}

export function CountBadge({ count, fill, color = 'card' }: CountBadgeProps): ReactElement {
  return (
    <View className={`rounded-full px-2 py-0.5 bg-${fill}`}>
      <Text color={color} isTabular className="text-sm font-bold">{`×${count}`}</Text>
    </View>
  );
}
