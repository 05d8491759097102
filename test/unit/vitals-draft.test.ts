import { editEntry, removeEntry, restoreEntry } from '@/lib/domain/job/job-updates';
import { createVitalsDraft } from '@/lib/domain/vitals/vitals-snapshots';
import { VITALS_DRAFTS_KEY } from '@/lib/storage/keys';
import { createStores } from '@/lib/stores/create-stores';

import { createFakeServices } from '../fakes/fake-services';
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

describe('after the earlier of two Scale 1 snapshots is edited to Scale 2', () => {
  const scale1Job = buildJob([buildVitals('10:10'), buildVitals('10:20')]);
  const { id } = scale1Job.entries[0];
  const editedJob = editEntry(scale1Job, id, buildVitals('10:10', { scale2: true }), NOW);

  test('the next set starts on Scale 2', () => {
    expect(createVitalsDraft(editedJob, NOW).input.scale2).toBe(true);
  });

  test('editing it back starts the next set on Scale 1', () => {
    const revertedJob = editEntry(editedJob, id, buildVitals('10:10'), NOW);
    expect(createVitalsDraft(revertedJob, NOW).input.scale2).toBe(false);
  });
});

test('deleting a job deletes its stored draft', async () => {
  const services = createFakeServices();
  const stores = createStores(services);
  await stores.loadStores();
  stores.jobs.startJob(job);
  stores.vitalsDraft.setDraft(createVitalsDraft(job, NOW));
  await stores.vitalsDraft.persistence.flush();
  expect(services.storage.values.get(VITALS_DRAFTS_KEY)).toContain(job.id);
  stores.jobs.endJob(job.id, { outcome: 'handover', endedAt: NOW });
  await stores.jobs.deleteJobs([job.id]);
  expect(services.storage.values.get(VITALS_DRAFTS_KEY)).not.toContain(job.id);
});
