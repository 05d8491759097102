import { z } from 'zod';

import { clockChangeSchema } from '../time/clock-change';
import { timestampSchema } from '../time/timestamp';
import { actionSchema } from './action';
import { entrySchema } from './entry';
import { noteEntrySchema } from './note-entry';

export const OUTCOMES = ['handover', 'notConveyed', 'standDown', 'lifeExtinct'] as const;
export const NOT_CONVEYED_REASONS = ['treatedOnScene', 'refused', 'handedToCrew'] as const;

const CORRECTION_TYPES = [
  'added', // After the job ended.
  'edited',
  'filled', // An empty field, during the job.
  'removed',
  'undone',
  'restored',
  'superseded', // The unused value of a phase stamped on both phone and watch.
  'erased', // Typed text, from the entry and all its corrections.
] as const;

const jobEndSchema = z.object({
  outcome: z.enum(OUTCOMES),
  endedAt: timestampSchema,
  /** Null unless `outcome` is `notConveyed`. */
  notConveyedReason: z.enum(NOT_CONVEYED_REASONS).nullable(),
  /** When life extinct was recognised. Null if it was not recorded, and for any other outcome. */
  lifeExtinctAt: timestampSchema.nullable(),
});

/** Facts about the whole job. Change them with `correctJobFacts`. */
const jobFactsSchema = z.object({
  isSimulation: z.boolean(),
  /** NEWS2 does not apply to such a patient. */
  isUnder16OrPregnant: z.boolean(),
  /** A copy of the call sign in Settings when the job started. */
  callSign: z.string().nullable(),
});

const entryCorrectionSchema = z.object({
  kind: z.literal('entry'),
  type: z.enum(CORRECTION_TYPES),
  correctedAt: timestampSchema,
  /** For `added`, `restored` and `erased`, the same as `newValue`. */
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
  z.object({ kind: z.literal('resumption'), correctedAt: timestampSchema, oldValue: jobEndSchema }),
  z.object({
    kind: z.literal('facts'),
    correctedAt: timestampSchema,
    oldValue: jobFactsSchema.partial(),
    newValue: jobFactsSchema.partial(),
  }),
]);

const jobBaseSchema = jobFactsSchema.extend({
  id: z.string(),
  createdAt: timestampSchema,
  /** The user's own name for the job, such as a scenario and team. */
  reference: z.string().nullable(),
  /** The estimated time of arrival at hospital, for the handover. Changing it is not a correction. */
  eta: timestampSchema.nullable(),
  /** In entry order. A job has at most one entry per phase and per initial event code. */
  entries: z.array(entrySchema),
  corrections: z.array(correctionSchema),
  /** What Undo can reverse, oldest first. Ending the job empties it. */
  actions: z.array(actionSchema),
  clockChanges: z.array(clockChangeSchema),
  notes: z.array(noteEntrySchema),
  /** Watch event ids already applied or cancelled, so a redelivery changes nothing. */
  watchEventIds: z.array(z.string()),
});

export const activeJobSchema = jobBaseSchema.extend({
  status: z.literal('active'),
  outcome: z.null(),
  endedAt: z.null(),
  notConveyedReason: z.null(),
  lifeExtinctAt: z.null(),
});

export const completedJobSchema = jobBaseSchema.extend({
  ...jobEndSchema.shape,
  status: z.literal('completed'),
});

export type Outcome = (typeof OUTCOMES)[number];
export type NotConveyedReason = (typeof NOT_CONVEYED_REASONS)[number];
export type StoredJobEnd = z.infer<typeof jobEndSchema>;
export type JobEnd = Pick<StoredJobEnd, 'outcome' | 'endedAt'> & Partial<StoredJobEnd>;
export type JobFacts = z.infer<typeof jobFactsSchema>;
export type CorrectionType = (typeof CORRECTION_TYPES)[number];
export type EntryCorrection = z.infer<typeof entryCorrectionSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type ActiveJob = z.infer<typeof activeJobSchema>;
export type CompletedJob = z.infer<typeof completedJobSchema>;
export type Job = ActiveJob | CompletedJob;
