import {
  formatClockTime,
  formatDuration,
  formatRelativeDay,
  formatRelativeTime,
  formatStopwatch,
  getTimeStyle,
} from '@/lib/domain/time-format';
import { createTimestamp, getSecondsBetween } from '@/lib/domain/timestamp';

import { parseTime } from '../support/job-builder';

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

test('01:50 BST to 01:10 GMT on the night the clocks go back is 20 minutes', () => {
  const seconds = getSecondsBetween(
    parseTime('2027-10-31T01:50+01:00'),
    parseTime('2027-10-31T01:10Z'),
  );
  expect(formatDuration(seconds)).toBe('20:00');
});

test('00:50 GMT to 02:10 BST on the night the clocks go forward is 20 minutes', () => {
  const seconds = getSecondsBetween(
    parseTime('2027-03-28T00:50Z'),
    parseTime('2027-03-28T02:10+01:00'),
  );
  expect(formatDuration(seconds)).toBe('20:00');
});

test('a duration equals the difference of the displayed clock times', () => {
  expect(getSecondsBetween(parseTime('10:00:00.900'), parseTime('10:12:00.100'))).toBe(720);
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

test.each([
  ['2027-01-09T23:58', 'Yesterday', '8 min ago'],
  ['00:05:30', 'Today', 'just now'],
  ['00:09', 'Today', 'in 3 min'],
  ['2027-01-09T22:01', 'Yesterday', '2 h 5 min ago'],
  ['2027-01-06T12:00', 'Wed 6 Jan', '3 days ago'],
])('at 00:06, %s is %s and %s', (time, expectedDay, expectedDistance) => {
  const args = [parseTime(time), parseTime('00:06')] as const;
  expect([formatRelativeDay(...args), formatRelativeTime(...args)]).toEqual([
    expectedDay,
    expectedDistance,
  ]);
});
