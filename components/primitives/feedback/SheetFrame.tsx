import BottomSheet, { BottomSheetView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  type GestureResponderEvent,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/use-theme';
import { FIXED_COLORS, SHEET_ANIMATION_MS } from '@/lib/design/tokens';

import { useTapControl } from '../form/PressProvider';
import { SheetFrameContext } from './sheet-frame-context';

const TOP_CLEARANCE = 8;

interface SheetFrameProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** The sliding panel and its backdrop. */
export function SheetFrame({ onDismiss, children }: SheetFrameProps): ReactElement {
  const palette = usePalette();
  const backdrop = useTapControl();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const animationConfigs = useBottomSheetTimingConfigs({ duration: SHEET_ANIMATION_MS });
  const [isLocked, setIsLocked] = useState(false);
  const controls = useMemo(() => ({ setIsLocked }), []);

  function handleBackdropPress(event: GestureResponderEvent): void {
    if (!backdrop.acceptTap(event, true)) return;
    if (isLocked) Keyboard.dismiss();
    else onDismiss();
  }

  return (
    <View cssInterop={false} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-backdrop"
        onPress={handleBackdropPress}
        cssInterop={false}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View pointerEvents="box-none" cssInterop={false} style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top}
          animationConfigs={animationConfigs}
          // With the system setting, the library leaves a sheet closed when Reduce Motion is on.
          overrideReduceMotion={ReduceMotion.Never}
          // A gloved tap often slides, and must not become a drag.
          enableContentPanningGesture={false}
          handleComponent={null}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: palette.card, borderColor: palette.border }]}
        >
          <BottomSheetView>
            <View
              cssInterop={false}
              style={{
                maxHeight: height - insets.top - TOP_CLEARANCE,
                // The library's own keyboard offset is wrong after a rotation.
                paddingBottom: Math.max(keyboardHeight, insets.bottom),
              }}
            >
              <SheetFrameContext value={controls}>{children}</SheetFrameContext>
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: FIXED_COLORS.ink, opacity: 0.6 },
  column: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  sheet: { borderTopWidth: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
});
