import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_EXPORT_JOB_COUNT } from '@/lib/stores/export-store';

import type { FakeServices } from '../fakes/fake-services';
import { advanceTime, launchApp, press } from '../support/app-driver';
import { buildCompletedJob, buildJob, buildPhase } from '../support/job-builder';
import { openJobs, pressInOrder, STAND_DOWN_JOB } from '../support/job-list-driver';
import { createStoredServices } from '../support/stored-services';

const READ_DELAY_MS = 5000;

function delayReads({ database }: FakeServices) {
  database.delayRead = async (sql) => {
    if (sql.includes('record')) await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
  };
}

test('the Report screen exports a running job', async () => {
  const activeJob = buildJob([buildPhase('activation', '09:50')]);
  const services = await launchApp(createStoredServices({ activeJob }));
  await pressInOrder('Job', 'Report', 'Export spreadsheet');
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
  await pressInOrder(...names);
  expect(screen.getByText('Could not write the file')).toBeOnTheScreen();
  expect(fileSharing.sharedFiles).toEqual([]);
});

test('a failure of the share sheet shows a toast', async () => {
  const { fileSharing } = await openJobs();
  fileSharing.failingOperation = 'share';
  await pressInOrder(/^Hospital handover/, 'Export spreadsheet');
  expect(screen.getByText('Could not share')).toBeOnTheScreen();
});

/** Opens more jobs than one read returns, so that an export is seen between two reads. */
function openManyJobs() {
  return openJobs(Array.from({ length: 25 }, () => buildCompletedJob([], '09:00')));
}

test('an export in progress shows its processed job count', async () => {
  delayReads(await openManyJobs());
  await pressInOrder('Select', 'Select all', 'Export', /^Text/);
  await advanceTime(READ_DELAY_MS);
  expect(screen.getByText('20 of 25 jobs')).toBeOnTheScreen();
});

test.each(['Cancel export', 'Close'])('%s shares nothing and leaves no file', async (name) => {
  const services = await openJobs();
  delayReads(services);
  await pressInOrder('Select', 'Select all', 'Export', /^Text/, name);
  await advanceTime(5 * READ_DELAY_MS);
  expect(services.fileSharing.sharedFiles).toEqual([]);
  expect(services.fileSharing.cachedFiles.size).toBe(0);
});

test('a tap on the backdrop does not cancel an export', async () => {
  const services = await openManyJobs();
  delayReads(services);
  await pressInOrder('Select', 'Select all', 'Export', /^Text/);
  await advanceTime(READ_DELAY_MS);
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  await advanceTime(READ_DELAY_MS);
  await advanceTime(3 * READ_DELAY_MS);
  expect(services.fileSharing.sharedFiles).toHaveLength(1);
});

test('an unreadable job is named before anything is shared', async () => {
  const { database, fileSharing } = await openJobs();
  database.setRecord(STAND_DOWN_JOB.id, '{');
  await pressInOrder('Select', 'Select all', 'Export', /^Text/);
  expect(screen.getByText('10 Jan 2027, 07:00 · Stand down')).toBeOnTheScreen();
  expect(fileSharing.sharedFiles).toHaveLength(0);
  await press('Share anyway');
  expect(fileSharing.sharedFiles).toHaveLength(1);
});

test('an export of more than MAX_EXPORT_JOB_COUNT jobs is rejected with the reason', async () => {
  const completedJobs = Array.from({ length: MAX_EXPORT_JOB_COUNT + 1 }, (_, index) => ({
    ...STAND_DOWN_JOB,
    id: `job-${index}`,
  }));
  await launchApp(createStoredServices({ completedJobs }));
  await pressInOrder('Jobs', 'Select', 'Select all', 'Export');
  expect(screen.getByText(/up to 10,000 jobs, and this has 10,001/)).toBeOnTheScreen();
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('launch removes the files of earlier exports', async () => {
  const services = createStoredServices({});
  services.fileSharing.createFile('earlier.csv');
  await launchApp(services);
  expect(services.fileSharing.cachedFiles.size).toBe(0);
});
