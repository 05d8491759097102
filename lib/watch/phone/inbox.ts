import { z } from 'zod';

import { entryEventSchema, type WatchEvent } from '../protocol/protocol';

const MAX_HANDLED_EVENT_ID_COUNT = 1000;

const reviewItemSchema = z.object({
  event: entryEventSchema,
  reason: z.enum(['afterJobEnd', 'unknownJob']),
});

/** What the phone stores about watch events outside the jobs. */
export const inboxSchema = z.object({
  reviewItems: z.array(reviewItemSchema),
  /** Recognises a retry after the user has discarded the event or deleted its job. */
  handledEventIds: z.array(z.string()),
  /** By event id, the job that the user chose. Stored before the job changes, so a kill cannot add it twice. */
  assignedJobIds: z.record(z.string(), z.string()),
});

export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type Inbox = z.infer<typeof inboxSchema>;

export const EMPTY_INBOX: Inbox = { reviewItems: [], handledEventIds: [], assignedJobIds: {} };

/** An event that is in its job, or else the reason why it needs review. */
export type RoutedEvent = ReviewItem | { event: WatchEvent; reason: null };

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

export function recordRoutedEvent(inbox: Inbox, routed: RoutedEvent): Inbox {
  const { event } = routed;
  if (isEventHandled(inbox, event.id)) return inbox;
  const nextInbox = addHandledEventId(inbox, event.id);
  if (event.type === 'undo') return removeReviewItem(nextInbox, event.targetEventId);
  return routed.reason ? { ...nextInbox, reviewItems: [...inbox.reviewItems, routed] } : nextInbox;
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
