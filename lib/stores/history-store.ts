import { createStore, type StoreApi } from 'zustand';

import { type JobSummary, mergeSummaries } from '@/lib/domain/job/job-summary';
import { yieldToEventLoop } from '@/lib/services/yield-to-event-loop';
import type { JobRepository } from '@/lib/storage/job-repository';

import type { StorageStatusStore } from './storage-status-store';

const FIRST_PAGE_SIZE = 20;

export interface HistoryState {
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** Completed jobs, newest first. Partial until `status` is `loaded`. */
  summaries: JobSummary[];
  /** Reads the summaries unless already loaded. Never rejects. */
  loadSummaries: () => Promise<void>;
  reloadSummaries: () => Promise<void>;
  upsertSummaries: (summaries: JobSummary[]) => void;
  removeSummaries: (jobIds: Set<string>) => void;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(
  repository: JobRepository,
  storageStatus: StorageStatusStore,
): HistoryStore {
  let currentLoad: Promise<void> = Promise.resolve();

  return createStore<HistoryState>()((set, get) => {
    // Summaries in memory are never older than stored ones, so they take precedence.
    function addStoredSummaries(stored: JobSummary[]): void {
      set({ summaries: mergeSummaries(stored, get().summaries) });
    }

    async function showFirstPage(shard: JobSummary[]): Promise<void> {
      if (get().summaries.length < FIRST_PAGE_SIZE) addStoredSummaries(shard);
      await yieldToEventLoop();
    }

    async function readSummaries(): Promise<void> {
      const status = storageStatus.getState();
      set({ status: 'loading' });
      try {
        const listing = await repository.listJobs(showFirstPage);
        addStoredSummaries(listing.summaries);
        listing.unreadableRecords.forEach(status.reportUnreadable);
        await status.loadQuarantinedRecords();
        set({ status: 'loaded' });
      } catch {
        set({ status: 'failed' });
      }
    }

    return {
      status: 'idle',
      summaries: [],
      loadSummaries: () => (get().status === 'loaded' ? currentLoad : get().reloadSummaries()),
      reloadSummaries() {
        if (get().status !== 'loading') currentLoad = readSummaries();
        return currentLoad;
      },
      upsertSummaries: (summaries) =>
        set({ summaries: mergeSummaries(get().summaries, summaries) }),
      removeSummaries: (jobIds) =>
        set({ summaries: get().summaries.filter(({ id }) => !jobIds.has(id)) }),
    };
  });
}
