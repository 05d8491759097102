import type { CoreStores, FeatureStore } from './core-stores';
import type { Services } from '@/lib/services/services';

export type ExportStore = FeatureStore;

export function createExportStore(_core: CoreStores, _services: Services): ExportStore {
  return {};
}
