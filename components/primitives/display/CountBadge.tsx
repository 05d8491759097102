import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/design/tokens';

import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  fill: ColorToken;
  color?: ColorToken;
}

export function CountBadge({ count, fill, color = 'card' }: CountBadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View cssInterop={false} style={[styles.badge, { backgroundColor: palette[fill] }]}>
      <Text
        color={color}
        isTabular
        maxFontSizeMultiplier={1.5}
        className="text-sm font-bold"
      >{`×${count}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 9999, paddingHorizontal: 6 },
});
