import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pickTime, press, setClock } from '../support/app-driver';
import { buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

beforeEach(async () => {
  await launchApp(
    createStoredServices({ activeJob: buildJob([buildPhase('onScene', '09:50:05')]) }),
  );
});

test.each(['Dashboard', 'Job'])('the alert replaces the stopwatch caption on %s', async (tab) => {
  await press(tab);
  await advanceTime(5000);
  expect(screen.getByText('10 minutes on scene')).toBeOnTheScreen();
  expect(screen.queryByText('on scene')).toBeNull();
});

test('the caption returns 30 seconds after the alert', async () => {
  await advanceTime(35_000);
  expect(screen.getByText('on scene')).toBeOnTheScreen();
});

test('after leaving scene the Job header keeps the scene time, and counts from leaving', async () => {
  await press('Job');
  setClock('10:00:00');
  await press(/^Leaving scene/);
  await advanceTime(65_000);
  expect(screen.getByTestId('stopwatch')).toHaveTextContent('09:55');
  expect(screen.getByText('scene · left 1:05 ago')).toBeOnTheScreen();
});

test('the Job header says Check times while the leaving time is in the future', async () => {
  await press('Job');
  setClock('10:00:00');
  await press(/^Leaving scene/);
  await press(/^Leaving scene/);
  await pickTime('10:30');
  await press(/^Save/);
  expect(screen.getByText('scene · Check times')).toBeOnTheScreen();
});
