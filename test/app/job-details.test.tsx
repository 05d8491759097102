import { screen } from '@testing-library/react-native';

import {
  endJob,
  getSharedText,
  launchApp,
  press,
  relaunchApp,
  startJob,
  typeText,
} from '../support/app-driver';

async function setCallSign(callSign: string) {
  await press('Settings');
  await press(/^Call sign/);
  await typeText('Call sign', callSign);
  await press('Save');
  await press('Dashboard');
}

async function openDetails() {
  await press(/^Event log/);
  await press('Details');
}

test('a job keeps the call sign that Settings had when it started', async () => {
  await launchApp();
  await setCallSign('Helimed 99');
  await press('Start Job');
  await setCallSign('Medic 1');
  await openDetails();
  expect(screen.getByLabelText('Call sign')).toHaveDisplayValue('Helimed 99');
});

test('a reference survives a restart', async () => {
  const services = await startJob();
  await openDetails();
  await typeText('Reference', 'Scenario 2, team B');
  await press('Save');
  await relaunchApp(services);
  await press(/^Event log/);
  expect(screen.getByText(/Scenario 2, team B$/)).toBeOnTheScreen();
});

test('the reference has the reminder about identifiers', async () => {
  await startJob();
  await openDetails();
  expect(screen.getByText(/identifies a patient/)).toBeOnTheScreen();
});

test('a reference over the limit is refused beside its field', async () => {
  await startJob();
  await openDetails();
  await typeText('Reference', 'x'.repeat(41));
  await press('Save');
  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

test('a completed job marked as a simulation afterwards lists that correction', async () => {
  const services = await startJob();
  await endJob('Stand down');
  for (const name of [/^Stand down/, 'Correct', 'Details', /^Simulation/, 'Save', 'Back'])
    await press(name);
  expect(await getSharedText(services)).toMatch(/Was: Real job\s+Now: Simulation/);
});
