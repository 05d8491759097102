import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/primitives/display/Badge';
import { Card } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { ListRow } from '@/components/primitives/display/ListRow';
import { Button } from '@/components/primitives/form/Button';
import { useClockSelector, useGetNow } from '@/hooks/use-clock';
import { useSheet } from '@/hooks/use-sheet';
import { joinParts } from '@/lib/domain/text/text-format';
import { layOutTestPage } from '@/lib/printing/layout/printout';
import { isSameDevice, MODEL_LABELS, type SavedPrinter } from '@/lib/printing/printer';

import { CheckResult } from './CheckResult';
import { OperationProgress } from './OperationProgress';
import { getCheckTone } from './printer-text';
import { PrinterOptionsSheet } from './PrinterOptionsSheet';
import { usePrinterActions } from './use-printer-actions';
import { usePrinterActivity } from './use-printers';

interface PrinterCardProps {
  printer: SavedPrinter;
  isDefault: boolean;
}

export function PrinterCard({ printer, isDefault }: PrinterCardProps): ReactElement {
  const { name, model, deviceName, lastCheck } = printer;
  const operation = usePrinterActivity(({ operations }) =>
    operations.find((candidate) => isSameDevice(candidate.printer, printer)),
  );
  const tone = useClockSelector((now) => getCheckTone(lastCheck, now));
  const { checkPrinter, printLines, confirmPrintable } = usePrinterActions();
  const { openSheet } = useSheet();
  const getNow = useGetNow();
  const modelLabel = MODEL_LABELS[model];

  function printTestPage(): void {
    void printLines(printer, layOutTestPage(printer, getNow()));
  }

  return (
    <Card role="group" aria-label={joinParts([name, isDefault && 'default printer'], ', ')}>
      <ListRow
        icon="printer"
        tone={tone}
        title={name}
        subtitle={joinParts([!name.includes(modelLabel) && modelLabel, deviceName], '\n')}
        className="px-3"
        trailing={
          <View className="flex-row items-center gap-1">
            {isDefault && <Badge label="Default" />}
            <Icon name="dots-vertical" color="muted" />
          </View>
        }
        onPress={() => openSheet(<PrinterOptionsSheet printer={printer} isDefault={isDefault} />)}
      />
      <View className="gap-2 px-3 pb-3">
        <View className="min-h-24 justify-center gap-2">
          {operation ? (
            <OperationProgress operation={operation} />
          ) : (
            <CheckResult check={lastCheck} />
          )}
        </View>
        <View className="flex-row gap-2">
          <Button
            label="Test page"
            icon="receipt-text-outline"
            className="flex-1 px-2"
            isDisabled={Boolean(operation)}
            onPress={() => confirmPrintable(name, printTestPage)}
          />
          <Button
            label="Shift check"
            icon="clipboard-check-outline"
            variant="primary"
            className="flex-1 px-2"
            isDisabled={Boolean(operation)}
            onPress={() => void checkPrinter(printer)}
          />
        </View>
      </View>
    </Card>
  );
}
