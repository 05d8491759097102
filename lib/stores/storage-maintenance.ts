import { SECOND_MS } from '@/lib/domain/time/timestamp';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { getJobIdFromKey } from '@/lib/storage/keys';

import type { CoreStores, Persistence } from './core-stores';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

export interface StorageMaintenance {
  /** Reads the launch keys, and does not wait for the database. Never rejects. */
  loadStores: () => Promise<void>;
  /** Starts the migration and the retry timer. Returns the function that stops the timer. */
  startMaintenance: () => () => void;
  /** Never rejects. */
  retryWrites: () => Promise<void>;
  /** Resolves to whether the unreadable record under `key` has now been read. */
  retryRead: (key: string) => Promise<boolean>;
  /** Resolves to whether the unreadable record under `key` was deleted. */
  deleteUnreadable: (key: string) => Promise<boolean>;
}

export function createStorageMaintenance(
  { settings, activeState, storageStatus, jobMigration, history, jobs }: CoreStores,
  persistentStores: Persistence[],
  storage: KeyValueStorage,
): StorageMaintenance {
  async function loadStores(): Promise<void> {
    await Promise.all(persistentStores.map((store) => store.load()));
  }

  async function reloadStores(): Promise<void> {
    await Promise.all([loadStores(), storageStatus.getState().loadQuarantinedRecords()]);
  }

  async function flushStores(): Promise<void> {
    await Promise.all([...persistentStores.map((store) => store.flush()), jobs.syncDatabase()]);
  }

  async function retryWrites(): Promise<void> {
    if (jobMigration.getState().status === 'failed') void jobMigration.moveJobs();
    await flushStores();
  }

  function hasFailure(): boolean {
    const { failedKeys, unreadableRecords } = storageStatus.getState();
    return (
      failedKeys.length > 0 ||
      jobMigration.getState().status === 'failed' ||
      unreadableRecords.some(({ status, key }) => status === 'readFailed' && !getJobIdFromKey(key))
    );
  }

  function startRetryTimer(): () => void {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let delayMs = FIRST_RETRY_DELAY_MS;

    function scheduleRetry(): void {
      if (timeoutId === undefined && hasFailure()) timeoutId = setTimeout(retryFailures, delayMs);
    }

    function retryFailures(): void {
      timeoutId = undefined;
      const isStillFailing = hasFailure();
      delayMs = isStillFailing ? Math.min(2 * delayMs, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
      if (!isStillFailing) return;
      // Scheduled first, so that a call that never settles cannot stop the retries.
      scheduleRetry();
      void reloadStores();
      void retryWrites();
    }

    scheduleRetry();
    const stopFunctions = [
      storageStatus.subscribe(scheduleRetry),
      jobMigration.subscribe(scheduleRetry),
    ];
    return () => {
      stopFunctions.forEach((stop) => stop());
      clearTimeout(timeoutId);
    };
  }

  // A change to any job or setting also retries the other keys' failed writes.
  for (const store of [settings, activeState]) {
    store.subscribe((state, previous) => {
      if (state.data !== previous.data && storageStatus.getState().failedKeys.length > 0)
        void flushStores();
    });
  }

  return {
    loadStores,
    retryWrites,

    startMaintenance() {
      void storageStatus.getState().loadQuarantinedRecords();
      void jobMigration.moveJobs();
      return startRetryTimer();
    },

    async retryRead(key) {
      const jobId = getJobIdFromKey(key);
      if (jobId === null) {
        await reloadStores();
      } else if ((await jobs.readJob(jobId)).status === 'valid') {
        await jobMigration.restartMigration();
        await history.checkUnlistedJobs();
        history.notifyChanged();
      }
      return !storageStatus.getState().unreadableRecords.some((record) => record.key === key);
    },

    async deleteUnreadable(key) {
      const jobId = getJobIdFromKey(key);
      if (jobId !== null) return (await jobs.deleteJobs([jobId])) !== 'failed';
      try {
        await storage.multiRemove([key]);
      } catch {
        return false;
      }
      storageStatus.getState().clearUnreadable(key);
      return true;
    },
  };
}
