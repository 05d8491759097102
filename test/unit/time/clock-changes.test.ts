import type { Job } from '@/lib/domain/job/job';
import { removeEntry } from '@/lib/domain/job/job-updates';
import { undoLastChange } from '@/lib/domain/job/undo';
import { findClockChange } from '@/lib/domain/time/clock-changes';

import { buildEvent, buildJob, parseTime } from '../../support/job-builder';

function buildObservation(job: Job, time: string) {
  return { job, time: parseTime(time) };
}

test('restoring an entry from before the clock went back is not another clock change', () => {
  const job = buildJob([buildEvent('splint', '10:29'), buildEvent('txa', '10:30')]);
  const change = findClockChange(buildObservation(job, '10:30'), buildObservation(job, '10:20'));
  const changedJob = { ...job, clockChanges: [change!] };
  const removedJob = removeEntry(changedJob, job.entries[1].id, 'removed', parseTime('10:21'));
  const restoredJob = undoLastChange(removedJob, parseTime('10:22'));
  expect(
    findClockChange(buildObservation(removedJob, '10:22'), buildObservation(restoredJob, '10:22')),
  ).toBeNull();
});
