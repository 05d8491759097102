import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/design/tokens';

export function Dot({ color }: { color: ColorToken }): ReactElement {
  const palette = usePalette();
  return <View cssInterop={false} style={[styles.dot, { backgroundColor: palette[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
