import { ARREST_EVENTS } from '../catalogue/catalogue';
import type { Entry } from '../job/entry';
import { getEntryLabel } from '../job/entry-format';
import type { Job } from '../job/job';
import { getEventsByCode, getJobIndex, getPhaseTime } from '../job/job-index';
import { INITIAL_EVENT_LABELS } from '../job/labels';
import { joinParts } from '../text/text-format';
import { formatDuration } from '../time/time-format';
import { getSecondsBetween, type Timestamp } from '../time/timestamp';
import { type ArrestFigureKey, type FigureInputs, getArrestInputs } from './arrest-intervals';
import { type Interval, isCprClosing, isCprOpening } from './cpr-periods';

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
  /** Null if unknown, and negative if the recorded times are out of order. */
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
  return entry.kind === 'initialEvent' || isCprOpening(entry) || isCprClosing(entry);
}

/** Returns the time after which an open figure stops running and becomes unknown. */
export function getArrestCutoff(job: Job): Timestamp | null {
  return getPhaseTime(job, 'hospitalArrival') ?? job.endedAt;
}

/** Total time in arrest applies only after a re-arrest. */
export function getArrestFigureKeys(job: Job): ArrestFigureKey[] {
  const keys: ArrestFigureKey[] = ['noFlow', 'lowFlow', 'downTime'];
  return hasEvent(job, 'reArrest') ? [...keys, 'totalInArrest'] : keys;
}

function hasEvent(job: Job, name: keyof typeof ARREST_EVENTS): boolean {
  return getEventsByCode(job, ARREST_EVENTS[name].code).length > 0;
}

function hasOpenInterval(intervals: Interval[]): boolean {
  return intervals.some(({ end }) => !end);
}

/** An open interval is measured to `openEnd`. One negative interval makes the result negative. */
function sumIntervals(intervals: Interval[], openEnd: Timestamp | null): number | null {
  let totalSeconds = 0;
  for (const { start, end } of intervals) {
    const endTime = end?.time ?? openEnd;
    if (!endTime) return null;
    const seconds = getSecondsBetween(start.time, endTime);
    if (seconds < 0) return seconds;
    totalSeconds += seconds;
  }
  return intervals.length > 0 ? totalSeconds : null;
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
      hasEvent(job, 'reArrest') &&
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
  const openEnd = getArrestCutoff(job) ? null : now;
  const seconds = inputs.untimedEntries.length > 0 ? null : sumIntervals(inputs.intervals, openEnd);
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
        formatBound('no-flow at most', sumIntervals(noFlow.intervals, null)),
      formatBound('low-flow at least', sumIntervals(lowFlow.intervals, null)),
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
  const hospitalArrival = getPhaseTime(job, 'hospitalArrival');
  if (!hospitalArrival || !hasOpenInterval(intervals) || !untimedEntries.every(isCprOpening))
    return null;
  const arrivalIntervals = clipIntervals(intervals, hospitalArrival);
  if (!hasOpenInterval(arrivalIntervals)) return null;
  const bound = formatBound('Low-flow at least', sumIntervals(arrivalIntervals, hospitalArrival));
  return bound && `${bound} at hospital arrival`;
}

/** No-flow always ends at bystander CPR, so it overlaps any CPR period that opened earlier. */
function getLateBystanderCprNote(job: Job): string | null {
  const { noFlow, lowFlow } = getArrestInputs(job);
  const noFlowEnd = noFlow.intervals[0]?.end;
  const firstCpr = lowFlow.intervals[0]?.start;
  if (!noFlowEnd || !firstCpr || noFlowEnd.time.epochMs <= firstCpr.time.epochMs) return null;
  return `${getInputName(noFlowEnd)} is timed after ${getInputName(firstCpr)}: check times`;
}

/** Returns the known bounds of unknown figures, and a warning if no-flow overlaps low-flow. */
export function getArrestNotes(job: Job): string[] {
  return [getUntimedCprNote(job), getOpenAtHospitalNote(job), getLateBystanderCprNote(job)].filter(
    (note) => note !== null,
  );
}
