import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EMPTY_ACTIVE_STATE } from '@/lib/storage/active-state';
import { serializeRecord } from '@/lib/storage/record';
import { ACTIVE_STATE_RECORD } from '@/lib/storage/record-types';

import { createFakeServices } from '../../fakes/fake-services';
import { createMemoryDatabase } from '../../fakes/memory-database';
import { buildCompletedJob, buildEvent, buildJob } from '../../support/job-builder';
import { createStoredServices } from '../../support/stored-services';
import { launchStores, relaunchStores, waitForStorage } from '../../support/stores-driver';

const [FIRST_JOB, SECOND_JOB] = ['first detail', 'second detail'].map((detail) =>
  buildCompletedJob([buildEvent('txa', '10:05', { detail })], '10:30'),
);
const JOB_IDS = [FIRST_JOB.id, SECOND_JOB.id];

function launchWithJobs() {
  return launchStores(createStoredServices({ completedJobs: [FIRST_JOB, SECOND_JOB] }));
}

test('the active job is left out of a deletion', async () => {
  const activeJob = buildJob();
  const { jobs } = await launchStores(createStoredServices({ activeJob }));
  await jobs.deleteJobs([activeJob.id]);
  expect(jobs.getState().data.activeJob).toEqual(activeJob);
});

describe('with every write failing', () => {
  async function attemptDeletion() {
    const stores = await launchWithJobs();
    stores.services.storage.shouldFail = (operation) => operation === 'write';
    stores.services.database.shouldFail = (operation) => operation === 'write';
    return { stores, result: await stores.jobs.deleteJobs(JOB_IDS) };
  }

  test('a deletion reports that it failed', async () => {
    expect((await attemptDeletion()).result).toBe('failed');
  });

  test('every job is still readable', async () => {
    const { stores } = await attemptDeletion();
    expect(await stores.jobs.readJobs(JOB_IDS)).toMatchObject([
      { data: FIRST_JOB },
      { data: SECOND_JOB },
    ]);
  });

  test('no job is deleted when storage recovers', async () => {
    const { stores } = await attemptDeletion();
    stores.services.storage.shouldFail = stores.services.database.shouldFail = () => false;
    await stores.retryWrites();
    expect(await (await relaunchStores(stores)).listJobIds()).toHaveLength(2);
  });
});

describe('with only the database failing', () => {
  async function attemptDeletion() {
    const stores = await launchWithJobs();
    stores.services.database.shouldFail = (operation) => operation === 'write';
    return { stores, result: await stores.jobs.deleteJobs(JOB_IDS) };
  }

  test('a deletion reports that erasing is unfinished', async () => {
    expect((await attemptDeletion()).result).toBe('erasing');
  });

  test('no deleted job is listed', async () => {
    expect(await (await attemptDeletion()).stores.listJobIds()).toEqual([]);
  });

  test('the next launch erases the jobs', async () => {
    const stores = await relaunchStores((await attemptDeletion()).stores);
    expect(stores.getStoredText()).not.toMatch(new RegExp(JOB_IDS.join('|')));
  });
});

describe('a quarantined value', () => {
  const activeJob = buildJob([buildEvent('txa', '11:00', { detail: 'active detail' })]);

  async function deleteBesideQuarantine(state: object) {
    const stores = await launchWithJobs();
    const rawValue = serializeRecord(ACTIVE_STATE_RECORD, { ...EMPTY_ACTIVE_STATE, ...state });
    stores.services.storage.values.set('quarantine:active-state:1', rawValue.slice(0, -5));
    await stores.jobs.deleteJobs([FIRST_JOB.id]);
    return relaunchStores(stores);
  }

  test('that holds only the deleted job is removed', async () => {
    const stores = await deleteBesideQuarantine({ pendingJobs: [FIRST_JOB] });
    expect(stores.getUnreadableRecords()).toEqual([]);
  });

  test('that also holds another job loses the text of the deleted one', async () => {
    const stores = await deleteBesideQuarantine({ activeJob, pendingJobs: [FIRST_JOB] });
    expect(stores.getStoredText()).not.toContain('first detail');
  });

  test('that also holds another job keeps the text of that one', async () => {
    const stores = await deleteBesideQuarantine({ activeJob, pendingJobs: [FIRST_JOB] });
    expect(stores.getStoredText()).toContain('active detail');
  });
});

describe('the database file', () => {
  let directory: string;
  beforeEach(() => (directory = mkdtempSync(path.join(tmpdir(), 'scenestamp-'))));
  afterEach(() => rmSync(directory, { recursive: true }));

  async function launchOnFile() {
    const database = createMemoryDatabase(path.join(directory, 'jobs.db'));
    database.storeJobs([FIRST_JOB, SECOND_JOB]);
    return launchStores(createFakeServices(undefined, database));
  }

  function findStoredDetails() {
    const files = readdirSync(directory).map((name) => readFileSync(path.join(directory, name)));
    return [
      ...new Set(
        Buffer.concat(files)
          .toString('latin1')
          .match(/(first|second) detail/g),
      ),
    ];
  }

  test('keeps no text of a deleted job', async () => {
    const { jobs, services } = await launchOnFile();
    await jobs.deleteJobs([FIRST_JOB.id]);
    services.database.dispose();
    expect(findStoredDetails()).toEqual(['second detail']);
  });

  test('keeps no text that a correction removed', async () => {
    const { jobs, services } = await launchOnFile();
    await jobs.loadJob(FIRST_JOB.id);
    jobs.updateJob(FIRST_JOB.id, (job) => ({ ...job, entries: [] }));
    await waitForStorage();
    services.database.dispose();
    expect(findStoredDetails()).toEqual(['second detail']);
  });
});
