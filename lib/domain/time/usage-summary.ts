import type { Entry } from '../job/entry';
import type { Job } from '../job/job';
import { createCurrentPoint, INVALID_SECONDS, spansClockChange } from './durations';
import { CHECK_TIMES_LABEL, formatClockTime, formatDuration } from './time-format';
import { isTimed } from './time-order';
import { getSecondsBetween, type Timestamp } from './timestamp';

/** What a used button shows. Every field is stable under a shallow comparison. */
export interface EventUsage {
  count: number;
  lastTime: Timestamp | null;
  isActiveJob: boolean;
  /** True if the clock was set back after the last timed event. */
  isBeforeClockChange: boolean;
}

/** `events` are in time order. */
export function summarizeUsage(job: Job, events: Entry[]): EventUsage {
  const lastEvent = events.findLast((event) => isTimed(event));
  return {
    count: events.length,
    lastTime: lastEvent?.time ?? null,
    isActiveJob: job.status === 'active',
    isBeforeClockChange:
      lastEvent !== undefined &&
      spansClockChange(job, lastEvent, createCurrentPoint(lastEvent.time)),
  };
}

/** Returns null in a completed job or with no timed event, and a negative number for Check times. */
export function getSecondsSinceLast(usage: EventUsage, now: Timestamp): number | null {
  if (!usage.lastTime || !usage.isActiveJob) return null;
  return usage.isBeforeClockChange ? INVALID_SECONDS : getSecondsBetween(usage.lastTime, now);
}

/** Returns `6:53 ago` in an active job, and `10:19:15` in a completed one. */
export function formatLastTime(usage: EventUsage, now: Timestamp): string {
  const seconds = getSecondsSinceLast(usage, now);
  if (seconds === null) return formatClockTime(usage.lastTime);
  return seconds < 0 ? CHECK_TIMES_LABEL : `${formatDuration(seconds)} ago`;
}
