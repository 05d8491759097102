import { z } from 'zod';

import type { PhaseTimes } from '@/lib/domain/job/phases';
import { migrateOutbox1To2 } from '@/lib/storage/migrations/outbox-1-to-2';
import type { RecordType } from '@/lib/storage/record';

import { getEventNames } from '../protocol/event-names';
import {
  type EntryEvent,
  entryEventSchema,
  type PhoneMessage,
  phoneStateSchema,
  serializeMessage,
  type WatchEvent,
  watchEventSchema,
  type WatchJob,
} from '../protocol/protocol';

const MAX_EVENTS_PER_MESSAGE = 50;

/** Everything that the watch stores. */
const outboxSchema = z.object({
  snapshot: phoneStateSchema.nullable(),
  /** Unacknowledged, oldest first. */
  events: z.array(watchEventSchema),
  /** Kept after its acknowledgement, for Undo. Null after an undo. */
  lastTap: entryEventSchema.nullable(),
});

export type Outbox = z.infer<typeof outboxSchema>;

export const OUTBOX_RECORD: RecordType<Outbox> = {
  schema: outboxSchema,
  migrations: [migrateOutbox1To2],
};

export const EMPTY_OUTBOX: Outbox = { snapshot: null, events: [], lastTap: null };

export function addEvent(outbox: Outbox, event: WatchEvent): Outbox {
  const lastTap = event.type === 'undo' ? null : event;
  return { ...outbox, events: [...outbox.events, event], lastTap };
}

/** Returns the last tap, unless it was in another job or the phone has since changed its entry. */
export function getUndoTarget({ snapshot, lastTap }: Outbox): EntryEvent | null {
  const job = snapshot?.job;
  if (!job || lastTap?.jobId !== job.id) return null;
  const isMerged = job.mergedEventIds.includes(lastTap.id);
  return !isMerged || job.undoableEntries.some(({ id }) => id === lastTap.id) ? lastTap : null;
}

export function getKnownRevision({ snapshot }: Outbox): number {
  return snapshot?.revision ?? 0;
}

/** Acknowledgements count even when the snapshot that they came with is out of date. */
export function applyPhoneMessage(outbox: Outbox, message: PhoneMessage): Outbox {
  const isNewer = message.snapshot.revision > getKnownRevision(outbox);
  return {
    ...outbox,
    snapshot: isNewer ? message.snapshot : outbox.snapshot,
    events: outbox.events.filter(({ id }) => !message.acknowledgedEventIds.includes(id)),
  };
}

/** Returns at least one message, because an empty one requests the phone's state. */
export function createOutboxMessages(outbox: Outbox): string[] {
  const messageCount = Math.max(1, Math.ceil(outbox.events.length / MAX_EVENTS_PER_MESSAGE));
  return Array.from({ length: messageCount }, (_, index) => {
    const start = index * MAX_EVENTS_PER_MESSAGE;
    return serializeMessage({
      knownRevision: getKnownRevision(outbox),
      events: outbox.events.slice(start, start + MAX_EVENTS_PER_MESSAGE),
    });
  });
}

function addToCount(job: WatchJob, code: string, change: number): WatchJob['counts'] {
  return { ...job.counts, [code]: Math.max(0, (job.counts[code] ?? 0) + change) };
}

function overlayEntry(job: WatchJob, event: EntryEvent): WatchJob {
  const entry = { id: event.id, ...getEventNames(event) };
  const undoableEntries = [...job.undoableEntries, entry];
  if (event.type !== 'phase')
    return { ...job, undoableEntries, counts: addToCount(job, entry.code, 1) };
  const { id, phase, time } = event;
  return { ...job, undoableEntries, phases: [...job.phases, { id, phase, time }] };
}

function overlayUndo(job: WatchJob, targetEventId: string): WatchJob {
  const target = job.undoableEntries.find(({ id }) => id === targetEventId);
  if (!target) return job;
  return {
    ...job,
    phases: job.phases.filter(({ id }) => id !== target.id),
    counts: addToCount(job, target.code, -1),
    undoableEntries: job.undoableEntries.filter((entry) => entry !== target),
  };
}

/** Returns the phone's active job with the events that the phone has not merged yet. */
export function getDisplayedJob({ snapshot, events }: Outbox): WatchJob | null {
  const job = snapshot?.job;
  if (!job) return null;
  return events
    .filter(({ id, jobId }) => jobId === job.id && !job.mergedEventIds.includes(id))
    .reduce(
      (current, event) =>
        event.type === 'undo'
          ? overlayUndo(current, event.targetEventId)
          : overlayEntry(current, event),
      job,
    );
}

/** Of two stamps for one phase, returns the earlier. */
export function getDisplayedPhaseTimes(job: WatchJob): PhaseTimes {
  const latestFirst = [...job.phases].sort((a, b) => b.time.epochMs - a.time.epochMs);
  return Object.fromEntries(latestFirst.map(({ phase, time }) => [phase, time]));
}
