import { buildFullReport } from '@/lib/reports/full-report';
import { formatReportText } from '@/lib/reports/report-text';
import { JOB_KEY_PREFIX } from '@/lib/storage/keys';
import { createStores } from '@/lib/stores/create-stores';
import { createOutboxStore } from '@/lib/watch/wrist/outbox-store';

import { createFakeServices } from '../fakes/fake-services';
import { createMemoryStorage } from '../fakes/memory-storage';
import fixture from '../fixtures/storage-format-1.json';
import { parseTime } from '../support/job-builder';

const [jobKey, jobRecord] = Object.entries(fixture.phone).find(([key]) =>
  key.startsWith(JOB_KEY_PREFIX),
)!;

function createFixtureServices(records: object) {
  const values = Object.entries(records).map(
    ([key, record]) => [key, JSON.stringify(record)] as const,
  );
  return createFakeServices(createMemoryStorage(new Map(values)));
}

async function openFixture() {
  const stores = createStores(createFixtureServices(fixture.phone));
  await stores.loadStores();
  await stores.history.listJobs();
  await stores.storageStatus.getState().loadQuarantinedRecords();
  return stores;
}

async function readStoredJob() {
  const result = await (await openFixture()).jobs.readJob(jobKey.slice(JOB_KEY_PREFIX.length));
  if (result.status !== 'valid') throw new Error(`"${jobKey}" has status "${result.status}"`);
  return result.data;
}

test('the active job loads with every field unchanged', async () => {
  const { jobs } = await openFixture();
  expect(jobs.getState().data.activeJob).toMatchObject(
    fixture.phone['active-state'].data.activeJob,
  );
});

test('the pending job loads with every field unchanged', async () => {
  const [pendingJob] = fixture.phone['active-state'].data.pendingJobs;
  const { jobs } = await openFixture();
  expect(await jobs.readJob(pendingJob.id)).toMatchObject({ status: 'valid', data: pendingJob });
});

test('the completed job loads with every field unchanged', async () => {
  expect(await readStoredJob()).toMatchObject(jobRecord.data);
});

test('the completed job gives the figures of version 1.0.0', async () => {
  const lines = formatReportText(buildFullReport(await readStoredJob(), parseTime('10:00'))).split(
    '\n',
  );
  expect(lines.map((line) => line.trim())).toEqual(
    expect.arrayContaining([
      'Hospital arrival: 01:10:00 (25 Oct UTC+00:00)',
      'Scene time: 35:00',
      'Total job time: 2:40:00',
      'No-flow: 4:00',
      'Low-flow: 26:00',
      'NEWS2: 7 · red · Scale 1',
    ]),
  );
});

test('Jobs lists the pending and the completed job', async () => {
  const { history } = await openFixture();
  expect(await history.listJobs()).toMatchObject([
    fixture.phone['active-state'].data.lastJobSummary,
    ...fixture.phone['summaries:2026-10'].data,
  ]);
});

test('the settings load with every field unchanged', async () => {
  const settings = (await openFixture()).settings.getState().data;
  const storedSettings = fixture.phone.settings.data;
  const drugs = settings.drugs.slice(0, storedSettings.drugs.length);
  expect({ ...settings, drugs }).toMatchObject(storedSettings);
});

test('the printers load with every field unchanged', async () => {
  expect((await openFixture()).printers.persistence.getState().data).toEqual(
    fixture.phone.printers.data,
  );
});

test('the watch review list loads with every field unchanged', async () => {
  const { handledEventIds, ...unchangedFields } = fixture.phone.watch.data;
  expect((await openFixture()).watch.persistence.getState().data).toEqual({
    ...unchangedFields,
    handledEvents: handledEventIds.map((id: string) => ({ id, jobId: null })),
    updates: [],
  });
});

test('only the quarantined record is reported as unreadable', async () => {
  const { unreadableRecords } = (await openFixture()).storageStatus.getState();
  expect(unreadableRecords).toMatchObject([
    { key: expect.stringMatching(/^quarantine:settings:/) },
  ]);
});

test('the Wear OS outbox loads with every field unchanged', async () => {
  const { outbox } = createOutboxStore(createFixtureServices(fixture.watch));
  await outbox.load();
  expect(outbox.getState().data).toMatchObject(fixture.watch.outbox.data);
});
