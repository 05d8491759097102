import { getTimeStyle, type TimeStyle } from '../time/time-format';
import { getSecondsBetween, SECOND_MS, type Timestamp } from '../time/timestamp';
import {
  CALL_TIMINGS,
  type Entry,
  type InitialEvent,
  type InitialEventCode,
  type JobEvent,
  type PhaseStamp,
  type Timing,
  type VitalSnapshot,
} from './entry';
import type { Job } from './job';

/** Look-ups over a job's entries. Every list is in time order, with no-time entries last. */
export interface JobIndex {
  entries: Entry[];
  events: JobEvent[];
  eventsByCode: Map<string, JobEvent[]>;
  vitals: VitalSnapshot[];
  phases: Partial<Record<Timing, PhaseStamp>>;
  initialEvents: Partial<Record<InitialEventCode, InitialEvent>>;
  timeStyle: TimeStyle;
}

// Jobs are immutable, so an index stays valid for as long as its job is referenced.
const indexCache = new WeakMap<Job, JobIndex>();
const sortedEntriesCache = new WeakMap<Entry[], Entry[]>();

function getSortKey(entry: Entry): number {
  return entry.time?.epochMs ?? Number.MAX_SAFE_INTEGER;
}

function getSortedEntries(entries: Entry[]): Entry[] {
  // The sort is stable, so equal times keep entry order.
  const sortedEntries =
    sortedEntriesCache.get(entries) ?? [...entries].sort((a, b) => getSortKey(a) - getSortKey(b));
  sortedEntriesCache.set(entries, sortedEntries);
  return sortedEntries;
}

/** Returns `[...entries, entry]`, and carries the time order over so that a tap needs no sort. */
export function concatEntry(entries: Entry[], entry: Entry): Entry[] {
  const nextEntries = [...entries, entry];
  const sortedEntries = sortedEntriesCache.get(entries)?.slice();
  if (sortedEntries) {
    const index = sortedEntries.findLastIndex((other) => getSortKey(other) <= getSortKey(entry));
    sortedEntries.splice(index + 1, 0, entry);
    sortedEntriesCache.set(nextEntries, sortedEntries);
  }
  return nextEntries;
}

function addToIndex(index: JobIndex, entry: Entry): void {
  switch (entry.kind) {
    case 'phase':
      index.phases[entry.phase] = entry;
      return;
    case 'initialEvent':
      index.initialEvents[entry.code] = entry;
      return;
    case 'vitals':
      index.vitals.push(entry);
      return;
    case 'event': {
      const sameCodeEvents = index.eventsByCode.get(entry.code) ?? [];
      sameCodeEvents.push(entry);
      index.eventsByCode.set(entry.code, sameCodeEvents);
      index.events.push(entry);
      return;
    }
    default:
      return entry satisfies never;
  }
}

function buildJobIndex(job: Job): JobIndex {
  const entries = getSortedEntries(job.entries);
  const times = [job.createdAt, job.endedAt, ...entries.map((entry) => entry.time)];
  const index: JobIndex = {
    entries,
    events: [],
    eventsByCode: new Map(),
    vitals: [],
    phases: {},
    initialEvents: {},
    timeStyle: getTimeStyle(times.filter((time) => time !== null)),
  };
  for (const entry of entries) addToIndex(index, entry);
  return index;
}

export function getJobIndex(job: Job): JobIndex {
  const cachedIndex = indexCache.get(job);
  if (cachedIndex) return cachedIndex;
  const index = buildJobIndex(job);
  indexCache.set(job, index);
  return index;
}

export function getPhaseTime(job: Job, phase: Timing): Timestamp | null {
  return getJobIndex(job).phases[phase]?.time ?? null;
}

export function getEventsByCode(job: Job, code: string): JobEvent[] {
  return getJobIndex(job).eventsByCode.get(code) ?? [];
}

export function getLastEventTime(job: Job, code: string): Timestamp | null {
  return getEventsByCode(job, code).findLast((event) => event.time)?.time ?? null;
}

/** The time that dates a job in lists, reports and file names. */
export function getJobStartTime(job: Job): Timestamp {
  return getPhaseTime(job, 'activation') ?? job.createdAt;
}

export function isPatientReached(job: Job): boolean {
  return getPhaseTime(job, 'atPatient') !== null;
}

/** True for the incident and the 999 call, which can precede the job itself by days. */
export function isCallStamp(entry: Entry): boolean {
  return entry.kind === 'phase' && CALL_TIMINGS.some((timing) => timing === entry.phase);
}

/** Returns the middle of the job's recorded times, which a forgotten End job does not move. */
export function getJobMidpoint(job: Job): Timestamp {
  const entries = getJobIndex(job).entries.filter((entry) => !isCallStamp(entry));
  const first = entries[0]?.time ?? job.createdAt;
  const last = entries.findLast((entry) => entry.time)?.time ?? first;
  const halfSpanMs = Math.round(getSecondsBetween(first, last) / 2) * SECOND_MS;
  return { ...first, epochMs: first.epochMs + halfSpanMs };
}
