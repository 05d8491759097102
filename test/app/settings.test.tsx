import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { SETTINGS_KEY } from '@/lib/storage/keys';
import packageJson from '@/package.json';

import { createFakeServices } from '../fakes/fake-services';
import { launchApp, press, relaunchApp, setWindowSize, startJob } from '../support/app-driver';
import { openSettingsPage } from '../support/settings-driver';
import { createStoredServices } from '../support/stored-services';

test('the dark theme takes effect at once', async () => {
  await launchApp();
  await press('Settings');
  await press('Dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});

test.each([
  ['Dark', true],
  [/^Keep screen awake/, false],
  [/^Confirmation prompts/, false],
])('a press on %s survives a restart', async (name, expected) => {
  const services = await launchApp();
  await press('Settings');
  await press(name);
  await relaunchApp(services);
  await press('Settings');
  expect(screen.getByLabelText(name).props.accessibilityState.checked).toBe(expected);
});

test('turning confirmation prompts off applies to the active job', async () => {
  await startJob(createStoredServices({ settings: { requiredTimings: [] } }));
  await press('Settings');
  await press(/^Confirmation prompts/);
  await press('Job');
  await press('End job');
  await press('Stand down');
  expect(screen.getByLabelText('Start Job')).toBeOnTheScreen();
});

test('a change to the required timings applies to the active job', async () => {
  await startJob();
  await openSettingsPage('Required timings');
  await press('Leaving scene');
  await press('Mobile');
  await press('Activation');
  await press('Back');
  await press('Job');
  await press('End job');
  await press('Stand down');
  expect(screen.getByText('Mobile, Leaving scene')).toBeOnTheScreen();
});

test('required timings survive a restart', async () => {
  const services = await launchApp();
  await openSettingsPage('Required timings');
  await press('On scene');
  await relaunchApp(services);
  await press('Settings');
  expect(screen.getByLabelText('Required timings, Activation, On scene')).toBeOnTheScreen();
});

test.each([
  [0, 'Off'],
  [5, 'Every 5 minutes'],
])('an alert interval of %i reads "%s"', async (alertMinutes, expected) => {
  await launchApp(createStoredServices({ settings: { alertMinutes } }));
  await press('Settings');
  expect(screen.getByLabelText(`On-scene alert, ${expected}`)).toBeOnTheScreen();
});

test('the list shows the version', async () => {
  await launchApp();
  await press('Settings');
  expect(screen.getByText(`SceneStamp ${packageJson.version}`)).toBeOnTheScreen();
});

test('a change is refused with a message while the stored settings are unreadable', async () => {
  const services = createFakeServices();
  services.storage.shouldFail = (operation, key) => operation === 'read' && key === SETTINGS_KEY;
  await launchApp(services);
  await press('Settings');
  await press('Dark');
  expect(screen.getByText('Not changed')).toBeOnTheScreen();
  expect(screen.getByLabelText('System')).toBeChecked();
});

describe('on a tablet', () => {
  beforeEach(async () => {
    setWindowSize(1133, 744);
    await launchApp();
    await openSettingsPage('Drugs and interventions');
  });

  test('a page opens beside the list', () => {
    expect(screen.getByLabelText('Add drug')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Keep screen awake/)).toBeOnTheScreen();
  });

  test('a page keeps its state when the window becomes narrow', async () => {
    await press('Interventions');
    setWindowSize(744, 1133);
    expect(screen.getByLabelText('Add intervention')).toBeOnTheScreen();
  });

  test('Back returns to the list after the window becomes narrow', async () => {
    setWindowSize(744, 1133);
    await press('Back');
    expect(screen.getByLabelText(/^Keep screen awake/)).toBeOnTheScreen();
  });
});
