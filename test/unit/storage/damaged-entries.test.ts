import { EMPTY_ACTIVE_STATE } from '@/lib/storage/active-state';
import { ACTIVE_STATE_KEY } from '@/lib/storage/keys';
import { containsText, findEventLabels, findJobCreationTime } from '@/lib/storage/raw-jobs';

import fixture from '../../fixtures/storage-format-1.json';
import { buildCompletedJob, buildEvent, buildJob } from '../../support/job-builder';
import { createStoredServices } from '../../support/stored-services';
import {
  createServicesWithRecords,
  launchStores,
  relaunchStores,
  waitForStorage,
} from '../../support/stores-driver';

const CONTENTS = ['txa', 'ketamine', 'morphine'].map((code) => buildEvent(code, '10:05'));
const ACTIVE_JOB = buildJob(CONTENTS);
const COMPLETED_JOB = buildCompletedJob(CONTENTS, '10:30');

function damageSecondEntry<T extends { entries: object[] }>(job: T) {
  const [first, second, ...others] = job.entries;
  return { ...job, entries: [first, { ...second, enteredAt: 'damaged time' }, ...others] };
}

function createServicesWithState(state: object) {
  const data = { ...EMPTY_ACTIVE_STATE, ...state };
  return createServicesWithRecords({ [ACTIVE_STATE_KEY]: { schemaVersion: 2, data } });
}

function launchWithDamagedEntry() {
  return launchStores(createServicesWithState({ activeJob: damageSecondEntry(ACTIVE_JOB) }));
}

const DAMAGED_ENTRY_REPORT = [{ rawValue: expect.stringContaining('damaged time') }];

describe('a damaged entry in the running job', () => {
  test('leaves the other entries', async () => {
    const { jobs } = await launchWithDamagedEntry();
    const [first, , third] = ACTIVE_JOB.entries;
    expect(jobs.getState().data.activeJob?.entries).toEqual([first, third]);
  });

  test('is reported once, with its raw value, on later launches', async () => {
    const stores = await relaunchStores(await relaunchStores(await launchWithDamagedEntry()));
    expect(stores.getUnreadableRecords()).toMatchObject(DAMAGED_ENTRY_REPORT);
  });

  test('is no longer reported once the user has deleted it', async () => {
    const stores = await launchWithDamagedEntry();
    await stores.deleteUnreadable(stores.getUnreadableRecords()[0].key);
    expect((await relaunchStores(stores)).getUnreadableRecords()).toEqual([]);
  });

  test('is not overwritten while it cannot be quarantined', async () => {
    const services = createServicesWithState({ activeJob: damageSecondEntry(ACTIVE_JOB) });
    services.storage.shouldFail = (_operation, key) => key.startsWith('quarantine:');
    const stores = await launchStores(services);
    stores.jobs.updateJob(ACTIVE_JOB.id, (job) => ({ ...job, reference: 'Changed' }));
    await waitForStorage();
    expect(stores.getStoredText()).toContain('damaged time');
  });

  test('of format 1 leaves the other entries', async () => {
    const { data } = fixture.phone['active-state'];
    const record = {
      schemaVersion: 1,
      data: { ...data, activeJob: damageSecondEntry(data.activeJob) },
    };
    const { jobs } = await launchStores(createServicesWithRecords({ [ACTIVE_STATE_KEY]: record }));
    expect(jobs.getState().data.activeJob?.entries).toHaveLength(data.activeJob.entries.length - 1);
  });
});

test.each(['corrections', 'notes', 'actions'])(
  'a damaged item of %s leaves every entry of the running job',
  async (field) => {
    const services = createServicesWithState({ activeJob: { ...ACTIVE_JOB, [field]: [42] } });
    const { jobs } = await launchStores(services);
    expect(jobs.getState().data.activeJob?.entries).toEqual(ACTIVE_JOB.entries);
  },
);

test('a pending job that is damaged as a whole leaves the running job', async () => {
  const pendingJobs = [{ ...COMPLETED_JOB, outcome: 42 }];
  const { jobs } = await launchStores(
    createServicesWithState({ activeJob: ACTIVE_JOB, pendingJobs }),
  );
  expect(jobs.getState().data.activeJob).toEqual(ACTIVE_JOB);
});

describe('a damaged entry in a completed job', () => {
  function createServices() {
    const services = createStoredServices({ completedJobs: [COMPLETED_JOB] });
    const record = { schemaVersion: 2, data: damageSecondEntry(COMPLETED_JOB) };
    services.database.setRecord(COMPLETED_JOB.id, JSON.stringify(record));
    return services;
  }

  test('leaves the other entries', async () => {
    const { jobs } = await launchStores(createServices());
    const [first, , third] = COMPLETED_JOB.entries;
    expect(await jobs.readJob(COMPLETED_JOB.id)).toMatchObject({
      data: { entries: [first, third] },
    });
  });

  test('is reported once, however often the job is read', async () => {
    const firstLaunch = await launchStores(createServices());
    await firstLaunch.jobs.readJob(COMPLETED_JOB.id);
    await waitForStorage();
    const stores = await relaunchStores(firstLaunch);
    await stores.jobs.readJob(COMPLETED_JOB.id);
    expect(stores.getUnreadableRecords()).toMatchObject(DAMAGED_ENTRY_REPORT);
  });
});

test('the name of a damaged dose is found in its raw value', () => {
  expect(findEventLabels(JSON.stringify(ACTIVE_JOB.entries[1]).slice(0, -10))).toEqual([
    'Ketamine',
  ]);
});

describe('the search of a raw value for erased text', () => {
  test.each([
    ['a whole value', 'Al', 'Al'],
    ['a word of a note', 'Al', 'Son Al, on scene'],
    ['a word after a line break', 'Al', 'Next of kin:\nAl'],
    ['text with no words', '???', '???'],
  ])('finds %s', (_name, text, detail) => {
    expect(containsText(JSON.stringify({ detail }), text)).toBe(true);
  });

  test.each([
    ['a longer word', 'Al'],
    ['a key', 'tail'],
  ])('ignores part of %s', (_name, text) => {
    expect(containsText(JSON.stringify({ detail: 'Alert' }), text)).toBe(false);
  });
});

test.each([
  ['a new job', ACTIVE_JOB],
  ['a format 1 job', fixture.phone['active-state'].data.activeJob],
])('the date of %s is found in its truncated value', (_name, job) => {
  expect(findJobCreationTime(JSON.stringify(job).slice(0, 300))).toEqual(job.createdAt);
});
