import type { CoreStores, FeatureStore } from './core-stores';
import type { Services } from '@/lib/services/services';

export type WatchStore = FeatureStore;

export function createWatchStore(_core: CoreStores, _services: Services): WatchStore {
  return {};
}
