import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  doubleTap,
  launchApp,
  openPane,
  pickTime,
  press,
  setClock,
  startJob,
} from '../support/app-driver';
import { buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

const ON_SCENE = [buildPhase('activation', '09:40'), buildPhase('onScene', '09:52')];

function launchOnScene(settings = {}) {
  return launchApp(createStoredServices({ activeJob: buildJob(ON_SCENE), settings }));
}

test('Start Job stamps nothing', async () => {
  await startJob();
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('a double tap on Start Job does not stamp activation', async () => {
  await launchApp();
  await doubleTap('Start Job', 'Next phase, Activation');
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('with activation and on scene set, Next phase offers at patient', async () => {
  await launchOnScene();
  expect(screen.getByLabelText('Next phase, At patient')).toBeOnTheScreen();
});

test('after hospital arrival, Next phase becomes End job', async () => {
  await launchApp(
    createStoredServices({ activeJob: buildJob([buildPhase('hospitalArrival', '09:59')]) }),
  );
  await press('End job');
  expect(screen.getByText('How did it end?')).toBeOnTheScreen();
});

test.each([
  [599, 'Next phase, Leaving scene'],
  [600, 'Next phase, Hospital arrival'],
])('a second press of Next phase after %i ms leaves "%s"', async (delayMs, expectedLabel) => {
  await launchOnScene();
  fireEvent.press(screen.getByLabelText(/^Next phase/));
  await advanceTime(delayMs);
  await press(/^Next phase/);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a tap on a stamped phase opens its sheet and keeps its time', async () => {
  await launchOnScene();
  await openPane('Timings');
  await press(/^On scene/);
  expect(screen.getByText('Stamped 09:52:00')).toBeOnTheScreen();
});

test('a phase earlier than a previous one is saved with a warning', async () => {
  await launchOnScene();
  await openPane('Timings');
  await press(/^On scene/);
  await pickTime('09:30');
  await press('Save 09:30:00');
  expect(screen.getByLabelText('On scene, 09:30:00, Earlier than activation')).toBeOnTheScreen();
});

test('clearing a phase asks first when confirmations are on', async () => {
  await launchOnScene();
  await openPane('Timings');
  await press(/^On scene/);
  await press('Clear');
  await press('Cancel');
  expect(screen.getByLabelText('On scene, 09:52:00')).toBeOnTheScreen();
});

test('clearing a phase takes one tap when confirmations are off', async () => {
  await launchOnScene({ confirmations: false });
  await openPane('Timings');
  await press(/^On scene/);
  await press('Clear');
  expect(screen.getByLabelText('On scene, Tap to stamp')).toBeOnTheScreen();
});

test('Timings shows dates once a job has crossed midnight', async () => {
  await launchOnScene();
  await openPane('Timings');
  setClock('2027-01-11T00:06');
  await press(/^At patient/);
  expect(screen.getByText(/^11 Jan/)).toBeOnTheScreen();
});
