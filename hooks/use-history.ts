import { useEffect, useState } from 'react';

import type { JobSummary } from '@/lib/domain/job/job-summary';
import type { JobList } from '@/lib/storage/job-list';
import type { JobFilter } from '@/lib/storage/job-list-query';

import { useStores } from './use-app';
import { useStoreSelector } from './use-store-selector';

export interface HistoryQuery<T> {
  status: 'loading' | 'loaded' | 'failed';
  /** While `loading`, the previous result, which may be for other arguments. */
  data: T | undefined;
}

/**
 * Runs `query` again whenever the jobs or `args` change. `query` must be a module-level function,
 * and `args` plain JSON, which is compared by value.
 */
export function useHistoryQuery<Args, T>(
  query: (jobList: JobList, args: Args) => Promise<T>,
  args: Args,
): HistoryQuery<T> {
  const { history } = useStores();
  const changeCount = useStoreSelector(history, (state) => state.changeCount);
  const key = JSON.stringify({ changeCount, args });
  const [result, setResult] = useState<HistoryQuery<T> & { key: string }>();

  useEffect(() => {
    let isCurrent = true;
    const request: { args: Args } = JSON.parse(key);
    query(history, request.args).then(
      (data) => isCurrent && setResult({ key, status: 'loaded', data }),
      () => isCurrent && setResult({ key, status: 'failed', data: undefined }),
    );
    return () => void (isCurrent = false);
  }, [history, query, key]);

  return result?.key === key ? result : { status: 'loading', data: result?.data };
}

function listJobs(jobList: JobList, filter: JobFilter): Promise<JobSummary[]> {
  return jobList.listJobs(filter);
}

/** Every matching job, newest first. */
export function useJobSummaries(filter: JobFilter): HistoryQuery<JobSummary[]> {
  return useHistoryQuery(listJobs, filter);
}

function countJobs(jobList: JobList, filter: JobFilter): Promise<number> {
  return jobList.countJobs(filter);
}

export function useJobCount(filter: JobFilter): HistoryQuery<number> {
  return useHistoryQuery(countJobs, filter);
}
