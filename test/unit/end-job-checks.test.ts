import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import { getTimeWarnings } from '@/lib/domain/job/end-job-checks';
import type { EntryContent } from '@/lib/domain/job/entry';
import type { JobEnd } from '@/lib/domain/job/job';

import {
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  parseTime,
} from '../support/job-builder';

const NOW = parseTime('11:00');

function getWarnings(contents: EntryContent[], end: Partial<JobEnd> = {}) {
  return getTimeWarnings(buildJob(contents), { outcome: 'lifeExtinct', endedAt: NOW, ...end }, NOW);
}

test('on scene after leaving scene is listed once', () => {
  expect(
    getWarnings([buildPhase('onScene', '10:40'), buildPhase('leavingScene', '10:30')]),
  ).toEqual([{ title: 'Times out of order', message: 'Leaving scene is earlier than on scene.' }]);
});

test('an arrest timed after its ROSC is listed', () => {
  const contents = [
    buildInitialEvent('arrestTime', null, '10:40'),
    buildEvent(ARREST_EVENTS.rosc, '10:30'),
  ];
  expect(getWarnings(contents)).toMatchObject([{ title: 'Times out of order' }]);
});

test('a dose 89 minutes ahead is listed as in the future only', () => {
  expect(getWarnings([buildEvent('morphine', '12:29')])).toEqual([
    { title: 'Times in the future', message: 'Morphine, dose 1 · 12:29:00' },
  ]);
});

test('a dose after an earlier end time is listed', () => {
  expect(getWarnings([buildEvent('morphine', '10:40')], { endedAt: parseTime('10:30') })).toEqual([
    { title: 'Times after the end', message: 'Morphine, dose 1 · 10:40:00' },
  ]);
});

test('a dose in the same minute as the end is not listed', () => {
  const end = { endedAt: parseTime('10:30') };
  expect(getWarnings([buildEvent('morphine', '10:30:40')], end)).toEqual([]);
});

test.each([
  ['endedAt', 'Job end · 11:20:00'],
  ['lifeExtinctAt', 'Life extinct recognised · 11:20:00'],
])('a future %s is listed', (field, message) => {
  expect(getWarnings([], { [field]: parseTime('11:20') })).toMatchObject([{ message }]);
});

test('a long list gives five times and the number of the rest', () => {
  const contents = Array.from({ length: 8 }, () => buildEvent('morphine', '12:00'));
  expect(getWarnings(contents)[0].message).toMatch(/dose 5 · 12:00:00\nand 3 more$/);
});
