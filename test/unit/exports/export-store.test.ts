import type { CompletedJob } from '@/lib/domain/job/job';
import { addEntry, createEntry } from '@/lib/domain/job/job-updates';
import type { ExportFormat } from '@/lib/reports/export-formats';
import { createCoreStores } from '@/lib/stores/core-stores';
import { createExportCache } from '@/lib/stores/export-cache';
import { createExportStore } from '@/lib/stores/export-store';

import { parseCsv, readZip } from '../../support/export-files';
import {
  buildCompletedJob,
  buildEvent,
  buildJob,
  buildPhase,
  buildVitals,
} from '../../support/job-builder';
import { createStoredServices } from '../../support/stored-services';

const FORMATS: ExportFormat[] = ['text', 'spreadsheet', 'archive', 'audit'];

function createJob(date: string, isSimulation = false) {
  const contents = [
    buildPhase('activation', `${date}T09:05`),
    buildVitals(`${date}T09:20`, { acvpu: 'U', scale2: true }),
  ];
  return buildCompletedJob(contents, `${date}T10:00`, 'handover', { isSimulation });
}

async function createTestContext(completedJobs: CompletedJob[]) {
  const services = createStoredServices({ completedJobs });
  const core = createCoreStores(services);
  const store = createExportStore(core, services, createExportCache(services.fileSharing));
  await core.activeState.load();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: jest.fn() };
  const writeExport = async (format: ExportFormat) =>
    store.writeExport(format, await core.history.listJobs(), options);
  return {
    ...services,
    ...core,
    store,
    controller,
    options,
    writeExport,
    auditJobs: async () => store.auditJobs(await core.history.listJobs(), options),
    async shareExport(format: ExportFormat) {
      await (await writeExport(format))?.share();
      return services.fileSharing.sharedFiles.at(-1)!;
    },
  };
}

describe('archive', () => {
  test('holds a text file and a spreadsheet per job, named by date and simulation', async () => {
    const [later, earlier] = [createJob('2027-01-09', true), createJob('2026-12-31')];
    const { shareExport } = await createTestContext([later, earlier]);
    const entries = await readZip((await shareExport('archive')).bytes);
    expect([...entries.keys()]).toEqual([
      `2026-12-31_0905_${earlier.id}.txt`,
      `2026-12-31_0905_${earlier.id}.csv`,
      `2027-01-09_0905_SIMULATION_${later.id}.txt`,
      `2027-01-09_0905_SIMULATION_${later.id}.csv`,
    ]);
  });

  test('keeps jobs with the same start time in separate, intact files', async () => {
    const jobs = Array.from({ length: 150 }, () => createJob('2027-01-09'));
    const { shareExport } = await createTestContext(jobs);
    const entries = await readZip((await shareExport('archive')).bytes);
    expect(entries.size).toBe(300);
    for (const { id } of jobs) {
      expect(entries.get(`2027-01-09_0905_${id}.txt`)).toContain(`Job ID ${id}`);
      expect(parseCsv(entries.get(`2027-01-09_0905_${id}.csv`)!)[0]?.job_id).toBe(id);
    }
  });
});

describe('combined file', () => {
  const jobs = [createJob('2027-01-03'), createJob('2027-01-09', true)];
  const jobIds = jobs.map(({ id }) => id);

  test('a spreadsheet has one header and every job, oldest first', async () => {
    const rows = parseCsv((await (await createTestContext(jobs)).shareExport('spreadsheet')).bytes);
    expect([...new Set(rows.map((row) => row.job_id))]).toEqual(jobIds);
  });

  test('a text file has every report, oldest first', async () => {
    const text = (await (await createTestContext(jobs)).shareExport('text')).bytes.toString();
    expect(text.match(/(?<=Job ID ).+/g)).toEqual(jobIds);
  });

  test('an audit sheet has one row per job', async () => {
    const rows = parseCsv((await (await createTestContext(jobs)).shareExport('audit')).bytes);
    expect(rows.map((row) => row.job_id)).toEqual(jobIds);
  });

  test('the name gives the dates and says that it includes a simulation', async () => {
    const { fileName } = await (await createTestContext(jobs)).shareExport('text');
    expect(fileName).toMatch(/^2027-01-03_to_2027-01-09_includes-SIMULATION_jobs_\w{8}\.txt$/);
  });

  test('two exports of the same dates have different names', async () => {
    const { shareExport } = await createTestContext(jobs);
    expect((await shareExport('text')).fileName).not.toBe((await shareExport('text')).fileName);
  });
});

