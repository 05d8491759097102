import { screen } from '@testing-library/react-native';

import { getSharedText, launchApp, press, setAppState, setClock } from '../support/app-driver';
import { buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

function launchOnScene() {
  const activeJob = buildJob([buildPhase('activation', '09:40'), buildPhase('onScene', '09:52')]);
  return launchApp(createStoredServices({ activeJob, settings: { alertMinutes: 0 } }));
}

async function unlockAt(time: string) {
  await setAppState('background');
  setClock(time);
  await setAppState('active');
}

test('the stopwatch is right as soon as the phone is unlocked', async () => {
  await launchOnScene();
  await unlockAt('10:20:30');
  expect(screen.getByTestId('stopwatch')).toHaveTextContent('28:30');
});

test('a job left running for three days shows its true duration', async () => {
  await launchOnScene();
  await unlockAt('2027-01-13T09:52:05');
  expect(screen.getByTestId('stopwatch')).toHaveTextContent('72:00:05');
});

test('a clock moved back before on scene shows Check times', async () => {
  await launchOnScene();
  await unlockAt('09:00:00');
  expect(screen.getByTestId('stopwatch')).toHaveTextContent('Check times');
});

test('a phase stamped after the clock moved back is saved with a warning', async () => {
  await launchOnScene();
  await unlockAt('09:00:00');
  await press('Next phase, At patient');
  expect(screen.getByText('Saved · Earlier than on scene')).toBeOnTheScreen();
});

test('after a time-zone change the report shows offsets and the true duration', async () => {
  const services = await launchOnScene();
  await press('Next phase, At patient');
  services.clock.getUtcOffsetMinutes = () => 60;
  setClock('10:10:00');
  await press('Next phase, Leaving scene');
  await press('Job');
  await press('Report');
  const text = await getSharedText(services);
  expect(text).toContain('On scene: 09:52:00 (UTC+00:00)');
  expect(text).toContain('Leaving scene: 11:10:00 (UTC+01:00)');
  expect(text).toContain('Scene time: 18:00');
});
