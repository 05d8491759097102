import type { KnownTime } from '../job/entry';
import type { Job } from '../job/job';
import type { ClockChange } from './clock-change';
import { alignTime, type TimedEntry } from './time-order';
import { getSecondsBetween, type Timestamp } from './timestamp';

/** Every negative duration is displayed as "Check times" and left out of statistics. */
export const INVALID_SECONDS = -1;

/** One end of a duration: an entry, the job's end or the current time. */
export type TimePoint = KnownTime & { id: string };

export interface Interval {
  start: TimedEntry;
  /** The entry that closed the interval, or null while it is open. */
  end: TimedEntry | null;
}

const JOB_END_ID = 'jobEnd';

export function createCurrentPoint(now: Timestamp): TimePoint {
  return { id: 'now', timeMode: 'now', time: now };
}

function hasTimeCorrection(corrections: Job['corrections'], id: string): boolean {
  return corrections.some((correction) => {
    if (correction.kind === 'jobEnd') {
      const { oldValue, newValue } = correction;
      return id === JOB_END_ID && oldValue.endedAt.epochMs !== newValue.endedAt.epochMs;
    }
    if (correction.kind !== 'entry' || correction.newValue?.id !== id) return false;
    return correction.oldValue.time?.epochMs !== correction.newValue.time?.epochMs;
  });
}

export function getJobEndPoint(job: Job): TimePoint | null {
  if (!job.endedAt) return null;
  const timeMode = hasTimeCorrection(job.corrections, JOB_END_ID) ? 'chosen' : 'now';
  return { id: JOB_END_ID, timeMode, time: job.endedAt };
}

function isCorrectedSince(job: Job, change: ClockChange, { id, timeMode }: TimePoint): boolean {
  return (
    timeMode === 'chosen' && hasTimeCorrection(job.corrections.slice(change.correctionCount), id)
  );
}

/** True if the points are either side of an unconfirmed clock change and neither was corrected. */
export function spansClockChange(job: Job, start: TimePoint, end: TimePoint): boolean {
  return job.clockChanges.some(
    (change) =>
      !change.confirmedAt &&
      change.precedingEntryIds.includes(start.id) !== change.precedingEntryIds.includes(end.id) &&
      !isCorrectedSince(job, change, start) &&
      !isCorrectedSince(job, change, end),
  );
}

/** Returns a negative number if the points are out of order or span a clock change. */
export function measureSeconds(job: Job, start: TimePoint, end: TimePoint): number {
  if (spansClockChange(job, start, end)) return INVALID_SECONDS;
  return getSecondsBetween(start.time, alignTime(start, end).time);
}

/**
 * An open interval is measured to `openEnd`. Returns null if there is no interval or one cannot be
 * closed, and a negative number if any interval gives one.
 */
export function sumIntervals(
  job: Job,
  intervals: Interval[],
  openEnd: TimePoint | null,
): number | null {
  let totalSeconds = 0;
  for (const interval of intervals) {
    const end = interval.end ?? openEnd;
    if (!end) return null;
    const seconds = measureSeconds(job, interval.start, end);
    if (seconds < 0) return seconds;
    totalSeconds += seconds;
  }
  return intervals.length > 0 ? totalSeconds : null;
}

export function hasOpenInterval(intervals: Interval[]): boolean {
  return intervals.some(({ end }) => !end);
}
