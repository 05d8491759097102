import type { Entry } from '../job/entry';
import type { Job } from '../job/job';
import { getJobIndex } from '../job/job-index';
import { createCurrentPoint, hasOpenInterval, type Interval, sumIntervals } from './durations';
import { alignSequence, isTimed } from './time-order';
import type { Timestamp } from './timestamp';

export const TOURNIQUET_ON_CODE = 'tourniquet-on';
export const TOURNIQUET_OFF_CODE = 'tourniquet-off';
export const TOURNIQUET_TIME_LABEL = 'Tourniquet time';

export interface TourniquetTime {
  /** Null if unknown, and negative if the times need checking. */
  seconds: number | null;
  /** True if at least one tourniquet has no off. */
  isOn: boolean;
  /** In the user's words: `running`, `still on`, `time unknown`, or null. */
  qualifier: string | null;
}

function isTourniquetOn(entry: Entry): boolean {
  return entry.kind === 'event' && entry.code === TOURNIQUET_ON_CODE;
}

export function isTourniquetEvent(entry: Entry): boolean {
  return isTourniquetOn(entry) || (entry.kind === 'event' && entry.code === TOURNIQUET_OFF_CODE);
}

/** An off with no tourniquet on is ignored. */
function countTourniquetsOn(entries: Entry[]): number {
  return entries.reduce((count, entry) => Math.max(0, count + (isTourniquetOn(entry) ? 1 : -1)), 0);
}

/** Returns the periods in which at least one tourniquet is on, from the timed entries. */
export function getTourniquetPeriods(job: Job): Interval[] {
  const sequence = alignSequence(
    getJobIndex(job).entries.filter(isTourniquetEvent).filter(isTimed),
    (entry, next, preceding) =>
      !isTourniquetOn(entry) && isTourniquetOn(next) && countTourniquetsOn(preceding) === 0,
  );
  const periods: Interval[] = [];
  sequence.forEach((entry, index) => {
    const isAnyOn = countTourniquetsOn(sequence.slice(0, index + 1)) > 0;
    const openPeriod = periods.find(({ end }) => !end);
    if (isAnyOn && !openPeriod) periods.push({ start: entry, end: null });
    if (!isAnyOn && openPeriod) openPeriod.end = entry;
  });
  return periods;
}

/** Returns null if no tourniquet was put on. An open period is measured to `now` in an active job. */
export function calculateTourniquetTime(job: Job, now: Timestamp): TourniquetTime | null {
  const entries = getJobIndex(job).entries.filter(isTourniquetEvent);
  if (!entries.some(isTourniquetOn)) return null;
  if (!entries.every(isTimed)) {
    const isOn = entries.filter(isTourniquetOn).length > entries.length / 2;
    return { seconds: null, isOn, qualifier: 'time unknown' };
  }
  const periods = getTourniquetPeriods(job);
  const isOn = hasOpenInterval(periods);
  const openQualifier = job.endedAt ? 'still on' : 'running';
  return {
    seconds: sumIntervals(job, periods, job.endedAt ? null : createCurrentPoint(now)),
    isOn,
    qualifier: isOn ? openQualifier : null,
  };
}
