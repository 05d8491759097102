import { createStore, type StoreApi } from 'zustand';

import { yieldToEventLoop } from '@/lib/services/yield-to-event-loop';
import type { JobRepository } from '@/lib/storage/job-repository';

import type { StorageStatusStore } from './storage-status-store';

const BATCH_SIZE = 20;

interface JobMigrationState {
  status: 'idle' | 'moving' | 'failed' | 'complete';
  movedCount: number;
  jobCount: number;
}

export interface JobMigrationStore extends StoreApi<JobMigrationState> {
  /** Starts, resumes or joins the move. Resolves to whether it is complete. */
  moveJobs(): Promise<boolean>;
  /** Moves the jobs again that an earlier pass could not read. */
  restartMigration(): Promise<boolean>;
}

/** Moves the jobs of format 1 to the database in the background. */
export function createJobMigrationStore(
  repository: JobRepository,
  storageStatus: StorageStatusStore,
): JobMigrationStore {
  const store = createStore<JobMigrationState>()(() => ({
    status: 'idle',
    movedCount: 0,
    jobCount: 0,
  }));
  let currentMove = Promise.resolve(false);

  async function moveAllJobs(): Promise<boolean> {
    store.setState({ status: 'moving' });
    try {
      const jobIds = await repository.listUnmovedJobIds();
      for (let movedCount = 0; movedCount < jobIds.length; movedCount += BATCH_SIZE) {
        store.setState({ movedCount, jobCount: jobIds.length });
        if (movedCount > 0) await yieldToEventLoop();
        const batch = jobIds.slice(movedCount, movedCount + BATCH_SIZE);
        (await repository.moveJobs(batch)).forEach(storageStatus.getState().reportUnreadable);
      }
    } catch {
      store.setState({ status: 'failed' });
      return false;
    }
    store.setState({ status: 'complete', movedCount: 0, jobCount: 0 });
    return true;
  }

  function restartMigration(): Promise<boolean> {
    if (store.getState().status !== 'moving') currentMove = moveAllJobs();
    return currentMove;
  }

  return {
    ...store,
    restartMigration,
    moveJobs: () => (store.getState().status === 'complete' ? currentMove : restartMigration()),
  };
}
