import { useCallback, useMemo, useState } from 'react';

import { useBackHandler } from '@/hooks/use-back-handler';
import type { JobSummary } from '@/lib/domain/job/job-summary';

export interface JobSelection {
  /** Null outside select mode. */
  checkedIds: ReadonlySet<string> | null;
  /** The checked jobs within the filter, so that no action reaches a job that is hidden. */
  selectedJobs: JobSummary[];
  isAllSelected: boolean;
  resetSelection: () => void;
  selectAll: () => void;
  toggleJob: (jobId: string) => void;
  exitSelectMode: () => void;
}

/** `resetSelection` also enters select mode. */
export function useJobSelection(listedJobs: JobSummary[]): JobSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedJobs = useMemo(
    () => (checkedIds ? listedJobs.filter(({ id }) => checkedIds.has(id)) : []),
    [listedJobs, checkedIds],
  );

  const toggleJob = useCallback((jobId: string) => {
    setCheckedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(jobId)) nextIds.add(jobId);
      return nextIds;
    });
  }, []);

  function exitSelectMode(): void {
    setCheckedIds(null);
  }

  useBackHandler(checkedIds !== null, exitSelectMode);

  return {
    checkedIds,
    selectedJobs,
    isAllSelected: listedJobs.length > 0 && selectedJobs.length === listedJobs.length,
    resetSelection: () => setCheckedIds(new Set()),
    selectAll: () => setCheckedIds(new Set(listedJobs.map(({ id }) => id))),
    toggleJob,
    exitSelectMode,
  };
}
