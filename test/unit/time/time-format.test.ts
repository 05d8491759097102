import {
  formatClockTime,
  formatDuration,
  formatRelativeDay,
  formatRelativeTime,
  formatStopwatch,
  getTimeStyle,
} from '@/lib/domain/time/time-format';
import { createTimestamp } from '@/lib/domain/time/timestamp';

import { parseTime } from '../../support/job-builder';

test.each([
  [240, '4:00'],
  [1560, '26:00'],
  [3599, '59:59'],
  [3850, '1:04:10'],
  [3 * 86_400, '72:00:00'],
  [-1, 'Check times'],
  [null, '—'],
])('a duration of %s seconds reads %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [848, '14:08'],
  [3600, '1:00:00'],
  [-1, 'Check times'],
  [null, '—'],
])('a stopwatch at %s seconds reads %s', (seconds, expected) => {
  expect(formatStopwatch(seconds)).toBe(expected);
});

test('a clock time is shown in its stored offset, not in the device time zone', () => {
  const time = createTimestamp(Date.parse('2027-01-10T10:00Z'), () => 330);
  expect(formatClockTime(time)).toBe('15:30:00');
});

test('times on one day in one offset have no qualifier', () => {
  const times = [parseTime('10:00'), parseTime('22:15')];
  expect(formatClockTime(times[1], getTimeStyle(times))).toBe('22:15:00');
});

test('times that cross midnight show their dates', () => {
  const times = [parseTime('2027-01-09T23:58'), parseTime('00:06')];
  expect(times.map((time) => formatClockTime(time, getTimeStyle(times)))).toEqual([
    '23:58:00 (9 Jan)',
    '00:06:00 (10 Jan)',
  ]);
});

test('times that cross a clock change show their offsets', () => {
  const times = [parseTime('2027-10-31T01:50+01:00'), parseTime('2027-10-31T01:10Z')];
  expect(times.map((time) => formatClockTime(time, getTimeStyle(times)))).toEqual([
    '01:50:00 (UTC+01:00)',
    '01:10:00 (UTC+00:00)',
  ]);
});

describe.each([
  ['2027-01-09T23:58', 'Yesterday', '8 min ago'],
  ['00:05:30', 'Today', 'just now'],
  ['00:09', 'Today', 'in 3 min'],
  ['2027-01-09T22:01', 'Yesterday', '2 h 5 min ago'],
  ['2027-01-06T12:00', 'Wed 6 Jan', '3 days ago'],
])('at 00:06, %s', (time, expectedDay, expectedDistance) => {
  const now = parseTime('00:06');

  test(`has the relative day "${expectedDay}"`, () => {
    expect(formatRelativeDay(parseTime(time), now)).toBe(expectedDay);
  });

  test(`has the relative time "${expectedDistance}"`, () => {
    expect(formatRelativeTime(parseTime(time), now)).toBe(expectedDistance);
  });
});
