import type { PrinterService } from '@/lib/printing/printer-service';

export function createSimulatedPrinterService(): PrinterService {
  return {};
}
