import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { useStores } from '@/hooks/use-app';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useSheet } from '@/hooks/use-sheet';
import { joinParts } from '@/lib/domain/text/text-format';
import { findUnprintableCharacters } from '@/lib/printing/layout/transliterate';
import {
  getPaperFault,
  isBatteryLow,
  type Printer,
  type PrinterStatus,
  type SavedPrinter,
} from '@/lib/printing/printer';
import type { PrinterProblem, PrinterResult, PrintOutcome } from '@/lib/printing/printer-service';

import { NOT_SAVED_TEXT, PROBLEM_TEXTS } from './printer-text';
import { useOpenSystemSettings } from './use-open-system-settings';

interface PrinterActions {
  /** Resolves to whether `printer` connected and was saved. */
  addPrinter(printer: Printer): Promise<boolean>;
  checkPrinter(printer: SavedPrinter): Promise<void>;
  printLines(printer: SavedPrinter, lines: string[]): Promise<PrinterResult<PrintOutcome>>;
  /** Calls `onConfirm` at once if every character of `text` can be printed, and otherwise asks. */
  confirmPrintable(text: string, onConfirm: () => void): void;
}

const MAX_LISTED_CHARACTER_COUNT = 12;
const LOW_BATTERY_TITLE = 'Low battery';
const LOW_BATTERY_MESSAGE = 'Charge the printer soon.';

/** Runs printer operations, and tells the user each result. */
export function usePrinterActions(): PrinterActions {
  const store = useStores().printers;
  const showError = useErrorToast();
  const showConfirmation = useConfirmation();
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

  function showProblem(problem: PrinterProblem, detail?: string): void {
    if (problem === 'bluetoothDenied') return promptForPermission();
    const { title, message } = PROBLEM_TEXTS[problem];
    showError(title, joinParts([detail, message], ' '));
  }

  /** With several printers saved, a message must say which one it concerns. */
  function describePrintFailure({ name }: SavedPrinter, isPartial: boolean): string {
    const hasSeveral = store.persistence.getState().data.printers.length > 1;
    if (!isPartial) return hasSeveral ? `${name} did not print.` : '';
    return `The printout ${hasSeveral ? `on ${name} ` : ''}may be cut short.`;
  }

  async function showStatus(status: PrinterStatus, successTitle: string): Promise<void> {
    const isSaved = await store.persistence.flush();
    const fault = getPaperFault(status);
    if (!isSaved) showError(NOT_SAVED_TEXT.title, NOT_SAVED_TEXT.message);
    else if (fault) showProblem(fault);
    else if (isBatteryLow(status)) showError(LOW_BATTERY_TITLE, LOW_BATTERY_MESSAGE);
    else if (status.paper === 'unknown')
      showError('Printer gave no status', 'Print a test page to check it.');
    else showConfirmation(successTitle);
  }

  function showPrintOutcome(outcome: PrintOutcome, endLine: string): void {
    if (!outcome.isConfirmed) {
      const advice = `The printer did not confirm. Check that the printout ends with “${endLine}”.`;
      if (outcome.isBatteryLow) showError(LOW_BATTERY_TITLE, advice);
      else showError('Sent to printer', advice);
    } else if (outcome.isBatteryLow)
      showError(LOW_BATTERY_TITLE, `Printed. ${LOW_BATTERY_MESSAGE}`);
    else showConfirmation('Printed');
  }

  return {
    async addPrinter(printer) {
      const result = await store.addPrinter(printer);
      if (result.isOk) await showStatus(result.value, 'Printer added');
      else showProblem(result.problem);
      return result.isOk;
    },

    async checkPrinter(printer) {
      const result = await store.checkPrinter(printer);
      if (result.isOk) await showStatus(result.value, 'Shift check done');
      else showProblem(result.problem);
    },

    async printLines(printer, lines) {
      const result = await store.printLines(printer, lines);
      if (result.isOk) showPrintOutcome(result.value, lines.at(-1)?.trim() ?? '');
      else showProblem(result.problem, describePrintFailure(printer, result.isPartial));
      return result;
    },

    confirmPrintable(text, onConfirm) {
      const characters = findUnprintableCharacters(text);
      if (characters.length === 0) return onConfirm();
      const examples = characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
      const rest = characters.length > MAX_LISTED_CHARACTER_COUNT ? ' and others' : '';
      openSheet(
        <ConfirmSheet
          title="Some symbols cannot be printed"
          message={`${examples}${rest} will print as “?”. Cancel to put them into words first.`}
          icon="printer-alert"
          confirmLabel="Print anyway"
          onConfirm={onConfirm}
        />,
      );
    },
  };
}
