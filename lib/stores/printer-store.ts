import type { CoreStores, FeatureStore } from './core-stores';
import type { Services } from '@/lib/services/services';

export type PrinterStore = FeatureStore;

export function createPrinterStore(_core: CoreStores, _services: Services): PrinterStore {
  return {};
}
