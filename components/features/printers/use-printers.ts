import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { SavedPrinter } from '@/lib/printing/printer';
import { PRINTERS_KEY } from '@/lib/storage/keys';
import { getDefaultPrinter, type PrinterActivity } from '@/lib/stores/printer-store';

interface SavedPrintersView {
  printers: SavedPrinter[];
  defaultPrinter: SavedPrinter | undefined;
  /** False if the stored printers are unreadable, in which case none can be added. */
  isLoaded: boolean;
}

export function useSavedPrinters(): SavedPrintersView {
  return useStoreSelector(useStores().printers.persistence, ({ data, isLoaded }) => ({
    printers: data.printers,
    defaultPrinter: getDefaultPrinter(data),
    isLoaded,
  }));
}

export function useHasPrinterWriteFailed(): boolean {
  return useStoreSelector(useStores().storageStatus, ({ failedKeys }) =>
    failedKeys.includes(PRINTERS_KEY),
  );
}

export function usePrinterActivity<T>(selector: (activity: PrinterActivity) => T): T {
  return useStoreSelector(useStores().printers.activity, selector);
}
