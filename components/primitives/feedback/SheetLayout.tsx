import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { useSheet } from '@/hooks/use-sheet';
import type { Tone } from '@/lib/design/tokens';

import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Button } from '../form/Button';
import { SheetFrameContext } from './sheet-frame-context';

export interface SheetLayoutProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stops a stray tap on the backdrop, or a drag, from discarding what was entered. */
  hasUnsavedInput?: boolean;
  /** Scrolls when the sheet is taller than the space above the keyboard. */
  children?: ReactNode;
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
  footer,
}: SheetLayoutProps): ReactElement {
  const { closeSheet } = useSheet();
  const frame = useContext(SheetFrameContext);

  useEffect(() => frame?.setIsLocked(hasUnsavedInput), [frame, hasUnsavedInput]);

  return (
    <View role="dialog" aria-label={title} testID="sheet" className="shrink gap-1 pb-3">
      <View className="flex-row items-center gap-3 pl-4">
        {icon && <IconTile name={icon} tone={tone} />}
        <View className="flex-1">
          <Text role="heading" maxFontSizeMultiplier={1.5} className="text-xl font-semibold">
            {title}
          </Text>
          {subtitle ? (
            <Text color="muted" maxFontSizeMultiplier={1.5} className="text-sm">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Button label="Close" icon="close" variant="ghost" isIconOnly onPress={closeSheet} />
      </View>
      {children ? (
        <ScrollView
          className="shrink grow-0"
          contentContainerClassName="gap-2 px-3"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
      ) : null}
      {footer ? <View className="gap-2 px-3 pt-2">{footer}</View> : null}
    </View>
  );
}
