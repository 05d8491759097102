import { useMemo } from 'react';

import type { Entry } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { createJob } from '@/lib/domain/job/job-updates';
import { selectActiveJobId, selectJob } from '@/lib/stores/job-store';

import { useStores } from './use-app';
import { useStoreSelector } from './use-store-selector';

// A closing sheet or a hidden screen can render once more after its job is discarded or deleted.
const EMPTY_JOB = createJob({
  id: '',
  createdAt: { epochMs: 0, utcOffsetMinutes: 0 },
  isSimulation: false,
  headings: [],
});

function memoizeSelector<T>(selector: (job: Job) => T): (job: Job) => T {
  let last: { job: Job; selection: T } | undefined;
  return (job) => {
    if (last?.job !== job) last = { job, selection: selector(job) };
    return last.selection;
  };
}

/** `selector` must be pure. It runs once per version of the job, and not again when a write ends. */
export function useJobSelector<T>(jobId: string, selector: (job: Job) => T): T {
  const select = useMemo(() => memoizeSelector(selector), [selector]);
  return useStoreSelector(useStores().jobs, (state) =>
    select(selectJob(state, jobId) ?? EMPTY_JOB),
  );
}

/** Re-renders on every change to the job. Prefer `useJobSelector` where a tap must stay fast. */
export function useJob(jobId: string): Job {
  return useJobSelector(jobId, (job) => job);
}

/** Returns the job with only the entries that match, so a change to any other causes no render. */
export function useJobSubset(jobId: string, isIncluded: (entry: Entry) => boolean): Job {
  const entries = useJobSelector(jobId, (job) => job.entries.filter(isIncluded));
  const fields = useJobSelector(jobId, (job) => ({
    ...job,
    entries: EMPTY_JOB.entries,
    actions: EMPTY_JOB.actions,
  }));
  return useMemo(() => ({ ...fields, entries }), [fields, entries]);
}

export function useActiveJobId(): string | null {
  return useStoreSelector(useStores().jobs, selectActiveJobId);
}
