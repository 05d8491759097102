import { ARREST_EVENTS, getRhythmName } from '../catalogue/catalogue';
import type { Entry, JobEvent } from '../job/entry';
import type { Job } from '../job/job';
import { getJobIndex } from '../job/job-index';
import type { Timestamp } from '../time/timestamp';

export type TimedEntry = Entry & { time: Timestamp };

export interface Interval {
  start: TimedEntry;
  /** The entry that closed the interval, or null while it is open. */
  end: TimedEntry | null;
}

export function isTimed(entry: Entry): entry is TimedEntry {
  return entry.time !== null;
}

export function isArrestEvent(entry: Entry, name: keyof typeof ARREST_EVENTS): boolean {
  return entry.kind === 'event' && entry.code === ARREST_EVENTS[name].code;
}

export function isBystanderCpr(entry: Entry): boolean {
  return entry.kind === 'initialEvent' && entry.code === 'bystanderCpr' && entry.answer === 'yes';
}

export function isCrewCpr(entry: Entry): boolean {
  return isArrestEvent(entry, 'cprStart') || isArrestEvent(entry, 'mechanicalCprOn');
}

export function isCprOpening(entry: Entry): boolean {
  return isBystanderCpr(entry) || isCrewCpr(entry) || isArrestEvent(entry, 'reArrest');
}

export function isCprClosing(entry: Entry): boolean {
  return isArrestEvent(entry, 'rosc') || isArrestEvent(entry, 'tor');
}

/** Returns the CPR periods that the timed entries describe, in time order. */
export function getCprPeriods(job: Job): Interval[] {
  const periods: Interval[] = [];
  for (const entry of getJobIndex(job).entries.filter(isTimed)) {
    const lastPeriod = periods.at(-1);
    if (!lastPeriod || lastPeriod.end) {
      if (isCprOpening(entry)) periods.push({ start: entry, end: null });
    } else if (isCprClosing(entry)) {
      lastPeriod.end = entry;
    }
  }
  return periods;
}

/** Returns the rhythm events in time order, with no-time ones last. */
export function getRhythmEvents(job: Job): JobEvent[] {
  return getJobIndex(job).events.filter(({ code }) => getRhythmName(code) !== undefined);
}
