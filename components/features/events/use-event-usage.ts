import { useJobSelector } from '@/hooks/use-job';
import { getEventsByCode, getLastEventTime } from '@/lib/domain/job/job-index';
import { formatLastTime } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

interface EventUsage {
  count: number;
  getLastTimeText: (now: Timestamp) => string;
}

/** Returns what a used button shows: its count, and the time since its last timed entry. */
export function useEventUsage(jobId: string, code: string): EventUsage {
  const { count, lastTime, isActiveJob } = useJobSelector(jobId, (job) => ({
    count: getEventsByCode(job, code).length,
    lastTime: getLastEventTime(job, code),
    isActiveJob: job.status === 'active',
  }));
  return { count, getLastTimeText: (now) => formatLastTime(lastTime, isActiveJob, now) };
}
