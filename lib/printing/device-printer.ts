import { createDeviceBluetooth } from './bluetooth/device-bluetooth';
import { createPrinterService } from './create-printer-service';
import type { PrinterService } from './printer-service';

export function createDevicePrinterService(): PrinterService {
  return createPrinterService(createDeviceBluetooth());
}
