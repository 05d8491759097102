import { useEffect, useState } from 'react';

import { useNavigator } from '@/hooks/use-navigator';
import { layOutReport } from '@/lib/printing/layout/printout';
import type { SavedPrinter } from '@/lib/printing/printer';
import { isBluetoothProblem } from '@/lib/printing/printer-service';
import type { ReportDocument } from '@/lib/reports/report-model';
import { formatReportText } from '@/lib/reports/report-text';

import { formatPrintProgress } from './printer-text';
import { usePrinterActions } from './use-printer-actions';
import { usePrinterActivity, useSavedPrinters } from './use-printers';

const PRINTED_LABEL_DURATION_MS = 5000;

export interface DocumentPrinting {
  hasPrinter: boolean;
  /** Null unless a print is in progress. */
  progressText: string | null;
  /** True for a few seconds after the printer has confirmed a print. */
  isPrinted: boolean;
  /** The other saved printers, after a print has failed. */
  alternativePrinters: SavedPrinter[];
  /** Prints on `printer`, or else the default one. With none saved, opens Add printer. */
  printDocument: (printer?: SavedPrinter) => void;
}

export function usePrintDocument(buildDocument: () => ReportDocument): DocumentPrinting {
  const { printers, defaultPrinter } = useSavedPrinters();
  const progressText = usePrinterActivity(({ operations, printProgress }) =>
    operations.some(({ kind }) => kind === 'print') ? formatPrintProgress(printProgress) : null,
  );
  const { printLines, confirmPrintable } = usePrinterActions();
  const navigator = useNavigator();
  const [failedPrinterId, setFailedPrinterId] = useState<string | null>(null);
  const [isPrinted, setIsPrinted] = useState(false);

  useEffect(() => {
    if (!isPrinted) return;
    const timeoutId = setTimeout(() => setIsPrinted(false), PRINTED_LABEL_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isPrinted]);

  async function sendDocument(printer: SavedPrinter): Promise<void> {
    setFailedPrinterId(null);
    setIsPrinted(false);
    const result = await printLines(printer, layOutReport(buildDocument()));
    if (result.isOk) setIsPrinted(result.value.isConfirmed);
    else if (!isBluetoothProblem(result.problem)) setFailedPrinterId(printer.id);
  }

  return {
    hasPrinter: defaultPrinter !== undefined,
    progressText,
    isPrinted,
    alternativePrinters: failedPrinterId ? printers.filter(({ id }) => id !== failedPrinterId) : [],
    printDocument(chosenPrinter) {
      // A second press during a print would only waste paper on a duplicate.
      if (progressText) return;
      const printer = chosenPrinter ?? defaultPrinter;
      if (!printer) return navigator.navigate('AddPrinter');
      confirmPrintable(formatReportText(buildDocument()), () => void sendDocument(printer));
    },
  };
}
