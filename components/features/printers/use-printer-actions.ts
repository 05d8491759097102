import { useStores } from '@/hooks/use-app';
import { useToast } from '@/hooks/use-toast';
import { joinParts } from '@/lib/domain/labels';
import {
  getPaperFault,
  isBatteryLow,
  type Printer,
  type PrinterStatus,
  type SavedPrinter,
} from '@/lib/printing/printer';
import type { PrinterProblem, PrinterResult, PrintOutcome } from '@/lib/printing/printer-service';

import { formatStatusSummary, PROBLEM_TEXTS } from './printer-text';

interface PrinterActions {
  /** Resolves to whether `printer` connected and was saved. */
  addPrinter(printer: Printer): Promise<boolean>;
  checkPrinter(printer: SavedPrinter): Promise<void>;
  printLines(printer: SavedPrinter, lines: string[]): Promise<PrinterResult<PrintOutcome>>;
}

const LOW_BATTERY_TITLE = 'Low battery';
const LOW_BATTERY_MESSAGE = 'Charge the printer soon.';

/** Runs printer operations, and reports each result in a toast. */
export function usePrinterActions(): PrinterActions {
  const store = useStores().printers;
  const showToast = useToast();

  function showProblem(problem: PrinterProblem, isPartial = false): void {
    const { title, message } = PROBLEM_TEXTS[problem];
    showToast(
      'error',
      title,
      joinParts([isPartial && 'The printout may be cut short.', message], ' '),
    );
  }

  function showStatus(status: PrinterStatus, successTitle: string): void {
    const fault = getPaperFault(status);
    if (fault) showProblem(fault);
    else if (isBatteryLow(status)) showToast('warning', LOW_BATTERY_TITLE, LOW_BATTERY_MESSAGE);
    else if (status.paper === 'unknown')
      showToast('warning', 'Printer gave no status', 'Print a test page to check it.');
    else showToast('success', successTitle, `Connected · ${formatStatusSummary(status)}`);
  }

  function showPrintOutcome(outcome: PrintOutcome, endLine: string): void {
    if (!outcome.isConfirmed) {
      const advice = `The printer did not confirm. Check that the printout ends with “${endLine}”.`;
      if (outcome.isBatteryLow) showToast('warning', LOW_BATTERY_TITLE, advice);
      else showToast('warning', 'Sent to printer', advice);
    } else if (outcome.isBatteryLow)
      showToast('warning', LOW_BATTERY_TITLE, `Printed. ${LOW_BATTERY_MESSAGE}`);
    else showToast('success', 'Printed');
  }

  return {
    async addPrinter(printer) {
      const result = await store.addPrinter(printer);
      if (result.isOk) showStatus(result.value, 'Printer added');
      else showProblem(result.problem);
      return result.isOk;
    },

    async checkPrinter(printer) {
      const result = await store.checkPrinter(printer);
      if (result.isOk) showStatus(result.value, 'Shift check done');
      else showProblem(result.problem);
    },

    async printLines(printer, lines) {
      const result = await store.printLines(printer, lines);
      if (result.isOk) showPrintOutcome(result.value, lines.at(-1)?.trim() ?? '');
      else showProblem(result.problem, result.isPartial);
      return result;
    },
  };
}
