import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  endJob,
  getSharedText,
  launchApp,
  longPress,
  openPane,
  pickTime,
  press,
  relaunchApp,
  setClock,
  startJob,
  typeText,
} from '../support/app-driver';

test('a job runs from Start Job, through a kill, to a shared report', async () => {
  let services = await startJob();
  await openPane('Timings');
  setClock('10:12:00');
  await press(/^On scene/);
  await longPress(/^Activation/);
  await pickTime('10:00');
  await press('Save 10:00:00');
  await press('Drugs');
  setClock('10:15:00');
  await press('Fentanyl');
  await typeText('Dose (optional)', '50');
  await press('IV');
  await press(/^Now/);

  services = await relaunchApp(services);
  await openPane('Interventions');
  setClock('10:20:00');
  await press('Fractures');
  await press('Pelvic binder');
  await press(/^Now/);
  setClock('10:40:00');
  await endJob('Stand down');
  await press('Jobs');
  await press(/^Stand down, Sun 10 Jan · 10:00/);

  const text = await getSharedText(services);
  expect(text).toContain('Activation: 10:00:00');
  expect(text).toContain('On scene: 10:12:00');
  expect(text).toContain('10:15:00 Fentanyl, dose 1: 50 micrograms IV\n10:20:00 Pelvic binder');
});

test('Jobs is empty on first launch', async () => {
  await launchApp();
  await press('Jobs');
  expect(screen.getByText('No completed jobs yet.')).toBeOnTheScreen();
});

test('the stopwatch is right after a kill', async () => {
  const services = await startJob();
  await openPane('Timings');
  setClock('10:12:00');
  await press(/^On scene/);
  await relaunchApp(services);
  setClock('10:26:07');
  await advanceTime(1000);
  expect(screen.getByTestId('stopwatch')).toHaveTextContent('14:08');
});
