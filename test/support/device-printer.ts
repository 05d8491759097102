import type { BluetoothDevice, Printer } from '@/lib/printing/printer';
import type { PrinterService } from '@/lib/printing/printer-service';

import { resetNativeBluetooth, simulator } from '../fakes/native-bluetooth';
import { runToCompletion } from './run-timers';

export const LINES = Array.from({ length: 20 }, (_, index) => `Line ${index + 1} of the report`);

beforeEach(resetNativeBluetooth);

/** Loaded late, because the libraries read their native modules when they are first imported. */
export function createDeviceService(): PrinterService {
  return jest.requireActual('@/lib/printing/device-printer').createDevicePrinterService();
}

export function getDeviceStatus(printer: Printer) {
  return runToCompletion(createDeviceService().getStatus(printer));
}

export function getPrintedLines() {
  return simulator.getState().receipts.flatMap(({ lines }) => lines.filter(Boolean));
}

export async function printOnDevice(printer: Printer) {
  const service = createDeviceService();
  const result = await runToCompletion(service.printText(printer, LINES, jest.fn()));
  return { result, printedLines: getPrintedLines() };
}

export async function scanOnDevice() {
  const devices: BluetoothDevice[] = [];
  const { signal } = new AbortController();
  await runToCompletion(
    createDeviceService().scanPrinters((device) => devices.push(device), signal),
  );
  return devices;
}
