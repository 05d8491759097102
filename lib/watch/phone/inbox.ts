import { z } from 'zod';

import { timestampSchema } from '@/lib/domain/time/timestamp';
import { migrateInbox1To2 } from '@/lib/storage/migrations/inbox-1-to-2';
import type { RecordType } from '@/lib/storage/record';

import { entryEventSchema, type WatchEvent } from '../protocol/protocol';

const MAX_HANDLED_EVENT_ID_COUNT = 1000;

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
  /** Recognises a retry after the user has discarded the event or deleted its job. */
  handledEventIds: z.array(z.string()),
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
  handledEventIds: [],
  assignedJobIds: {},
};

/** An event that is in its job, or else the reason why it needs review. */
export type RoutedEvent = ReviewItem | { event: WatchEvent; reason: null; update?: WatchUpdate };

export function hasReviewItem(inbox: Inbox, eventId: string): boolean {
  return inbox.reviewItems.some(({ event }) => event.id === eventId);
}

export function isEventHandled(inbox: Inbox, eventId: string): boolean {
  return (
    inbox.handledEventIds.includes(eventId) ||
    eventId in inbox.assignedJobIds ||
    hasReviewItem(inbox, eventId)
  );
}

function addHandledEventId(inbox: Inbox, eventId: string): Inbox {
  const otherIds = inbox.handledEventIds.filter((id) => id !== eventId);
  return { ...inbox, handledEventIds: [...otherIds, eventId].slice(-MAX_HANDLED_EVENT_ID_COUNT) };
}

export function removeReviewItem(inbox: Inbox, eventId: string): Inbox {
  const reviewItems = inbox.reviewItems.filter(({ event }) => event.id !== eventId);
  return addHandledEventId({ ...inbox, reviewItems }, eventId);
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
  const handledInbox = addHandledEventId(inbox, event.id);
  if (routed.reason) return { ...handledInbox, reviewItems: [...inbox.reviewItems, routed] };
  const nextInbox = routed.update ? addUpdate(handledInbox, routed.update) : handledInbox;
  return event.type === 'undo' ? removeReviewItem(nextInbox, event.targetEventId) : nextInbox;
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
