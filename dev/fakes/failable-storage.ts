import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

export interface FailableStorage extends KeyValueStorage {
  faults: StoreApi<{ failsWrites: boolean }>;
}

export function createFailableStorage(storage: KeyValueStorage): FailableStorage {
  const faults = createStore(() => ({ failsWrites: false }));
  return {
    faults,
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiRemove: (keys) => storage.multiRemove(keys),
    async setItem(key, value) {
      if (faults.getState().failsWrites)
        throw new Error(`Simulated write failure for key "${key}"`);
      await storage.setItem(key, value);
    },
  };
}
