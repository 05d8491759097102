import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { formatClockTime } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

/** A spoken time has no seconds. */
export function formatHandoverTime(job: Job, time: Timestamp | null): string {
  return formatClockTime(time, getJobIndex(job).timeStyle, 'HH:mm');
}
