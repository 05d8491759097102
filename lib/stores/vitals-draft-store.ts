import type { CoreStores, FeatureStore } from './core-stores';
import type { Services } from '@/lib/services/services';

export type VitalsDraftStore = FeatureStore;

export function createVitalsDraftStore(_core: CoreStores, _services: Services): VitalsDraftStore {
  return {};
}
