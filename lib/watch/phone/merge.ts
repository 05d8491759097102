import { ARREST_EVENTS, createEventDetails } from '@/lib/domain/catalogue/catalogue';
import type { Entry, PhaseStamp } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { addCorrection, addEntry, removeEntry } from '@/lib/domain/job/job-updates';
import { getSupersededStamps, isClearedAfter } from '@/lib/domain/job/superseded-stamps';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import type { EntryEvent, UndoEvent } from '../protocol/protocol';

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

function mergePhaseStamp(job: Job, stamp: PhaseStamp, correctedAt: Timestamp): Job {
  const current = getJobIndex(job).phases[stamp.phase] ?? null;
  const isSuperseded =
    isClearedAfter(job, stamp) ||
    (current && (current.timeMode === 'chosen' || current.time.epochMs <= stamp.time.epochMs));
  const correction = { type: 'superseded', correctedAt } as const;
  if (isSuperseded)
    return addCorrection(job, { ...correction, oldValue: stamp, newValue: current });
  if (!current) return addEntry(job, stamp);
  const entries = job.entries.map((entry) => (entry === current ? stamp : entry));
  return addCorrection({ ...job, entries }, { ...correction, oldValue: current, newValue: stamp });
}

function addWatchEventIds(job: Job, eventIds: string[]): Job {
  return { ...job, watchEventIds: [...new Set([...job.watchEventIds, ...eventIds])] };
}

/** False for an event timed after the end of `job`, which only the user may add. */
export function canJoinJob(job: Job, event: EntryEvent): boolean {
  return job.status === 'active' || event.time.epochMs <= job.endedAt.epochMs;
}

/** Returns `job` itself if the event was merged or cancelled before. */
export function mergeEntryEvent(job: Job, event: EntryEvent, receivedAt: Timestamp): Job {
  if (job.watchEventIds.includes(event.id)) return job;
  const entry = createWatchEntry(event, job.status === 'completed');
  const nextJob = addWatchEventIds(job, [event.id]);
  return entry.kind === 'phase'
    ? mergePhaseStamp(nextJob, entry, receivedAt)
    : addEntry(nextJob, entry);
}

/** Also records the target's id, so that a target that arrives later is ignored. */
export function mergeUndoEvent(job: Job, { id, targetEventId, time }: UndoEvent): Job {
  if (job.watchEventIds.includes(id)) return job;
  const nextJob = addWatchEventIds(job, [targetEventId, id]);
  if (job.entries.some((entry) => entry.id === targetEventId))
    return removeEntry(nextJob, targetEventId, 'undone', time);
  const oldValue = getSupersededStamps(job).find((stamp) => stamp.id === targetEventId);
  if (!oldValue) return nextJob;
  return addCorrection(nextJob, { type: 'undone', correctedAt: time, oldValue, newValue: null });
}
