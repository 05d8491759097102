import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useSheet } from '@/hooks/use-sheet';

import type { IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Button } from '../form/Button';
import { SheetLayout } from './SheetLayout';

interface ConfirmSheetProps {
  title: string;
  message: string;
  icon: IconName;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Runs after the sheet starts to close, so it may open another. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  icon,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactElement {
  const { closeSheet } = useSheet();

  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <SheetLayout
      title={title}
      icon={icon}
      tone={isDestructive ? 'danger' : 'neutral'}
      footer={
        <View className="flex-row gap-2">
          <Button label="Cancel" className="flex-1" onPress={closeSheet} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            className="flex-1"
            onPress={handleConfirm}
          />
        </View>
      }
    >
      <Text className="px-1 pb-1">{message}</Text>
      {children}
    </SheetLayout>
  );
}
