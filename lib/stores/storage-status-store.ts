import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { DATABASE_KEY, QUARANTINE_KEY_PREFIX } from '@/lib/storage/keys';
import { removeRawJobs } from '@/lib/storage/raw-jobs';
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
  /** Writes and reports `rawValue`. Resolves to whether it is stored. */
  quarantineValue: (quarantineKey: string, rawValue: string) => Promise<boolean>;
  /** Removes the text of `jobIds` from every quarantined value, and keeps other jobs' text. */
  eraseQuarantinedJobs: (jobIds: ReadonlySet<string>) => Promise<void>;
}

export type StorageStatusStore = StoreApi<StorageStatusState>;

export function createStorageStatusStore(storage: KeyValueStorage): StorageStatusStore {
  // An erased value must not be reported again by a read that began before.
  const mutex = new Mutex();

  async function listQuarantineKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(QUARANTINE_KEY_PREFIX));
  }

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

    loadQuarantinedRecords: () =>
      mutex.runExclusive(async () => {
        for (const key of await listQuarantineKeys().catch(() => [])) {
          try {
            get().reportUnreadable({
              status: 'invalid',
              key,
              rawValue: (await storage.getItem(key)) ?? '',
            });
          } catch {
            get().reportUnreadable({ status: 'readFailed', key });
          }
        }
      }),

    async quarantineValue(key, rawValue) {
      try {
        await storage.setItem(key, rawValue);
      } catch {
        return false;
      }
      get().reportUnreadable({ status: 'invalid', key, rawValue });
      return true;
    },

    eraseQuarantinedJobs: (jobIds) =>
      mutex.runExclusive(async () => {
        for (const key of await listQuarantineKeys()) {
          const rawValue = (await storage.getItem(key)) ?? '';
          const keptValue = removeRawJobs(rawValue, jobIds);
          if (keptValue === null) {
            await storage.multiRemove([key]);
            get().clearUnreadable(key);
          } else if (keptValue !== rawValue) {
            await storage.setItem(key, keptValue);
            get().reportUnreadable({ status: 'invalid', key, rawValue: keptValue });
          }
        }
      }),
  }));
}

/** A failed write to the database does not count, because the active state still has the change. */
export function hasUnsavedChange({ failedKeys }: StorageStatusState): boolean {
  return failedKeys.some((key) => key !== DATABASE_KEY);
}
