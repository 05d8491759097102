import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SYRINGE_COLOR_VALUES } from '@/lib/design/syringe-colors';
import type { SyringeColor } from '@/lib/domain/catalogue/catalogue';

/** Covers the left edge of a parent that has `overflow-hidden`. */
export function SyringeStripe({ color }: { color: SyringeColor | null }): ReactElement | null {
  return (
    color && (
      <View
        cssInterop={false}
        testID="syringe-stripe"
        style={[styles.stripe, { backgroundColor: SYRINGE_COLOR_VALUES[color] }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 8, pointerEvents: 'none' },
});
