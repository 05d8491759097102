import { ARREST_EVENTS, createEventDetails } from '@/lib/domain/catalogue/catalogue';
import type { Entry, PhaseStamp } from '@/lib/domain/job/entry';
import { getEntryCorrections } from '@/lib/domain/job/entry-history';
import type { CorrectionType, Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { addCorrection, addEntry, addWatchAction, removeEntry } from '@/lib/domain/job/job-updates';
import { getSupersededStamps, isClearedAfter } from '@/lib/domain/job/superseded-stamps';
import { MINUTE_MS, type Timestamp } from '@/lib/domain/time/timestamp';

import type { EntryEvent, UndoEvent } from '../protocol/protocol';
import type { ReviewReason } from './inbox';

/** The clocks of a phone and its watch may differ by this much. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;
const EDIT_TYPES: CorrectionType[] = ['edited', 'filled', 'erased'];

/** The entry takes the event's id and the watch's time. */
export function createWatchEntry(event: EntryEvent, isReceivedLate = false): Entry {
  const { id, time } = event;
  const fields = {
    id,
    time,
    timeMode: 'now',
    enteredAt: time,
    source: 'watch',
    isReceivedLate,
  } as const;
  if (event.type === 'phase') return { ...fields, kind: 'phase', phase: event.phase };
  const details = createEventDetails(
    event.type === 'shock'
      ? ARREST_EVENTS.shock
      : { category: 'drug', code: event.code, label: event.label },
  );
  return { ...fields, kind: 'event', ...details };
}

/** A watch learns of a job only after its start, so an earlier time shows a wrong clock. */
function isBeforeJobStart(job: Job, { jobId, time }: EntryEvent): boolean {
  return jobId === job.id && time.epochMs < job.createdAt.epochMs - MAX_CLOCK_SKEW_MS;
}

function mergePhaseStamp(
  job: Job,
  stamp: PhaseStamp,
  hasWrongClock: boolean,
  correctedAt: Timestamp,
): Job {
  const current = getJobIndex(job).phases[stamp.phase] ?? null;
  const isCurrentKept =
    current !== null &&
    (hasWrongClock || current.timeMode === 'chosen' || current.time.epochMs <= stamp.time.epochMs);
  const correction = { type: 'superseded', correctedAt } as const;
  if (isCurrentKept || isClearedAfter(job, stamp))
    return addCorrection(job, { ...correction, oldValue: stamp, newValue: current });
  if (!current) return addEntry(job, stamp, correctedAt);
  const entries = job.entries.map((entry) => (entry === current ? stamp : entry));
  return addCorrection(addWatchAction({ ...job, entries }, stamp), {
    ...correction,
    oldValue: current,
    newValue: stamp,
  });
}

function addWatchEventIds(job: Job, eventIds: string[]): Job {
  return { ...job, watchEventIds: [...new Set([...job.watchEventIds, ...eventIds])] };
}

/** Returns why only the user may add `event` to `job`, or null if it joins by itself. */
export function findReviewReason(job: Job, event: EntryEvent, now: Timestamp): ReviewReason | null {
  if (job.watchEventIds.includes(event.id)) return null;
  if (isBeforeJobStart(job, event)) return 'beforeJobStart';
  if (event.time.epochMs > now.epochMs + MAX_CLOCK_SKEW_MS) return 'inFuture';
  return job.endedAt && event.time.epochMs > job.endedAt.epochMs ? 'afterJobEnd' : null;
}

function isEditedOnPhone(job: Job, entryId: string): boolean {
  return getEntryCorrections(job).some(
    ({ type, oldValue }) => oldValue.id === entryId && EDIT_TYPES.includes(type),
  );
}

/** Returns the entry or superseded stamp that an undo of `eventId` on the watch would remove. */
export function findUndoableEntry(job: Job, eventId: string): Entry | undefined {
  if (isEditedOnPhone(job, eventId)) return undefined;
  const isTarget = ({ id, source }: Entry): boolean => id === eventId && source === 'watch';
  return job.entries.find(isTarget) ?? getSupersededStamps(job).find(isTarget);
}

/** Returns `job` itself if the event was merged or cancelled before. */
export function mergeEntryEvent(job: Job, event: EntryEvent, receivedAt: Timestamp): Job {
  if (job.watchEventIds.includes(event.id)) return job;
  const entry = createWatchEntry(event, job.status === 'completed');
  const nextJob = addWatchEventIds(job, [event.id]);
  return entry.kind === 'phase'
    ? mergePhaseStamp(nextJob, entry, isBeforeJobStart(job, event), receivedAt)
    : addEntry(nextJob, entry, receivedAt);
}

/** Also records the target's id, so that a target that arrives later is ignored. */
export function mergeUndoEvent(job: Job, { id, targetEventId, time }: UndoEvent): Job {
  if (job.watchEventIds.includes(id)) return job;
  const nextJob = addWatchEventIds(job, [targetEventId, id]);
  const oldValue = findUndoableEntry(job, targetEventId);
  if (!oldValue) return nextJob;
  if (job.entries.includes(oldValue)) return removeEntry(nextJob, targetEventId, 'undone', time);
  return addCorrection(nextJob, { type: 'undone', correctedAt: time, oldValue, newValue: null });
}
