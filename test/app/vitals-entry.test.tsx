import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  doubleTap,
  endJob,
  launchApp,
  openPane,
  pickTime,
  press,
  relaunchApp,
  setClock,
  setWindowSize,
} from '../support/app-driver';
import { buildCompletedJob, buildPhase, buildVitals } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';
import { openEditForm, openNewForm, openVitalsPane, pressKeys } from '../support/vitals-driver';

describe('a new snapshot', () => {
  test('persists with its score across a restart', async () => {
    const services = await openNewForm();
    pressKeys('22 95 115 105  38.5');
    await press('Air');
    await press('A, alert');
    await press('Save');
    await relaunchApp(services);
    await openPane('Vitals');
    expect(screen.getByLabelText(/^Vitals at 10:00, NEWS2: 7 · red/)).toBeOnTheScreen();
  });

  test('moves by one field on Next after three digits', async () => {
    await openNewForm();
    pressKeys('18 100 88 ');
    expect(screen.getByLabelText('Pulse, 88 /min')).toBeOnTheScreen();
  });

  test('is not saved while empty', async () => {
    await openNewForm();
    await press('Save');
    expect(screen.getByText('Enter at least one reading to save.')).toBeOnTheScreen();
  });

  test('is not saved with a value out of range, and keeps its other values', async () => {
    await openNewForm();
    pressKeys('22 9');
    await press('Save');
    expect(screen.getByText('SpO₂ must be 50–100, not 9.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Respiratory rate, 22 /min')).toBeOnTheScreen();
  });

  test('clears an option that is pressed again', async () => {
    await openNewForm();
    await press('Oxygen');
    await press('Oxygen');
    expect(screen.getByLabelText('Oxygen')).not.toBeChecked();
  });

  test('carries over Scale 2 and no other option', async () => {
    await openVitalsPane([buildVitals('09:55', { scale2: true })]);
    await press('New vitals');
    expect(screen.getByLabelText('SpO₂ Scale 2')).toBeChecked();
    expect(screen.getByLabelText('Air')).not.toBeChecked();
    expect(screen.getByLabelText('A, alert')).not.toBeChecked();
  });

  test('shows the stopwatch', async () => {
    await openNewForm();
    setClock('10:04:07');
    await advanceTime(1000);
    expect(screen.getByTestId('vitals-stopwatch')).toHaveTextContent('14:08 on scene');
  });

  test('is saved at a chosen time without a time confirmation', async () => {
    await openNewForm();
    await press(/^Change time/);
    await pickTime('09:52');
    await press('Use 09:52:00');
    pressKeys('18');
    await press('Save');
    expect(screen.getByLabelText(/^Vitals at 09:52/)).toBeOnTheScreen();
  });

  test('in a completed job asks for its time, and offers one within the job', async () => {
    const phases = [buildPhase('activation', '08:00'), buildPhase('hospitalArrival', '08:40')];
    await launchApp(createStoredServices({ completedJobs: [buildCompletedJob(phases, '08:50')] }));
    for (const name of ['Jobs', /^Hospital handover, Sun/, 'Correct', 'Vitals', 'New vitals'])
      await press(name);
    pressKeys('18');
    await press('Save');
    await press('Save 08:20:00');
    expect(screen.getByLabelText(/^Vitals at 08:20/)).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  async function createDraft() {
    await openNewForm();
    pressKeys('22 ');
    await press('Close form');
  }

  test('survives a pane change', async () => {
    await createDraft();
    await press('Drugs');
    await press('Vitals');
    await press(/^Continue vitals/);
    pressKeys('95');
    expect(screen.getByLabelText('Respiratory rate, 22 /min')).toBeOnTheScreen();
    expect(screen.getByLabelText('SpO₂, 95 %')).toBeOnTheScreen();
  });

  test('survives a resize into the two-step layout', async () => {
    await openNewForm();
    pressKeys('11');
    setWindowSize(390, 600);
    expect(screen.getByLabelText('Respiratory rate, 11 /min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Oxygen, ACVPU')).toBeOnTheScreen();
  });

  test('survives a kill, with its time', async () => {
    const services = await openNewForm();
    pressKeys('22 9');
    await advanceTime(0);
    setClock('10:03:00');
    await relaunchApp(services);
    await openPane('Vitals');
    await press('Continue vitals, Not saved yet · 10:00');
    expect(screen.getByLabelText('Respiratory rate, 22 /min')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^SpO₂, 9 %/)).toBeOnTheScreen();
  });

  test('of an edit survives a kill', async () => {
    const services = await openEditForm();
    await press(/^Respiratory rate/);
    pressKeys('25');
    await advanceTime(0);
    await relaunchApp(services);
    await openPane('Vitals');
    await press(/^Continue editing 09:55/);
    expect(screen.getByLabelText('Respiratory rate, 25 /min')).toBeOnTheScreen();
  });

  test('is not offered in the next job', async () => {
    await createDraft();
    await endJob('Stand down');
    await press('Start Job');
    await openPane('Vitals');
    await press('New vitals');
    expect(screen.getByLabelText('Respiratory rate, empty')).toBeOnTheScreen();
  });

  test.each([
    [/^Save 10:00/, /^Vitals at 10:00/],
    ['Just now', /^Vitals at 10:20/],
  ])('from 20 minutes ago asks for its time, and accepts %s', async (answer, expectedLabel) => {
    await createDraft();
    setClock('10:20:00');
    await press(/^Continue vitals/);
    await press('Save');
    await press(answer);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('is not kept for an empty form, so the next form has the current time', async () => {
    await openNewForm();
    await press('Close form');
    setClock('10:20:00');
    await press('New vitals');
    expect(screen.getByLabelText('Change time, 10:20')).toBeOnTheScreen();
  });

  test.each([[['Save']], [['Discard', 'Discard vitals']]])('is cleared by %j', async (names) => {
    await openNewForm();
    pressKeys('22');
    for (const name of names) await press(name);
    await press('New vitals');
    expect(screen.getByLabelText('Respiratory rate, empty')).toBeOnTheScreen();
  });
});

describe('the two-step form', () => {
  beforeEach(() => setWindowSize(360, 640));

  test('ignores the second press of a double tap that opens the second step', async () => {
    await openNewForm();
    await doubleTap('Oxygen, ACVPU', 'U, unresponsive');
    expect(screen.getByLabelText('U, unresponsive')).not.toBeChecked();
  });

  test('returns to the keypad when Save finds a value out of range', async () => {
    await openNewForm();
    pressKeys('95');
    await press('Oxygen, ACVPU');
    await press('Save');
    pressKeys('25');
    expect(screen.getByLabelText('Respiratory rate, 25 /min')).toBeOnTheScreen();
  });
});
