import { MAX_CACHED_JOB_COUNT } from '@/lib/stores/job-store';

import { createFakeServices } from '../../fakes/fake-services';
import { buildCompletedJob, buildEvent, buildJob, parseTime } from '../../support/job-builder';
import { createStoredServices } from '../../support/stored-services';
import { launchStores, relaunchStores, waitForStorage } from '../../support/stores-driver';

const JOB = buildJob([buildEvent('txa', '10:05')]);
const NOW = parseTime('11:00');

async function launchAndEndJob(services = createFakeServices()) {
  const stores = await launchStores(services);
  stores.jobs.startJob(JOB);
  stores.jobs.endJob(JOB.id, { outcome: 'handover', endedAt: NOW });
  await waitForStorage();
  return stores;
}

test('launch with a running job does not open the database', async () => {
  const { services } = await launchStores(createStoredServices({ activeJob: JOB }));
  expect(services.database.calls).toEqual([]);
});

test('a job that ended while the database could not be opened is listed once it can', async () => {
  const services = createFakeServices();
  services.database.shouldFail = (operation) => operation === 'open';
  const stores = await relaunchStores(await launchAndEndJob(services));
  expect(stores.services.database.getJobIds()).toEqual([JOB.id]);
});

test('only the most recently opened jobs stay in memory', async () => {
  const completedJobs = Array.from({ length: MAX_CACHED_JOB_COUNT + 5 }, () =>
    buildCompletedJob([], '10:30'),
  );
  const { jobs } = await launchStores(createStoredServices({ completedJobs }));
  const [firstJob, ...laterJobs] = completedJobs;
  for (const { id } of laterJobs) {
    await jobs.loadJob(id);
    await jobs.loadJob(firstJob.id);
  }
  expect(jobs.getState().cachedJobs).toEqual([...laterJobs.slice(5), firstJob]);
});

describe('resuming the last job', () => {
  async function resumeAfterRelaunch() {
    const stores = await relaunchStores(await launchAndEndJob());
    await stores.jobs.resumeJob(JOB.id, NOW);
    await waitForStorage();
    return stores;
  }

  test('makes it the active job across a kill', async () => {
    const { jobs } = await relaunchStores(await resumeAfterRelaunch());
    expect(jobs.getState().data.activeJob).toMatchObject({ id: JOB.id, entries: JOB.entries });
  });

  test('takes it off the list', async () => {
    expect(await (await resumeAfterRelaunch()).listJobIds()).toEqual([]);
  });

  test('and ending it again lists it once, with its new outcome', async () => {
    const { jobs, history } = await resumeAfterRelaunch();
    jobs.endJob(JOB.id, { outcome: 'standDown', endedAt: NOW });
    await waitForStorage();
    expect(await history.listJobs()).toMatchObject([{ outcome: 'standDown' }]);
  });

  test('and discarding it leaves no copy', async () => {
    const stores = await resumeAfterRelaunch();
    stores.jobs.discardJob(JOB.id);
    await waitForStorage();
    expect(stores.getStoredText()).not.toContain(JOB.id);
  });

  test('is refused while another job is active', async () => {
    const { jobs } = await launchAndEndJob();
    jobs.startJob(buildJob());
    expect(await jobs.resumeJob(JOB.id, NOW)).toBe(false);
  });
});

describe('a transaction', () => {
  const otherJob = buildCompletedJob([], '09:00');

  test('saves nothing if its task rejects', async () => {
    const { jobs, listJobIds } = await launchStores();
    const transaction = jobs.runTransaction(async ({ saveJobs }) => {
      await saveJobs([otherJob]);
      throw new Error('Cancelled');
    });
    await transaction.catch(() => undefined);
    expect(await listJobIds()).toEqual([]);
  });

  test('never saves a copy of the active job', async () => {
    const { jobs, services } = await launchStores(createStoredServices({ activeJob: JOB }));
    await jobs.runTransaction(({ saveJobs }) => saveJobs([{ ...otherJob, id: JOB.id }, otherJob]));
    expect(services.database.getJobIds()).toEqual([otherJob.id]);
  });

  test('replaces a job that is open in memory', async () => {
    const { jobs } = await launchAndEndJob();
    await jobs.runTransaction(({ saveJobs }) => saveJobs([{ ...otherJob, id: JOB.id }]));
    expect(await jobs.readJob(JOB.id)).toMatchObject({ data: { entries: [] } });
  });
});
