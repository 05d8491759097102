import {
  getWallClockMs,
  MINUTE_MS,
  type Timestamp,
  type UtcOffsetLookup,
} from '@/lib/domain/time/timestamp';

const HOUR_MS = 60 * MINUTE_MS;

function getOffsetBetween(
  previous: Timestamp,
  next: Timestamp,
  epochMs: number,
  getDeviceOffset: UtcOffsetLookup,
): number {
  if (previous.utcOffsetMinutes === next.utcOffsetMinutes) return previous.utcOffsetMinutes;
  const isDeviceZone = [previous, next].every(
    (time) => getDeviceOffset(time.epochMs) === time.utcOffsetMinutes,
  );
  if (isDeviceZone) return getDeviceOffset(epochMs);
  // The job's own zone is not stored, but clocks change on the hour.
  const changeMs = next.epochMs - (getWallClockMs(next) % HOUR_MS);
  return epochMs >= changeMs ? next.utcOffsetMinutes : previous.utcOffsetMinutes;
}

/** Gives `epochMs` the UTC offset that the job had then. `knownTimes` is in time order. */
export function getChartTimestamp(
  knownTimes: Timestamp[],
  epochMs: number,
  getDeviceOffset: UtcOffsetLookup,
): Timestamp {
  const previous = knownTimes.findLast((time) => time.epochMs <= epochMs);
  const next = knownTimes.find((time) => time.epochMs > epochMs);
  const utcOffsetMinutes =
    previous && next
      ? getOffsetBetween(previous, next, epochMs, getDeviceOffset)
      : ((previous ?? next)?.utcOffsetMinutes ?? 0);
  return { epochMs, utcOffsetMinutes };
}
