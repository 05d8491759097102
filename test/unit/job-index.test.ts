import fc from 'fast-check';

import { getEntryLabel } from '@/lib/domain/job/entry-format';
import { getEventsByCode, getJobIndex, getJobMidpoint } from '@/lib/domain/job/job-index';
import { addEntry } from '@/lib/domain/job/job-updates';

import { buildEvent, buildJob, buildPhase, parseTime } from '../support/job-builder';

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

test('an index kept up to date entry by entry equals one built afterwards', () => {
  const time = fc.option(fc.constantFrom('10:00', '10:01', '10:02'));
  fc.assert(
    fc.property(fc.array(time), (times) => {
      const expectedJob = buildJob(times.map((value) => buildEvent('txa', value)));
      let job = { ...expectedJob, entries: expectedJob.entries.slice(0, 0) };
      for (const entry of expectedJob.entries) {
        getJobIndex(job);
        job = addEntry(job, entry);
      }
      expect(getJobIndex(job)).toEqual(getJobIndex(expectedJob));
    }),
  );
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

test("an incident and a 999 call on earlier days do not move the job's midpoint", () => {
  const job = buildJob([
    buildPhase('activation', '10:00'),
    buildPhase('hospitalArrival', '11:00'),
    buildPhase('incident', '2027-01-08T20:00'),
    buildPhase('emergencyCall', '2027-01-09T22:00'),
  ]);
  expect(getJobMidpoint(job)).toEqual(parseTime('10:30'));
});
