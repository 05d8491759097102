import type { Entry } from '../job/entry';
import type { Job } from '../job/job';
import { getJobIndex } from '../job/job-index';
import type { Interval } from '../time/durations';
import { isTimed, type TimedEntry } from '../time/time-order';
import {
  findLateBystanderCpr,
  getArrestSequence,
  getCprPeriods,
  isArrestEvent,
  isArrestTime,
  isBystanderCpr,
  isCprClosing,
  isCprEvent,
  isCrewCpr,
} from './cpr-periods';

/** The recorded inputs of one arrest figure, which is the sum of its intervals. */
export interface FigureInputs {
  intervals: Interval[];
  /** No-time entries that could change the figure. */
  untimedEntries: Entry[];
  /** In the user's words: what is absent if there is no interval, or what would close an open one. */
  missingInput: string;
  /** True if the inputs contradict each other, although every interval may be positive. */
  isContradictory?: boolean;
}

export type ArrestFigureKey = 'noFlow' | 'lowFlow' | 'downTime' | 'totalInArrest';

interface ArrestInputs extends Record<ArrestFigureKey, FigureInputs> {
  hasSecondArrest: boolean;
}

const ARREST_TIME = 'time of arrest';
const CPR_START = 'CPR start';
const CLOSING_EVENT = 'ROSC or TOR';

function getUntimedEntries(entries: Entry[]): Entry[] {
  return entries.filter((entry) => !isTimed(entry));
}

function createMissingInputs(missingInput: string): FigureInputs {
  return { intervals: [], untimedEntries: [], missingInput };
}

function getNoFlowInputs(entries: Entry[], arrest: TimedEntry): FigureInputs {
  const bystanderCpr = entries.find(isBystanderCpr);
  if (bystanderCpr && isTimed(bystanderCpr)) {
    return {
      ...createMissingInputs(CPR_START),
      intervals: [{ start: arrest, end: bystanderCpr }],
      isContradictory: findLateBystanderCpr(entries.filter(isTimed)) !== null,
    };
  }
  const untimedEntries = getUntimedEntries(entries).filter(
    (entry) => isBystanderCpr(entry) || isCrewCpr(entry),
  );
  // CPR after a ROSC or re-arrest belongs to a later arrest, so it cannot end the no-flow time.
  const end = entries.find(isTimed);
  const hasEndedWithoutCpr = end ? !isCrewCpr(end) : entries.some(isCprClosing);
  const intervals = hasEndedWithoutCpr ? [] : [{ start: arrest, end: end ?? null }];
  return { intervals, untimedEntries, missingInput: CPR_START };
}

function getLowFlowInputs(entries: Entry[], intervals: Interval[]): FigureInputs {
  const missingInput = intervals.length > 0 ? CLOSING_EVENT : CPR_START;
  return { intervals, untimedEntries: getUntimedEntries(entries), missingInput };
}

function getDownTimeInputs(entries: Entry[], arrest: TimedEntry): FigureInputs {
  const roscEvents = entries.filter((entry) => isArrestEvent(entry, 'rosc'));
  const candidates = roscEvents.length > 0 ? roscEvents : entries.filter(isCprClosing);
  return {
    intervals: [{ start: arrest, end: candidates.find(isTimed) ?? null }],
    untimedEntries: getUntimedEntries(candidates),
    missingInput: CLOSING_EVENT,
  };
}

function getTotalInArrestInputs(
  entries: Entry[],
  arrest: TimedEntry,
  laterPeriods: Interval[],
): FigureInputs {
  const end = entries.filter(isTimed).find(isCprClosing) ?? null;
  return {
    intervals: [{ start: arrest, end }, ...laterPeriods],
    untimedEntries: getUntimedEntries(entries).filter((entry) => !isBystanderCpr(entry)),
    missingInput: CLOSING_EVENT,
  };
}

/** Returns the periods that opened after the first ROSC or TOR. */
function getLaterPeriods(sequence: TimedEntry[], periods: Interval[]): Interval[] {
  const closingIndex = sequence.findIndex(isCprClosing);
  const laterIds = closingIndex === -1 ? [] : sequence.slice(closingIndex).map(({ id }) => id);
  return periods.filter(({ start }) => laterIds.includes(start.id));
}

function buildArrestInputs(job: Job): ArrestInputs {
  const sequence = getArrestSequence(job);
  const untimedEntries = getUntimedEntries(getJobIndex(job).entries);
  const entries = [...sequence, ...untimedEntries].filter(isCprEvent);
  const periods = getCprPeriods(job);
  const laterPeriods = getLaterPeriods(sequence, periods);
  const arrest = sequence.find(isArrestTime);
  const missing = createMissingInputs(ARREST_TIME);
  return {
    noFlow: arrest ? getNoFlowInputs(entries, arrest) : missing,
    lowFlow: getLowFlowInputs(entries, periods),
    downTime: arrest ? getDownTimeInputs(entries, arrest) : missing,
    totalInArrest: arrest ? getTotalInArrestInputs(entries, arrest, laterPeriods) : missing,
    hasSecondArrest:
      laterPeriods.length > 0 || entries.some((entry) => isArrestEvent(entry, 'reArrest')),
  };
}

// Running figures are recalculated every second, but their inputs change only with the job.
const inputsCache = new WeakMap<Job, ArrestInputs>();

export function getArrestInputs(job: Job): ArrestInputs {
  const inputs = inputsCache.get(job) ?? buildArrestInputs(job);
  inputsCache.set(job, inputs);
  return inputs;
}
