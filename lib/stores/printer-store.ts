import { createStore, type StoreApi } from 'zustand';

import {
  type BluetoothDevice,
  isSameDevice,
  MODEL_LABELS,
  type Printer,
  type PrinterStatus,
  type SavedPrinter,
} from '@/lib/printing/printer';
import {
  type BluetoothProblem,
  isBluetoothProblem,
  type PrinterResult,
  type PrintOutcome,
} from '@/lib/printing/printer-service';
import { getNow } from '@/lib/services/clock';
import type { Services } from '@/lib/services/services';
import { PRINTERS_KEY } from '@/lib/storage/keys';
import { PRINTERS_RECORD } from '@/lib/storage/record-types';
import type { SavedPrinters } from '@/lib/validations/stored-printers';

import type { CoreStores, FeatureStore } from './core-stores';
import { createPersistentStore, type PersistentStore } from './persistent-store';

export interface PrinterActivity {
  /** The first is in progress, and the others are queued behind it. */
  operations: PrinterOperation[];
  /** Null until the print in progress has connected; then the fraction sent, from 0 to 1. */
  printProgress: number | null;
  /** Why the latest operation could not use Bluetooth. */
  bluetoothProblem: BluetoothProblem | null;
  scanStatus: 'notStarted' | 'scanning' | 'finished';
  nearbyDevices: BluetoothDevice[];
}

export interface PrinterOperation {
  kind: 'connect' | 'check' | 'print';
  printer: Printer;
}

export interface PrinterStore extends FeatureStore {
  persistence: PersistentStore<SavedPrinters>;
  activity: StoreApi<PrinterActivity>;
  startScan(): Promise<void>;
  stopScan(): void;
  /** Saves `printer` only if it connects. Its status becomes its first check. */
  addPrinter(printer: Printer): Promise<PrinterResult<PrinterStatus>>;
  checkPrinter(printer: SavedPrinter): Promise<PrinterResult<PrinterStatus>>;
  /** What the printer reports during the print becomes its last check. */
  printLines(printer: SavedPrinter, lines: string[]): Promise<PrinterResult<PrintOutcome>>;
  renamePrinter(id: string, name: string): void;
  removePrinter(id: string): void;
  setDefaultPrinter(id: string): void;
}

/** The first printer is the default until the user chooses one, and after that one is removed. */
export function getDefaultPrinter({
  printers,
  defaultPrinterId,
}: SavedPrinters): SavedPrinter | undefined {
  return printers.find(({ id }) => id === defaultPrinterId) ?? printers[0];
}

function createUniqueName(baseName: string, printers: SavedPrinter[]): string {
  const usedNames = new Set(printers.map(({ name }) => name));
  let name = baseName;
  for (let suffix = 2; usedNames.has(name); suffix += 1) name = `${baseName} (${suffix})`;
  return name;
}

export function createPrinterStore(
  { storageStatus }: CoreStores,
  { printer: service, storage, clock, createId }: Services,
): PrinterStore {
  const persistence = createPersistentStore<SavedPrinters>(
    {
      key: PRINTERS_KEY,
      type: PRINTERS_RECORD,
      defaultData: { printers: [], defaultPrinterId: null },
    },
    { storage, storageStatus, createId },
  );
  const activity = createStore<PrinterActivity>()(() => ({
    operations: [],
    printProgress: null,
    bluetoothProblem: null,
    scanStatus: 'notStarted',
    nearbyDevices: [],
  }));
  let scanController: AbortController | undefined;

  function updatePrinters(getNextPrinters: (printers: SavedPrinter[]) => SavedPrinter[]): void {
    persistence.update((data) => ({ ...data, printers: getNextPrinters(data.printers) }));
  }

  function updatePrinter(id: string, changes: Partial<SavedPrinter>): void {
    updatePrinters((printers) =>
      printers.map((printer) => (printer.id === id ? { ...printer, ...changes } : printer)),
    );
  }

  /** `status` is null if the connection failed. */
  function recordCheck({ id }: SavedPrinter, status: PrinterStatus | null): void {
    updatePrinter(id, { lastCheck: { checkedAt: getNow(clock), status } });
  }

  function recordBluetoothProblem(result: PrinterResult<unknown>): void {
    activity.setState({
      bluetoothProblem: !result.isOk && isBluetoothProblem(result.problem) ? result.problem : null,
    });
  }

  function stopScan(): void {
    scanController?.abort();
    activity.setState({ scanStatus: 'finished' });
  }

  async function trackOperation<T>(
    operation: PrinterOperation,
    pendingResult: Promise<PrinterResult<T>>,
  ): Promise<PrinterResult<T>> {
    activity.setState(({ operations }) => ({
      operations: [...operations, operation],
      bluetoothProblem: null,
    }));
    const result = await pendingResult;
    activity.setState(({ operations }) => ({
      operations: operations.filter((other) => other !== operation),
      printProgress: null,
    }));
    recordBluetoothProblem(result);
    return result;
  }

  return {
    persistence,
    activity,
    stopScan,

    async startScan() {
      stopScan();
      scanController = new AbortController();
      const { signal } = scanController;
      activity.setState({ scanStatus: 'scanning', nearbyDevices: [], bluetoothProblem: null });
      const result = await service.scanPrinters((device) => {
        const { nearbyDevices } = activity.getState();
        if (signal.aborted || nearbyDevices.some((other) => isSameDevice(other, device))) return;
        activity.setState({ nearbyDevices: [...nearbyDevices, device] });
      }, signal);
      if (signal.aborted) return;
      recordBluetoothProblem(result);
      activity.setState({ scanStatus: 'finished' });
    },

    async addPrinter(printer) {
      stopScan();
      const operation = { kind: 'connect', printer } as const;
      const result = await trackOperation(operation, service.connectPrinter(printer));
      if (!result.isOk) return result;
      const lastCheck = { checkedAt: getNow(clock), status: result.value };
      updatePrinters((printers) => {
        const name = createUniqueName(MODEL_LABELS[printer.model], printers);
        return [...printers, { ...printer, id: createId(), name, lastCheck }];
      });
      return result;
    },

    async checkPrinter(printer) {
      const result = await trackOperation({ kind: 'check', printer }, service.getStatus(printer));
      // Without Bluetooth no check took place, so the previous one stands.
      if (result.isOk) recordCheck(printer, result.value);
      else if (result.problem === 'notFound') recordCheck(printer, null);
      return result;
    },

    async printLines(printer, lines) {
      const pendingResult = service.printText(
        printer,
        lines,
        (printProgress) => activity.setState({ printProgress }),
        (status) => recordCheck(printer, status),
      );
      const result = await trackOperation({ kind: 'print', printer }, pendingResult);
      if (!result.isOk && result.problem === 'notFound') recordCheck(printer, null);
      return result;
    },

    renamePrinter: (id, name) => updatePrinter(id, { name }),
    removePrinter: (id) =>
      updatePrinters((printers) => printers.filter((printer) => printer.id !== id)),
    setDefaultPrinter(id) {
      persistence.update((data) => ({ ...data, defaultPrinterId: id }));
    },
  };
}
