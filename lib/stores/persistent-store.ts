import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { DAMAGED_ENTRIES_KEY, getQuarantineKey } from '@/lib/storage/keys';
import { isUnreadable, readRecord, type RecordType, serializeRecord } from '@/lib/storage/record';

import type { StorageStatusStore } from './storage-status-store';

export interface PersistenceDependencies {
  storage: KeyValueStorage;
  storageStatus: StorageStatusStore;
  createId: () => string;
}

export interface PersistentState<T> {
  data: T;
  /** The last value known to be in storage. */
  savedData: T;
  /** While false, the stored value is unknown and `update` is refused so as not to overwrite it. */
  isLoaded: boolean;
}

export interface PersistentStore<T> extends StoreApi<PersistentState<T>> {
  key: string;
  /** Reads the key unless already loaded. Damaged data is moved to a quarantine key. */
  load(): Promise<void>;
  /** As `load`, but replaces a newer value, which is quarantined, or one that cannot be read at all. */
  forceLoad(): Promise<void>;
  /** Applies `getNextData` and starts a write. Returns false, changing nothing, unless loaded. */
  update(getNextData: (data: T) => T): boolean;
  /** As `update`, but changes `data` only once the write has succeeded. Resolves to whether it has. */
  commit(getNextData: (data: T) => T): Promise<boolean>;
  /** Writes the latest data if it is unsaved. Resolves to whether it is now in storage. */
  flush(): Promise<boolean>;
}

interface PersistentStoreOptions<T> {
  key: string;
  type: RecordType<T>;
  /** Used when nothing is stored. */
  defaultData: T;
  /** Used in place of a stored value that is unread or unreadable. */
  fallbackData?: T;
}

/** A zustand store whose `data` is kept under one storage key. */
export function createPersistentStore<T>(
  { key, type, defaultData, fallbackData = defaultData }: PersistentStoreOptions<T>,
  { storage, storageStatus, createId }: PersistenceDependencies,
): PersistentStore<T> {
  const store = createStore<PersistentState<T>>()(() => ({
    data: fallbackData,
    savedData: fallbackData,
    isLoaded: false,
  }));
  const { setWriteFailed, reportUnreadable, clearUnreadable } = storageStatus.getState();
  const mutex = new Mutex();
  // Written before the key itself is, so that a full disk cannot stop the rest from opening.
  let unwrittenQuarantine: { key: string; rawValue: string } | null = null;

  function queueQuarantine(originalKey: string, rawValue: string): void {
    unwrittenQuarantine = { key: getQuarantineKey(originalKey, createId()), rawValue };
    reportUnreadable({ status: 'invalid', ...unwrittenQuarantine });
  }

  async function readData(isForced: boolean): Promise<void> {
    if (store.getState().isLoaded) return;
    const result = await readRecord(storage, key, type);
    if (isUnreadable(result) && result.status !== 'invalid' && !isForced) {
      reportUnreadable(result);
      return;
    }
    if ('rawValue' in result) queueQuarantine(key, result.rawValue);
    if (result.status === 'valid' && result.damagedValue)
      queueQuarantine(DAMAGED_ENTRIES_KEY, result.damagedValue);
    const replacementData = isUnreadable(result) ? fallbackData : defaultData;
    const data = result.status === 'valid' ? result.data : replacementData;
    clearUnreadable(key);
    store.setState({ data, savedData: data, isLoaded: true });
    if (unwrittenQuarantine || isUnreadable(result)) setWriteFailed(key, !(await writeValue(data)));
  }

  async function writeValue(data: T): Promise<boolean> {
    try {
      if (unwrittenQuarantine)
        await storage.setItem(unwrittenQuarantine.key, unwrittenQuarantine.rawValue);
      unwrittenQuarantine = null;
      await storage.setItem(key, serializeRecord(type, data));
      return true;
    } catch {
      return false;
    }
  }

  async function writeData(): Promise<boolean> {
    const { data, savedData, isLoaded } = store.getState();
    // A rejected write may still have reached storage, so equality with `savedData` is not enough.
    if (data === savedData && !storageStatus.getState().failedKeys.includes(key)) return isLoaded;
    const isWritten = await writeValue(data);
    if (isWritten) store.setState({ savedData: data });
    setWriteFailed(key, !isWritten);
    return isWritten;
  }

  async function commitData(getNextData: (data: T) => T): Promise<boolean> {
    const { data, isLoaded } = store.getState();
    if (!isLoaded) return false;
    const savedData = getNextData(data);
    const isWritten = await writeValue(savedData);
    if (isWritten) {
      // An `update` during the write has its own write queued.
      const latestData = store.getState().data;
      store.setState({
        savedData,
        data: latestData === data ? savedData : getNextData(latestData),
      });
    }
    setWriteFailed(key, !isWritten);
    return isWritten;
  }

  function flush(): Promise<boolean> {
    return mutex.runExclusive(writeData);
  }

  return {
    ...store,
    key,
    flush,
    commit: (getNextData) => mutex.runExclusive(() => commitData(getNextData)),
    load: () => mutex.runExclusive(() => readData(false)),
    forceLoad: () => mutex.runExclusive(() => readData(true)),
    update(getNextData) {
      const { data, isLoaded } = store.getState();
      if (!isLoaded) return false;
      const nextData = getNextData(data);
      if (nextData !== data) store.setState({ data: nextData });
      void flush();
      return true;
    },
  };
}
