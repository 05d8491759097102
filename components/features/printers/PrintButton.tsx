import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useNavigator } from '@/hooks/use-navigator';
import { layOutReport } from '@/lib/printing/layout/printout';
import type { ReportDocument } from '@/lib/reports/report-model';

import { formatPrintProgress } from './printer-text';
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

  function printDocument(): void {
    // A second press during a print would only waste paper on a duplicate.
    if (progressText) return;
    if (defaultPrinter) void printLines(defaultPrinter, layOutReport(buildDocument()));
    else navigator.navigate('AddPrinter');
  }

  return (
    <Button
      label={progressText ?? 'Print'}
      icon={progressText ? 'printer-wireless' : 'printer'}
      variant="primary"
      size="stacked"
      className="flex-1"
      onPress={printDocument}
    />
  );
}
