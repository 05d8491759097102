import { useClockSelector } from '@/hooks/use-clock';
import { useJobCount } from '@/hooks/use-history';
import { useSettings } from '@/hooks/use-settings';
import type { JobFilter } from '@/lib/storage/job-list-query';

import { getRetentionCutoffMs } from './retention-period';

export interface ExpiredJobs {
  retentionDays: number;
  filter: JobFilter;
  count: number;
}

/** Returns null unless a retention period is set and some job is past it. */
export function useExpiredJobs(): ExpiredJobs | null {
  const retentionDays = useSettings((settings) => settings.retentionDays);
  const cutoffMs = useClockSelector(
    (now) => retentionDays && getRetentionCutoffMs(retentionDays, now),
  );
  const filter = cutoffMs === null ? { jobIds: [] } : { startedBeforeMs: cutoffMs };
  const count = useJobCount(filter).data;
  return retentionDays && count ? { retentionDays, filter, count } : null;
}
