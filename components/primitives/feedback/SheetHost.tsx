import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackHandler } from '@/hooks/use-back-handler';
import { type SheetControls, SheetControlsContext } from '@/hooks/use-sheet';

import { SheetFrame } from './SheetFrame';

interface SheetState {
  /** Identifies the open sheet, so that one replacing another starts afresh. */
  id: number;
  content: ReactElement | null;
}

/** Shows one sheet at a time above `children`. It closes at once, so the result of a tap is not covered. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [{ id, content }, setSheet] = useState<SheetState>({ id: 0, content: null });
  const closeHandler = useRef<() => void>(undefined);

  const controls = useMemo<SheetControls>(() => {
    function replaceSheet(nextContent: ReactElement | null, onClose?: () => void): void {
      Keyboard.dismiss();
      closeHandler.current?.();
      closeHandler.current = onClose;
      setSheet((current) => ({ id: current.id + 1, content: nextContent }));
    }
    return { openSheet: replaceSheet, closeSheet: () => replaceSheet(null) };
  }, []);

  useBackHandler(content !== null, controls.closeSheet);

  return (
    <SheetControlsContext value={controls}>
      {/* If this view could be flattened, each toggle would reattach every screen's native views. */}
      <View
        collapsable={false}
        cssInterop={false}
        style={styles.screens}
        aria-hidden={content !== null}
      >
        {children}
      </View>
      {content && (
        <SheetFrame key={id} onDismiss={controls.closeSheet}>
          {content}
        </SheetFrame>
      )}
    </SheetControlsContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
