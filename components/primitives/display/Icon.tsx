import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/design/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Draws the glyph itself: the font is loaded at launch, and the library's component checks it on every mount. */
export const Icon = memo(function Icon({
  name,
  color = 'foreground',
  size = 24,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      cssInterop={false}
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color: palette[color] }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    fontWeight: 'normal',
    fontStyle: 'normal',
  },
});
