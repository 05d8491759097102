import { getEntryLabel } from '@/lib/domain/job/entry-format';
import { getEventsByCode, getJobIndex } from '@/lib/domain/job/job-index';

import { buildEvent, buildJob } from '../support/job-builder';

test('entries sort by time, with equal times in entry order and no-time entries last', () => {
  const job = buildJob([
    buildEvent('morphine', null),
    buildEvent('ketamine', '10:20'),
    buildEvent('rocuronium', '10:20'),
    buildEvent('fentanyl', '10:15'),
  ]);
  expect(getJobIndex(job).entries.map(getEntryLabel)).toEqual([
    'Fentanyl',
    'Ketamine',
    'Rocuronium',
    'Morphine',
  ]);
});

test('the dose count includes no-time doses', () => {
  const job = buildJob([buildEvent('fentanyl', '10:15'), buildEvent('fentanyl', null)]);
  expect(getEventsByCode(job, 'fentanyl')).toHaveLength(2);
});

test('adrenaline bolus, IM and infusion are counted separately', () => {
  const codes = ['adrenaline-bolus', 'adrenaline-im', 'adrenaline-infusion'];
  const job = buildJob(codes.map((code) => buildEvent(code, '10:15')));
  expect(codes.map((code) => getEventsByCode(job, code).length)).toEqual([1, 1, 1]);
});
