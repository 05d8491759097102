import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, TextInput, View } from 'react-native';

import { ScrollArea } from '../layout/ScrollArea';

const FIELD_CLEARANCE = 8;

/** The part of a sheet that scrolls when the sheet is taller than the space above the keyboard. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // The keyboard shrinks the body after a field has focus, and iOS does not scroll to the field.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) =>
        scrollView.current?.scrollTo({
          y: Math.max(0, y + height + FIELD_CLEARANCE - layout.height),
        }),
    );
  }

  return (
    <ScrollArea
      ref={scrollView}
      className="shrink"
      alwaysBounceVertical={false}
      onLayout={revealFocusedField}
    >
      <View ref={content} collapsable={false} className="gap-2 px-3">
        {children}
      </View>
    </ScrollArea>
  );
}
