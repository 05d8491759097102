import { z } from 'zod';

import { PHASES } from '@/lib/domain/job/entry';
import { SECOND_MS, timestampSchema } from '@/lib/domain/time/timestamp';

// watch/apple/Messages.swift mirrors these schemas, and .ci/check-watch compares the two.
export const PROTOCOL_VERSION = 1;

const idSchema = z.string().min(1);
const timeSchema = timestampSchema.refine(({ epochMs }) => epochMs % SECOND_MS === 0);
const eventFields = { id: idSchema, jobId: idSchema, time: timeSchema };
const drugFields = { code: z.string().min(1), label: z.string().min(1) };

export const entryEventSchema = z.discriminatedUnion('type', [
  z.object({ ...eventFields, type: z.literal('phase'), phase: z.enum(PHASES) }),
  z.object({ ...eventFields, type: z.literal('drug'), ...drugFields }),
  z.object({ ...eventFields, type: z.literal('shock') }),
]);

export const watchEventSchema = z.discriminatedUnion('type', [
  ...entryEventSchema.options,
  z.object({ ...eventFields, type: z.literal('undo'), targetEventId: idSchema }),
]);

const jobSnapshotSchema = z.object({
  id: idSchema,
  isSimulation: z.boolean(),
  phases: z.array(z.object({ id: idSchema, phase: z.enum(PHASES), time: timestampSchema })),
  /** Keyed by event code. */
  counts: z.record(z.string(), z.int().nonnegative()),
  /** The job's latest watch entries, oldest first. A phase's `code` is the phase. */
  undoableEntries: z.array(z.object({ id: idSchema, code: z.string(), label: z.string() })),
  /** Events that the other fields already reflect. This is not an acknowledgement. */
  mergedEventIds: z.array(idSchema),
});

export const snapshotSchema = z.object({
  revision: z.int().nonnegative(),
  job: jobSnapshotSchema.nullable(),
  drugs: z.array(z.object(drugFields)),
  alertMinutes: z.int().nonnegative(),
});

/** Phone to watch. */
export const phoneMessageSchema = z.object({
  protocolVersion: z.literal(PROTOCOL_VERSION),
  snapshot: snapshotSchema,
  acknowledgedEventIds: z.array(idSchema),
});

/** Watch to phone. With no events, it only requests a snapshot. */
export const watchMessageSchema = z.object({
  protocolVersion: z.literal(PROTOCOL_VERSION),
  /** The revision that the watch holds, or 0. The phone's reply has a higher one. */
  knownRevision: z.int().nonnegative(),
  events: z.array(watchEventSchema),
});

export type WatchEvent = z.infer<typeof watchEventSchema>;
export type EntryEvent = z.infer<typeof entryEventSchema>;
export type UndoEvent = Extract<WatchEvent, { type: 'undo' }>;
export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;

export function serializeMessage(
  body: Omit<PhoneMessage, 'protocolVersion'> | Omit<WatchMessage, 'protocolVersion'>,
): string {
  return JSON.stringify({ protocolVersion: PROTOCOL_VERSION, ...body });
}

/** Returns null if `message` is not JSON that matches `schema`. */
export function parseMessage<T>(schema: z.ZodType<T>, message: string): T | null {
  try {
    return schema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}
