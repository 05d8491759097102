import type { Job } from '@/lib/domain/job/job';
import { getJobIndex, getPhaseTime } from '@/lib/domain/job/job-index';
import { formatDuration, MISSING_VALUE } from '@/lib/domain/time/time-format';
import { getSecondsBetween, type Timestamp } from '@/lib/domain/time/timestamp';

export const TIMELINE_ORIGINS = ['activation', 'onScene', 'arrest'] as const;
export type TimelineOrigin = (typeof TIMELINE_ORIGINS)[number];

export function getOriginTime(job: Job, origin: TimelineOrigin): Timestamp | null {
  if (origin !== 'arrest') return getPhaseTime(job, origin);
  return getJobIndex(job).initialEvents.arrestTime?.time ?? null;
}

/** Returns `T+4:00`, or `T−2:00` for a `time` before `originTime`. */
export function formatOriginOffset(time: Timestamp | null, originTime: Timestamp | null): string {
  if (!time || !originTime) return MISSING_VALUE;
  const seconds = getSecondsBetween(originTime, time);
  return `T${seconds < 0 ? '−' : '+'}${formatDuration(Math.abs(seconds))}`;
}
