import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useBackHandler } from '@/hooks/use-back-handler';
import { useSheet } from '@/hooks/use-sheet';
import type { Tone } from '@/lib/design/tokens';

import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Button } from '../form/Button';
import { Notice } from './Notice';
import { SheetFrameContext } from './sheet-frame-context';
import { SheetBody } from './SheetBody';

export interface SheetLayoutProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes Close and Android's back button ask first, and disables the backdrop. */
  hasUnsavedInput?: boolean;
  /** Scrolls when the sheet is taller than the space above the keyboard. */
  children?: ReactNode;
  /** Pinned between the body and the footer, with narrow gaps so that it fits the smallest phone. */
  keypad?: ReactNode;
  /** The confirm buttons, which never scroll. */
  footer?: ReactNode;
}

export function SheetLayout({
  title,
  subtitle,
  icon,
  tone,
  hasUnsavedInput = false,
  children,
  keypad,
  footer,
}: SheetLayoutProps): ReactElement {
  const { closeSheet } = useSheet();
  const frame = useContext(SheetFrameContext);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => frame?.setIsLocked(hasUnsavedInput), [frame, hasUnsavedInput]);
  useBackHandler(hasUnsavedInput, () => setIsConfirmingDiscard(!isConfirmingDiscard));

  // Above a keypad, a taller header would push the field being typed out of view.
  const maxHeaderScale = keypad ? 1.15 : 1.5;
  const visibleFooter = isConfirmingDiscard ? (
    <>
      <Notice tone="warning" title="What you entered is not saved yet" />
      <View className="flex-row gap-2">
        <Button
          label="Discard"
          variant="destructiveOutline"
          className="flex-1"
          onPress={closeSheet}
        />
        <Button
          label="Keep editing"
          variant="primary"
          className="flex-1"
          onPress={() => setIsConfirmingDiscard(false)}
        />
      </View>
    </>
  ) : (
    footer
  );

  return (
    <View role="dialog" aria-label={title} testID="sheet" className="shrink gap-1 pb-2 pt-1">
      <View className="flex-row items-center gap-3 pl-4 pr-3">
        {icon && <IconTile name={icon} tone={tone} />}
        <View className={keypad ? 'flex-1' : 'flex-1 py-1'}>
          <Text role="heading" maxFontSizeMultiplier={maxHeaderScale} className="text-xl font-bold">
            {title}
          </Text>
          {subtitle ? (
            <Text color="muted" maxFontSizeMultiplier={maxHeaderScale} className="text-sm">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Button
          label="Close"
          icon="close"
          variant="ghost"
          isIconOnly
          onPress={hasUnsavedInput ? () => setIsConfirmingDiscard(true) : closeSheet}
        />
      </View>
      {children ? <SheetBody>{children}</SheetBody> : null}
      {keypad && !isConfirmingDiscard ? <View className="px-3">{keypad}</View> : null}
      {visibleFooter ? (
        <View testID="sheet-footer" className={keypad ? 'gap-2 px-3' : 'gap-2 px-3 pt-2'}>
          {visibleFooter}
        </View>
      ) : null}
    </View>
  );
}
