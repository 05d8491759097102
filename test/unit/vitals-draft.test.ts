import { removeEntry, restoreEntry } from '@/lib/domain/job/job-updates';
import { createVitalsDraft } from '@/lib/domain/vitals/vitals-snapshots';

import { buildJob, buildVitals, parseTime } from '../support/job-builder';

const NOW = parseTime('10:30');
const job = buildJob([buildVitals('10:10'), buildVitals('10:20', { scale2: true })]);
const [scale1Snapshot, scale2Snapshot] = job.entries;

test('Scale 2 stays on after its snapshot is undone', () => {
  const updatedJob = removeEntry(job, scale2Snapshot.id, 'undone', NOW);
  expect(createVitalsDraft(updatedJob, NOW).input.scale2).toBe(true);
});

test('Scale 2 stays on after an earlier Scale 1 snapshot is restored', () => {
  const updatedJob = restoreEntry(
    removeEntry(job, scale1Snapshot.id, 'removed', NOW),
    scale1Snapshot.id,
    NOW,
  );
  expect(createVitalsDraft(updatedJob, NOW).input.scale2).toBe(true);
});
