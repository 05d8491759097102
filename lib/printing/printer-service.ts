import type { BluetoothDevice, Printer, PrinterStatus } from './printer';

export type BluetoothProblem = 'bluetoothOff' | 'bluetoothDenied';
export type PrinterProblem = BluetoothProblem | 'notFound' | 'paperOut' | 'coverOpen';

interface PrinterFailure {
  problem: PrinterProblem;
  /** True if part of the document may already be on paper. */
  isPartial: boolean;
}

export type PrinterResult<T> = { isOk: true; value: T } | ({ isOk: false } & PrinterFailure);

export interface PrintOutcome {
  /** False if the document was sent but the printer did not report that it finished. */
  isConfirmed: boolean;
  isBatteryLow: boolean;
}

/**
 * Operations run one at a time, always time out, and never reject. Each opens its own connection,
 * which leaves the printer free for a crewmate's phone in between.
 */
export interface PrinterService {
  /** Resolves when the scan ends or `signal` aborts. `onDevice` may repeat a device. */
  scanPrinters(
    onDevice: (device: BluetoothDevice) => void,
    signal: AbortSignal,
  ): Promise<PrinterResult<void>>;
  /** The first connection to a printer: `getStatus` with time for the user to enter a PIN. */
  connectPrinter(printer: Printer): Promise<PrinterResult<PrinterStatus>>;
  getStatus(printer: Printer): Promise<PrinterResult<PrinterStatus>>;
  /**
   * `onProgress` receives the fraction of the document sent, from 0 to 1. `onStatus` receives what
   * the printer reports before and after it.
   */
  printText(
    printer: Printer,
    lines: string[],
    onProgress: (fraction: number) => void,
    onStatus?: (status: PrinterStatus) => void,
  ): Promise<PrinterResult<PrintOutcome>>;
  /** Opens the page of the system's settings that has this app's Bluetooth permission. */
  openSettings(): Promise<void>;
}

export function isBluetoothProblem(problem: PrinterProblem): problem is BluetoothProblem {
  return problem === 'bluetoothOff' || problem === 'bluetoothDenied';
}
