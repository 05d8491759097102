import type { PaperStatus, PrinterStatus } from '../printer';
import type { PrinterConnection } from '../printer-connection';

export interface FinalStatus extends PaperStatus {
  /** True if the printer reported that it has processed everything sent to it. */
  isFinished: boolean;
}

/** One printer's command language. */
export interface PrinterDriver {
  encodeDocument(lines: string[]): Uint8Array;
  getStatus(connection: PrinterConnection): Promise<PrinterStatus>;
  /** Paper can run out well after the last byte is sent, and disconnecting early cuts the page. */
  waitUntilPrinted(connection: PrinterConnection, timeoutMs: number): Promise<FinalStatus>;
}
