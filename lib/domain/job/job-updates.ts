import type { NoteHeading } from '../settings/settings';
import type { Timestamp } from '../time/timestamp';
import type { Entry, EntryContent, EntryTime } from './entry';
import type { ActiveJob, CompletedJob, CorrectionType, EntryCorrection, Job, JobEnd } from './job';
import { syncNotesWithHeadings } from './notes';
import { findFallbackStamp } from './superseded-stamps';

interface NewJobOptions {
  id: string;
  createdAt: Timestamp;
  isSimulation: boolean;
  headings: NoteHeading[];
}

export function createJob({ headings, ...fields }: NewJobOptions): ActiveJob {
  return {
    ...fields,
    status: 'active',
    outcome: null,
    endedAt: null,
    callSign: null,
    reference: null,
    entries: [],
    corrections: [],
    clockChanges: [],
    notes: syncNotesWithHeadings([], headings),
    watchEventIds: [],
  };
}

export function createEntry(content: EntryContent, id: string, enteredAt: Timestamp): Entry {
  return { ...content, id, enteredAt, source: 'phone', isReceivedLate: false };
}

export function getEntryTime(entry: EntryTime): EntryTime {
  return entry.time
    ? { timeMode: entry.timeMode, time: entry.time }
    : { timeMode: 'none', time: null };
}

/** Returns the entry of `job` that records the same phase or initial event as `content`. */
function findConflictingEntry(job: Job, content: EntryContent): Entry | undefined {
  return job.entries.find(
    (entry) =>
      (entry.kind === 'phase' && content.kind === 'phase' && entry.phase === content.phase) ||
      (entry.kind === 'initialEvent' &&
        content.kind === 'initialEvent' &&
        entry.code === content.code),
  );
}

function hasSameContent(entry: Entry, editedEntry: Entry): boolean {
  const editedValues: Record<string, unknown> = { ...editedEntry };
  return Object.entries(entry).every(
    ([key, value]) => JSON.stringify(value) === JSON.stringify(editedValues[key]),
  );
}

export function addCorrection<T extends Job>(job: T, correction: Omit<EntryCorrection, 'kind'>): T {
  return { ...job, corrections: [...job.corrections, { kind: 'entry', ...correction }] };
}

/** Never overwrites: `job` is returned unchanged if it already has that phase or initial event. */
export function addEntry<T extends Job>(job: T, entry: Entry): T {
  if (findConflictingEntry(job, entry)) return job;
  return { ...job, entries: [...job.entries, entry] };
}

export function editEntry<T extends Job>(
  job: T,
  entryId: string,
  content: EntryContent,
  correctedAt: Timestamp,
): T {
  const oldValue = job.entries.find((entry) => entry.id === entryId);
  if (!oldValue) return job;
  const { id, enteredAt, source, isReceivedLate } = oldValue;
  const newValue: Entry = { ...content, id, enteredAt, source, isReceivedLate };
  if (hasSameContent(oldValue, newValue)) return job;
  const entries = job.entries.map((entry) => (entry === oldValue ? newValue : entry));
  return addCorrection({ ...job, entries }, { type: 'edited', correctedAt, oldValue, newValue });
}

/** Inserts by `enteredAt`, because entry order decides the order of equal times. */
function reinsertEntry<T extends Job>(job: T, entry: Entry, correctedAt: Timestamp): T {
  const laterIndex = job.entries.findIndex(
    ({ enteredAt }) => enteredAt.epochMs > entry.enteredAt.epochMs,
  );
  const entries = [...job.entries];
  entries.splice(laterIndex === -1 ? entries.length : laterIndex, 0, entry);
  return addCorrection(
    { ...job, entries },
    { type: 'restored', correctedAt, oldValue: entry, newValue: entry },
  );
}

/** Undoing a phase stamp also restores the stamp that it superseded. Clearing one does not. */
export function removeEntry<T extends Job>(
  job: T,
  entryId: string,
  type: Extract<CorrectionType, 'removed' | 'undone'>,
  correctedAt: Timestamp,
): T {
  const oldValue = job.entries.find((entry) => entry.id === entryId);
  if (!oldValue) return job;
  const entries = job.entries.filter((entry) => entry !== oldValue);
  const nextJob = addCorrection(
    { ...job, entries },
    { type, correctedAt, oldValue, newValue: null },
  );
  const fallbackStamp =
    type === 'undone' && oldValue.kind === 'phase' && findFallbackStamp(nextJob, oldValue.phase);
  return fallbackStamp ? reinsertEntry(nextJob, fallbackStamp, correctedAt) : nextJob;
}

/** Returns the last value of each removed entry that nothing has replaced. */
export function getRestorableEntries(job: Job): Entry[] {
  const removedEntries = new Map<string, Entry>();
  for (const correction of job.corrections) {
    if (correction.kind !== 'entry') continue;
    const { oldValue, newValue } = correction;
    if (newValue) removedEntries.delete(oldValue.id);
    else removedEntries.set(oldValue.id, oldValue);
  }
  return [...removedEntries.values()].filter((entry) => !findConflictingEntry(job, entry));
}

export function restoreEntry<T extends Job>(job: T, entryId: string, correctedAt: Timestamp): T {
  const entry = getRestorableEntries(job).find(({ id }) => id === entryId);
  return entry ? reinsertEntry(job, entry, correctedAt) : job;
}

export function completeJob(job: ActiveJob, end: JobEnd): CompletedJob {
  return { ...job, ...end, status: 'completed' };
}

export function correctJobEnd(job: Job, newValue: JobEnd, correctedAt: Timestamp): Job {
  if (job.status === 'active') return job;
  const { outcome, endedAt } = job;
  if (outcome === newValue.outcome && endedAt.epochMs === newValue.endedAt.epochMs) return job;
  return {
    ...job,
    ...newValue,
    corrections: [
      ...job.corrections,
      { kind: 'jobEnd', correctedAt, oldValue: { outcome, endedAt }, newValue },
    ],
  };
}
