import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceTime,
  launchApp,
  openPane,
  pickTime,
  press,
  setClock,
  startJob,
} from '../support/app-driver';
import { buildCompletedJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

async function openChooseTimeAt(time: string) {
  await startJob();
  await openPane('Drugs');
  setClock(time);
  await press('Fentanyl');
  await press('Choose time');
}

test('23:58 picked at 00:06 is shown as yesterday', async () => {
  await openChooseTimeAt('2027-01-11T00:06');
  await pickTime('23:58');
  expect(screen.getByText('Yesterday 23:58 · 8 min ago')).toBeOnTheScreen();
});

test('the earlier buttons add up, however fast they are pressed', async () => {
  await openChooseTimeAt('10:30:00');
  fireEvent.press(screen.getByLabelText('5 min, earlier'));
  fireEvent.press(screen.getByLabelText('5 min, earlier'));
  fireEvent.press(screen.getByLabelText('2 min, earlier'));
  expect(screen.getByLabelText('Save 10:18:00')).toBeOnTheScreen();
});

test('a change of day is kept when another hour is picked', async () => {
  await openChooseTimeAt('10:30:00');
  await press('Day before');
  await pickTime('10:05');
  expect(screen.getByText(/^Yesterday 10:05/)).toBeOnTheScreen();
});

test('Day before and then 23:58, at 00:06, is yesterday', async () => {
  await openChooseTimeAt('2027-01-11T00:06');
  await press('Day before');
  await pickTime('23:58');
  expect(screen.getByText('Yesterday 23:58 · 8 min ago')).toBeOnTheScreen();
});

test('a future time warns', async () => {
  await openChooseTimeAt('10:30:00');
  await pickTime('10:45');
  expect(screen.getByText('This time is in the future')).toBeOnTheScreen();
});

test('a future time saves', async () => {
  await openChooseTimeAt('10:30:00');
  await pickTime('10:45');
  await press('Save 10:45:00');
  expect(screen.getByText('Saved · 10:45:00')).toBeOnTheScreen();
});

test('an hour that occurs twice offers both occurrences', async () => {
  await openChooseTimeAt('2027-10-31T01:40Z');
  await pickTime('01:30');
  await press('Before clock change (UTC+01:00)');
  expect(screen.getByText('Today 01:30 · 1 h 10 min ago')).toBeOnTheScreen();
});

test('a time that does not exist is rejected with the reason', async () => {
  await openChooseTimeAt('2027-03-28T02:10+01:00');
  await pickTime('01:30');
  expect(screen.getByText('The clocks went forward and skipped it.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('the picked time is kept while the clock ticks', async () => {
  await openChooseTimeAt('10:30:00');
  await pickTime('10:05');
  const getWheelProps = () =>
    Platform.OS === 'ios' ? screen.getByTestId('time-picker').props : null;
  const wheelProps = getWheelProps();
  await advanceTime(90_000);
  expect(getWheelProps()).toBe(wheelProps);
  expect(screen.getByLabelText('Save 10:05:00')).toBeOnTheScreen();
});

test('in a completed job a picked time is the one nearest to the job', async () => {
  const job = buildCompletedJob([buildPhase('activation', '2027-01-03T23:50')], '2027-01-04T00:40');
  await launchApp(createStoredServices({ completedJobs: [job] }));
  await press('Jobs');
  await press(/^Hospital handover/);
  await press('Correct');
  await press(/^On scene/);
  await pickTime('00:05');
  expect(screen.getByText(/^Mon 4 Jan 00:05/)).toBeOnTheScreen();
});
