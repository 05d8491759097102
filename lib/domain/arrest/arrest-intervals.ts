import type { Entry } from '../job/entry';
import type { Job } from '../job/job';
import { getJobIndex } from '../job/job-index';
import {
  getCprPeriods,
  type Interval,
  isArrestEvent,
  isBystanderCpr,
  isCprClosing,
  isCprOpening,
  isCrewCpr,
  isTimed,
  type TimedEntry,
} from './cpr-periods';

/** The recorded inputs of one arrest figure, which is the sum of its intervals. */
export interface FigureInputs {
  intervals: Interval[];
  /** No-time entries that could change the figure. */
  untimedEntries: Entry[];
  /** In the user's words: what is absent if there is no interval, or what would close an open one. */
  missingInput: string;
}

export type ArrestFigureKey = 'noFlow' | 'lowFlow' | 'downTime' | 'totalInArrest';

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
    return { ...createMissingInputs(CPR_START), intervals: [{ start: arrest, end: bystanderCpr }] };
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

function getLowFlowInputs(job: Job, entries: Entry[]): FigureInputs {
  const intervals = getCprPeriods(job);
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

function getTotalInArrestInputs(job: Job, entries: Entry[], arrest: TimedEntry): FigureInputs {
  const end = entries.filter(isTimed).find(isCprClosing) ?? null;
  const laterPeriods = getCprPeriods(job).filter(
    ({ start }) => end && entries.indexOf(start) > entries.indexOf(end),
  );
  return {
    intervals: [{ start: arrest, end }, ...laterPeriods],
    untimedEntries: getUntimedEntries(entries).filter((entry) => !isBystanderCpr(entry)),
    missingInput: CLOSING_EVENT,
  };
}

function buildArrestInputs(job: Job): Record<ArrestFigureKey, FigureInputs> {
  const index = getJobIndex(job);
  const entries = index.entries.filter((entry) => isCprOpening(entry) || isCprClosing(entry));
  const arrest = index.initialEvents.arrestTime;
  const lowFlow = getLowFlowInputs(job, entries);
  if (!arrest || !isTimed(arrest)) {
    const missing = createMissingInputs(ARREST_TIME);
    return { noFlow: missing, lowFlow, downTime: missing, totalInArrest: missing };
  }
  return {
    noFlow: getNoFlowInputs(entries, arrest),
    lowFlow,
    downTime: getDownTimeInputs(entries, arrest),
    totalInArrest: getTotalInArrestInputs(job, entries, arrest),
  };
}

// Running figures are recalculated every second, but their inputs change only with the job.
const inputsCache = new WeakMap<Job, Record<ArrestFigureKey, FigureInputs>>();

export function getArrestInputs(job: Job): Record<ArrestFigureKey, FigureInputs> {
  const inputs = inputsCache.get(job) ?? buildArrestInputs(job);
  inputsCache.set(job, inputs);
  return inputs;
}
