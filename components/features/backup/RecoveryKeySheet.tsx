import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { getKeyGroups } from '@/lib/validations/recovery-key-form';

interface RecoveryKeySheetProps {
  recoveryKey: string;
  footer: ReactNode;
}

export function RecoveryKeySheet({ recoveryKey, footer }: RecoveryKeySheetProps): ReactElement {
  return (
    <SheetLayout title="Your recovery key" icon="key-variant" footer={footer}>
      <View className="flex-row flex-wrap rounded-2xl bg-neutral-fill px-1 py-3">
        {getKeyGroups(recoveryKey).map((group, index) => (
          <Text
            key={index}
            testID="key-group"
            isTabular
            maxFontSizeMultiplier={1.1}
            className="w-1/4 py-1.5 text-center text-xl font-bold"
          >
            {group}
          </Text>
        ))}
      </View>
      <Text className="px-1 pb-1">
        Write it down, and keep it away from this device. Your backups cannot be opened without it,
        and nobody can reset it.
      </Text>
    </SheetLayout>
  );
}
