import { getArrestSegments } from '@/lib/domain/arrest/arrest-segments';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { Job } from '@/lib/domain/job/job';

import { buildCompletedJob, buildEvent, buildJob } from '../../support/job-builder';
import { buildBystanderCpr, NOW, OPEN_CASE, RE_ARREST_CASE } from './arrest-cases';

function getSegmentMinutes(job: Job) {
  return getArrestSegments(job, NOW.epochMs).map(
    ({ type, startMs, endMs }) => `${type} ${(endMs - startMs) / 60_000}`,
  );
}

test('segments cover no-flow, CPR and ROSC, and stop at TOR', () => {
  expect(getSegmentMinutes(buildJob(RE_ARREST_CASE))).toEqual([
    'noFlow 9',
    'cpr 11',
    'rosc 4',
    'cpr 26',
  ]);
});

test('an open segment ends at the current time in an active job', () => {
  expect(getSegmentMinutes(buildJob(OPEN_CASE))).toEqual(['noFlow 9', 'cpr 51']);
});

test('an open segment ends at job end', () => {
  expect(getSegmentMinutes(buildCompletedJob(OPEN_CASE, '10:20'))).toEqual(['noFlow 9', 'cpr 11']);
});

test('the first segment is unknown if bystander CPR has no time', () => {
  expect(getSegmentMinutes(buildJob([...OPEN_CASE, buildBystanderCpr(null)]))[0]).toBe('unknown 9');
});

test('an open CPR segment is unknown if ROSC has no time', () => {
  const job = buildJob([...OPEN_CASE, buildEvent(ARREST_EVENTS.rosc, null)]);
  expect(getSegmentMinutes(job)).toEqual(['noFlow 9', 'unknown 51']);
});
