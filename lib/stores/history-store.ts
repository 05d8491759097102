import { createStore, type StoreApi } from 'zustand';

import type { ActiveState } from '@/lib/storage/active-state';
import type { Database } from '@/lib/storage/database';
import { createJobList, indexUnlistedJobs, type JobList } from '@/lib/storage/job-list';
import type { ListOverrides } from '@/lib/storage/job-list-query';

import type { JobMigrationStore } from './job-migration-store';
import type { PersistentStore } from './persistent-store';
import type { StorageStatusStore } from './storage-status-store';

/** `changeCount` rises whenever a query could give a new result. */
export interface HistoryStore extends StoreApi<{ changeCount: number }>, JobList {
  notifyChanged(): void;
  /** Lists the stored jobs that have become readable, and reports the others. Never rejects. */
  checkUnlistedJobs(): Promise<void>;
}

interface HistoryDependencies {
  database: Database;
  activeState: PersistentStore<ActiveState>;
  jobMigration: JobMigrationStore;
  storageStatus: StorageStatusStore;
}

function hasNewItem<T>(items: T[], previousItems: T[]): boolean {
  return items !== previousItems && items.some((item) => !previousItems.includes(item));
}

/** The completed jobs as the user should see them: the database, overlaid with the active state. */
export function createHistoryStore({
  database,
  activeState,
  jobMigration,
  storageStatus,
}: HistoryDependencies): HistoryStore {
  const store = createStore(() => ({ changeCount: 0 }));
  const { reportUnreadable } = storageStatus.getState();
  let hasCheckedUnlistedJobs = false;

  function notifyChanged(): void {
    store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
  }

  async function getOverrides(): Promise<ListOverrides> {
    if (!(await jobMigration.moveJobs()))
      throw new Error('Format 1 jobs have not all been moved to the database');
    const { activeJob, pendingJobs, deletedJobIds } = activeState.getState().data;
    // A resumed job keeps its row until it ends again.
    return { pendingJobs, hiddenJobIds: [...deletedJobIds, ...(activeJob ? [activeJob.id] : [])] };
  }

  async function checkUnlistedJobs(): Promise<void> {
    hasCheckedUnlistedJobs = true;
    try {
      const unreadableRecords = await indexUnlistedJobs(database);
      unreadableRecords?.forEach(reportUnreadable);
      if (unreadableRecords) notifyChanged();
    } catch {
      hasCheckedUnlistedJobs = false;
    }
  }

  const jobList = createJobList({ database, getOverrides, reportUnreadable });

  activeState.subscribe(({ data }, { data: previous }) => {
    if (
      data.activeJob?.id !== previous.activeJob?.id ||
      hasNewItem(data.pendingJobs, previous.pendingJobs) ||
      data.deletedJobIds.length > previous.deletedJobIds.length
    )
      notifyChanged();
  });

  // Queries that failed with the move can now succeed.
  let hasMoveFailed = false;
  jobMigration.subscribe(({ status }) => {
    hasMoveFailed ||= status === 'failed';
    if (status === 'complete' && hasMoveFailed) notifyChanged();
  });

  return {
    ...store,
    ...jobList,
    notifyChanged,
    checkUnlistedJobs,

    async listJobs(filter, page) {
      const summaries = await jobList.listJobs(filter, page);
      // It reads every id, so it follows the first rows instead of delaying them.
      if (!hasCheckedUnlistedJobs) void checkUnlistedJobs();
      return summaries;
    },

    async markBackedUp(jobIds, checkpoint) {
      await jobList.markBackedUp(jobIds, checkpoint);
      notifyChanged();
    },
  };
}
