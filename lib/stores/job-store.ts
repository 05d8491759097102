import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { ActiveJob, CompletedJob, Job, JobEnd } from '@/lib/domain/job/job';
import { summarizeJob } from '@/lib/domain/job/job-summary';
import { completeJob } from '@/lib/domain/job/job-updates';
import type { ActiveState } from '@/lib/storage/active-state';
import type { JobReference, JobRepository } from '@/lib/storage/job-repository';
import { getJobKey, JOB_KEY_PREFIX } from '@/lib/storage/keys';
import { isUnreadable, type ReadResult } from '@/lib/storage/record';

import type { HistoryStore } from './history-store';
import type { PersistentState, PersistentStore } from './persistent-store';
import type { StorageStatusStore } from './storage-status-store';

export interface JobState extends PersistentState<ActiveState> {
  /** Completed jobs that were opened or ended since launch, as stored under their own keys. */
  cachedJobs: Record<string, CompletedJob>;
}

export interface JobStore extends StoreApi<JobState> {
  /** Returns false if a job is already active or the active state is unreadable. */
  startJob(job: ActiveJob): boolean;
  /** Returns false if the job is not in memory or the active state is unreadable. */
  updateJob(jobId: string, getNextJob: (job: Job) => Job): boolean;
  endJob(jobId: string, end: JobEnd): void;
  discardJob(jobId: string): void;
  /** Returns the latest value of a job without caching it. */
  readJob(jobId: string): Promise<ReadResult<Job>>;
  /** As `readJob`, and keeps the job in memory for `selectJob` and `updateJob`. */
  loadJob(jobId: string): Promise<ReadResult<Job>>;
  /** Resolves to true once no trace of `jobs` is left in storage. */
  deleteJobs(jobs: JobReference[]): Promise<boolean>;
  /** Moves saved pending jobs to their own keys. */
  archivePendingJobs(): Promise<void>;
}

interface JobStoreDependencies {
  activeState: PersistentStore<ActiveState>;
  repository: JobRepository;
  history: HistoryStore;
  storageStatus: StorageStatusStore;
}

function findOpenJob({ activeJob, pendingJobs }: ActiveState, jobId: string): Job | undefined {
  return activeJob?.id === jobId ? activeJob : pendingJobs.find(({ id }) => id === jobId);
}

export function selectActiveJobId(state: JobState): string | null {
  return state.data.activeJob?.id ?? null;
}

export function selectJob(state: JobState, jobId: string): Job | undefined {
  return findOpenJob(state.data, jobId) ?? state.cachedJobs[jobId];
}

/** Returns the job as it would be read after a restart. */
export function selectSavedJob(state: JobState, jobId: string): Job | undefined {
  return findOpenJob(state.savedData, jobId) ?? state.cachedJobs[jobId];
}

function addPendingJob(state: ActiveState, job: CompletedJob): ActiveState {
  const isLastJob = state.activeJob?.id === job.id || state.lastJobSummary?.id === job.id;
  return {
    activeJob: state.activeJob?.id === job.id ? null : state.activeJob,
    pendingJobs: [...state.pendingJobs.filter(({ id }) => id !== job.id), job],
    lastJobSummary: isLastJob ? summarizeJob(job) : state.lastJobSummary,
  };
}

function removeJobs(state: ActiveState, jobIds: Set<string>): ActiveState {
  return {
    ...state,
    pendingJobs: state.pendingJobs.filter(({ id }) => !jobIds.has(id)),
    lastJobSummary: jobIds.has(state.lastJobSummary?.id ?? '') ? null : state.lastJobSummary,
  };
}

/**
 * Every change to a job is one write of the active state. An ended or corrected job stays there,
 * as a pending job, until its own key and summary are written, so a kill at any point loses nothing.
 */
export function createJobStore({
  activeState,
  repository,
  history,
  storageStatus,
}: JobStoreDependencies): JobStore {
  const store = createStore<JobState>()(() => ({ ...activeState.getState(), cachedJobs: {} }));
  const { setWriteFailed, reportUnreadable, clearUnreadable } = storageStatus.getState();
  // Archiving, loading and deleting must not interleave, or a stale or deleted job could return.
  const mutex = new Mutex();

  function cacheJob(job: CompletedJob): void {
    store.setState(({ cachedJobs }) => ({ cachedJobs: { ...cachedJobs, [job.id]: job } }));
  }

  async function archiveSavedJobs(): Promise<void> {
    const { data, savedData } = activeState.getState();
    let hasFailed = false;
    // Only saved values qualify: a job key must never be newer than the stored active state.
    for (const job of data.pendingJobs.filter((pending) =>
      savedData.pendingJobs.includes(pending),
    )) {
      try {
        await repository.saveJob(job);
      } catch {
        hasFailed = true;
        continue;
      }
      cacheJob(job);
      activeState.update((state) => ({
        ...state,
        pendingJobs: state.pendingJobs.filter((pending) => pending !== job),
      }));
    }
    setWriteFailed(JOB_KEY_PREFIX, hasFailed);
  }

  async function readJob(jobId: string): Promise<ReadResult<Job>> {
    const job = selectJob(store.getState(), jobId);
    if (job) return { status: 'valid', data: job };
    const result = await repository.readJob(jobId);
    if (isUnreadable(result)) reportUnreadable(result);
    else clearUnreadable(getJobKey(jobId));
    return result;
  }

  async function loadJob(jobId: string): Promise<ReadResult<Job>> {
    const isInMemory = selectJob(store.getState(), jobId) !== undefined;
    const result = await readJob(jobId);
    if (!isInMemory && result.status === 'valid' && result.data.status === 'completed')
      cacheJob(result.data);
    return result;
  }

  async function deleteJobs(jobs: JobReference[]): Promise<boolean> {
    // An unreadable active state may hold a pending copy that would bring a job back.
    if (!activeState.getState().isLoaded) return false;
    try {
      await repository.deleteJobs(jobs);
    } catch {
      return false;
    }
    const jobIds = new Set(jobs.map(({ id }) => id));
    const keptEntries = Object.entries(store.getState().cachedJobs).filter(
      ([id]) => !jobIds.has(id),
    );
    store.setState({ cachedJobs: Object.fromEntries(keptEntries) });
    activeState.update((state) => removeJobs(state, jobIds));
    if (!(await activeState.flush())) return false;
    history.getState().removeSummaries(jobIds);
    jobIds.forEach((jobId) => clearUnreadable(getJobKey(jobId)));
    return true;
  }

  function archivePendingJobs(): Promise<void> {
    return mutex.runExclusive(archiveSavedJobs);
  }

  activeState.subscribe((state, previous) => {
    store.setState(state);
    const changedJobs = state.data.pendingJobs.filter(
      (job) => !previous.data.pendingJobs.includes(job),
    );
    if (changedJobs.length > 0) history.getState().upsertSummaries(changedJobs.map(summarizeJob));
    if (state.savedData !== previous.savedData) void archivePendingJobs();
  });

  return {
    ...store,
    readJob,
    archivePendingJobs,
    loadJob: (jobId) => mutex.runExclusive(() => loadJob(jobId)),
    deleteJobs: (jobs) => mutex.runExclusive(() => deleteJobs(jobs)),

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
        state.activeJob?.id === jobId ? { ...state, activeJob: null } : state,
      );
    },
  };
}
