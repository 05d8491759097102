import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { summarizeJob } from '@/lib/domain/job-summary';
import { getJobKey, getShardKey } from '@/lib/storage/keys';
import { serializeRecord } from '@/lib/storage/record';
import { MAX_EXPORT_JOB_COUNT } from '@/lib/stores/export-store';

import type { FakeServices } from '../fakes/fake-services';
import {
  advanceTime,
  launchApp,
  press,
  pressAndroidBack,
  relaunchApp,
  setWindowSize,
} from '../support/app-driver';
import { parseCsv } from '../support/export-files';
import { buildCompletedJob, buildEvent, buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

const READ_DELAY_MS = 5000;

const handover = buildCompletedJob(
  [buildPhase('onScene', '08:00'), buildEvent('txa', '08:05'), buildPhase('leavingScene', '08:20')],
  '09:00',
);
const standDown = buildCompletedJob([buildPhase('activation', '07:00')], '07:10', 'standDown');
const simulation = buildCompletedJob([buildEvent('ketamine', '06:00')], '06:30', 'lifeExtinct', {
  isSimulation: true,
});
const lastYear = buildCompletedJob(
  [buildPhase('activation', '2026-12-31T23:00')],
  '2026-12-31T23:10',
  'standDown',
);

async function openJobs(completedJobs = [handover, standDown, simulation, lastYear]) {
  const services = await launchApp(createStoredServices({ completedJobs }));
  await press('Jobs');
  return services;
}

async function pressEach(...names: (string | RegExp)[]) {
  for (const name of names) await press(name);
}

function delayReads({ storage }: FakeServices) {
  const { getItem } = storage;
  storage.getItem = async (key) => {
    await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
    return getItem(key);
  };
}

function getSharedJobIds({ fileSharing }: FakeServices) {
  const rows = fileSharing.sharedFiles.flatMap(({ bytes }) => parseCsv(bytes));
  return [...new Set(rows.map((row) => row.job_id))];
}

describe('select mode', () => {
  test('a pressed row is checked and counted', async () => {
    await openJobs();
    await pressEach('Select', /^Hospital handover/);
    expect(screen.getByLabelText(/^Hospital handover/)).toBeChecked();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('Export and Delete are disabled with nothing selected', async () => {
    await openJobs();
    await pressEach('Select', 'Select all', 'Select none');
    expect(screen.getByLabelText('Export')).toBeDisabled();
    expect(screen.getByLabelText('Delete')).toBeDisabled();
  });

  test('Select all stays within the filter', async () => {
    const services = await openJobs();
    await pressEach('Stand down', 'Select', 'Select all', 'All', 'Export', /^Spreadsheet/);
    expect(getSharedJobIds(services)).toEqual([lastYear.id, standDown.id]);
  });

  test('a checked job that the filter hides is not deleted', async () => {
    const { storage } = await openJobs();
    await pressEach('Select', 'Select all', 'Handover', 'Delete', 'Delete 1 job');
    expect(storage.values.has(getJobKey(standDown.id))).toBe(true);
  });

  if (Platform.OS === 'android') {
    test('back closes a sheet, then leaves select mode', async () => {
      await openJobs();
      await pressEach('Select', 'Select all', 'Export');
      await pressAndroidBack();
      expect(screen.getByText('4 selected')).toBeOnTheScreen();
      await pressAndroidBack();
      expect(screen.getByLabelText('Select')).toBeOnTheScreen();
    });
  }
});

describe('delete', () => {
  test('leaves no trace of the jobs in storage or the cache', async () => {
    const services = await openJobs([handover, standDown]);
    await pressEach('Select', 'Select all', 'Export', /^Text/, 'Delete', 'Delete 2 jobs');
    expect(JSON.stringify([...services.storage.values])).not.toMatch(
      new RegExp(`${handover.id}|${standDown.id}`),
    );
    expect(services.fileSharing.cachedFiles.size).toBe(0);
  });

  test('Cancel keeps the jobs', async () => {
    const services = await openJobs();
    await pressEach('Select', 'Select all', 'Delete', 'Cancel');
    await relaunchApp(services);
    await press('Jobs');
    expect(screen.getByText('4 completed')).toBeOnTheScreen();
  });

  test('a failure is reported and keeps the selection', async () => {
    const { storage } = await openJobs();
    storage.shouldFail = (operation) => operation === 'remove';
    await pressEach('Select', 'Select all', 'Delete', 'Delete 4 jobs');
    expect(screen.getByText('Could not finish deleting')).toBeOnTheScreen();
    expect(screen.getByText('4 selected')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('the Report screen exports a running job', async () => {
    const activeJob = buildJob([buildPhase('activation', '09:50')]);
    const services = await launchApp(createStoredServices({ activeJob }));
    await pressEach('Job', 'Report', 'Export spreadsheet');
    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: `2027-01-10_0950_${activeJob.id}.csv`, mimeType: 'text/csv' },
    ]);
  });

  test.each([
    ['Jobs', ['Select', 'Select all', 'Export', /^Archive/]],
    ['Report', [/^Hospital handover/, 'Export spreadsheet']],
  ])('a failed write from %s shows a toast and shares nothing', async (_screenName, names) => {
    const { fileSharing } = await openJobs();
    fileSharing.failingOperation = 'append';
    await pressEach(...names);
    expect(screen.getByText('Could not write the file')).toBeOnTheScreen();
    expect(fileSharing.sharedFiles).toEqual([]);
  });

  test('a failure of the share sheet shows a toast', async () => {
    const { fileSharing } = await openJobs();
    fileSharing.failingOperation = 'share';
    await pressEach(/^Hospital handover/, 'Export spreadsheet');
    expect(screen.getByText('Could not share')).toBeOnTheScreen();
  });

  test('a long export shows its progress', async () => {
    delayReads(await openJobs());
    await pressEach('Select', 'Select all', 'Export', /^Text/);
    await advanceTime(READ_DELAY_MS);
    expect(screen.getByText('1 of 4 jobs')).toBeOnTheScreen();
  });

  test.each(['Cancel export', 'Close'])('%s shares nothing and leaves no file', async (name) => {
    const services = await openJobs();
    delayReads(services);
    await pressEach('Select', 'Select all', 'Export', /^Text/, name);
    await advanceTime(5 * READ_DELAY_MS);
    expect(services.fileSharing.sharedFiles).toEqual([]);
    expect(services.fileSharing.cachedFiles.size).toBe(0);
  });

  test('a tap on the backdrop does not cancel an export', async () => {
    const services = await openJobs();
    delayReads(services);
    await pressEach('Select', 'Select all', 'Export', /^Text/);
    await advanceTime(READ_DELAY_MS);
    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
    await advanceTime(READ_DELAY_MS);
    await advanceTime(3 * READ_DELAY_MS);
    expect(services.fileSharing.sharedFiles).toHaveLength(1);
  });

  test('an unreadable job is named before anything is shared', async () => {
    const { storage, fileSharing } = await openJobs();
    storage.values.set(getJobKey(standDown.id), '{');
    await pressEach('Select', 'Select all', 'Export', /^Text/);
    expect(screen.getByText('10 Jan 2027, 07:00 · Stand down')).toBeOnTheScreen();
    expect(fileSharing.sharedFiles).toHaveLength(0);
    await press('Share anyway');
    expect(fileSharing.sharedFiles).toHaveLength(1);
  });

  test('an export past the limit is refused with the reason', async () => {
    const services = createStoredServices({});
    const summary = summarizeJob(standDown);
    const summaries = Array.from({ length: MAX_EXPORT_JOB_COUNT + 1 }, (_, index) => ({
      ...summary,
      id: `job-${index}`,
    }));
    services.storage.values.set(getShardKey(summary.createdAt), serializeRecord(summaries));
    for (const { id } of summaries) services.storage.values.set(getJobKey(id), '');
    await launchApp(services);
    await pressEach('Jobs', 'Select', 'Select all', 'Export');
    expect(screen.getByText(/up to 10,000 jobs, and this has 10,001/)).toBeOnTheScreen();
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('launch removes the files of earlier exports', async () => {
    const services = createStoredServices({});
    services.fileSharing.createFile('earlier.csv');
    await launchApp(services);
    expect(services.fileSharing.cachedFiles.size).toBe(0);
  });
});

describe('audit', () => {
  test('a figure says how many jobs it rests on and how many lacked the data', async () => {
    await openJobs();
    await press('Audit');
    expect(screen.getByTestId('statistics-Scene time')).toHaveTextContent(
      /20:00IQR 20:00 to 20:00From 1 job · 1 lacked the data/,
    );
  });

  test('simulations are excluded until the user switches to them', async () => {
    await openJobs();
    await press('Audit');
    expect(screen.getByTestId('chart-drugs')).toHaveTextContent(/^TXA1 dose in 1 jobFrom/);
    await press(/^Simulations only/);
    expect(screen.getByTestId('chart-drugs')).toHaveTextContent(/^Ketamine1 dose in 1 jobFrom/);
  });

  test('the audit sheet has the jobs of the chosen period', async () => {
    const services = await openJobs();
    await pressEach('Audit', 'Earlier period', 'Export audit sheet');
    expect(getSharedJobIds(services)).toEqual([lastYear.id]);
  });

  test('an unreadable job is reported', async () => {
    const { storage } = await openJobs();
    storage.values.set(getJobKey(standDown.id), '{');
    await press('Audit');
    expect(screen.getByText('1 job could not be read')).toBeOnTheScreen();
  });

  test('a period without jobs has nothing to export', async () => {
    await openJobs([lastYear]);
    await press('Audit');
    expect(screen.getByText('No jobs in this period')).toBeOnTheScreen();
    expect(screen.getByLabelText('Export audit sheet')).toBeDisabled();
  });
});

describe('tablet', () => {
  beforeEach(() => setWindowSize(1180, 820));

  test('a job opens beside the list', async () => {
    await openJobs();
    await press(/^Hospital handover/);
    expect(screen.getByTestId('report-document')).toHaveTextContent(new RegExp(handover.id));
    expect(screen.getByText('4 completed')).toBeOnTheScreen();
  });

  test('deleting the open job restores the placeholder', async () => {
    await openJobs();
    await pressEach(/^Hospital handover/, 'Select', 'Select all', 'Delete', 'Delete 4 jobs');
    expect(screen.getByText('No job open')).toBeOnTheScreen();
  });
});
