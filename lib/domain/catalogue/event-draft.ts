import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { entryTimeSchema, jobEventSchema } from '../job/entry';
import type { Job } from '../job/job';
import { timestampSchema } from '../time/timestamp';
import { eventDetailsSchema } from './event-details';
import { eventInputSchema } from './event-input';

const draftBaseSchema = z.object({
  jobId: z.string(),
  eventType: eventDetailsSchema.pick({ category: true, code: true, label: true }),
  input: eventInputSchema,
});

const newEventDraftSchema = draftBaseSchema.extend({
  sheet: z.literal('log'),
  /** `countPhoneEntries` when the sheet opened. */
  phoneEntryCount: z.int(),
  /** The time that Now records, however long the dose takes to type. */
  tappedAt: timestampSchema,
  /** What has been typed as the name of an Other drug or intervention. */
  typedName: z.string(),
});

const editDraftSchema = draftBaseSchema.extend({
  sheet: z.enum(['edit', 'amount']),
  /** The entry when the sheet opened. */
  event: jobEventSchema,
  entryTime: entryTimeSchema,
  /** Whether a new time for an induction also applies to its drugs. */
  shouldMoveDrugs: z.boolean(),
});

/** The state of an open sheet for a new or an existing event. */
export const eventDraftSchema = z.discriminatedUnion('sheet', [
  newEventDraftSchema,
  editDraftSchema,
]);

export type NewEventDraft = z.infer<typeof newEventDraftSchema>;
export type EditDraft = z.infer<typeof editDraftSchema>;
export type EventDraft = z.infer<typeof eventDraftSchema>;

export function countPhoneEntries(job: Job): number {
  return job.entries.filter(({ source }) => source === 'phone').length;
}

/**
 * False if `draft` belongs to another job, or was saved just before a kill. While a sheet is open,
 * only saving it can add a phone entry.
 */
export function isUnsavedDraft(draft: EventDraft, job: Job): boolean {
  if (draft.jobId !== job.id) return false;
  return draft.sheet === 'log'
    ? countPhoneEntries(job) <= draft.phoneEntryCount
    : job.entries.some((entry) => isEqual(entry, draft.event));
}
