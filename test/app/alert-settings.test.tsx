import { screen } from '@testing-library/react-native';

import type { AlertPermission } from '@/lib/services/alerts';

import { createFakeServices } from '../fakes/fake-services';
import { launchApp, press, relaunchApp, setAppState, typeText } from '../support/app-driver';

function launchWithPermission(permission: AlertPermission) {
  const services = createFakeServices();
  services.alerts.system.permission = permission;
  return launchApp(services);
}

async function enterInterval(text: string) {
  await press('Settings');
  await press(/^On-scene alert/);
  await press(/^Other interval/);
  await typeText('Minutes between alerts', text);
  await press('Save');
}

test('a typed interval survives a restart', async () => {
  const services = await launchApp();
  await enterInterval('45');
  await relaunchApp(services);
  await press('Settings');
  expect(screen.getByLabelText(/^On-scene alert, Every 45 min/)).toBeOnTheScreen();
});

test('an interval outside the range is rejected with the range', async () => {
  const services = await launchApp();
  await enterInterval('4');
  expect(screen.getByText(/^Enter a whole number from 5 to 120 minutes/)).toBeOnTheScreen();
  await relaunchApp(services);
  await press('Settings');
  expect(screen.getByLabelText(/^On-scene alert, Every 10 min/)).toBeOnTheScreen();
});

test('with the alert off, the card gives no permission warning', async () => {
  await launchWithPermission('denied');
  await press(/^On-scene alert/);
  await press('Off');
  await press('Back');
  expect(screen.queryByLabelText(/^On-scene alert/)).toBeNull();
});

test('Play the sound plays it', async () => {
  const { alerts } = await launchApp();
  await press('Settings');
  await press(/^On-scene alert/);
  await press('Play the sound');
  expect(alerts.playSound).toHaveBeenCalledTimes(1);
});

test('Play the sound reports a failure', async () => {
  const { alerts } = await launchApp();
  alerts.playSound.mockRejectedValue(new Error('Audio session is busy'));
  await press('Settings');
  await press(/^On-scene alert/);
  await press('Play the sound');
  expect(screen.getByText('The sound could not play')).toBeOnTheScreen();
});

test('the card leads to the permission prompt', async () => {
  await launchWithPermission('notAsked');
  await press('On-scene alert, Every 10 min · silent when locked');
  await press('Allow notifications');
  expect(screen.getByText('Sounds when locked')).toBeOnTheScreen();
});

test('permission is never requested during a job', async () => {
  const { alerts } = await launchWithPermission('notAsked');
  await press('Start Job');
  await press('Job');
  await press(/^On scene/);
  await press('Settings');
  await press(/^On-scene alert/);
  expect(screen.queryByLabelText('Allow notifications')).toBeNull();
  expect(alerts.requestPermission).not.toHaveBeenCalled();
});

test.each<[AlertPermission, string, string]>([
  ['denied', 'silent when locked', 'Open system settings'],
  ['muted', 'silent when locked', 'Open system settings'],
  ['exactAlarmsOff', 'may be late when locked', 'Allow alarms'],
])('with permission %s, the card leads to system settings', async (permission, summary, label) => {
  const { alerts } = await launchWithPermission(permission);
  await press(`On-scene alert, Every 10 min · ${summary}`);
  await press(label);
  expect(alerts.openSystemSettings).toHaveBeenCalledWith(permission);
});

test('a permission changed in system settings shows on return', async () => {
  const { alerts } = await launchWithPermission('granted');
  await setAppState('background');
  alerts.system.permission = 'denied';
  await setAppState('active');
  expect(screen.getByText('Every 10 min · silent when locked')).toBeOnTheScreen();
});

test('Try again recovers from a failure of the notification system', async () => {
  const { alerts } = await launchApp();
  alerts.setNotifications.mockRejectedValueOnce(new Error('Native failure'));
  await setAppState('active');
  await press(/^On-scene alert.*may not sound when locked/);
  await press('Try again');
  expect(screen.getByText('Sounds when locked')).toBeOnTheScreen();
});
