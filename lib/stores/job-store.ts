import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { ActiveJob, CompletedJob, Job, JobEnd } from '@/lib/domain/job/job';
import { resumeJob } from '@/lib/domain/job/job-end';
import { summarizeJob } from '@/lib/domain/job/job-summary';
import { completeJob } from '@/lib/domain/job/job-updates';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import type { ActiveState } from '@/lib/storage/active-state';
import type { JobRepository, JobTransaction } from '@/lib/storage/job-repository';
import { DAMAGED_ENTRIES_KEY, getJobKey, getQuarantineKey } from '@/lib/storage/keys';
import { isUnreadable, type ReadResult } from '@/lib/storage/record';

import { activateJob, addPendingJob, markJobsDeleted } from './active-state-updates';
import type { HistoryStore } from './history-store';
import { createJobArchiver, type JobEraser } from './job-archiver';
import type { PersistentState, PersistentStore } from './persistent-store';
import type { StorageStatusStore } from './storage-status-store';

export const MAX_CACHED_JOB_COUNT = 20;

export interface JobState extends PersistentState<ActiveState> {
  /** The completed jobs that were most recently opened or ended, as the database has them. */
  cachedJobs: CompletedJob[];
}

/** `erasing`: the jobs are gone for good, but their data is still to be overwritten. */
type DeletionResult = 'deleted' | 'erasing' | 'failed';

export interface JobStore extends StoreApi<JobState> {
  /** Returns false if a job is already active or the active state is unreadable. */
  startJob(job: ActiveJob): boolean;
  /** Returns false if the job is not in memory or the active state is unreadable. */
  updateJob(jobId: string, getNextJob: (job: Job) => Job): boolean;
  endJob(jobId: string, end: JobEnd): void;
  discardJob(jobId: string): void;
  /** Resolves to false unless the job is the last one, is readable, and no other is active. */
  resumeJob(jobId: string, resumedAt: Timestamp): Promise<boolean>;
  /** Returns the latest value of each job, in order, with one query and without caching. */
  readJobs(jobIds: string[]): Promise<ReadResult<Job>[]>;
  readJob(jobId: string): Promise<ReadResult<Job>>;
  /** As `readJob`, and keeps the job in memory for `selectJob` and `updateJob`. */
  loadJob(jobId: string): Promise<ReadResult<Job>>;
  /** Deletes all of the jobs or, with `failed`, none. It never deletes the active job. */
  deleteJobs(jobIds: string[]): Promise<DeletionResult>;
  /** Registers the removal of whatever another store holds about deleted or discarded jobs. */
  addEraser(eraser: JobEraser): void;
  /**
   * Saves everything that `task` saves or, if anything rejects, nothing. It never saves the active
   * job. Other reads and queries wait for it, so `task` must read only through its argument.
   */
  runTransaction<T>(task: (transaction: JobTransaction) => Promise<T>): Promise<T>;
  /** Brings the database up to date with the saved active state. Resolves to whether it is. */
  syncDatabase(): Promise<boolean>;
}

interface JobStoreDependencies {
  activeState: PersistentStore<ActiveState>;
  repository: JobRepository;
  history: HistoryStore;
  storageStatus: StorageStatusStore;
  createId: () => string;
}

function findJob(state: ActiveState, cachedJobs: CompletedJob[], jobId: string): Job | undefined {
  if (state.activeJob?.id === jobId) return state.activeJob;
  if (state.deletedJobIds.includes(jobId)) return undefined;
  const hasId = ({ id }: Job): boolean => id === jobId;
  return state.pendingJobs.find(hasId) ?? cachedJobs.find(hasId);
}

export function selectActiveJobId(state: JobState): string | null {
  return state.data.activeJob?.id ?? null;
}

export function selectJob(state: JobState, jobId: string): Job | undefined {
  return findJob(state.data, state.cachedJobs, jobId);
}

/** Returns the job as it would be read after a restart. */
export function selectSavedJob(state: JobState, jobId: string): Job | undefined {
  return findJob(state.savedData, state.cachedJobs, jobId);
}

