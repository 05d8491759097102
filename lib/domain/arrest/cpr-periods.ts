import { ARREST_EVENTS, getRhythmName } from '../catalogue/catalogue';
import type { Entry, JobEvent } from '../job/entry';
import type { Job } from '../job/job';
import { getJobIndex } from '../job/job-index';
import type { Interval } from '../time/durations';
import { alignSequence, isTimed, type TimedEntry } from '../time/time-order';

export function isArrestEvent(entry: Entry, name: keyof typeof ARREST_EVENTS): boolean {
  return entry.kind === 'event' && entry.code === ARREST_EVENTS[name].code;
}

export function isArrestTime(entry: Entry): boolean {
  return entry.kind === 'initialEvent' && entry.code === 'arrestTime';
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

export function isCprEvent(entry: Entry): boolean {
  return isCprOpening(entry) || isCprClosing(entry);
}

/** The expected order is arrest, bystander CPR, crew CPR, then ROSC and re-arrest in turn. */
function shouldFollow(entry: Entry, next: Entry, preceding: Entry[]): boolean {
  if (isArrestTime(entry)) return false;
  if (isArrestTime(next) || isBystanderCpr(next)) return true;
  const lastCprEvent = preceding.findLast(isCprEvent);
  if (!lastCprEvent) return isCprClosing(entry) && isCrewCpr(next);
  return isCprOpening(lastCprEvent)
    ? isArrestEvent(entry, 'reArrest') && isArrestEvent(next, 'rosc')
    : isCprClosing(entry) && isCprOpening(next);
}

/** Returns the timed entries that the arrest figures use, ordered to the minute: see `alignSequence`. */
export function getArrestSequence(job: Job): TimedEntry[] {
  const entries = getJobIndex(job).entries.filter(
    (entry) => isArrestTime(entry) || isCprEvent(entry),
  );
  return alignSequence(entries.filter(isTimed), shouldFollow);
}

/** Returns bystander CPR and the first crew CPR, ROSC or TOR, if they are timed in the wrong order. */
export function findLateBystanderCpr(
  sequence: TimedEntry[],
): { bystanderCpr: TimedEntry; firstEvent: TimedEntry } | null {
  const bystanderCpr = sequence.find(isBystanderCpr);
  const firstEvent = sequence.find(isCprEvent);
  return bystanderCpr && firstEvent && firstEvent !== bystanderCpr
    ? { bystanderCpr, firstEvent }
    : null;
}

/** Returns the CPR periods that the timed entries describe, in time order. */
export function getCprPeriods(job: Job): Interval[] {
  const sequence = getArrestSequence(job);
  const lateEntry = findLateBystanderCpr(sequence)?.bystanderCpr;
  const periods: Interval[] = [];
  for (const entry of sequence.filter((other) => other !== lateEntry)) {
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
