import { z } from 'zod';

import { timestampSchema } from '@/lib/domain/time/timestamp';
import { migrateInbox1To2 } from '@/lib/storage/migrations/inbox-1-to-2';
import type { RecordType } from '@/lib/storage/record';

import { entryEventSchema, type WatchEvent } from '../protocol/protocol';

const MAX_HANDLED_EVENT_COUNT = 500;

const reviewItemSchema = z.object({
  event: entryEventSchema,
  reason: z.enum(['beforeJobStart', 'inFuture', 'afterJobEnd', 'unknownJob']),
});

/** A result of a watch event that the user would otherwise not see. */
const watchUpdateSchema = z.object({
  /** `addedLate` and `removedLate` changed an ended job. `undoRefused` kept an edited entry. */
  type: z.enum(['addedLate', 'removedLate', 'undoRefused']),
  jobId: z.string(),
  entryId: z.string(),
  label: z.string(),
  time: timestampSchema.nullable(),
});

/** What the phone stores about watch events outside the jobs. */
const inboxSchema = z.object({
  reviewItems: z.array(reviewItemSchema),
  /** At most one per entry, until the user dismisses it. */
  updates: z.array(watchUpdateSchema),
  /** Recognises the retry of a discarded event. `jobId` is null for one that format 1 stored. */
  handledEvents: z.array(z.object({ id: z.string(), jobId: z.string().nullable() })),
  /** By event id, the job that the user chose. Stored before the job changes, so a kill cannot add it twice. */
  assignedJobIds: z.record(z.string(), z.string()),
});

export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type ReviewReason = ReviewItem['reason'];
export type WatchUpdate = z.infer<typeof watchUpdateSchema>;
export type Inbox = z.infer<typeof inboxSchema>;

export const INBOX_RECORD: RecordType<Inbox> = {
  schema: inboxSchema,
  migrations: [migrateInbox1To2],
};

export const EMPTY_INBOX: Inbox = {
  reviewItems: [],
  updates: [],
  handledEvents: [],
  assignedJobIds: {},
};

/** An event that is in its job, or else the reason why it needs review. */
export type RoutedEvent = ReviewItem | { event: WatchEvent; reason: null; update?: WatchUpdate };

export function hasReviewItem(inbox: Inbox, eventId: string): boolean {
  return inbox.reviewItems.some(({ event }) => event.id === eventId);
}

export function isEventHandled(inbox: Inbox, eventId: string): boolean {
  return (
    inbox.handledEvents.some(({ id }) => id === eventId) ||
    eventId in inbox.assignedJobIds ||
    hasReviewItem(inbox, eventId)
  );
}

function addHandledEvent(inbox: Inbox, id: string, jobId: string): Inbox {
  const otherEvents = inbox.handledEvents.filter((event) => event.id !== id);
  const handledEvents = [...otherEvents, { id, jobId }].slice(-MAX_HANDLED_EVENT_COUNT);
  return { ...inbox, handledEvents };
}

export function removeReviewItem(inbox: Inbox, eventId: string): Inbox {
  const item = inbox.reviewItems.find(({ event }) => event.id === eventId);
  if (!item) return inbox;
  const reviewItems = inbox.reviewItems.filter((other) => other !== item);
  return addHandledEvent({ ...inbox, reviewItems }, eventId, item.event.jobId);
}

export function removeUpdate(inbox: Inbox, entryId: string): Inbox {
  return { ...inbox, updates: inbox.updates.filter((update) => update.entryId !== entryId) };
}

function addUpdate(inbox: Inbox, update: WatchUpdate): Inbox {
  const nextInbox = removeUpdate(inbox, update.entryId);
  // An entry that arrived late and was then undone leaves the job as it was handed over.
  const isCancelled =
    update.type === 'removedLate' && nextInbox.updates.length < inbox.updates.length;
  return isCancelled ? nextInbox : { ...nextInbox, updates: [...nextInbox.updates, update] };
}

export function recordRoutedEvent(inbox: Inbox, routed: RoutedEvent): Inbox {
  const { event } = routed;
  if (isEventHandled(inbox, event.id)) return inbox;
  const handledInbox = addHandledEvent(inbox, event.id, event.jobId);
  if (routed.reason) return { ...handledInbox, reviewItems: [...inbox.reviewItems, routed] };
  const nextInbox = routed.update ? addUpdate(handledInbox, routed.update) : handledInbox;
  if (event.type !== 'undo') return nextInbox;
  // The target may not have arrived yet, and must then not go to review.
  return addHandledEvent(
    removeReviewItem(nextInbox, event.targetEventId),
    event.targetEventId,
    event.jobId,
  );
}

/** An event keeps the first job that it was assigned to. */
export function assignReviewItem(inbox: Inbox, eventId: string, jobId: string): Inbox {
  if (!hasReviewItem(inbox, eventId) || eventId in inbox.assignedJobIds) return inbox;
  return { ...inbox, assignedJobIds: { ...inbox.assignedJobIds, [eventId]: jobId } };
}

export function unassignReviewItem(inbox: Inbox, eventId: string): Inbox {
  const keptEntries = Object.entries(inbox.assignedJobIds).filter(([id]) => id !== eventId);
  return { ...inbox, assignedJobIds: Object.fromEntries(keptEntries) };
}

/** Removes everything about `jobIds`, except an event that the user has moved to another job. */
export function eraseJobs(inbox: Inbox, jobIds: ReadonlySet<string>): Inbox {
  const assignedJobIds = Object.fromEntries(
    Object.entries(inbox.assignedJobIds).filter(([, jobId]) => !jobIds.has(jobId)),
  );
  return {
    assignedJobIds,
    reviewItems: inbox.reviewItems.filter(
      ({ event }) => !jobIds.has(event.jobId) || event.id in assignedJobIds,
    ),
    updates: inbox.updates.filter(({ jobId }) => !jobIds.has(jobId)),
    // An event with no `jobId` may be one of these jobs'.
    handledEvents: inbox.handledEvents.filter(({ jobId }) => jobId !== null && !jobIds.has(jobId)),
  };
}
