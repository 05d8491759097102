import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { layOutReport } from '@/lib/printing/layout/printout';
import type { ReportDocument } from '@/lib/reports/report-model';

import { formatPrintProgress, PROBLEM_TEXTS } from './printer-text';
import { useOpenSystemSettings } from './use-open-system-settings';
import { usePrinterActions } from './use-printer-actions';
import { usePrinterActivity, useSavedPrinters } from './use-printers';

interface PrintButtonProps {
  buildDocument: () => ReportDocument;
}

export function PrintButton({ buildDocument }: PrintButtonProps): ReactElement {
  const { defaultPrinter } = useSavedPrinters();
  const progressText = usePrinterActivity(({ operations, printProgress }) =>
    operations.some(({ kind }) => kind === 'print') ? formatPrintProgress(printProgress) : null,
  );
  const { printLines } = usePrinterActions();
  const navigator = useNavigator();
  const { openSheet } = useSheet();
  const openSystemSettings = useOpenSystemSettings();

  async function printDocument(): Promise<void> {
    // A second press during a print would only waste paper on a duplicate.
    if (progressText) return;
    if (!defaultPrinter) return navigator.navigate('AddPrinter');
    const result = await printLines(defaultPrinter, layOutReport(buildDocument()));
    if (result.isOk || result.problem !== 'bluetoothDenied') return;
    openSheet(
      <ConfirmSheet
        {...PROBLEM_TEXTS.bluetoothDenied}
        icon="bluetooth-settings"
        confirmLabel="Open settings"
        onConfirm={openSystemSettings}
      />,
    );
  }

  return (
    <Button
      label={progressText ?? 'Print'}
      icon={progressText ? 'printer-wireless' : 'printer'}
      variant="primary"
      size="stacked"
      className="flex-1"
      onPress={() => void printDocument()}
    />
  );
}
