import { createStore, type StoreApi } from 'zustand';

import type { DatabaseService } from '@/lib/storage/database';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

type Faults = StoreApi<{ failsWrites: boolean }>;

export interface FailableStorage extends KeyValueStorage {
  faults: Faults;
}

function throwIfFailing(faults: Faults, target: string): void {
  if (faults.getState().failsWrites) throw new Error(`Simulated write failure for ${target}`);
}

export function createFailableStorage(storage: KeyValueStorage): FailableStorage {
  const faults = createStore(() => ({ failsWrites: false }));
  return {
    faults,
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiRemove: (keys) => storage.multiRemove(keys),
    async setItem(key, value) {
      throwIfFailing(faults, `key "${key}"`);
      await storage.setItem(key, value);
    },
  };
}

export function createFailableDatabase(database: DatabaseService, faults: Faults): DatabaseService {
  return {
    async openConnection() {
      const connection = await database.openConnection();
      return {
        execAsync: (sql) => connection.execAsync(sql),
        getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
        closeAsync: () => connection.closeAsync(),
        async runAsync(sql, parameters) {
          throwIfFailing(faults, 'the database');
          return connection.runAsync(sql, parameters);
        },
      };
    },
  };
}