/** Every change to a job is one write of the active state. The database follows it. */
export function createJobStore({
  activeState,
  repository,
  history,
  storageStatus,
  createId,
}: JobStoreDependencies): JobStore {
  const store = createStore<JobState>()(() => ({ ...activeState.getState(), cachedJobs: [] }));
  const { reportUnreadable, clearUnreadable, quarantineValue } = storageStatus.getState();
  // Loading must not interleave with the database's writes, or a stale or deleted job could be cached.
  const mutex = new Mutex();

  /** Makes `job` the last to be evicted. */
  function cacheJob(job: CompletedJob): void {
    const otherJobs = store.getState().cachedJobs.filter(({ id }) => id !== job.id);
    store.setState({ cachedJobs: [...otherJobs, job].slice(-MAX_CACHED_JOB_COUNT) });
  }

  function evictJobs(jobIds: ReadonlySet<string>): void {
    store.setState({ cachedJobs: store.getState().cachedJobs.filter(({ id }) => !jobIds.has(id)) });
  }

  const archiver = createJobArchiver({ activeState, repository, storageStatus, cacheJob });
  archiver.addEraser(async (jobIds) => {
    evictJobs(jobIds);
    jobIds.forEach((jobId) => clearUnreadable(getJobKey(jobId)));
  });

  function getResultFromMemory(jobId: string): ReadResult<Job> | undefined {
    const job = selectJob(store.getState(), jobId);
    if (job) return { status: 'valid', data: job };
    return store.getState().data.deletedJobIds.includes(jobId) ? { status: 'missing' } : undefined;
  }

  /** Keeps a job's damaged entries apart and saves the rest, so that they are reported once. */
  async function repairJob(job: CompletedJob, damagedValue: string): Promise<ReadResult<Job>> {
    const isRepaired =
      activeState.getState().isLoaded &&
      (await quarantineValue(getQuarantineKey(DAMAGED_ENTRIES_KEY, createId()), damagedValue));
    if (!isRepaired) return { status: 'readFailed', key: getJobKey(job.id) };
    activeState.update((state) =>
      getResultFromMemory(job.id) ? state : addPendingJob(state, job),
    );
    return { status: 'valid', data: job };
  }

  async function readJobs(jobIds: string[]): Promise<ReadResult<Job>[]> {
    const results = new Map(jobIds.map((jobId) => [jobId, getResultFromMemory(jobId)]));
    const storedIds = jobIds.filter((jobId) => !results.get(jobId));
    const storedResults = storedIds.length > 0 ? await repository.readJobs(storedIds) : [];
    for (const [index, jobId] of storedIds.entries()) {
      const stored = storedResults[index];
      const result =
        stored?.status === 'valid' && stored.damagedValue
          ? await repairJob(stored.data, stored.damagedValue)
          : stored;
      results.set(jobId, result);
      if (result && isUnreadable(result)) reportUnreadable(result);
      else clearUnreadable(getJobKey(jobId));
    }
    return jobIds.map((jobId) => results.get(jobId) ?? { status: 'missing' });
  }

  async function readJob(jobId: string): Promise<ReadResult<Job>> {
    const [result] = await readJobs([jobId]);
    return result ?? { status: 'missing' };
  }

  async function readAndCacheJob(jobId: string): Promise<ReadResult<Job>> {
    const resultInMemory = getResultFromMemory(jobId);
    if (resultInMemory) return resultInMemory;
    const result = await readJob(jobId);
    if (result.status === 'valid' && result.data.status === 'completed') cacheJob(result.data);
    return result;
  }

  // A job in memory, such as the active one, does not wait for the database.
  async function loadJob(jobId: string): Promise<ReadResult<Job>> {
    const cachedJob = store.getState().cachedJobs.find(({ id }) => id === jobId);
    if (cachedJob) cacheJob(cachedJob);
    return getResultFromMemory(jobId) ?? mutex.runExclusive(() => readAndCacheJob(jobId));
  }

  function syncDatabase(): Promise<boolean> {
    return mutex.runExclusive(archiver.syncDatabase);
  }

  async function refreshLastJobSummary(): Promise<void> {
    const { lastJobId } = activeState.getState().data;
    if (lastJobId === null) return;
    await loadJob(lastJobId);
    const job = selectJob(store.getState(), lastJobId);
    if (job?.status !== 'completed') return;
    activeState.update((state) =>
      state.lastJobId === job.id ? { ...state, lastJobSummary: summarizeJob(job) } : state,
    );
  }

  async function runTransaction<T>(task: (transaction: JobTransaction) => Promise<T>): Promise<T> {
    // A pending job or a deletion left in the stored active state would undo the import at launch.
    const isSynced = (await activeState.flush()) && (await archiver.syncDatabase());
    if (!isSynced || !(await activeState.flush()))
      throw new Error('The database is not up to date with the active state');
    const savedIds = new Set<string>();
    try {
      return await repository.runTransaction((transaction) =>
        task({
          ...transaction,
          saveJobs(jobs) {
            const inactiveJobs = jobs.filter(
              ({ id }) => id !== selectActiveJobId(store.getState()),
            );
            inactiveJobs.forEach(({ id }) => savedIds.add(id));
            return transaction.saveJobs(inactiveJobs);
          },
        }),
      );
    } finally {
      evictJobs(savedIds);
      history.notifyChanged();
      void refreshLastJobSummary();
    }
  }

  activeState.subscribe((state, previous) => {
    store.setState(state);
    if (state.savedData !== previous.savedData) void syncDatabase();
    if (!previous.isLoaded && !state.data.lastJobSummary) void refreshLastJobSummary();
  });

  return {
    ...store,
    readJobs,
    readJob,
    loadJob,
    syncDatabase,
    addEraser: archiver.addEraser,
    runTransaction: (task) => mutex.runExclusive(() => runTransaction(task)),

    startJob(job) {
      if (store.getState().data.activeJob) return false;
      return activeState.update((state) => ({ ...state, activeJob: job }));
    },

    updateJob(jobId, getNextJob) {
      const job = selectJob(store.getState(), jobId);
      if (!job) return false;
      const nextJob = getNextJob(job);
      return activeState.update((state) => {
        if (nextJob === job) return state;
        return nextJob.status === 'active'
          ? { ...state, activeJob: nextJob }
          : addPendingJob(state, nextJob);
      });
    },

    endJob(jobId, end) {
      activeState.update((state) =>
        state.activeJob?.id === jobId
          ? addPendingJob(state, completeJob(state.activeJob, end))
          : state,
      );
    },

    discardJob(jobId) {
      activeState.update((state) =>
        state.activeJob?.id === jobId ? markJobsDeleted(state, [jobId]) : state,
      );
    },

    async resumeJob(jobId, resumedAt) {
      await loadJob(jobId);
      const job = selectJob(store.getState(), jobId);
      const { activeJob, lastJobId } = store.getState().data;
      if (activeJob || lastJobId !== jobId || job?.status !== 'completed') return false;
      return activeState.update((state) => activateJob(state, resumeJob(job, resumedAt)));
    },

    async deleteJobs(jobIds) {
      const completedIds = jobIds.filter((id) => id !== selectActiveJobId(store.getState()));
      if (!(await activeState.commit((state) => markJobsDeleted(state, completedIds))))
        return 'failed';
      await syncDatabase();
      const isErased = (await activeState.flush()) && !store.getState().data.deletedJobIds.length;
      return isErased ? 'deleted' : 'erasing';
    },
  };
}
