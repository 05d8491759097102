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

/** What a picked hour and minute are resolved against. */
export interface TimeReference {
  time: Timestamp;
  /** True if `time` is the value being edited, and false if it is now or the middle of a job. */
  isEditedValue: boolean;
  getUtcOffsetMinutes: UtcOffsetLookup;
}

/** A time that was recorded in another time zone is resolved in its stored offset. */
export function createTimeReference(
  time: Timestamp,
  isEditedValue: boolean,
  getDeviceOffsetMinutes: UtcOffsetLookup,
): TimeReference {
  const isInDeviceZone = getDeviceOffsetMinutes(time.epochMs) === time.utcOffsetMinutes;
  const getUtcOffsetMinutes = isInDeviceZone ? getDeviceOffsetMinutes : () => time.utcOffsetMinutes;
  return { time, isEditedValue, getUtcOffsetMinutes };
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

function getMinuteIndex(wallClockMs: number): number {
  return Math.floor(wallClockMs / MINUTE_MS);
}

/**
 * Resolves a local date and time. An edited value keeps its offset in a repeated hour, and its
 * seconds within its own minute. Otherwise the occurrence nearest to the reference is selected.
 */
export function resolveWallClock(pickedMs: number, reference: TimeReference): ChosenTime {
  const { time: referenceTime, isEditedValue, getUtcOffsetMinutes } = reference;
  const referenceMs = getWallClockMs(referenceTime);
  const isSameMinute = isEditedValue && getMinuteIndex(pickedMs) === getMinuteIndex(referenceMs);
  const wallClockMs = isSameMinute ? referenceMs : pickedMs;
  const occurrences = findOccurrences(wallClockMs, getUtcOffsetMinutes);
  const inStoredOffset = occurrences.find(
    (time) => isEditedValue && time.utcOffsetMinutes === referenceTime.utcOffsetMinutes,
  );
  const getDistance = (time: Timestamp): number => Math.abs(time.epochMs - referenceTime.epochMs);
  const [nearest] = [...occurrences].sort((a, b) => getDistance(a) - getDistance(b));
  return { wallClockMs, occurrences, selected: inStoredOffset ?? nearest ?? null };
}

function getTimeOfDayMs({ hour, minute }: TimeOfDay): number {
  return (hour * 60 + minute) * MINUTE_MS;
}

export function replaceTimeOfDay(wallClockMs: number, timeOfDay: TimeOfDay): number {
  return Math.floor(wallClockMs / DAY_MS) * DAY_MS + getTimeOfDayMs(timeOfDay);
}

/** Resolves an hour and minute on the day that puts them nearest to `reference`. */
export function resolveTimeOfDay(timeOfDay: TimeOfDay, reference: TimeReference): ChosenTime {
  const timeOfDayMs = getTimeOfDayMs(timeOfDay);
  const dayIndex = Math.round((getWallClockMs(reference.time) - timeOfDayMs) / DAY_MS);
  return resolveWallClock(dayIndex * DAY_MS + timeOfDayMs, reference);
}

/** Wraps a time that is already an instant, and so needs no choice of occurrence. */
export function createChosenTime(time: Timestamp): ChosenTime {
  return { wallClockMs: getWallClockMs(time), occurrences: [time], selected: time };
}

export function getTimeOfDay({ wallClockMs }: ChosenTime): TimeOfDay {
  const date = new Date(wallClockMs);
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}
