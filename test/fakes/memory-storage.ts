import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

type StorageOperation = 'read' | 'write' | 'remove' | 'list';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  calls: { operation: StorageOperation; key: string }[];
  /** Replace to make matching calls reject. */
  shouldFail: (operation: StorageOperation, key: string) => boolean;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  function recordCall(operation: StorageOperation, key: string) {
    storage.calls.push({ operation, key });
    if (storage.shouldFail(operation, key))
      throw new Error(`Injected ${operation} failure for key "${key}"`);
  }

  const storage: MemoryStorage = {
    values,
    calls: [],
    shouldFail: () => false,
    async getItem(key) {
      recordCall('read', key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      recordCall('write', key);
      values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        recordCall('remove', key);
        values.delete(key);
      }
    },
    async getAllKeys() {
      recordCall('list', '');
      return [...values.keys()];
    },
  };
  return storage;
}
