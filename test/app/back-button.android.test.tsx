import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openPane,
  press,
  pressAndroidBack,
  startJob,
  typeText,
} from '../support/app-driver';

async function openMarkerSheet() {
  await startJob();
  await press('Mark');
  await press(/^Event log/);
  await press(/^Edit Marker/);
}

test('Back closes a sheet and stays on its sub-screen', async () => {
  await openMarkerSheet();
  await pressAndroidBack();
  expect(screen.getByText('Event log')).toBeOnTheScreen();
});

test('Back closes a sub-screen once its sheet has closed', async () => {
  await openMarkerSheet();
  await pressAndroidBack();
  await pressAndroidBack();
  expect(screen.getByLabelText('Next phase, Activation')).toBeOnTheScreen();
});

test('Back from the report returns to the pane that was open', async () => {
  await startJob();
  await openPane('Drugs');
  await press('Report');
  await pressAndroidBack();
  expect(screen.getByLabelText('Fentanyl')).toBeOnTheScreen();
});

test('Back on a sheet with typed text asks before discarding it', async () => {
  await openMarkerSheet();
  await typeText('Label', 'Seizure');
  await pressAndroidBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Seizure');
});

test('Back on the first screen is left to the system', async () => {
  await launchApp();
  expect(await pressAndroidBack()).toBe(false);
});