describe.each(FORMATS)('%s export', (format) => {
  const jobs = [createJob('2027-01-03'), createJob('2027-01-04'), createJob('2027-01-05')];

  test('includes NEWS2 with its band and scale', async () => {
    const { bytes } = await (await createTestContext(jobs)).shareExport(format);
    expect(bytes.toString()).toMatch(/3( · |,)amber( \(adult score\) · |,)Scale 2/);
  });

  async function createContextWithUnreadableJob() {
    const context = await createTestContext(jobs);
    context.database.setRecord(jobs[1]!.id, '{');
    return context;
  }

  test('returns an unreadable job in unreadableJobs', async () => {
    const { writeExport } = await createContextWithUnreadableJob();
    expect((await writeExport(format))?.unreadableJobs).toMatchObject([{ id: jobs[1]!.id }]);
  });

  test('names an unreadable job in the file', async () => {
    const { shareExport } = await createContextWithUnreadableJob();
    expect((await shareExport(format)).bytes.toString()).toMatch(
      new RegExp(`${jobs[1]!.id}.*\\n?This job could not be read`),
    );
  });

  test('stops reading jobs when aborted', async () => {
    const { controller, options, writeExport } = await createTestContext(jobs);
    options.onProgress.mockImplementation(() => controller.abort());
    await writeExport(format);
    expect(options.onProgress.mock.calls).toEqual([[1]]);
  });

  test('produces no file when aborted', async () => {
    const { controller, options, writeExport, fileSharing } = await createTestContext(jobs);
    options.onProgress.mockImplementation(() => controller.abort());
    expect(await writeExport(format)).toBeNull();
    expect(fileSharing.cachedFiles.size).toBe(0);
  });

  test.each(['create', 'append', 'close'] as const)(
    'rejects and leaves no file when %s fails',
    async (operation) => {
      const { writeExport, fileSharing } = await createTestContext(jobs);
      fileSharing.failingOperation = operation;
      await expect(writeExport(format)).rejects.toThrow(`Injected ${operation} failure`);
      expect(fileSharing.cachedFiles.size).toBe(0);
    },
  );
});

describe('cache', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    [14, 1],
    [15, 0],
  ])('%d minutes after an export holds %d files', async (minutes, fileCount) => {
    const { store, fileSharing } = await createTestContext([]);
    jest.useFakeTimers();
    store.start?.();
    await store.writeJobSpreadsheet(buildJob());
    jest.advanceTimersByTime(minutes * 60_000);
    expect(fileSharing.cachedFiles.size).toBe(fileCount);
  });

  test('is cleared when an active job is discarded', async () => {
    const { activeState, jobs, store, fileSharing } = await createTestContext([]);
    const job = buildJob();
    jobs.startJob(job);
    await store.writeJobSpreadsheet(job);
    jobs.discardJob(job.id);
    await activeState.flush();
    await jobs.syncDatabase();
    expect(fileSharing.cachedFiles.size).toBe(0);
  });

  test('is kept when a job ends, since another app may be reading the file', async () => {
    const { jobs, store, fileSharing } = await createTestContext([]);
    const job = buildJob();
    jobs.startJob(job);
    await store.writeJobSpreadsheet(job);
    jobs.endJob(job.id, { outcome: 'handover', endedAt: job.createdAt });
    expect(fileSharing.cachedFiles.size).toBe(1);
  });

  test('a failure to clear it does not fail a deletion', async () => {
    const job = createJob('2027-01-03');
    const { jobs, fileSharing } = await createTestContext([job]);
    fileSharing.failingOperation = 'delete';
    expect(await jobs.deleteJobs([job.id])).toBe('deleted');
  });
});

test('an audit reflects a correction made since the last audit', async () => {
  const job = createJob('2027-01-03');
  const { jobs, auditJobs } = await createTestContext([job]);
  await auditJobs();
  await jobs.loadJob(job.id);
  jobs.updateJob(job.id, (current) =>
    addEntry(current, createEntry(buildEvent('txa', null), 'txa-entry', job.endedAt)),
  );
  expect((await auditJobs())?.drugs).toMatchObject([{ label: 'TXA', eventCount: 1 }]);
});
