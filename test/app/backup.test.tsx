import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, press, typeText } from '../support/app-driver';
import { HANDOVER_JOB, pressInOrder, STAND_DOWN_JOB } from '../support/job-list-driver';
import { openSettingsPage } from '../support/settings-driver';
import { createStoredServices } from '../support/stored-services';

async function startFirstBackup() {
  const services = await launchApp(
    createStoredServices({ completedJobs: [HANDOVER_JOB, STAND_DOWN_JOB] }),
  );
  await pressInOrder('Backup, 2 jobs in no backup', 'Back up now');
  const key = screen
    .getAllByTestId('key-group')
    .map(({ props }) => props.children)
    .join('-');
  await press('I have written it down');
  return { services, key };
}

async function submitKey(key: string) {
  await typeText('Recovery key', key);
  await press('Continue');
  await advanceTime(100);
}

/** Makes a backup, and picks its file on a second phone. */
async function pickBackupOnNewPhone() {
  const { services, key } = await startFirstBackup();
  await submitKey(key);
  screen.unmount();
  const newServices = await launchApp();
  newServices.filePicking.nextFile = services.fileSharing.sharedFiles[0].bytes;
  await openSettingsPage('Backup and import');
  await press(/^Import a backup/);
  return { services: newServices, key };
}

test('a backup that was sent leaves no job in no backup', async () => {
  await submitKey((await startFirstBackup()).key);
  expect(screen.getByText('Every job is in a backup')).toBeOnTheScreen();
});

test('no backup is made until the key is typed as it was shown', async () => {
  const { services } = await startFirstBackup();
  await submitKey('0'.repeat(32));
  expect(screen.getByText(/not the key that was shown/)).toBeOnTheScreen();
  expect(services.fileSharing.sharedFiles).toEqual([]);
});

test('a cancelled share is not a backup', async () => {
  const { services, key } = await startFirstBackup();
  services.fileSharing.shareResult = 'cancelled';
  await submitKey(key);
  expect(screen.getByText('2 jobs in no backup')).toBeOnTheScreen();
});

test('where the platform cannot tell, the user says whether the file was sent', async () => {
  const { services, key } = await startFirstBackup();
  services.fileSharing.shareResult = 'unknown';
  await submitKey(key);
  await press('Yes, I did');
  expect(screen.getByText('Every job is in a backup')).toBeOnTheScreen();
});

test('a full disk is named', async () => {
  const { services, key } = await startFirstBackup();
  services.fileSharing.failingOperation = 'append';
  await submitKey(key);
  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
});

test('a new phone previews and then imports the jobs', async () => {
  await submitKey((await pickBackupOnNewPhone()).key.toLowerCase());
  expect(screen.getByLabelText('New: 2')).toBeOnTheScreen();
  await pressInOrder('Import 2 jobs', 'Back', 'Jobs');
  expect(screen.getByLabelText(/^Hospital handover/)).toBeOnTheScreen();
});

test('a wrong key is named beside the field', async () => {
  await pickBackupOnNewPhone();
  await submitKey('0'.repeat(32));
  expect(screen.getByText(/That key does not open this file/)).toBeOnTheScreen();
});

test('another kind of file is named', async () => {
  const services = await launchApp();
  services.filePicking.nextFile = Buffer.from('job_id,code');
  await openSettingsPage('Backup and import');
  await press(/^Import a backup/);
  expect(screen.getByText(/not a SceneStamp backup/)).toBeOnTheScreen();
});
