import { Mutex } from 'async-mutex';

import type { Job } from '@/lib/domain/job/job';
import type { CoreStores } from '@/lib/stores/core-stores';
import { selectJob } from '@/lib/stores/job-store';
import type { PersistentStore } from '@/lib/stores/persistent-store';

import type { EntryEvent, UndoEvent, WatchEvent } from '../protocol/protocol';
import {
  assignReviewItem,
  hasReviewItem,
  type Inbox,
  isEventHandled,
  recordRoutedEvent,
  removeReviewItem,
  removeUpdate,
  type RoutedEvent,
  unassignReviewItem,
} from './inbox';
import { findReviewReason, mergeEntryEvent, mergeUndoEvent } from './merge';
import { findWatchUpdate } from './watch-updates';

/** `superseded` is a stamp that the job keeps only as a correction. `notSaved` is added later. */
export type AddToJobResult = 'added' | 'superseded' | 'notSaved';

export interface WatchReceiver {
  /** Resolves to the ids of the events whose outcome is in storage, and so may be acknowledged. */
  receiveEvents(events: WatchEvent[]): Promise<string[]>;
  addToJob(eventId: string, jobId: string): Promise<AddToJobResult>;
  discardEvent(eventId: string): void;
  dismissUpdate(entryId: string): void;
  /** Finishes each `addToJob` that a kill or a failed write interrupted. */
  completeAssignments(): Promise<void>;
}

type UpdateResult = 'updated' | 'missing' | 'unreadable';

/** Puts each watch event in its job or on the review list. The job is always written first. */
export function createWatchReceiver(
  { jobs, activeState, clock }: CoreStores,
  inbox: PersistentStore<Inbox>,
): WatchReceiver {
  const mutex = new Mutex();
  const { getNow } = clock.getState();

  async function updateStoredJob(
    jobId: string,
    getNextJob: (job: Job) => Job,
  ): Promise<UpdateResult> {
    // Until the active state has loaded, a job without its own key may still exist.
    if (!activeState.getState().isLoaded) return 'unreadable';
    const { status } = await jobs.loadJob(jobId);
    if (status === 'missing') return 'missing';
    return status === 'valid' && jobs.updateJob(jobId, getNextJob) ? 'updated' : 'unreadable';
  }

  async function routeEntryEvent(event: EntryEvent): Promise<RoutedEvent | null> {
    const now = getNow();
    const result = await updateStoredJob(event.jobId, (job) =>
      findReviewReason(job, event, now) ? job : mergeEntryEvent(job, event, now),
    );
    if (result === 'unreadable') return null;
    const job = selectJob(jobs.getState(), event.jobId);
    if (!job) return { event, reason: 'unknownJob' };
    const reason = findReviewReason(job, event, now);
    return reason ? { event, reason } : { event, reason, update: findWatchUpdate(job, event) };
  }

  async function routeUndoEvent(event: UndoEvent): Promise<RoutedEvent | null> {
    const jobId = inbox.getState().data.assignedJobIds[event.targetEventId] ?? event.jobId;
    const result = await updateStoredJob(jobId, (job) => mergeUndoEvent(job, event));
    if (result === 'unreadable') return null;
    const job = selectJob(jobs.getState(), jobId);
    return { event, reason: null, update: job && findWatchUpdate(job, event) };
  }

  /** Resolves to null if the event's job cannot be read, so that the watch keeps the event. */
  async function routeEvent(event: WatchEvent): Promise<RoutedEvent | null> {
    if (isEventHandled(inbox.getState().data, event.id)) return { event, reason: null };
    return event.type === 'undo' ? routeUndoEvent(event) : routeEntryEvent(event);
  }

  async function receiveEvents(events: WatchEvent[]): Promise<string[]> {
    if (events.length === 0 || !inbox.getState().isLoaded) return [];
    const routedEvents: RoutedEvent[] = [];
    for (const event of events) {
      const routed = await routeEvent(event);
      if (routed) routedEvents.push(routed);
    }
    if (!(await activeState.flush())) return [];
    inbox.update((data) => routedEvents.reduce(recordRoutedEvent, data));
    return (await inbox.flush()) ? routedEvents.map(({ event }) => event.id) : [];
  }

  async function completeAssignments(): Promise<void> {
    const { reviewItems, assignedJobIds } = inbox.getState().data;
    for (const { event } of reviewItems) {
      const jobId = assignedJobIds[event.id];
      if (!jobId || !(await inbox.flush())) continue;
      const result = await updateStoredJob(jobId, (job) => mergeEntryEvent(job, event, getNow()));
      if (result === 'unreadable' || !(await activeState.flush())) continue;
      const resolveItem = result === 'updated' ? removeReviewItem : unassignReviewItem;
      inbox.update((data) => resolveItem(data, event.id));
    }
  }

  async function addToJob(eventId: string, jobId: string): Promise<AddToJobResult> {
    inbox.update((data) => assignReviewItem(data, eventId, jobId));
    await completeAssignments();
    const { data } = inbox.getState();
    if (data.assignedJobIds[eventId] !== jobId || hasReviewItem(data, eventId)) return 'notSaved';
    const isEntry = selectJob(jobs.getState(), jobId)?.entries.some(({ id }) => id === eventId);
    return isEntry ? 'added' : 'superseded';
  }

  return {
    receiveEvents: (events) => mutex.runExclusive(() => receiveEvents(events)),
    addToJob: (eventId, jobId) => mutex.runExclusive(() => addToJob(eventId, jobId)),
    completeAssignments: () => mutex.runExclusive(completeAssignments),
    discardEvent(eventId) {
      inbox.update((data) => removeReviewItem(data, eventId));
    },
    dismissUpdate(entryId) {
      inbox.update((data) => removeUpdate(data, entryId));
    },
  };
}
