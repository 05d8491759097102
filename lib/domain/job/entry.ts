import { z } from 'zod';

import { eventDetailsSchema } from '../catalogue/event-details';
import { timestampSchema } from '../time/timestamp';
import { vitalsSchema } from '../vitals/vitals';

export const PHASES = [
  'activation',
  'mobile',
  'onScene',
  'atPatient',
  'leavingScene',
  'hospitalArrival',
] as const;
/** Optional times before the six phases. They are stored as phase stamps, and Next phase skips them. */
export const CALL_TIMINGS = ['incident', 'emergencyCall'] as const;
export const TIMINGS = [...CALL_TIMINGS, ...PHASES] as const;
export const INITIAL_EVENT_CODES = [
  'arrestTime',
  'witnessed',
  'bystanderCpr',
  'bystanderAed',
] as const;
const INITIAL_EVENT_ANSWERS = ['yes', 'no', 'bystander', 'crew', 'unknown'] as const;

export const knownTimeSchema = z.object({
  timeMode: z.enum(['now', 'chosen']),
  time: timestampSchema,
});
const noTimeSchema = z.object({ timeMode: z.literal('none'), time: z.null() });
export const entryTimeSchema = z.discriminatedUnion('timeMode', [knownTimeSchema, noTimeSchema]);

const metadataSchema = z.object({
  id: z.string(),
  enteredAt: timestampSchema,
  source: z.enum(['phone', 'watch']),
  /** True for a watch entry that reached the phone after the job had ended. */
  isReceivedLate: z.boolean(),
});

const phaseStampSchema = metadataSchema.extend({
  ...knownTimeSchema.shape,
  kind: z.literal('phase'),
  phase: z.enum(TIMINGS),
});

const eventBaseSchema = metadataSchema.extend({
  ...eventDetailsSchema.shape,
  kind: z.literal('event'),
});

export const jobEventSchema = z.discriminatedUnion('timeMode', [
  eventBaseSchema.extend(knownTimeSchema.shape),
  eventBaseSchema.extend(noTimeSchema.shape),
]);

const initialEventBaseSchema = metadataSchema.extend({
  kind: z.literal('initialEvent'),
  code: z.enum(INITIAL_EVENT_CODES),
  /** Null for `arrestTime`, which has a time and no answer. */
  answer: z.enum(INITIAL_EVENT_ANSWERS).nullable(),
});

const vitalSnapshotSchema = metadataSchema.extend({
  ...knownTimeSchema.shape,
  ...vitalsSchema.shape,
  kind: z.literal('vitals'),
  isInHandover: z.boolean(),
});

export const entrySchema = z.discriminatedUnion('kind', [
  phaseStampSchema,
  jobEventSchema,
  z.discriminatedUnion('timeMode', [
    initialEventBaseSchema.extend(knownTimeSchema.shape),
    initialEventBaseSchema.extend(noTimeSchema.shape),
  ]),
  vitalSnapshotSchema,
]);

export type Phase = (typeof PHASES)[number];
export type Timing = (typeof TIMINGS)[number];
export type InitialEventCode = (typeof INITIAL_EVENT_CODES)[number];
export type InitialEventAnswer = (typeof INITIAL_EVENT_ANSWERS)[number];

export type KnownTime = z.infer<typeof knownTimeSchema>;
/** When an entry happened, and how the user supplied that time. */
export type EntryTime = z.infer<typeof entryTimeSchema>;

export type Entry = z.infer<typeof entrySchema>;
export type PhaseStamp = Extract<Entry, { kind: 'phase' }>;
export type JobEvent = Extract<Entry, { kind: 'event' }>;
export type VitalSnapshot = Extract<Entry, { kind: 'vitals' }>;
export type InitialEvent = Extract<Entry, { kind: 'initialEvent' }>;

// The conditional applies `Omit` to each member of a union, which keeps it discriminated.
type ContentOf<T> = T extends Entry ? Omit<T, keyof z.infer<typeof metadataSchema>> : never;

/** The part of an entry that the user supplies. */
export type EntryContent = ContentOf<Entry>;
export type PhaseContent = ContentOf<PhaseStamp>;
export type InitialEventContent = ContentOf<InitialEvent>;
