import { z } from 'zod';

export const ATMIST_SECTIONS = ['A', 'T', 'M', 'I', 'S', 'T2'] as const;

/** Note text with a copy of its heading, so later heading changes do not alter the job. */
export const noteEntrySchema = z.object({
  headingId: z.string(),
  title: z.string(),
  atmistSection: z.enum(ATMIST_SECTIONS).nullable(),
  isRequired: z.boolean(),
  text: z.string(),
});

export type AtmistSection = (typeof ATMIST_SECTIONS)[number];
export type NoteEntry = z.infer<typeof noteEntrySchema>;
