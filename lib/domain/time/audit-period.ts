import { formatTimestamp } from './time-format';
import { getWallClockMs, type Timestamp } from './timestamp';

export type PeriodUnit = 'month' | 'quarter' | 'year' | 'all';

/** The calendar month, quarter or year that contains `monthIndex`, or all time. */
export interface AuditPeriod {
  unit: PeriodUnit;
  /** Months since January 1970. */
  monthIndex: number;
}

const EPOCH_YEAR = 1970;
const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

/** Uses the local date where `time` was recorded, as the job list does. */
export function getMonthIndex(time: Timestamp): number {
  const date = new Date(getWallClockMs(time));
  return (date.getUTCFullYear() - EPOCH_YEAR) * 12 + date.getUTCMonth();
}

export function isInPeriod(period: AuditPeriod, time: Timestamp): boolean {
  const { firstMonthIndex = -Infinity, lastMonthIndex = Infinity } = getMonthRange(period);
  const monthIndex = getMonthIndex(time);
  return monthIndex >= firstMonthIndex && monthIndex <= lastMonthIndex;
}

/** Returns the inclusive bounds of `period`, or none for all time. */
export function getMonthRange({ unit, monthIndex }: AuditPeriod): {
  firstMonthIndex?: number;
  lastMonthIndex?: number;
} {
  if (unit === 'all') return {};
  const monthCount = MONTH_COUNTS[unit];
  const firstMonthIndex = Math.floor(monthIndex / monthCount) * monthCount;
  return { firstMonthIndex, lastMonthIndex: firstMonthIndex + monthCount - 1 };
}

export function shiftPeriod(period: AuditPeriod, step: -1 | 1): AuditPeriod {
  if (period.unit === 'all') return period;
  return { ...period, monthIndex: period.monthIndex + step * MONTH_COUNTS[period.unit] };
}

/** Changes the unit, and keeps the period from moving past `now`. */
export function changePeriodUnit(
  { monthIndex }: AuditPeriod,
  unit: PeriodUnit,
  now: Timestamp,
): AuditPeriod {
  return { unit, monthIndex: Math.min(monthIndex, getMonthIndex(now)) };
}

function formatMonth(monthIndex: number, pattern: string): string {
  const epochMs = Date.UTC(EPOCH_YEAR, monthIndex);
  return formatTimestamp({ epochMs, utcOffsetMinutes: 0 }, pattern);
}

/** Returns, for example, `January 2027`, `Jan to Mar 2027`, `2027` or `All time`. */
export function formatPeriod({ unit, monthIndex }: AuditPeriod): string {
  if (unit === 'all') return 'All time';
  if (unit === 'year') return formatMonth(monthIndex, 'yyyy');
  if (unit === 'month') return formatMonth(monthIndex, 'MMMM yyyy');
  const firstMonthIndex = monthIndex - (monthIndex % MONTH_COUNTS.quarter);
  return `${formatMonth(firstMonthIndex, 'MMM')} to ${formatMonth(firstMonthIndex + 2, 'MMM yyyy')}`;
}
