import { getEntryLabel } from '@/lib/domain/entry-format';
import { getEventsByCode, getJobIndex, getPhaseTime } from '@/lib/domain/job-index';
import {
  addEntry,
  createEntry,
  editEntry,
  getRestorableEntries,
  removeEntry,
} from '@/lib/domain/job-updates';

import { buildEvent, buildJob, buildPhase, parseTime } from '../support/job-builder';

const NOW = parseTime('10:30');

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

test('adding a phase that is already stamped does not overwrite it', () => {
  const job = buildJob([buildPhase('onScene', '10:12')]);
  const updatedJob = addEntry(job, createEntry(buildPhase('onScene', '10:20'), 'second', NOW));
  expect(getPhaseTime(updatedJob, 'onScene')).toEqual(parseTime('10:12'));
});

test('an edit keeps the old value, the new value and its time', () => {
  const job = buildJob([buildEvent('fentanyl', '10:15', { dose: '500' })]);
  const { corrections } = editEntry(
    job,
    job.entries[0].id,
    buildEvent('fentanyl', '10:15', { dose: '50' }),
    NOW,
  );
  expect(corrections).toMatchObject([
    { oldValue: { dose: '500' }, newValue: { dose: '50' }, correctedAt: NOW },
  ]);
});

test('an edit that changes nothing records no correction', () => {
  const job = buildJob([buildEvent('fentanyl', '10:15')]);
  expect(
    editEntry(job, job.entries[0].id, buildEvent('fentanyl', '10:15'), NOW).corrections,
  ).toEqual([]);
});

test('a cleared phase cannot be restored over a later stamp', () => {
  const job = buildJob([buildPhase('onScene', '10:12')]);
  const clearedJob = removeEntry(job, job.entries[0].id, 'removed', NOW);
  const restampedJob = addEntry(
    clearedJob,
    createEntry(buildPhase('onScene', '10:20'), 'second', NOW),
  );
  expect(getRestorableEntries(restampedJob)).toEqual([]);
});
