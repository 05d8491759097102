import { getChartTimestamp } from '@/components/features/timeline/chart-clock';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import { systemClock } from '@/lib/services/clock';

import { parseTime } from '../support/job-builder';

const getLondonOffset = systemClock.getUtcOffsetMinutes;
const getNewYorkOffset = () => -240;

/** All times are UTC on the night that British clocks go back, at 01:00 UTC. */
function formatTick(knownTimes: string[], tick: string, getDeviceOffset: (ms: number) => number) {
  const parseUtc = (time: string) => parseTime(`2027-10-31T${time}Z`);
  const time = getChartTimestamp(knownTimes.map(parseUtc), parseUtc(tick).epochMs, getDeviceOffset);
  return formatTimestamp(time, 'HH:mm');
}

describe.each([
  ['London', getLondonOffset],
  ['New York', getNewYorkOffset],
])('read in %s, when the clocks go back', (_zone, getDeviceOffset) => {
  test.each([
    ['00:55', '01:55'],
    ['01:00', '01:00'],
    ['01:05', '01:05'],
  ])('the tick at %s UTC reads %s', (tick, expected) => {
    expect(formatTick(['00:50', '01:10'], tick, getDeviceOffset)).toBe(expected);
  });
});

test('a clock change in a gap of several hours is at its true time', () => {
  expect(formatTick(['00:10', '04:30'], '01:00', getLondonOffset)).toBe('01:00');
});
