import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getJobKey } from '@/lib/storage/keys';

import fixture from '../../fixtures/storage-format-1.json';
import { parseCsv } from '../../support/export-files';
import { createFormat1Records, FORMAT_1_JOB } from '../../support/format-1-jobs';
import {
  createServicesWithRecords,
  launchStores,
  relaunchStores,
  waitForStorage,
} from '../../support/stores-driver';

function launchWithFormat1Jobs(jobCount: number) {
  return launchStores(createServicesWithRecords(createFormat1Records(jobCount)));
}

test('no key of a job or a monthly list is left after the move', async () => {
  const { jobMigration, services } = await launchStores(createServicesWithRecords(fixture.phone));
  await jobMigration.moveJobs();
  expect([...services.storage.values.keys()].join()).not.toMatch(/job:|summaries:/);
});

test('the summary of the last job is rebuilt with the fields that format 1 lacked', async () => {
  const { jobs, history } = await launchStores(createServicesWithRecords(fixture.phone));
  const { id } = fixture.phone['active-state'].data.lastJobSummary;
  expect([jobs.getState().data.lastJobSummary]).toEqual(await history.listJobs({ jobIds: [id] }));
});

test('a job can be opened before it has been moved', async () => {
  const { jobs } = await launchWithFormat1Jobs(1);
  expect(await jobs.readJob('job-0')).toMatchObject({ status: 'valid' });
});

test('a job deleted before it has been moved does not return', async () => {
  const stores = await launchWithFormat1Jobs(2);
  await stores.jobs.deleteJobs(['job-0']);
  expect(await (await relaunchStores(stores)).listJobIds()).toEqual(['job-1']);
});

test('a correction made before the move is not replaced by the old value', async () => {
  const { jobs, history } = await launchWithFormat1Jobs(1);
  await jobs.loadJob('job-0');
  jobs.updateJob('job-0', (job) => ({ ...job, reference: 'Corrected' }));
  await waitForStorage();
  expect(await history.listJobs()).toMatchObject([{ reference: 'Corrected' }]);
});

describe('with a full disk', () => {
  async function launchAndFillDisk() {
    const stores = await launchWithFormat1Jobs(50);
    const { database } = stores.services;
    database.query('PRAGMA max_page_count = 120');
    await stores.jobMigration.moveJobs();
    return stores;
  }

  test('the move stops part of the way', async () => {
    const { services } = await launchAndFillDisk();
    const movedCount = services.database.getJobIds().length;
    expect([movedCount, services.storage.values.size]).toEqual([20, 30]);
  });

  test('the jobs moved so far are not listed as if they were all', async () => {
    await expect((await launchAndFillDisk()).listJobIds()).rejects.toThrow('not all been moved');
  });

  test('every job is listed once there is room', async () => {
    const { services, listJobIds } = await launchAndFillDisk();
    services.database.query('PRAGMA max_page_count = 100000');
    expect(await listJobIds()).toHaveLength(50);
  });
});

test('a key that cannot be read stays, and is moved by Try again', async () => {
  const { services, jobMigration, retryRead, listJobIds } = await launchWithFormat1Jobs(2);
  services.storage.shouldFail = (_operation, key) => key === getJobKey('job-0');
  await jobMigration.moveJobs();
  services.storage.shouldFail = () => false;
  await retryRead(getJobKey('job-0'));
  expect(await listJobIds()).toEqual(['job-1', 'job-0']);
});

test('a damaged value that the database would truncate stays under its key', async () => {
  const rawValue = '{"schemaVersion":1\0\0\0,"data"';
  const services = createServicesWithRecords({ [getJobKey('damaged')]: rawValue });
  await (await launchStores(services)).jobMigration.moveJobs();
  expect(services.storage.values.get(getJobKey('damaged'))).toBe(rawValue);
});

describe('5,000 jobs', () => {
  const JOB_COUNT = 5000;
  let stores: Awaited<ReturnType<typeof launchStores>>;

  beforeAll(async () => {
    stores = await launchWithFormat1Jobs(JOB_COUNT);
    await stores.jobMigration.moveJobs();
  }, 120_000);

  test('are in the database exactly as format 1 stored them', () => {
    const rows = stores.services.database.query('SELECT id, record FROM jobs');
    const records = Object.fromEntries(rows.map(({ id, record }) => [`job:${id}`, record]));
    expect(records).toEqual(createFormat1Records(JOB_COUNT));
  });

  test('give the released columns of the audit sheet unchanged', async () => {
    const options = { signal: new AbortController().signal, onProgress: () => undefined };
    await (
      await stores.exports.writeExport('audit', await stores.history.listJobs(), options)
    )?.share();
    const releasedFile = path.join(__dirname, '../../fixtures/format-1-exports/audit-sheet.csv');
    const releasedRow = parseCsv(readFileSync(releasedFile)).find(
      (row) => row.job_id === FORMAT_1_JOB.id,
    );
    expect(parseCsv(stores.services.fileSharing.sharedFiles[0].bytes)).toMatchObject(
      Array(JOB_COUNT).fill({ ...releasedRow, job_id: expect.stringMatching(/^job-/) }),
    );
  }, 120_000);
});
