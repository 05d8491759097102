import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESS_DEBOUNCE_MS } from '@/components/primitives/form/PressTarget';
import { useHasElapsed } from '@/hooks/use-has-elapsed';

/** Ignores touches just after mounting, so a double tap that opens a sheet logs nothing in it. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const isPastDoubleTap = useHasElapsed(PRESS_DEBOUNCE_MS);
  return (
    <View className="gap-2" style={isPastDoubleTap ? undefined : styles.blocked}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });
