import {
  createTimestamp,
  DAY_MS,
  getWallClockMs,
  MINUTE_MS,
  type Timestamp,
  type UtcOffsetLookup,
} from './timestamp';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** A local date and time with its instants: none in a clock-change gap, two in an overlap. */
export interface ChosenTime {
  wallClockMs: number;
  occurrences: Timestamp[];
  /** The occurrence to save, or null if the local time does not exist. */
  selected: Timestamp | null;
}

function findOccurrences(wallClockMs: number, getUtcOffsetMinutes: UtcOffsetLookup): Timestamp[] {
  const offsets = new Set([
    getUtcOffsetMinutes(wallClockMs - DAY_MS),
    getUtcOffsetMinutes(wallClockMs + DAY_MS),
  ]);
  return [...offsets]
    .map((offset) => createTimestamp(wallClockMs - offset * MINUTE_MS, getUtcOffsetMinutes))
    .filter((time) => getWallClockMs(time) === wallClockMs);
}

/** Resolves a local date and time, selecting the occurrence nearest to `reference`. */
export function resolveWallClock(
  wallClockMs: number,
  reference: Timestamp,
  getUtcOffsetMinutes: UtcOffsetLookup,
): ChosenTime {
  const occurrences = findOccurrences(wallClockMs, getUtcOffsetMinutes);
  const getDistance = (time: Timestamp): number => Math.abs(time.epochMs - reference.epochMs);
  const [nearest] = [...occurrences].sort((a, b) => getDistance(a) - getDistance(b));
  return { wallClockMs, occurrences, selected: nearest ?? null };
}

function getTimeOfDayMs({ hour, minute }: TimeOfDay): number {
  return (hour * 60 + minute) * MINUTE_MS;
}

export function replaceTimeOfDay(wallClockMs: number, timeOfDay: TimeOfDay): number {
  return Math.floor(wallClockMs / DAY_MS) * DAY_MS + getTimeOfDayMs(timeOfDay);
}

/** Resolves an hour and minute on the day that puts them nearest to `reference`. */
export function resolveTimeOfDay(
  timeOfDay: TimeOfDay,
  reference: Timestamp,
  getUtcOffsetMinutes: UtcOffsetLookup,
): ChosenTime {
  const timeOfDayMs = getTimeOfDayMs(timeOfDay);
  const dayIndex = Math.round((getWallClockMs(reference) - timeOfDayMs) / DAY_MS);
  return resolveWallClock(dayIndex * DAY_MS + timeOfDayMs, reference, getUtcOffsetMinutes);
}

/** Wraps a time that is already an instant, and so needs no choice of occurrence. */
export function createChosenTime(time: Timestamp): ChosenTime {
  return { wallClockMs: getWallClockMs(time), occurrences: [time], selected: time };
}

export function getTimeOfDay({ wallClockMs }: ChosenTime): TimeOfDay {
  const date = new Date(wallClockMs);
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}
