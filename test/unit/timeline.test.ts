import {
  buildTimelineModel,
  formatOriginOffset,
} from '@/components/features/timeline/timeline-model';
import { ARREST_EVENTS, MARKER } from '@/lib/domain/catalogue/catalogue';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  buildVitals,
  parseTime,
} from '../support/job-builder';
import { buildModel, buildRange, NOW } from '../support/timeline-builder';

test('a job with no timed entry has no chart', () => {
  expect(buildTimelineModel(buildJob([buildEvent('txa', null)]), NOW)).toBeNull();
});

test('a phase band runs to the next phase, and the last to job end', () => {
  const phases = [buildPhase('activation', '10:00'), buildPhase('onScene', '10:12')];
  expect(buildModel(buildCompletedJob(phases, '10:40')).phaseBands).toEqual([
    { phase: 'activation', ...buildRange('10:00', '10:12') },
    { phase: 'onScene', ...buildRange('10:12', '10:40') },
  ]);
});

test('each timed entry is in the lane of its kind', () => {
  const job = buildJob([
    buildEvent('txa', '10:01'),
    buildEvent('txa', null),
    buildEvent('splint', '10:02'),
    buildInitialEvent('arrestTime', null, '10:03'),
    buildEvent(ARREST_EVENTS.shock, '10:04'),
    buildVitals('10:05'),
    buildEvent(MARKER, '10:06'),
  ]);
  expect(buildModel(job).lanes.map(({ key, entries }) => `${key} ${entries.length}`)).toEqual([
    'drug 1',
    'intervention 1',
    'arrest 2',
    'vitals 1',
    'marker 1',
  ]);
});

test('CPR periods exclude the time between ROSC and re-arrest', () => {
  const job = buildJob([
    buildEvent(ARREST_EVENTS.cprStart, '10:09'),
    buildEvent(ARREST_EVENTS.rosc, '10:20'),
    buildEvent(ARREST_EVENTS.reArrest, '10:24'),
  ]);
  expect(buildModel(job).cprPeriods).toMatchObject([
    buildRange('10:09', '10:20'),
    buildRange('10:24', '11:00'),
  ]);
});

test('the range excludes most of the time from the last entry to a late job end', () => {
  const phases = [buildPhase('activation', '10:00'), buildPhase('hospitalArrival', '11:00')];
  expect(buildModel(buildCompletedJob(phases, '19:00')).range).toEqual(
    buildRange('10:00', '11:09'),
  );
});

test('a single entry has the minimum range', () => {
  expect(buildModel(buildJob([buildEvent('txa', '11:00')])).range).toEqual(
    buildRange('11:00', '11:02'),
  );
});

test.each([
  ['10:04', 'T+4:00'],
  ['10:00', 'T+0:00'],
  ['09:58', 'T−2:00'],
  ['11:04:10', 'T+1:04:10'],
])('%s is %s from 10:00', (time, expected) => {
  expect(formatOriginOffset(parseTime(time), parseTime('10:00'))).toBe(expected);
});
