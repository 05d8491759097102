import fc from 'fast-check';

import {
  createChosenTime,
  createTimeReference,
  getTimeOfDay,
  resolveTimeOfDay,
  resolveWallClock,
} from '@/lib/domain/time/chosen-time';
import { systemClock } from '@/lib/services/clock';

import { parseTime } from '../../support/job-builder';
import { storedTimeArbitrary, timeZoneArbitrary } from '../../support/time-builder';

function resolvePickedTime(hour: number, minute: number, now: string) {
  const reference = createTimeReference(parseTime(now), false, systemClock.getUtcOffsetMinutes);
  return resolveTimeOfDay({ hour, minute }, reference);
}

function resolveEditedTime(
  hour: number,
  minute: number,
  value: string,
  getOffset = systemClock.getUtcOffsetMinutes,
) {
  return resolveTimeOfDay({ hour, minute }, createTimeReference(parseTime(value), true, getOffset));
}

describe('editing a time', () => {
  test('keeps the stored offset in another time zone', () => {
    expect(resolveEditedTime(10, 32, '10:30', () => -210).selected).toEqual(parseTime('10:32'));
  });

  test('crosses midnight to the day nearest to the value', () => {
    expect(resolveEditedTime(23, 58, '00:03').selected).toEqual(parseTime('2027-01-09T23:58'));
  });

  test('keeps the stored offset in the repeated hour', () => {
    expect(resolveEditedTime(1, 50, '2027-10-31T01:10Z').selected).toEqual(
      parseTime('2027-10-31T01:50Z'),
    );
  });

  test('gives the same value for its own hour and minute, on any date and in any zone', () => {
    fc.assert(
      fc.property(storedTimeArbitrary, timeZoneArbitrary, (time, getOffset) => {
        const reference = createTimeReference(time, true, getOffset);
        const chosen = createChosenTime(time);
        expect(resolveTimeOfDay(getTimeOfDay(chosen), reference).selected).toEqual(time);
        expect(resolveWallClock(chosen.wallClockMs, reference).selected).toEqual(time);
      }),
      { numRuns: 1000 },
    );
  });
});

test('23:58 picked at 00:06 is yesterday', () => {
  expect(resolvePickedTime(23, 58, '00:06').selected).toEqual(parseTime('2027-01-09T23:58'));
});

test('00:02 picked at 23:58 is tomorrow', () => {
  expect(resolvePickedTime(0, 2, '23:58').selected).toEqual(parseTime('2027-01-11T00:02'));
});

test('a time in the repeated hour has both occurrences, earlier first', () => {
  expect(resolvePickedTime(1, 30, '2027-10-31T02:00Z').occurrences).toEqual([
    parseTime('2027-10-31T01:30+01:00'),
    parseTime('2027-10-31T01:30Z'),
  ]);
});

test('the occurrence nearest to the reference is selected in the repeated hour', () => {
  expect(resolvePickedTime(1, 50, '2027-10-31T01:10Z').selected).toEqual(
    parseTime('2027-10-31T01:50+01:00'),
  );
});

test('a time in the skipped hour has no occurrence', () => {
  expect(resolvePickedTime(1, 30, '2027-03-28T02:10+01:00').selected).toBeNull();
});

test('a time before a clock change keeps the offset that applied then', () => {
  expect(resolvePickedTime(0, 50, '2027-03-28T02:10+01:00').selected).toEqual(
    parseTime('2027-03-28T00:50Z'),
  );
});
