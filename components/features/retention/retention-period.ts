import { formatCount } from '@/lib/domain/text/text-format';
import { DAY_MS, getDayIndex, MINUTE_MS, type Timestamp } from '@/lib/domain/time/timestamp';

const YEAR_DAYS = 365.25;

/** In days. Years are rounded up, so that a leap day never makes a job due early. */
export const RETENTION_PERIODS = [
  7,
  30,
  60,
  90,
  180,
  ...[1, 2, 5].map((years) => Math.ceil(years * YEAR_DAYS)),
];

export function formatRetention(days: number | null): string {
  if (days === null) return 'No limit';
  return days < YEAR_DAYS
    ? formatCount(days, 'day')
    : formatCount(Math.round(days / YEAR_DAYS), 'year');
}

/** A job that started before the result is past the period. It changes once a day, at midnight. */
export function getRetentionCutoffMs(days: number, now: Timestamp): number {
  return (getDayIndex(now) - days) * DAY_MS - now.utcOffsetMinutes * MINUTE_MS;
}
