import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { getDayIndex, getSecondsBetween, getWallClockMs, type Timestamp } from './timestamp';

export const MISSING_VALUE = '—';
export const NO_TIME_LABEL = 'No time';
export const CHECK_TIMES_LABEL = 'Check times';

/** The qualifiers that make a set of clock times unambiguous. */
export interface TimeStyle {
  showsDate: boolean;
  showsOffset: boolean;
}

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats with a date-fns `pattern` in the stored offset, whatever the device's time zone is. */
export function formatTimestamp(time: Timestamp, pattern: string): string {
  return format(new UTCDateMini(getWallClockMs(time)), pattern);
}

/** Returns `2027-01-10` and `10:12:00`. Lists and exports have too many times for date-fns' `format`. */
export function formatIsoParts(timestamp: Timestamp): { date: string; time: string } {
  const isoString = new Date(getWallClockMs(timestamp)).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 19) };
}

/** Returns, for example, `+01:00`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const minutes = Math.abs(utcOffsetMinutes);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return `${sign}${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

export function getTimeStyle(times: Timestamp[]): TimeStyle {
  return {
    showsDate: new Set(times.map(getDayIndex)).size > 1,
    showsOffset: new Set(times.map((time) => time.utcOffsetMinutes)).size > 1,
  };
}

/** Returns the date and offset that `style` requires, or an empty string. */
export function formatTimeQualifier(time: Timestamp, style: TimeStyle): string {
  const date = style.showsDate ? formatTimestamp(time, 'd MMM') : '';
  const offset = style.showsOffset ? `UTC${formatUtcOffset(time.utcOffsetMinutes)}` : '';
  return `${date} ${offset}`.trim();
}

/** Returns, for example, `10:12:00`, or `23:58:00 (9 Jan)` when `style` requires a qualifier. */
export function formatClockTime(
  time: Timestamp | null,
  style?: TimeStyle,
  pattern: 'HH:mm:ss' | 'HH:mm' = 'HH:mm:ss',
): string {
  if (!time) return NO_TIME_LABEL;
  const qualifier = style ? formatTimeQualifier(time, style) : '';
  const clockTime = formatIsoParts(time).time.slice(0, pattern.length);
  return qualifier ? `${clockTime} (${qualifier})` : clockTime;
}

/** Returns `4:00`, `26:00` or `1:04:10`. Null and negative `seconds` never give a number. */
export function formatDuration(seconds: number | null): string {
  if (seconds === null) return MISSING_VALUE;
  if (seconds < 0) return CHECK_TIMES_LABEL;
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${prefix}:${padTwoDigits(seconds % 60)}`;
}

/** As `formatDuration`, with two digits for the minutes. */
export function formatStopwatch(seconds: number | null): string {
  const duration = formatDuration(seconds);
  return seconds === null ? duration : duration.padStart('00:00'.length, '0');
}

export function formatRelativeDay(time: Timestamp, now: Timestamp): string {
  const dayDifference = getDayIndex(time) - getDayIndex(now);
  return RELATIVE_DAY_LABELS[dayDifference] ?? formatTimestamp(time, 'EEE d MMM');
}

/** Returns a duration as it is spoken: `40 min`, `1 h 14 min` or `3 days`. */
export function formatSpokenDuration(seconds: number): string {
  if (seconds < 0) return CHECK_TIMES_LABEL;
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return hours >= 1 ? `${hours} h ${minutes % 60} min` : `${minutes} min`;
}

/** Returns, for example, `8 min ago`, `2 h 5 min ago` or `in 3 min`. */
export function formatRelativeTime(time: Timestamp, now: Timestamp): string {
  const seconds = getSecondsBetween(time, now);
  const minutes = Math.floor(Math.abs(seconds) / 60);
  if (minutes === 0) return seconds < 0 ? 'in under a minute' : 'just now';
  const distance = formatSpokenDuration(Math.abs(seconds));
  return seconds < 0 ? `in ${distance}` : `${distance} ago`;
}
