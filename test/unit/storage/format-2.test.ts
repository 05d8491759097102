import { buildFullReport } from '@/lib/reports/full-report';
import { formatReportText } from '@/lib/reports/report-text';
import { createChunkedStorage } from '@/lib/storage/chunked-storage';
import { createStores } from '@/lib/stores/create-stores';
import { createOutboxStore } from '@/lib/watch/wrist/outbox-store';

import fixture from '../../fixtures/storage-format-2.json';
import { parseTime } from '../../support/job-builder';
import { createServicesWithRecords, waitForStorage } from '../../support/stores-driver';

const { activeJob, pendingJobs, deletedJobIds } = fixture.phone['active-state'].data;
const storedJobs = fixture.database.tables.jobs
  .map(({ record }) => record.data)
  .filter(({ id }) => !deletedJobIds.includes(id));
const correctedJob = storedJobs.find((job) => 'reference' in job && job.reference)!;

function createFixtureServices() {
  const services = createServicesWithRecords(fixture.phone);
  const { query } = services.database;
  const tables = Object.entries(fixture.database.tables);
  tables.forEach(([table]) => query(`DROP TABLE ${table}`));
  fixture.database.schema.forEach((sql) => query(sql));
  for (const [table, rows] of tables) {
    for (const row of rows) {
      const values = Object.entries(row).map(([column, value]) =>
        column === 'record' ? JSON.stringify(value) : value,
      );
      query(`INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`, values);
    }
  }
  return { ...services, storage: createChunkedStorage(services.storage, services.createId) };
}

async function openFixture(services = createFixtureServices()) {
  const stores = createStores(services);
  await stores.loadStores();
  await stores.storageStatus.getState().loadQuarantinedRecords();
  await waitForStorage();
  return stores;
}

type Stores = Awaited<ReturnType<typeof openFixture>>;

test.each([
  ['settings', ({ settings }: Stores) => settings],
  ['vitals-drafts', ({ vitalsDraft }: Stores) => vitalsDraft.persistence],
  ['event-draft', ({ eventDraft }: Stores) => eventDraft],
  ['backup', ({ backup }: Stores) => backup.persistence],
  ['printers', ({ printers }: Stores) => printers.persistence],
] as const)('%s loads with every field unchanged', async (key, getStore) => {
  expect(getStore(await openFixture()).getState().data).toMatchObject(fixture.phone[key].data);
});

test('the watch inbox loads with every field unchanged', async () => {
  const services = createFixtureServices();
  const { watch } = createStores(services);
  await watch.persistence.load();
  expect(watch.persistence.getState().data).toMatchObject(fixture.phone.watch.data);
});

test('the active job loads with every field unchanged', async () => {
  expect((await openFixture()).jobs.getState().data.activeJob).toMatchObject(activeJob);
});

test.each([...pendingJobs, ...storedJobs])(
  'job $id loads with every field unchanged',
  async (job) => {
    expect(await (await openFixture()).jobs.readJob(job.id)).toMatchObject({ data: job });
  },
);

test('Jobs lists the pending and stored jobs, and not the deleted one', async () => {
  const summaries = await (await openFixture()).history.listJobs();
  expect(summaries.map(({ id }) => id).sort()).toEqual(
    [...pendingJobs, ...storedJobs].map(({ id }) => id).sort(),
  );
});

test('the job that was in a backup still is', async () => {
  const summaries = await (await openFixture()).history.listJobs({ isBackedUp: true });
  expect(summaries).toMatchObject([{ id: correctedJob.id }]);
});

test('the ids of its backed-up values load unchanged', async () => {
  const [{ id, version_ids: ids }] = fixture.database.tables.job_versions;
  const { jobs } = await openFixture();
  const versions = await jobs.runTransaction(({ readVersions }) => readVersions([id]));
  expect(versions.get(id)).toEqual({ ids: JSON.parse(ids), isChanged: false });
});

test.each(['Levetiracetam', '150 J', 'Scenario 2, team B', 'Девочка, 9 👍'])(
  'the report of the corrected job has %s',
  async (text) => {
    const result = await (await openFixture()).jobs.readJob(correctedJob.id);
    const report = result.status === 'valid' && buildFullReport(result.data, parseTime('12:00'));
    expect(report && formatReportText(report)).toContain(text);
  },
);

test('only the quarantined values are reported as unreadable, with chunks joined', async () => {
  expect((await openFixture()).storageStatus.getState().unreadableRecords).toMatchObject([
    { key: expect.stringMatching(/^quarantine:settings:/) },
    { rawValue: expect.stringMatching(/^\[\{"id".*\}\]$/) },
  ]);
});

test('the Wear OS outbox loads with every field unchanged', async () => {
  const { outbox } = createOutboxStore(createServicesWithRecords(fixture.watch));
  await outbox.load();
  expect(outbox.getState().data).toMatchObject(fixture.watch.outbox.data);
});
