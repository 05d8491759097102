import type { PrinterService } from './printer-service';

export function createDevicePrinterService(): PrinterService {
  return {};
}
