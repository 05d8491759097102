export type PrinterService = object;
