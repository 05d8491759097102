import { useCallback, useState } from 'react';

import { useStores } from '@/hooks/use-app';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useJobCount } from '@/hooks/use-history';
import { useActiveJobId } from '@/hooks/use-job';
import type { JobFilter } from '@/lib/storage/job-list-query';

export interface JobSelection {
  /** Null outside select mode. A job stays checked when the filter changes. */
  checkedIds: ReadonlySet<string> | null;
  /** The checked jobs that the filter leaves out of the list. */
  hiddenCount: number;
  /** Also enters select mode. */
  selectNone: () => void;
  /** Checks exactly the jobs that match the filter. */
  selectAll: () => void;
  toggleJob: (jobId: string) => void;
  exitSelectMode: () => void;
}

export function useJobSelection(filter: JobFilter, initialIds: string[] | null): JobSelection {
  const { history } = useStores();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(
    () => initialIds && new Set(initialIds),
  );
  const activeJobId = useActiveJobId();
  // A job that is resumed while checked is no longer a completed job.
  if (activeJobId !== null && checkedIds?.has(activeJobId))
    setCheckedIds(new Set([...checkedIds].filter((jobId) => jobId !== activeJobId)));
  const shownCount = useJobCount({ ...filter, jobIds: [...(checkedIds ?? [])] });

  const toggleJob = useCallback((jobId: string) => {
    setCheckedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(jobId)) nextIds.add(jobId);
      return nextIds;
    });
  }, []);

  function selectAll(): void {
    history.listJobs(filter).then(
      (summaries) =>
        setCheckedIds((currentIds) => currentIds && new Set(summaries.map(({ id }) => id))),
      // The list then repeats its own query, and shows the failure.
      history.notifyChanged,
    );
  }

  function exitSelectMode(): void {
    setCheckedIds(null);
  }

  useBackHandler(checkedIds !== null && initialIds === null, exitSelectMode);

  return {
    checkedIds,
    hiddenCount:
      shownCount.status === 'loaded' ? (checkedIds?.size ?? 0) - (shownCount.data ?? 0) : 0,
    selectNone: () => setCheckedIds(new Set()),
    selectAll,
    toggleJob,
    exitSelectMode,
  };
}
