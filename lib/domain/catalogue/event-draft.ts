import { z } from 'zod';

import type { Job } from '../job/job';
import { timestampSchema } from '../time/timestamp';
import { eventDetailsSchema } from './event-details';
import { eventInputSchema } from './event-input';

/** The state of an open sheet for a new event. */
export const eventDraftSchema = z.object({
  jobId: z.string(),
  /** `countPhoneEntries` when the sheet opened. */
  phoneEntryCount: z.int(),
  eventType: eventDetailsSchema.pick({ category: true, code: true, label: true }),
  /** The time that Now records, however long the dose takes to type. */
  tappedAt: timestampSchema,
  input: eventInputSchema,
});

export type EventDraft = z.infer<typeof eventDraftSchema>;

export function countPhoneEntries(job: Job): number {
  return job.entries.filter(({ source }) => source === 'phone').length;
}

/**
 * False if `draft` belongs to another job, or was saved just before a kill. While a sheet is open,
 * only saving it can add a phone entry.
 */
export function isUnsavedDraft(draft: EventDraft, job: Job): boolean {
  return draft.jobId === job.id && countPhoneEntries(job) <= draft.phoneEntryCount;
}
