import { ARREST_EVENTS } from '../catalogue/catalogue';
import type { Entry } from '../job/entry';
import { getEntryLabel } from '../job/entry-format';
import type { Job } from '../job/job';
import { getEventsByCode, getJobIndex, getPhaseTime } from '../job/job-index';
import { INITIAL_EVENT_LABELS } from '../job/labels';
import { joinParts } from '../text/text-format';
import {
  createCurrentPoint,
  hasOpenInterval,
  type Interval,
  INVALID_SECONDS,
  sumIntervals,
} from '../time/durations';
import { formatClockTime, formatDuration } from '../time/time-format';
import type { TimedEntry } from '../time/time-order';
import type { Timestamp } from '../time/timestamp';
import { type ArrestFigureKey, type FigureInputs, getArrestInputs } from './arrest-intervals';
import { findLateBystanderCpr, getArrestSequence, isCprEvent, isCprOpening } from './cpr-periods';

export const ARREST_FIGURE_LABELS: Record<ArrestFigureKey, string> = {
  noFlow: 'No-flow',
  lowFlow: 'Low-flow',
  downTime: 'Down time',
  totalInArrest: 'Total time in arrest',
};

export const ARREST_FIGURE_DEFINITIONS: Record<ArrestFigureKey, string> = {
  noFlow: 'From the time of arrest to bystander CPR or, if there was none, to the first crew CPR.',
  lowFlow:
    'The sum of CPR periods, each from bystander CPR, CPR start, mechanical CPR on or re-arrest to ROSC or TOR.',
  downTime: 'From the time of arrest to the first ROSC or, if there was none, to TOR.',
  totalInArrest:
    'From the time of arrest to the first ROSC, plus each later period to ROSC or TOR.',
};

export interface ArrestFigure extends FigureInputs {
  key: ArrestFigureKey;
  /** Null if unknown, and negative if the recorded times need checking. */
  seconds: number | null;
  isRunning: boolean;
  /** User-facing labels, such as `running`, `from time found` or `needs ROSC or TOR`. */
  qualifiers: string[];
}

export function hasArrestRecord(job: Job): boolean {
  return job.entries.some(
    (entry) =>
      entry.kind === 'initialEvent' || (entry.kind === 'event' && entry.category === 'arrest'),
  );
}

export function affectsArrestFigures(entry: Entry): boolean {
  if (entry.kind === 'phase') return entry.phase === 'hospitalArrival';
  return entry.kind === 'initialEvent' || isCprEvent(entry);
}

/** Returns the time after which an open figure stops running and becomes unknown. */
export function getArrestCutoff(job: Job): Timestamp | null {
  return getPhaseTime(job, 'hospitalArrival') ?? job.endedAt;
}

/** Total time in arrest applies only with a second CPR period, however it was opened. */
export function getArrestFigureKeys(job: Job): ArrestFigureKey[] {
  const keys: ArrestFigureKey[] = ['noFlow', 'lowFlow', 'downTime'];
  return getArrestInputs(job).hasSecondArrest ? [...keys, 'totalInArrest'] : keys;
}

function hasEvent(job: Job, name: keyof typeof ARREST_EVENTS): boolean {
  return getEventsByCode(job, ARREST_EVENTS[name].code).length > 0;
}

/** Returns the label of a figure's input, without an initial event's answer. */
export function getInputName(entry: Entry): string {
  return entry.kind === 'initialEvent' ? INITIAL_EVENT_LABELS[entry.code] : getEntryLabel(entry);
}

function formatUntimedEntries(entries: Entry[]): string {
  return `${[...new Set(entries.map(getInputName))].join(' and ')} time unknown`;
}

function getQualifiers(job: Job, figure: Omit<ArrestFigure, 'qualifiers'>): string[] {
  if (figure.untimedEntries.length > 0) return [formatUntimedEntries(figure.untimedEntries)];
  if (figure.seconds === null) return [`needs ${figure.missingInput}`];
  const isUnwitnessed = getJobIndex(job).initialEvents.witnessed?.answer === 'no';
  return [
    figure.isRunning && 'running',
    figure.key === 'downTime' &&
      getArrestInputs(job).hasSecondArrest &&
      hasEvent(job, 'rosc') &&
      'to first ROSC',
    figure.key !== 'lowFlow' && isUnwitnessed && 'from time found',
  ].filter((qualifier) => qualifier !== false);
}

