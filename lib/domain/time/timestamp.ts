import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { z } from 'zod';

const MAX_DATE_EPOCH_MS = 8e15;

/** A UTC instant with the device's UTC offset at that instant. */
export const timestampSchema = z.object({
  epochMs: z.int().min(-MAX_DATE_EPOCH_MS).max(MAX_DATE_EPOCH_MS),
  utcOffsetMinutes: z.number().min(-1440).max(1440),
});

export type Timestamp = z.infer<typeof timestampSchema>;

/** Returns the minutes east of UTC that apply at `epochMs`. */
export type UtcOffsetLookup = (epochMs: number) => number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Truncates to a whole second, so a duration equals the difference of the displayed clock times. */
export function createTimestamp(epochMs: number, getUtcOffsetMinutes: UtcOffsetLookup): Timestamp {
  return {
    epochMs: Math.floor(epochMs / SECOND_MS) * SECOND_MS,
    utcOffsetMinutes: getUtcOffsetMinutes(epochMs),
  };
}

export function getSecondsBetween(start: Timestamp, end: Timestamp): number {
  return differenceInSeconds(end.epochMs, start.epochMs);
}

/** Returns the epoch milliseconds whose UTC fields equal the local date and time of `time`. */
export function getWallClockMs(time: Timestamp): number {
  return time.epochMs + time.utcOffsetMinutes * MINUTE_MS;
}

/** Returns the local date of `time` as a count of days since 1970-01-01. */
export function getDayIndex(time: Timestamp): number {
  return Math.floor(getWallClockMs(time) / DAY_MS);
}
