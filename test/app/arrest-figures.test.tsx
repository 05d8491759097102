import { screen } from '@testing-library/react-native';

import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';

import { advanceTime, press } from '../support/app-driver';
import { ARREST, CPR_START, expectControl, openArrestPane } from '../support/arrest-driver';
import { buildEvent, buildInitialEvent } from '../support/job-builder';
import { trackRenders } from '../support/render-tracker';

const ROSC = buildEvent(ARREST_EVENTS.rosc, '10:20');

test('an open figure updates every second', async () => {
  await openArrestPane([ARREST, CPR_START]);
  await advanceTime(5000);
  expect(screen.getByTestId('arrest-figure-lowFlow')).toHaveTextContent(/^21:0[45]$/);
  expectControl('Low-flow, running');
});

test('a re-arrest adds total time in arrest', async () => {
  await openArrestPane([ARREST, CPR_START, ROSC]);
  await press('Re-arrest');
  expectControl('Down time, 20:00, to first ROSC');
  expectControl('Total time in arrest, running');
});

test('no-time bystander CPR shows the known bounds', async () => {
  await openArrestPane([ARREST, CPR_START, ROSC, buildInitialEvent('bystanderCpr', 'yes', null)]);
  expect(
    screen.getByText('Bystander CPR time unknown: no-flow at most 9:00, low-flow at least 11:00'),
  ).toBeOnTheScreen();
});

test('each bar segment is proportional to its duration', async () => {
  await openArrestPane([ARREST, CPR_START, ROSC]);
  expect(screen.getByTestId('arrest-segment-noFlow')).toHaveStyle({ flexGrow: 9 * 60 });
  expect(screen.getByTestId('arrest-segment-cpr')).toHaveStyle({ flexGrow: 11 * 60 });
});

test('the calculation sheet lists the recorded times', async () => {
  await openArrestPane([ARREST, CPR_START, ROSC]);
  await press(/^Low-flow/);
  expect(screen.getByTestId('sheet')).toHaveTextContent(/CPR start10:09:00ROSC10:20:00/);
});

test('the calculation sheet names a missing input', async () => {
  await openArrestPane([CPR_START]);
  await press(/^Down time/);
  expect(screen.getByText('No figure: needs time of arrest')).toBeOnTheScreen();
});

test('a clock tick re-renders only time text', async () => {
  await openArrestPane([ARREST, CPR_START]);
  await advanceTime(1000);
  expect(new Set(await trackRenders(() => advanceTime(1000)))).toEqual(new Set(['ClockText']));
});

test('bystander CPR and then the arrest, each 10 min earlier, give no-flow 0:00', async () => {
  await openArrestPane();
  await press(/^Initial events/);
  for (const choice of ['Bystander CPR: Yes, set time', 'Time of arrest: Choose time']) {
    for (const name of [choice, '10 min, earlier', /^Save/]) await press(name);
  }
  await press('Done');
  expect(screen.getByTestId('arrest-figure-noFlow')).toHaveTextContent('0:00');
});

test('bystander CPR logged after ROSC does not restart low-flow', async () => {
  await openArrestPane([ARREST, CPR_START, ROSC]);
  for (const name of [/^Initial events/, 'Bystander CPR: Yes, now', 'Done']) await press(name);
  expectControl('Low-flow, 11:00, to ROSC');
});

test('Shock shows the time since the last one', async () => {
  await openArrestPane([buildEvent(ARREST_EVENTS.shock, '10:28')]);
  await advanceTime(1000);
  expect(screen.getByLabelText('Shock, ×1')).toHaveTextContent(/2:01ago$/);
});
