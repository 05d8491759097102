import type { CoreStores, FeatureStore } from './core-stores';
import type { Services } from '@/lib/services/services';

export type AlertStore = FeatureStore;

export function createAlertStore(_core: CoreStores, _services: Services): AlertStore {
  return {};
}
