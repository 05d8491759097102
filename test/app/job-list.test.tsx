import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  endJob,
  launchApp,
  press,
  pressAndroidBack,
  relaunchApp,
  setWindowSize,
} from '../support/app-driver';
import { buildJob } from '../support/job-builder';
import {
  getSharedJobIds,
  HANDOVER_JOB,
  LAST_YEAR_JOB,
  openJobs,
  pressInOrder,
  STAND_DOWN_JOB,
} from '../support/job-list-driver';
import { createStoredServices } from '../support/stored-services';

describe('select mode', () => {
  test('a pressed row is checked and counted', async () => {
    await openJobs();
    await pressInOrder('Select', /^Hospital handover/);
    expect(screen.getByLabelText(/^Hospital handover/)).toBeChecked();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('a job that is resumed leaves the selection', async () => {
    await launchApp(
      createStoredServices({
        activeJob: buildJob(),
        completedJobs: [HANDOVER_JOB],
      }),
    );
    await endJob('Stand down');
    await pressInOrder('Jobs', 'Select', 'Select all');
    await pressInOrder('Job', /Resume$/, 'Resume job', 'Jobs');
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('Export and Delete are disabled with nothing selected', async () => {
    await openJobs();
    await pressInOrder('Select', 'Select all', 'Select none');
    expect(screen.getByLabelText('Export')).toBeDisabled();
    expect(screen.getByLabelText('Delete')).toBeDisabled();
  });

  test('Select all selects only the jobs that match the filter', async () => {
    const services = await openJobs();
    await pressInOrder('Stand down', 'Select', 'Select all', 'All', 'Export', /^Spreadsheet/);
    expect(getSharedJobIds(services)).toEqual([LAST_YEAR_JOB.id, STAND_DOWN_JOB.id]);
  });

  test('a job that was checked under another filter is exported too', async () => {
    const services = await openJobs();
    await pressInOrder('Select', /^Hospital handover/, 'Stand down', /^Stand down, Sun/);
    expect(screen.getByText('2 selected · 1 not shown')).toBeOnTheScreen();
    await pressInOrder('Export', /^Spreadsheet/);
    expect(getSharedJobIds(services)).toEqual([STAND_DOWN_JOB.id, HANDOVER_JOB.id]);
  });

  test('Delete says how many of its jobs the filter hides', async () => {
    await openJobs();
    await pressInOrder('Select', 'Select all', 'Handover', 'Delete');
    expect(screen.getByText('Includes 3 jobs that the search or filter hides')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('back closes a sheet, then leaves select mode', async () => {
      await openJobs();
      await pressInOrder('Select', 'Select all', 'Export');
      await pressAndroidBack();
      expect(screen.getByText('4 selected')).toBeOnTheScreen();
      await pressAndroidBack();
      expect(screen.getByLabelText('Select')).toBeOnTheScreen();
    });
  }
});

describe('delete', () => {
  test('removes the jobs from storage and from the export cache', async () => {
    const services = await openJobs([HANDOVER_JOB, STAND_DOWN_JOB]);
    await pressInOrder('Select', 'Select all', 'Export', /^Text/, 'Delete', 'Delete 2 jobs');
    expect(JSON.stringify([...services.storage.values]) + services.database.dumpText()).not.toMatch(
      new RegExp(`${HANDOVER_JOB.id}|${STAND_DOWN_JOB.id}`),
    );
    expect(services.fileSharing.cachedFiles.size).toBe(0);
  });

  test('Cancel keeps the jobs', async () => {
    const services = await openJobs();
    await pressInOrder('Select', 'Select all', 'Delete', 'Cancel');
    await relaunchApp(services);
    await press('Jobs');
    expect(screen.getByText('4 completed')).toBeOnTheScreen();
  });

  test('a failure is reported and keeps the selection', async () => {
    const { storage } = await openJobs();
    storage.shouldFail = (operation) => operation === 'write';
    await pressInOrder('Select', 'Select all', 'Delete', 'Delete 4 jobs');
    expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
    expect(screen.getByText('4 selected')).toBeOnTheScreen();
  });
});

describe('tablet', () => {
  beforeEach(() => setWindowSize(1180, 820));

  test('a job opens beside the list', async () => {
    await openJobs();
    await press(/^Hospital handover/);
    expect(screen.getByTestId('report-document')).toHaveTextContent(new RegExp(HANDOVER_JOB.id));
    expect(screen.getByText('4 completed')).toBeOnTheScreen();
  });

  test('deleting the open job restores the placeholder', async () => {
    await openJobs();
    await pressInOrder(/^Hospital handover/, 'Select', 'Select all', 'Delete', 'Delete 4 jobs');
    expect(screen.getByText('No job open')).toBeOnTheScreen();
  });
});
