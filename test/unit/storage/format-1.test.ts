import { buildFullReport } from '@/lib/reports/full-report';
import { formatReportText } from '@/lib/reports/report-text';
import { JOB_KEY_PREFIX } from '@/lib/storage/keys';
import { createOutboxStore } from '@/lib/watch/wrist/outbox-store';

import fixture from '../../fixtures/storage-format-1.json';
import { parseTime } from '../../support/job-builder';
import { createServicesWithRecords, launchStores } from '../../support/stores-driver';

const [jobKey, jobRecord] = Object.entries(fixture.phone).find(([key]) =>
  key.startsWith(JOB_KEY_PREFIX),
)!;

async function openFixture() {
  const stores = await launchStores(createServicesWithRecords(fixture.phone));
  await stores.history.listJobs();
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
      'NEWS2: 7 · red (adult score) · Scale 1',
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
  const { outbox } = createOutboxStore(createServicesWithRecords(fixture.watch));
  await outbox.load();
  expect(outbox.getState().data).toMatchObject(fixture.watch.outbox.data);
});
