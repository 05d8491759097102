import { buildTrends } from '@/components/features/vitals/vitals-trends';
import type { EntryContent } from '@/lib/domain/job/entry';
import { getJobIndex } from '@/lib/domain/job/job-index';

import { ADULT, buildJob, buildVitals, parseTime } from '../support/job-builder';

function getTrend(label: string, contents: EntryContent[]) {
  return buildTrends(getJobIndex(buildJob(contents)).vitals, ADULT).find(
    (trend) => trend.label === label,
  )!;
}

test('points are spaced by time', () => {
  const { lines } = getTrend(
    'Pulse',
    ['10:00', '10:05', '10:20'].map((time) => buildVitals(time)),
  );
  expect(lines[0]?.map(({ x }) => x)).toEqual([0, 0.25, 1]);
});

test('equal times and equal values are centred', () => {
  const { lines } = getTrend('Pulse', [buildVitals('10:00'), buildVitals('10:00')]);
  expect(lines[0]?.[1]).toEqual({ x: 0.5, y: 0.5 });
});

test('a pulse of 0 has a point and a missing pulse has none', () => {
  const { lines } = getTrend('Pulse', [
    buildVitals('10:00', { pulse: 0 }),
    buildVitals('10:05', { pulse: null }),
    buildVitals('10:10', { pulse: 80 }),
  ]);
  expect(lines).toEqual([
    [
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ],
  ]);
});

test('an incomplete snapshot has no NEWS2 value', () => {
  const contents = [buildVitals('10:00'), buildVitals('10:05', { tempC: null })];
  expect(getTrend('NEWS2', contents).values).toEqual(['0']);
});

test('systolic and diastolic pressure share one axis', () => {
  const { lines } = getTrend('BP', [buildVitals('10:00', { sbp: 120, dbp: 60 })]);
  expect(lines.map((points) => points[0]?.y)).toEqual([1, 0]);
});

test('a reading that the latest snapshot lacks has the time of its last value', () => {
  const contents = [buildVitals('10:00'), buildVitals('10:20', { pulse: null })];
  expect(getTrend('Pulse', contents).staleTime).toEqual(parseTime('10:00'));
});

test('a reading in the latest snapshot is current', () => {
  expect(getTrend('Pulse', [buildVitals('10:00'), buildVitals('10:20')]).staleTime).toBeNull();
});
