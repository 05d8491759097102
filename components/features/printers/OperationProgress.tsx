import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { ProgressBar } from '@/components/primitives/feedback/ProgressBar';
import { usePalette } from '@/hooks/use-theme';
import type { PrinterOperation } from '@/lib/stores/printer-store';

import { formatPrintProgress } from './printer-text';
import { usePrinterActivity } from './use-printers';

export function OperationProgress({ operation }: { operation: PrinterOperation }): ReactElement {
  const fraction = usePrinterActivity(({ operations, printProgress }) =>
    operations[0] === operation ? printProgress : null,
  );
  const { muted } = usePalette();
  const text = operation.kind === 'print' ? formatPrintProgress(fraction) : 'Checking the printer…';
  return (
    <View className="grow justify-center gap-3 rounded-xl bg-background p-4">
      <View className="flex-row items-center justify-center gap-3">
        <ActivityIndicator aria-label={text} color={muted} />
        <Text isTabular className="shrink font-medium">
          {text}
        </Text>
      </View>
      {fraction !== null && <ProgressBar label="Sent to the printer" fraction={fraction} />}
    </View>
  );
}
