import { buildTimelineModel } from '@/components/features/timeline/timeline-model';
import { formatOriginOffset } from '@/components/features/timeline/timeline-origin';
import { ARREST_EVENTS, MARKER, RHYTHM_EVENTS } from '@/lib/domain/catalogue/catalogue';

import type { EntryContent } from '@/lib/domain/job/entry';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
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

function describeRows(contents: EntryContent[]) {
  return buildModel(buildJob(contents)).rows.map(({ title, marks }) => [
    title,
    ...marks.map(({ text }) => text),
  ]);
}

test('each drug has a row with its unit and doses', () => {
  expect(
    describeRows([
      buildEvent('ketamine', '10:01', { dose: '80', unit: 'mg' }),
      buildEvent('txa', '10:02', { dose: '2', unit: 'g' }),
      buildEvent('ketamine', '10:10', { dose: '20', unit: 'mg' }),
    ]),
  ).toEqual([
    ['Ketamine, mg', '80', '20'],
    ['TXA, g', '2'],
  ]);
});

test('doses in different units each keep their unit', () => {
  expect(
    describeRows([
      buildEvent('txa', '10:02', { dose: '1', unit: 'g' }),
      buildEvent('txa', '10:20', { dose: '500', unit: 'mg' }),
    ]),
  ).toEqual([['TXA', '1 g', '500 mg']]);
});

test('an arrest has rows for its course, rhythms and shocks', () => {
  expect(
    describeRows([
      buildInitialEvent('arrestTime', null, '10:00'),
      buildEvent(RHYTHM_EVENTS.vf, '10:03'),
      buildEvent(ARREST_EVENTS.shock, '10:04', { dose: '150', unit: 'J' }),
      buildEvent(ARREST_EVENTS.rosc, '10:06'),
    ]),
  ).toEqual([
    ['Arrest', 'Onset', 'ROSC'],
    ['Rhythm', 'VF'],
    ['Shocks, J', '150'],
  ]);
});

test('a marker is drawn with its label', () => {
  expect(describeRows([buildEvent(MARKER, '10:06', { detail: 'Extricated' })])).toEqual([
    ['Markers', 'Extricated'],
  ]);
});

test('interventions beyond the sixteenth kind share one row', () => {
  const contents = Array.from({ length: 18 }, (_, index) =>
    buildEvent('splint', '10:05', { label: `Item ${index}` }),
  );
  expect(describeRows(contents).slice(16)).toEqual([['Other interventions', 'Item 16', 'Item 17']]);
});

test('a tourniquet that is still on has a bar to now', () => {
  const job = buildJob([
    buildEvent('tourniquet-on', '10:00'),
    buildEvent('tourniquet-off', '10:10'),
    buildEvent('tourniquet-on', '10:30'),
  ]);
  expect(buildModel(job).rows).toMatchObject([
    { title: 'Tourniquet', bars: [buildRange('10:00', '10:10'), buildRange('10:30', '11:00')] },
  ]);
});

test('a tourniquet that was removed with no time has no bar to now', () => {
  const job = buildJob([buildEvent('tourniquet-on', '10:00'), buildEvent('tourniquet-off', null)]);
  expect(buildModel(job).rows).toMatchObject([{ title: 'Tourniquet', bars: [] }]);
});

test('entries with no time are named with their count', () => {
  const job = buildJob([
    buildPhase('onScene', '10:00'),
    buildEvent('txa', null),
    buildEvent('txa', null),
    buildEvent('splint', null),
    buildInitialEvent('bystanderAed', 'no', null),
  ]);
  expect(buildModel(job).noTimeNames).toEqual(['TXA ×2', 'Splint']);
});

test('a running job is drawn to now', () => {
  expect(buildModel(buildJob([buildPhase('onScene', '10:00')])).range).toEqual(
    buildRange('10:00', '11:00'),
  );
});

test('CPR periods exclude the time between ROSC and re-arrest', () => {
  const job = buildJob([
    buildEvent(ARREST_EVENTS.cprStart, '10:09'),
    buildEvent(ARREST_EVENTS.rosc, '10:20'),
    buildEvent(ARREST_EVENTS.reArrest, '10:24'),
  ]);
  expect(buildModel(job).rows.find(({ title }) => title === 'CPR')?.bars).toMatchObject([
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

test('the chart starts on scene once there is care to draw', () => {
  const job = buildJob([
    buildPhase('activation', '10:00'),
    buildPhase('onScene', '10:12'),
    buildEvent('txa', '10:20'),
  ]);
  expect(buildModel(job).range).toEqual(buildRange('10:12', '11:00'));
});
