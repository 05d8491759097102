import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import type { Bluetooth } from './bluetooth/bluetooth';
import { splitIntoChunks } from './bytes';
import { cpclDriver } from './drivers/cpcl';
import { escPosDriver } from './drivers/esc-pos';
import type { PrinterDriver } from './drivers/printer-driver';
import {
  type BluetoothDevice,
  getPaperFault,
  isBatteryLow,
  type Printer,
  type PrinterModel,
  type PrinterStatus,
} from './printer';
import { createPrinterConnection, type PrinterConnection } from './printer-connection';
import type {
  BluetoothProblem,
  PrinterProblem,
  PrinterResult,
  PrinterService,
  PrintOutcome,
} from './printer-service';

const ACCESS_TIMEOUT_MS = 90_000;
const SCAN_TIMEOUT_MS = 20_000;
const CONNECT_TIMEOUT_MS = 12_000;
const PAIRING_TIMEOUT_MS = 45_000;
const EARLIER_ATTEMPT_TIMEOUT_MS = 30_000;
const CLEAN_UP_TIMEOUT_MS = 2000;
const PRINT_TIMEOUT_BASE_MS = 3000;
const PRINT_TIMEOUT_PER_LINE_MS = 100;
const CHUNK_SIZE = 256;

const DRIVERS: Record<PrinterModel, PrinterDriver> = {
  'SPP-R310': escPosDriver,
  ZQ220Plus: cpclDriver,
};

function createFailure(problem: PrinterProblem, isPartial = false): PrinterResult<never> {
  return { isOk: false, problem, isPartial };
}

/** A failed clean-up does not change the result of the operation before it. */
async function waitForCleanUp(cleanUp: Promise<unknown>): Promise<void> {
  await Promise.allSettled([pTimeout(cleanUp, { milliseconds: CLEAN_UP_TIMEOUT_MS })]);
}

async function printLines(
  driver: PrinterDriver,
  connection: PrinterConnection,
  lines: string[],
  onProgress: (fraction: number) => void,
  onStatus?: (status: PrinterStatus) => void,
): Promise<PrinterResult<PrintOutcome>> {
  const initialStatus = await driver.getStatus(connection);
  onStatus?.(initialStatus);
  const initialFault = getPaperFault(initialStatus);
  if (initialFault) return createFailure(initialFault);

  const chunks = splitIntoChunks(driver.encodeDocument(lines), CHUNK_SIZE);
  try {
    for (const [index, chunk] of chunks.entries()) {
      onProgress(index / chunks.length);
      await connection.writeBytes(chunk);
    }
    onProgress(1);
    const timeoutMs = PRINT_TIMEOUT_BASE_MS + lines.length * PRINT_TIMEOUT_PER_LINE_MS;
    const { isFinished, ...finalStatus } = await driver.waitUntilPrinted(connection, timeoutMs);
    onStatus?.({ ...initialStatus, ...finalStatus });
    const finalFault = getPaperFault(finalStatus);
    if (finalFault) return createFailure(finalFault, true);
    const isConfirmed = isFinished && finalStatus.paper === 'ok';
    return { isOk: true, value: { isConfirmed, isBatteryLow: isBatteryLow(initialStatus) } };
  } catch {
    return createFailure('notFound', true);
  }
}

export function createPrinterService(bluetooth: Bluetooth): PrinterService {
  const { adapters } = bluetooth;
  const mutex = new Mutex();

  /** A permission prompt that is left unanswered is not a missing printer. */
  function requestAccess(): Promise<BluetoothProblem | null> {
    return pTimeout(bluetooth.requestAccess(), {
      milliseconds: ACCESS_TIMEOUT_MS,
      fallback: () => 'bluetoothDenied' as const,
    });
  }

  function runOperation<T>(operation: () => Promise<PrinterResult<T>>): Promise<PrinterResult<T>> {
    return mutex
      .runExclusive(async () => {
        const problem = await requestAccess();
        if (problem) return createFailure(problem);
        const result = await operation().catch(() => createFailure('notFound'));
        if (result.isOk || result.problem !== 'notFound') return result;
        // Turning Bluetooth off during the operation also ends the connection.
        return createFailure((await requestAccess()) ?? 'notFound', result.isPartial);
      })
      .catch(() => createFailure('notFound'));
  }

  function runConnected<T>(
    { transport, address }: Printer,
    connectTimeoutMs: number,
    operation: (connection: PrinterConnection) => Promise<PrinterResult<T>>,
  ): Promise<PrinterResult<T>> {
    return runOperation(async () => {
      const adapter = adapters.find((candidate) => candidate.transport === transport);
      if (!adapter) return createFailure('notFound');
      if (adapter.waitUntilIdle)
        await pTimeout(adapter.waitUntilIdle(address), {
          milliseconds: EARLIER_ATTEMPT_TIMEOUT_MS,
        });
      try {
        await pTimeout(adapter.connectDevice(address), { milliseconds: connectTimeoutMs });
        return await operation(createPrinterConnection(adapter, address));
      } finally {
        await waitForCleanUp(adapter.disconnectDevice(address));
      }
    });
  }

  function readStatus(
    printer: Printer,
    connectTimeoutMs: number,
  ): Promise<PrinterResult<PrinterStatus>> {
    return runConnected(printer, connectTimeoutMs, async (connection) => ({
      isOk: true,
      value: await DRIVERS[printer.model].getStatus(connection),
    }));
  }

  /** One adapter's failure does not stop the others' scans. */
  async function scanAdapters(
    onDevice: (device: BluetoothDevice) => void,
    signal: AbortSignal,
  ): Promise<void> {
    await Promise.allSettled(
      adapters.map((adapter) =>
        pTimeout(adapter.scanDevices(onDevice), { milliseconds: SCAN_TIMEOUT_MS, signal }),
      ),
    );
    await Promise.all(adapters.map((adapter) => waitForCleanUp(adapter.stopScan())));
  }

  return {
    scanPrinters: (onDevice, signal) =>
      runOperation(async () => {
        if (!signal.aborted) await scanAdapters(onDevice, signal);
        return { isOk: true, value: undefined };
      }),
    connectPrinter: (printer) => readStatus(printer, PAIRING_TIMEOUT_MS),
    getStatus: (printer) => readStatus(printer, CONNECT_TIMEOUT_MS),
    printText: (printer, lines, onProgress, onStatus) =>
      runConnected(printer, CONNECT_TIMEOUT_MS, (connection) =>
        printLines(DRIVERS[printer.model], connection, lines, onProgress, onStatus),
      ),
    openSettings: bluetooth.openSettings,
  };
}
