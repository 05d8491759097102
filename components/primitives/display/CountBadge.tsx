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
    <View className={`rounded-full px-1.5 bg-${fill}`}>
      <Text
        color={color}
        isTabular
        maxFontSizeMultiplier={1.5}
        className="text-sm font-bold"
      >{`×${count}`}</Text>
    </View>
  );
}
