import {
  type AuditPeriod,
  changePeriodUnit,
  formatPeriod,
  getMonthIndex,
  isInPeriod,
  type PeriodUnit,
  shiftPeriod,
} from '@/lib/domain/time/audit-period';

import { parseTime } from '../../support/job-builder';

function createPeriod(unit: PeriodUnit, time: string): AuditPeriod {
  return { unit, monthIndex: getMonthIndex(parseTime(time)) };
}

test.each<[PeriodUnit, string]>([
  ['month', 'January 2027'],
  ['quarter', 'Oct to Dec 2026'],
  ['year', '2026'],
  ['all', 'All time'],
])('the %s before February 2027 is %s', (unit, expected) => {
  expect(formatPeriod(shiftPeriod(createPeriod(unit, '2027-02-10T10:00'), -1))).toBe(expected);
});

test('a job belongs to the period of its local date', () => {
  const time = parseTime('2027-06-30T23:30Z');
  expect(isInPeriod(createPeriod('quarter', '2027-09-10T10:00'), time)).toBe(true);
  expect(isInPeriod(createPeriod('quarter', '2027-06-10T10:00'), time)).toBe(false);
});

test('changing the unit never gives a future period', () => {
  const thisYear = shiftPeriod(createPeriod('year', '2026-11-10T10:00'), 1);
  expect(formatPeriod(changePeriodUnit(thisYear, 'month', parseTime('10:00')))).toBe(
    'January 2027',
  );
});
