import { z } from 'zod';

import { clockChangeSchema } from '../time/clock-change';
import { timestampSchema } from '../time/timestamp';
import { entrySchema } from './entry';
import { noteEntrySchema } from './note-entry';

export const OUTCOMES = ['handover', 'standDown', 'lifeExtinct'] as const;
const CORRECTION_TYPES = ['edited', 'removed', 'undone', 'restored', 'superseded'] as const;

const jobEndSchema = z.object({ outcome: z.enum(OUTCOMES), endedAt: timestampSchema });

const entryCorrectionSchema = z.object({
  kind: z.literal('entry'),
  /** `superseded` marks the unused value of a phase stamped on both phone and watch. */
  type: z.enum(CORRECTION_TYPES),
  correctedAt: timestampSchema,
  /** For `restored`, the restored entry. */
  oldValue: entrySchema,
  /** Null if the entry was removed from the job. */
  newValue: entrySchema.nullable(),
});

const correctionSchema = z.discriminatedUnion('kind', [
  entryCorrectionSchema,
  z.object({
    kind: z.literal('jobEnd'),
    correctedAt: timestampSchema,
    oldValue: jobEndSchema,
    newValue: jobEndSchema,
  }),
]);

const jobBaseSchema = z.object({
  id: z.string(),
  createdAt: timestampSchema,
  isSimulation: z.boolean(),
  /** A copy of the call sign in Settings when the job started. */
  callSign: z.string().nullable(),
  /** The user's own name for the job, such as a scenario and team. */
  reference: z.string().nullable(),
  /** In entry order. A job has at most one entry per phase and per initial event code. */
  entries: z.array(entrySchema),
  corrections: z.array(correctionSchema),
  clockChanges: z.array(clockChangeSchema),
  notes: z.array(noteEntrySchema),
  /** Watch event ids already applied or cancelled, so a redelivery changes nothing. */
  watchEventIds: z.array(z.string()),
});

export const activeJobSchema = jobBaseSchema.extend({
  status: z.literal('active'),
  outcome: z.null(),
  endedAt: z.null(),
});

export const completedJobSchema = jobBaseSchema.extend({
  ...jobEndSchema.shape,
  status: z.literal('completed'),
});

export type Outcome = (typeof OUTCOMES)[number];
export type JobEnd = z.infer<typeof jobEndSchema>;
export type CorrectionType = (typeof CORRECTION_TYPES)[number];
export type EntryCorrection = z.infer<typeof entryCorrectionSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type ActiveJob = z.infer<typeof activeJobSchema>;
export type CompletedJob = z.infer<typeof completedJobSchema>;
export type Job = ActiveJob | CompletedJob;
