import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/fake-services';
import {
  getSharedText,
  launchApp,
  openPane,
  press,
  relaunchApp,
  startJob,
  typeText,
} from '../support/app-driver';
import { buildCompletedJob, buildEvent } from '../support/job-builder';
import { openSettingsPage } from '../support/settings-driver';
import { createStoredServices } from '../support/stored-services';

const FIXTURE = readFileSync('test/fixtures/service-setup-1.json', 'utf8');

async function pickFile(text: string, storedServices?: FakeServices) {
  const services = await launchApp(storedServices);
  await openSettingsPage('Service setup');
  services.filePicking.nextFile = Buffer.from(text);
  await press('Import file');
  return services;
}

async function shareSetup() {
  await openSettingsPage('Service setup');
  await press('Share setup');
  await typeText('Name', 'North base');
  await press('Share file');
}

test('the shared file has its name and today’s date', async () => {
  const { fileSharing } = await launchApp();
  await shareSetup();
  const [{ fileName, bytes }] = fileSharing.sharedFiles;
  expect(fileName).toBe('2027-01-10_service-setup.json');
  expect(JSON.parse(bytes.toString())).toMatchObject({ name: 'North base', date: '2027-01-10' });
});

test('a file that cannot be written is not shared', async () => {
  const { fileSharing } = await launchApp();
  fileSharing.failingOperation = 'append';
  await shareSetup();
  expect(screen.getByText('Could not share')).toBeOnTheScreen();
  expect(fileSharing.sharedFiles).toEqual([]);
});

test('the preview shows the changes, and closing it applies none', async () => {
  await pickFile(FIXTURE);
  expect(screen.getByText('Heparin: added (units)')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByText('Every 10 minutes')).toBeOnTheScreen();
});

test('an imported drug has a button after a restart', async () => {
  const services = await pickFile(FIXTURE);
  await press('Import');
  await relaunchApp(services);
  await press('Start Job');
  await openPane('Drugs');
  expect(screen.getByLabelText('Heparin')).toBeOnTheScreen();
});

test('an import rewrites no completed job', async () => {
  const heparin = { category: 'drug', code: 'heparin', label: 'Old heparin' } as const;
  const completedJobs = [
    buildCompletedJob([buildEvent(heparin, '09:05', { dose: '5', unit: 'mL' })], '09:30'),
  ];
  const services = await pickFile(FIXTURE, createStoredServices({ completedJobs }));
  await press('Import');
  await press('Back');
  await press('Jobs');
  await press(/^Hospital handover, /);
  expect(await getSharedText(services)).toContain('Old heparin, dose 1: 5 mL');
});

test('an invalid value is named on the page', async () => {
  await pickFile(FIXTURE.replace('"units"', '"mcg"'));
  expect(screen.getByText(/“Heparin”\), unit is “mcg”/)).toBeOnTheScreen();
});

test('with a full disk the import says so and changes nothing', async () => {
  const { storage } = await pickFile(FIXTURE);
  storage.setItem = () => Promise.reject(new Error('Disk full'));
  await press('Import');
  expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByText('Every 10 minutes')).toBeOnTheScreen();
});

test('importing waits for the active job to end', async () => {
  await startJob();
  await openSettingsPage('Service setup');
  expect(screen.getByText('Import when the job has ended')).toBeOnTheScreen();
  expect(screen.getByLabelText('Import file')).toBeDisabled();
});
