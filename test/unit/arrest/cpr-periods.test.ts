import { getCprPeriods } from '@/lib/domain/arrest/cpr-periods';
import { ARREST_EVENTS, RHYTHM_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import { removeEntry } from '@/lib/domain/job/job-updates';

import { buildEvent, buildInitialEvent, buildJob } from '../../support/job-builder';
import { BYSTANDER_CASE, formatFigures, NOW, OPEN_CASE } from './arrest-cases';

const { cprStart, mechanicalCprOn, mechanicalCprOff, rosc, reArrest, tor, shock } = ARREST_EVENTS;

function formatLowFlow(contents: EntryContent[]) {
  return formatFigures(buildJob(contents))[1];
}

test.each([cprStart, mechanicalCprOn, reArrest])('$label opens a period', (eventType) => {
  expect(formatLowFlow([buildEvent(eventType, '10:10'), buildEvent(tor, '10:30')])).toBe('20:00');
});

test.each([mechanicalCprOff, RHYTHM_EVENTS.sinus, shock])(
  '$label does not close a period',
  (type) => {
    expect(getCprPeriods(buildJob([...OPEN_CASE, buildEvent(type, '10:15')]))).toEqual([
      expect.objectContaining({ end: null }),
    ]);
  },
);

test('a second ROSC does not extend a closed period', () => {
  expect(formatLowFlow([...BYSTANDER_CASE, buildEvent(rosc, '10:35')])).toBe('26:00');
});

test('bystander CPR with the answer "no" does not open a period', () => {
  expect(getCprPeriods(buildJob([buildInitialEvent('bystanderCpr', 'no', '10:04')]))).toEqual([]);
});

test('a removed ROSC reopens the period', () => {
  const job = buildJob(BYSTANDER_CASE);
  expect(formatFigures(removeEntry(job, job.entries[2].id, 'undone', NOW))[1]).toBe('56:00');
});

test('a period across a clock change is measured between instants', () => {
  const contents = [
    buildEvent(cprStart, '2027-10-31T01:50+01:00'),
    buildEvent(rosc, '2027-10-31T01:10Z'),
  ];
  expect(formatLowFlow(contents)).toBe('20:00');
});
