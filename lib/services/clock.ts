import { createTimestamp, type Timestamp, type UtcOffsetLookup } from '@/lib/domain/time/timestamp';

export interface Clock {
  getEpochMs(): number;
  getUtcOffsetMinutes: UtcOffsetLookup;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  // Subtracting from 0 gives 0 rather than -0 at UTC.
  getUtcOffsetMinutes: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
};

export function getNow(clock: Clock): Timestamp {
  return createTimestamp(clock.getEpochMs(), clock.getUtcOffsetMinutes);
}
