import isEqual from 'fast-deep-equal';

import type { NoteHeading } from '../settings/settings';
import type { Timestamp } from '../time/timestamp';
import { type Action, insertAction } from './action';
import type { Entry, EntryContent, EntryTime } from './entry';
import { getEntryCorrections, isFilledIn } from './entry-history';
import type {
  ActiveJob,
  CompletedJob,
  Correction,
  CorrectionType,
  EntryCorrection,
  Job,
  JobEnd,
  StoredJobEnd,
} from './job';
import { concatEntry } from './job-index';
import { syncNotesWithHeadings } from './notes';
import { findFallbackStamp } from './superseded-stamps';

interface NewJobOptions {
  id: string;
  createdAt: Timestamp;
  isSimulation: boolean;
  headings: NoteHeading[];
  callSign?: string | null;
}

export const NO_JOB_END = {
  status: 'active',
  outcome: null,
  endedAt: null,
  notConveyedReason: null,
  lifeExtinctAt: null,
} as const;

export function createJob({ headings, callSign = null, ...fields }: NewJobOptions): ActiveJob {
  return {
    ...fields,
    ...NO_JOB_END,
    isUnder16OrPregnant: false,
    callSign,
    reference: null,
    eta: null,
    entries: [],
    corrections: [],
    actions: [],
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

/** Returns what a job may have only one entry for, or null if `content` may repeat. */
function getUniqueKey(content: EntryContent): string | null {
  switch (content.kind) {
    case 'phase':
      return content.phase;
    case 'initialEvent':
      return content.code;
    case 'event':
    case 'vitals':
      return null;
  }
}

function hasConflictingEntry(job: Job, content: EntryContent): boolean {
  const key = getUniqueKey(content);
  return key !== null && job.entries.some((entry) => getUniqueKey(entry) === key);
}

export function addCorrection<T extends Job>(job: T, correction: Omit<EntryCorrection, 'kind'>): T {
  return { ...job, corrections: [...job.corrections, { kind: 'entry', ...correction }] };
}

function addAction<T extends Job>(job: T, action: Action): T {
  return { ...job, actions: insertAction(job.actions, action) };
}

/** Appends `correction`, and the action by which Undo finds it. */
export function addCorrectionAction<T extends Job>(job: T, correction: Correction): T {
  return addAction(
    { ...job, corrections: [...job.corrections, correction] },
    {
      type: 'correction',
      performedAt: correction.correctedAt,
      correctionIndex: job.corrections.length,
    },
  );
}

/** A watch tap can arrive long after it was made, so it is ordered among the actions by its time. */
export function addWatchAction<T extends Job>(job: T, { id, enteredAt }: Entry): T {
  if (job.status === 'completed') return job;
  const previousIndex = job.actions.findLastIndex(
    ({ performedAt }) => performedAt.epochMs <= enteredAt.epochMs,
  );
  const action: Action = {
    type: 'addition',
    performedAt: enteredAt,
    correctionIndex: job.corrections.length,
    entryIds: [id],
  };
  return { ...job, actions: insertAction(job.actions, action, previousIndex + 1) };
}

function appendEntry<T extends Job>(job: T, entry: Entry, correctedAt: Timestamp): T {
  if (hasConflictingEntry(job, entry)) return job;
  const nextJob = { ...job, entries: concatEntry(job.entries, entry) };
  return job.status === 'active'
    ? nextJob
    : addCorrection(nextJob, { type: 'added', correctedAt, oldValue: entry, newValue: entry });
}

/** Adds `entries` as one action. It skips a phase or initial event that `job` already has. */
export function addEntries<T extends Job>(job: T, entries: Entry[], addedAt: Timestamp): T {
  const nextJob = entries.reduce((current, entry) => appendEntry(current, entry, addedAt), job);
  if (nextJob === job) return job;
  return addAction(nextJob, {
    type: 'addition',
    performedAt: addedAt,
    correctionIndex: job.corrections.length,
    entryIds: nextJob.entries.slice(job.entries.length).map(({ id }) => id),
  });
}

/** As `addEntries`. For an entry from the watch, `addedAt` is when the phone received it. */
export function addEntry<T extends Job>(job: T, entry: Entry, addedAt = entry.enteredAt): T {
  if (entry.source === 'phone') return addEntries(job, [entry], addedAt);
  const nextJob = appendEntry(job, entry, addedAt);
  return nextJob === job ? job : addWatchAction(nextJob, entry);
}

/** Replaces the entry that has the id of `newValue`, with no correction. */
export function replaceEntry<T extends Job>(job: T, newValue: Entry): T {
  const entries = job.entries.map((entry) => (entry.id === newValue.id ? newValue : entry));
  return { ...job, entries };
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
  if (isEqual(oldValue, newValue)) return job;
  const type = job.status === 'active' && isFilledIn(oldValue, newValue) ? 'filled' : 'edited';
  return addCorrectionAction(replaceEntry(job, newValue), {
    kind: 'entry',
    type,
    correctedAt,
    oldValue,
    newValue,
  });
}

function findEntryOrderIndex({ entries }: Job, entry: Entry): number {
  const index = entries.findIndex(({ enteredAt }) => enteredAt.epochMs > entry.enteredAt.epochMs);
  return index === -1 ? entries.length : index;
}

/** `entryIndex` matters, because entry order decides the order of equal times. */
export function reinsertEntry<T extends Job>(
  job: T,
  entry: Entry,
  correctedAt: Timestamp,
  entryIndex = findEntryOrderIndex(job, entry),
): T {
  const entries = [...job.entries];
  entries.splice(entryIndex, 0, entry);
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
  const entryIndex = job.entries.findIndex((entry) => entry.id === entryId);
  const oldValue = job.entries[entryIndex];
  if (!oldValue) return job;
  const entries = job.entries.filter((entry) => entry !== oldValue);
  const nextJob = addCorrection(
    { ...job, entries },
    { type, correctedAt, oldValue, newValue: null },
  );
  if (type === 'removed') {
    const correctionIndex = job.corrections.length;
    return addAction(nextJob, {
      type: 'removal',
      performedAt: correctedAt,
      correctionIndex,
      entryIndex,
    });
  }
  const fallbackStamp = oldValue.kind === 'phase' && findFallbackStamp(nextJob, oldValue.phase);
  return fallbackStamp ? reinsertEntry(nextJob, fallbackStamp, correctedAt) : nextJob;
}

/** Returns the last value of each removed entry that nothing has replaced. */
export function getRestorableEntries(job: Job): Entry[] {
  const removedEntries = new Map<string, Entry>();
  for (const { type, oldValue, newValue } of getEntryCorrections(job)) {
    if (type === 'erased') continue;
    if (newValue) removedEntries.delete(oldValue.id);
    else removedEntries.set(oldValue.id, oldValue);
  }
  return [...removedEntries.values()].filter((entry) => !hasConflictingEntry(job, entry));
}

export function restoreEntry<T extends Job>(job: T, entryId: string, correctedAt: Timestamp): T {
  const entry = getRestorableEntries(job).find(({ id }) => id === entryId);
  if (!entry) return job;
  return addAction(reinsertEntry(job, entry, correctedAt), {
    type: 'correction',
    performedAt: correctedAt,
    correctionIndex: job.corrections.length,
  });
}

/** Keeps only the details that belong to the outcome of `end`. */
export function normalizeJobEnd(end: JobEnd): StoredJobEnd {
  const { outcome, endedAt, notConveyedReason = null, lifeExtinctAt = null } = end;
  return {
    outcome,
    endedAt,
    notConveyedReason: outcome === 'notConveyed' ? notConveyedReason : null,
    lifeExtinctAt: outcome === 'lifeExtinct' ? lifeExtinctAt : null,
  };
}

export function completeJob(job: ActiveJob, end: JobEnd): CompletedJob {
  return { ...job, ...normalizeJobEnd(end), status: 'completed', actions: [] };
}
