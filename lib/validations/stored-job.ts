import { z } from 'zod';

import {
  type ActiveJob,
  ACVPU_LEVELS,
  ATMIST_SECTIONS,
  type CompletedJob,
  type Correction,
  CORRECTION_TYPES,
  type Entry,
  EVENT_CATEGORIES,
  INITIAL_EVENT_ANSWERS,
  INITIAL_EVENT_CODES,
  OUTCOMES,
  PHASES,
  ROUTES,
} from '@/lib/domain/job';
import type { JobSummary } from '@/lib/domain/job-summary';

const MAX_DATE_EPOCH_MS = 8e15;

export const timestampSchema = z.object({
  epochMs: z.int().min(-MAX_DATE_EPOCH_MS).max(MAX_DATE_EPOCH_MS),
  utcOffsetMinutes: z.number().min(-1440).max(1440),
});

const metadataFields = {
  id: z.string(),
  enteredAt: timestampSchema,
  source: z.enum(['phone', 'watch']),
  isReceivedLate: z.boolean(),
};
const knownTimeFields = { timeMode: z.enum(['now', 'chosen']), time: timestampSchema };
const noTimeFields = { timeMode: z.literal('none'), time: z.null() };

const eventFields = {
  ...metadataFields,
  kind: z.literal('event'),
  category: z.enum(EVENT_CATEGORIES),
  code: z.string(),
  label: z.string(),
  detail: z.string().nullable(),
  dose: z.string().nullable(),
  unit: z.string().nullable(),
  route: z.enum(ROUTES).nullable(),
};

const initialEventFields = {
  ...metadataFields,
  kind: z.literal('initialEvent'),
  code: z.enum(INITIAL_EVENT_CODES),
  answer: z.enum(INITIAL_EVENT_ANSWERS).nullable(),
};

const entrySchema: z.ZodType<Entry> = z.discriminatedUnion('kind', [
  z.object({
    ...metadataFields,
    ...knownTimeFields,
    kind: z.literal('phase'),
    phase: z.enum(PHASES),
  }),
  z.discriminatedUnion('timeMode', [
    z.object({ ...eventFields, ...knownTimeFields }),
    z.object({ ...eventFields, ...noTimeFields }),
  ]),
  z.discriminatedUnion('timeMode', [
    z.object({ ...initialEventFields, ...knownTimeFields }),
    z.object({ ...initialEventFields, ...noTimeFields }),
  ]),
  z.object({
    ...metadataFields,
    ...knownTimeFields,
    kind: z.literal('vitals'),
    rr: z.number().nullable(),
    spo2: z.number().nullable(),
    scale2: z.boolean(),
    onOxygen: z.boolean().nullable(),
    sbp: z.number().nullable(),
    dbp: z.number().nullable(),
    pulse: z.number().nullable(),
    tempC: z.number().nullable(),
    acvpu: z.enum(ACVPU_LEVELS).nullable(),
    isInHandover: z.boolean(),
  }),
]);

const jobEndSchema = z.object({ outcome: z.enum(OUTCOMES), endedAt: timestampSchema });

const correctionSchema: z.ZodType<Correction> = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('entry'),
    type: z.enum(CORRECTION_TYPES),
    correctedAt: timestampSchema,
    oldValue: entrySchema,
    newValue: entrySchema.nullable(),
  }),
  z.object({
    kind: z.literal('jobEnd'),
    correctedAt: timestampSchema,
    oldValue: jobEndSchema,
    newValue: jobEndSchema,
  }),
]);

const jobFields = {
  id: z.string(),
  createdAt: timestampSchema,
  isSimulation: z.boolean(),
  entries: z.array(entrySchema),
  corrections: z.array(correctionSchema),
  notes: z.array(
    z.object({
      headingId: z.string(),
      title: z.string(),
      atmistSection: z.enum(ATMIST_SECTIONS).nullable(),
      isRequired: z.boolean(),
      text: z.string(),
    }),
  ),
  watchEventIds: z.array(z.string()),
};

const activeJobSchema: z.ZodType<ActiveJob> = z.object({
  ...jobFields,
  status: z.literal('active'),
  outcome: z.null(),
  endedAt: z.null(),
});

export const completedJobSchema: z.ZodType<CompletedJob> = z.object({
  ...jobFields,
  ...jobEndSchema.shape,
  status: z.literal('completed'),
});

const jobSummarySchema: z.ZodType<JobSummary> = z.object({
  id: z.string(),
  createdAt: timestampSchema,
  startedAt: timestampSchema,
  outcome: z.enum(OUTCOMES),
  isSimulation: z.boolean(),
  isPatientReached: z.boolean(),
  sceneSeconds: z.number().nullable(),
  totalSeconds: z.number().nullable(),
});

export const summaryShardSchema = z.array(jobSummarySchema);

export const activeStateSchema = z.object({
  activeJob: activeJobSchema.nullable(),
  /** Ended or corrected jobs whose own key has not been written yet. */
  pendingJobs: z.array(completedJobSchema),
  /** Lets the idle Dashboard show the last job without reading history. */
  lastJobSummary: jobSummarySchema.nullable(),
});

export type ActiveState = z.infer<typeof activeStateSchema>;
