import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { QUARANTINE_KEY_PREFIX } from '@/lib/storage/keys';
import type { UnreadableRecord } from '@/lib/storage/record';

interface StorageStatusState {
  /** Keys whose last write failed and will be retried. */
  failedKeys: string[];
  unreadableRecords: UnreadableRecord[];
  setWriteFailed: (key: string, hasFailed: boolean) => void;
  reportUnreadable: (record: UnreadableRecord) => void;
  clearUnreadable: (key: string) => void;
  /** Reports the records that earlier launches moved to quarantine keys. Never rejects. */
  loadQuarantinedRecords: () => Promise<void>;
}

export type StorageStatusStore = StoreApi<StorageStatusState>;

export function createStorageStatusStore(storage: KeyValueStorage): StorageStatusStore {
  return createStore<StorageStatusState>()((set, get) => ({
    failedKeys: [],
    unreadableRecords: [],

    setWriteFailed(key, hasFailed) {
      const { failedKeys } = get();
      if (failedKeys.includes(key) === hasFailed) return;
      set({
        failedKeys: hasFailed ? [...failedKeys, key] : failedKeys.filter((other) => other !== key),
      });
    },

    reportUnreadable(record) {
      const otherRecords = get().unreadableRecords.filter(({ key }) => key !== record.key);
      set({ unreadableRecords: [...otherRecords, record] });
    },

    clearUnreadable(key) {
      const otherRecords = get().unreadableRecords.filter((record) => record.key !== key);
      if (otherRecords.length < get().unreadableRecords.length)
        set({ unreadableRecords: otherRecords });
    },

    async loadQuarantinedRecords() {
      const keys = await storage.getAllKeys().catch(() => []);
      for (const key of keys.filter((other) => other.startsWith(QUARANTINE_KEY_PREFIX))) {
        const rawValue = await storage.getItem(key).catch(() => null);
        if (rawValue !== null) get().reportUnreadable({ status: 'invalid', key, rawValue });
      }
    },
  }));
}
