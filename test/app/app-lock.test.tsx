import { screen } from '@testing-library/react-native';

import { launchApp, press, setAppState, setClock } from '../support/app-driver';
import { buildJob } from '../support/job-builder';
import { HANDOVER_JOB, pressInOrder } from '../support/job-list-driver';
import { openSettingsPage } from '../support/settings-driver';
import { createStoredServices } from '../support/stored-services';

function launchLockedApp(state: Parameters<typeof createStoredServices>[0] = {}) {
  return launchApp(
    createStoredServices({
      completedJobs: [HANDOVER_JOB],
      settings: { isAppLockOn: true },
      ...state,
    }),
  );
}

async function leaveAppUntil(time: string) {
  await setAppState('background');
  setClock(time);
  await setAppState('active');
}

test('Jobs stays locked after a failed authentication', async () => {
  const { deviceLock } = await launchLockedApp();
  deviceLock.authenticate.mockResolvedValue('failed');
  await pressInOrder('Jobs', 'Unlock');
  expect(screen.queryByLabelText(/^Hospital handover/)).not.toBeOnTheScreen();
});

test('a short time in the background keeps Jobs open', async () => {
  await launchLockedApp();
  await pressInOrder('Jobs', 'Unlock');
  await leaveAppUntil('10:00:40');
  expect(screen.getByLabelText(/^Hospital handover/)).toBeOnTheScreen();
});

test('a minute in the background locks an open report', async () => {
  await launchLockedApp();
  await pressInOrder('Jobs', 'Unlock', /^Hospital handover/);
  await leaveAppUntil('10:02');
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('locking closes a sheet', async () => {
  await launchLockedApp();
  await pressInOrder('Jobs', 'Unlock', 'Month');
  await leaveAppUntil('10:02');
  expect(screen.queryByText('Go to a month')).not.toBeOnTheScreen();
});

test('backups and the recovery key are locked', async () => {
  await launchLockedApp();
  await openSettingsPage('Backup and import');
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('starting, recording and sharing the report of a job never prompts', async () => {
  const { deviceLock, textSharing } = await launchLockedApp();
  await pressInOrder('Start Job', 'Job', 'Mark', 'Report', 'Share text');
  expect(textSharing.shareText).toHaveBeenCalled();
  expect(deviceLock.authenticate).not.toHaveBeenCalled();
});

test('the spreadsheet of a running job needs authentication', async () => {
  const { deviceLock, fileSharing } = await launchLockedApp({ activeJob: buildJob() });
  deviceLock.authenticate.mockResolvedValue('failed');
  await pressInOrder('Job', 'Report', 'Export spreadsheet');
  expect(fileSharing.sharedFiles).toEqual([]);
});

test('turning the lock on hides the app in the app switcher', async () => {
  const { deviceLock } = await launchApp();
  await pressInOrder('Settings', /^App lock/);
  expect(deviceLock.setHiddenInAppSwitcher).toHaveBeenLastCalledWith(true);
});

test('the lock cannot be turned off without authentication', async () => {
  const { deviceLock } = await launchLockedApp();
  deviceLock.authenticate.mockResolvedValue('failed');
  await pressInOrder('Settings', /^App lock/);
  expect(screen.getByLabelText(/^App lock/)).toBeChecked();
});

test('the lock cannot be turned on without a passcode', async () => {
  const { deviceLock } = await launchApp();
  deviceLock.authenticate.mockResolvedValue('noPasscode');
  await press('Settings');
  await press(/^App lock/);
  expect(screen.getByText('This device has no passcode')).toBeOnTheScreen();
});