export function calculateArrestFigure(
  job: Job,
  key: ArrestFigureKey,
  now: Timestamp,
): ArrestFigure {
  const inputs = getArrestInputs(job)[key];
  const openEnd = getArrestCutoff(job) ? null : createCurrentPoint(now);
  const totalSeconds = inputs.isContradictory
    ? INVALID_SECONDS
    : sumIntervals(job, inputs.intervals, openEnd);
  const seconds = inputs.untimedEntries.length > 0 ? null : totalSeconds;
  const isRunning = seconds !== null && hasOpenInterval(inputs.intervals);
  const figure = { ...inputs, key, seconds, isRunning };
  return { ...figure, qualifiers: getQualifiers(job, figure) };
}

function formatBound(prefix: string, seconds: number | null): string | null {
  return seconds !== null && seconds >= 0 ? `${prefix} ${formatDuration(seconds)}` : null;
}

/** A no-time start of CPR can only shorten no-flow and lengthen low-flow, so bounds are known. */
function getUntimedCprNote(job: Job): string | null {
  const { noFlow, lowFlow } = getArrestInputs(job);
  const { untimedEntries } = lowFlow;
  if (untimedEntries.length === 0 || !untimedEntries.every(isCprOpening)) return null;
  const bounds = joinParts(
    [
      noFlow.untimedEntries.length > 0 &&
        formatBound('no-flow at most', sumIntervals(job, noFlow.intervals, null)),
      formatBound('low-flow at least', sumIntervals(job, lowFlow.intervals, null)),
    ],
    ', ',
  );
  return bounds ? `${formatUntimedEntries(untimedEntries)}: ${bounds}` : null;
}

/** True if the last arrest in the record has no ROSC or TOR after it. */
export function isArrestUnclosed(job: Job): boolean {
  const { lowFlow, downTime } = getArrestInputs(job);
  if (!lowFlow.untimedEntries.every(isCprOpening)) return false;
  const hasClosingEvent = hasEvent(job, 'rosc') || hasEvent(job, 'tor');
  if (lowFlow.untimedEntries.length > 0 && !hasClosingEvent) return true;
  return hasOpenInterval([...lowFlow.intervals, ...downTime.intervals]);
}

/** Returns the intervals as they were at `time`: later ones are dropped, and later ends are open. */
function clipIntervals(intervals: Interval[], time: Timestamp): Interval[] {
  return intervals
    .filter(({ start }) => start.time.epochMs <= time.epochMs)
    .map(({ start, end }) => ({
      start,
      end: end && end.time.epochMs <= time.epochMs ? end : null,
    }));
}

function getOpenAtHospitalNote(job: Job): string | null {
  const { intervals, untimedEntries } = getArrestInputs(job).lowFlow;
  const { hospitalArrival } = getJobIndex(job).phases;
  if (!hospitalArrival || !hasOpenInterval(intervals) || !untimedEntries.every(isCprOpening))
    return null;
  const arrivalIntervals = clipIntervals(intervals, hospitalArrival.time);
  if (!hasOpenInterval(arrivalIntervals)) return null;
  const bound = formatBound(
    'Low-flow at least',
    sumIntervals(job, arrivalIntervals, hospitalArrival),
  );
  return bound && `${bound} at hospital arrival`;
}

function getLateBystanderCprNote(job: Job): string | null {
  const conflict = findLateBystanderCpr(getArrestSequence(job));
  if (!conflict) return null;
  const formatInput = (entry: TimedEntry): string =>
    `${getInputName(entry)} at ${formatClockTime(entry.time, getJobIndex(job).timeStyle)}`;
  return `${formatInput(conflict.bystanderCpr)} is after ${formatInput(conflict.firstEvent)}: check times`;
}

/** Returns the known bounds of unknown figures, and a warning if bystander CPR is timed late. */
export function getArrestNotes(job: Job): string[] {
  return [getUntimedCprNote(job), getOpenAtHospitalNote(job), getLateBystanderCprNote(job)].filter(
    (note) => note !== null,
  );
}
