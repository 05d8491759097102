import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useBackHandler } from '@/hooks/use-back-handler';
import { type SheetControls, SheetControlsContext } from '@/hooks/use-sheet';
import { SHEET_ANIMATION_MS } from '@/lib/design/tokens';

import { SheetFrame } from './SheetFrame';

interface OpenSheet {
  id: number;
  content: ReactElement;
  isClosing: boolean;
}

function markClosing(sheet: OpenSheet): OpenSheet {
  return sheet.isClosing ? sheet : { ...sheet, isClosing: true };
}

/** Shows one sheet at a time above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isOpen = sheet !== null && !sheet.isClosing;

  const controls = useMemo<SheetControls>(
    () => ({
      openSheet(content) {
        Keyboard.dismiss();
        setSheet((current) => ({ id: (current?.id ?? 0) + 1, content, isClosing: false }));
      },
      closeSheet() {
        Keyboard.dismiss();
        setSheet((current) => current && markClosing(current));
      },
    }),
    [],
  );

  // A replaced sheet can report the end of its animation after the next sheet has opened.
  function dismissSheet(id: number): void {
    setSheet((current) => (current?.id === id ? markClosing(current) : current));
  }

  useBackHandler(isOpen, controls.closeSheet);

  useEffect(() => {
    if (!sheet?.isClosing) return;
    const timeoutId = setTimeout(() => setSheet(null), SHEET_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [sheet]);

  return (
    <SheetControlsContext value={controls}>
      {/* If this view could be flattened, each toggle would reattach the native screens. */}
      <View collapsable={false} className="flex-1" aria-hidden={isOpen}>
        {children}
      </View>
      {sheet && (
        <SheetFrame
          key={sheet.id}
          isClosing={sheet.isClosing}
          onDismiss={() => dismissSheet(sheet.id)}
        >
          {sheet.content}
        </SheetFrame>
      )}
    </SheetControlsContext>
  );
}
