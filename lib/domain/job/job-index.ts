import { getTimeStyle, type TimeStyle } from '../time/time-format';
import { getSecondsBetween, SECOND_MS, type Timestamp } from '../time/timestamp';
import type {
  Entry,
  InitialEvent,
  InitialEventCode,
  JobEvent,
  PhaseStamp,
  Timing,
  VitalSnapshot,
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

function getSortKey(entry: Entry): number {
  return entry.time?.epochMs ?? Number.MAX_SAFE_INTEGER;
}

function buildJobIndex(job: Job): JobIndex {
  // The sort is stable, so equal times keep entry order.
  const entries = [...job.entries].sort((a, b) => getSortKey(a) - getSortKey(b));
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
  for (const entry of entries) {
    if (entry.kind === 'phase') index.phases[entry.phase] = entry;
    else if (entry.kind === 'initialEvent') index.initialEvents[entry.code] = entry;
    else if (entry.kind === 'vitals') index.vitals.push(entry);
    else {
      const sameCodeEvents = index.eventsByCode.get(entry.code) ?? [];
      sameCodeEvents.push(entry);
      index.eventsByCode.set(entry.code, sameCodeEvents);
      index.events.push(entry);
    }
  }
  return index;
}

export function getJobIndex(job: Job): JobIndex {
  const index = indexCache.get(job) ?? buildJobIndex(job);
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

/** Returns the middle of the job's recorded times, which a forgotten End job does not move. */
export function getJobMidpoint(job: Job): Timestamp {
  const { entries } = getJobIndex(job);
  const first = entries[0]?.time ?? job.createdAt;
  const last = entries.findLast((entry) => entry.time)?.time ?? first;
  const halfSpanMs = Math.round(getSecondsBetween(first, last) / 2) * SECOND_MS;
  return { ...first, epochMs: first.epochMs + halfSpanMs };
}
