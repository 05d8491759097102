import type { CompletedJob } from '@/lib/domain/job/job';
import type { ActiveState } from '@/lib/storage/active-state';
import type { JobRepository } from '@/lib/storage/job-repository';
import { DATABASE_KEY } from '@/lib/storage/keys';

import type { PersistentStore } from './persistent-store';
import type { StorageStatusStore } from './storage-status-store';

/** Removes stored data about `jobIds`. If it rejects, it is called again later, also after a kill. */
export type JobEraser = (jobIds: ReadonlySet<string>) => Promise<void>;

/** `removeJobs` must return its argument if it holds nothing about `jobIds`, which saves a write. */
export function createStoreEraser<T>(
  store: PersistentStore<T>,
  removeJobs: (data: T, jobIds: ReadonlySet<string>) => T,
): JobEraser {
  return async (jobIds) => {
    await store.load();
    store.update((data) => removeJobs(data, jobIds));
    if (!(await store.flush())) throw new Error(`Could not erase jobs from key "${store.key}"`);
  };
}

interface JobArchiver {
  addEraser: (eraser: JobEraser) => void;
  /** Resolves to whether every step succeeded. Calls must not overlap. */
  syncDatabase: () => Promise<boolean>;
}

interface JobArchiverDependencies {
  activeState: PersistentStore<ActiveState>;
  repository: JobRepository;
  storageStatus: StorageStatusStore;
  cacheJob: (job: CompletedJob) => void;
}

/**
 * Applies the active state's pending jobs and deletions to the database, and only then removes
 * them from it, so that the launch after a kill repeats the work. It applies only what is saved:
 * the database must never be newer than the stored active state.
 */
export function createJobArchiver({
  activeState,
  repository,
  storageStatus,
  cacheJob,
}: JobArchiverDependencies): JobArchiver {
  const erasers: JobEraser[] = [];

  async function eraseDeletedJobs(): Promise<void> {
    const { data, savedData } = activeState.getState();
    const savedIds = new Set(savedData.deletedJobIds);
    const jobIds = new Set(data.deletedJobIds.filter((jobId) => savedIds.has(jobId)));
    if (jobIds.size === 0) return;
    await repository.deleteJobs([...jobIds]);
    for (const erase of erasers) await erase(jobIds);
    activeState.update((state) => ({
      ...state,
      deletedJobIds: state.deletedJobIds.filter((jobId) => !jobIds.has(jobId)),
    }));
  }

  async function savePendingJobs(): Promise<void> {
    const { data, savedData } = activeState.getState();
    const jobs = data.pendingJobs.filter((job) => savedData.pendingJobs.includes(job));
    if (jobs.length === 0) return;
    await repository.runTransaction(({ saveJobs }) => saveJobs(jobs));
    jobs.forEach(cacheJob);
    activeState.update((state) => ({
      ...state,
      pendingJobs: state.pendingJobs.filter((job) => !jobs.includes(job)),
    }));
  }

  return {
    addEraser: (eraser) => void erasers.push(eraser),
    async syncDatabase() {
      let hasFailed = false;
      for (const runStep of [eraseDeletedJobs, savePendingJobs]) {
        try {
          await runStep();
        } catch {
          hasFailed = true;
        }
      }
      storageStatus.getState().setWriteFailed(DATABASE_KEY, hasFailed);
      return !hasFailed;
    },
  };
}
