import { z } from 'zod';

import { PHASES } from '@/lib/domain/job/entry';
import { SECOND_MS, timestampSchema } from '@/lib/domain/time/timestamp';

const PROTOCOL_VERSION = 1;
/** The limit of an id, a code and a label. It is above the length of any name in Settings. */
export const MAX_FIELD_LENGTH = 100;

const textSchema = z.string().min(1).max(MAX_FIELD_LENGTH);
const timeSchema = timestampSchema.refine(({ epochMs }) => epochMs % SECOND_MS === 0);
const eventFields = { id: textSchema, jobId: textSchema, time: timeSchema };
const drugFields = { code: textSchema, label: textSchema };

export const entryEventSchema = z.discriminatedUnion('type', [
  z.object({ ...eventFields, type: z.literal('phase'), phase: z.enum(PHASES) }),
  z.object({ ...eventFields, type: z.literal('drug'), ...drugFields }),
  z.object({ ...eventFields, type: z.literal('shock') }),
]);

export const watchEventSchema = z.discriminatedUnion('type', [
  ...entryEventSchema.options,
  z.object({ ...eventFields, type: z.literal('undo'), targetEventId: textSchema }),
]);

const watchJobSchema = z.object({
  id: textSchema,
  isSimulation: z.boolean(),
  phases: z.array(z.object({ id: textSchema, phase: z.enum(PHASES), time: timestampSchema })),
  /** Keyed by event code. */
  counts: z.record(z.string(), z.int().nonnegative()),
  /** The last tap merged, unless it was undone or changed on the phone. A phase's `code` is the phase. */
  undoableEntries: z.array(z.object({ id: textSchema, code: z.string(), label: z.string() })),
  /** Events that the other fields already reflect. This is not an acknowledgement. */
  mergedEventIds: z.array(textSchema),
  /** How many of the job's events await review. Version 1.0 of the phone app omits it. */
  reviewCount: z.int().nonnegative().optional(),
});

export const phoneStateSchema = z.object({
  revision: z.int().nonnegative(),
  job: watchJobSchema.nullable(),
  drugs: z.array(z.object(drugFields)),
  alertMinutes: z.int().nonnegative(),
});

/** Phone to watch. */
const phoneMessageSchema = z.object({
  protocolVersion: z.literal(PROTOCOL_VERSION),
  snapshot: phoneStateSchema,
  acknowledgedEventIds: z.array(textSchema),
});

/** Watch to phone. With no events, it only requests a snapshot. */
const watchMessageSchema = z.object({
  protocolVersion: z.literal(PROTOCOL_VERSION),
  /** The revision that the watch holds, or 0. The phone's reply has a higher one. */
  knownRevision: z.int().nonnegative(),
  // An invalid event is dropped alone, so that it cannot block the rest of its batch.
  events: z
    .array(watchEventSchema.nullable().catch(null))
    .transform((events) => events.filter((event) => event !== null)),
});

export type WatchEvent = z.infer<typeof watchEventSchema>;
export type EntryEvent = z.infer<typeof entryEventSchema>;
export type UndoEvent = Extract<WatchEvent, { type: 'undo' }>;
export type WatchJob = z.infer<typeof watchJobSchema>;
export type PhoneState = z.infer<typeof phoneStateSchema>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;

export function serializeMessage(
  body: Omit<PhoneMessage, 'protocolVersion'> | Omit<WatchMessage, 'protocolVersion'>,
): string {
  return JSON.stringify({ protocolVersion: PROTOCOL_VERSION, ...body });
}

function parseMessage<T>(schema: z.ZodType<T>, message: string): T | null {
  try {
    return schema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

/** Returns null unless `message` is a valid message of this protocol version. */
export function parsePhoneMessage(message: string): PhoneMessage | null {
  return parseMessage(phoneMessageSchema, message);
}

/** As `parsePhoneMessage`. The result omits each invalid event. */
export function parseWatchMessage(message: string): WatchMessage | null {
  return parseMessage(watchMessageSchema, message);
}
