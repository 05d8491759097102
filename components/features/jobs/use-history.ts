import { type HistoryQuery, useJobSummaries } from '@/hooks/use-history';
import type { JobSummary } from '@/lib/domain/job/job-summary';

const NO_SUMMARIES: JobSummary[] = [];

/** Returns the summaries of all completed jobs. */
export function useHistory(): { status: HistoryQuery<unknown>['status']; summaries: JobSummary[] } {
  const { status, data } = useJobSummaries({});
  return { status, summaries: data ?? NO_SUMMARIES };
}
