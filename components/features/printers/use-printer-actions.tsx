import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import { joinParts } from '@/lib/domain/text/text-format';
import {
  getPaperFault,
  isBatteryLow,
  type Printer,
  type PrinterStatus,
  type SavedPrinter,
} from '@/lib/printing/printer';
import type { PrinterProblem, PrintOutcome } from '@/lib/printing/printer-service';

import { formatStatusSummary, PROBLEM_TEXTS } from './printer-text';
import { useOpenSystemSettings } from './use-open-system-settings';

interface PrinterActions {
  /** Resolves to whether `printer` connected and was saved. */
  addPrinter(printer: Printer): Promise<boolean>;
  checkPrinter(printer: SavedPrinter): Promise<void>;
  printLines(printer: SavedPrinter, lines: string[]): Promise<void>;
}

const LOW_BATTERY_TITLE = 'Low battery';
const LOW_BATTERY_MESSAGE = 'Charge the printer soon.';

/** Runs printer operations, and tells the user each result. */
export function usePrinterActions(): PrinterActions {
  const store = useStores().printers;
  const showToast = useToast();
  const { openSheet } = useSheet();
  const openSystemSettings = useOpenSystemSettings();

  function promptForPermission(): void {
    openSheet(
      <ConfirmSheet
        {...PROBLEM_TEXTS.bluetoothDenied}
        icon="bluetooth-settings"
        confirmLabel="Open settings"
        onConfirm={openSystemSettings}
      />,
    );
  }

  function showProblem(problem: PrinterProblem, isPartial = false): void {
    if (problem === 'bluetoothDenied') return promptForPermission();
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
    },
  };
}
