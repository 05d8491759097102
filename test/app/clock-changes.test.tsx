import { screen } from '@testing-library/react-native';

import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';

import {
  advanceTime,
  getSharedText,
  launchApp,
  openPane,
  pickTime,
  press,
  relaunchApp,
  setClock,
} from '../support/app-driver';
import { buildEvent, buildInitialEvent, buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

const ARREST = [
  buildInitialEvent('arrestTime', null, '10:00'),
  buildEvent(ARREST_EVENTS.cprStart, '10:04'),
];

/** The next tick reads one second after `time`. */
async function changeClock(time: string) {
  setClock(time);
  await advanceTime(1000);
}

function expectLowFlow(expected: string) {
  expect(screen.getByTestId('arrest-figure-lowFlow')).toHaveTextContent(expected);
}

describe('the clock goes back 10 minutes before ROSC', () => {
  let services: ReturnType<typeof createStoredServices>;

  beforeEach(async () => {
    setClock('10:29:00');
    services = await launchApp(createStoredServices({ activeJob: buildJob(ARREST) }));
    await openPane('Arrest');
    await changeClock('10:29:30');
    await changeClock('10:19:30');
    setClock('10:20:00');
    await press('ROSC');
  });

  test('a figure that spans the change shows Check times', () => {
    expectLowFlow('Check times');
  });

  test('a figure from before the change keeps its value', () => {
    expect(screen.getByTestId('arrest-figure-noFlow')).toHaveTextContent('4:00');
  });

  test('the report says when and by how much', async () => {
    await press('Report');
    expect(await getSharedText(services)).toContain(
      'The clock went back 10:00, from 10:29:31 to 10:19:31.',
    );
  });

  test('correcting ROSC gives the true figure', async () => {
    for (const name of [/^Event log/, /^Edit ROSC/, /^Change time/]) await press(name);
    await pickTime('10:30');
    for (const name of ['Use 10:30:00', 'Save changes', 'Back']) await press(name);
    expectLowFlow('26:00');
  });

  test('confirming the times gives the recorded figure', async () => {
    for (const name of ['Timings', /^The clock was changed/, 'Times are right', 'Arrest'])
      await press(name);
    expectLowFlow('16:00');
  });

  test('the change survives a restart', async () => {
    await relaunchApp(services);
    await openPane('Arrest');
    expectLowFlow('Check times');
  });
});

test('a change made while the app was not running is found at the next entry', async () => {
  const shock = buildEvent(ARREST_EVENTS.shock, '10:28');
  setClock('10:20:00');
  await launchApp(createStoredServices({ activeJob: buildJob([...ARREST, shock]) }));
  await openPane('Arrest');
  await press('ROSC');
  await advanceTime(1000);
  expectLowFlow('Check times');
});

test('the time since a shock from before the change shows Check times', async () => {
  setClock('10:30:00');
  const activeJob = buildJob([buildEvent(ARREST_EVENTS.shock, '10:10')]);
  await launchApp(createStoredServices({ activeJob }));
  await openPane('Arrest');
  await changeClock('10:20:00');
  expect(screen.getByLabelText('Shock, ×1')).toHaveTextContent(/Check times$/);
});

test('a clock that goes back by under a minute is not a change', async () => {
  setClock('10:30:00');
  await launchApp(createStoredServices({ activeJob: buildJob(ARREST) }));
  await changeClock('10:29:10');
  expect(screen.queryByLabelText(/^The clock was changed/)).toBeNull();
});

test('the alert sounds on time after a wrong clock is put right', async () => {
  const { alerts } = await launchApp(
    createStoredServices({ activeJob: buildJob([buildPhase('onScene', '10:00')]) }),
  );
  await changeClock('11:10:00');
  await changeClock('10:02:00');
  alerts.playSound.mockClear();
  await changeClock('10:10:00');
  expect(alerts.playSound).toHaveBeenCalledTimes(1);
});

test('no alert sounds at hospital when leaving scene was skipped', async () => {
  const activeJob = buildJob([
    buildPhase('onScene', '09:05'),
    buildPhase('hospitalArrival', '09:55'),
  ]);
  const { alerts } = await launchApp(createStoredServices({ activeJob }));
  await changeClock('10:05:00');
  expect(alerts.playSound).not.toHaveBeenCalled();
});
