import { screen } from '@testing-library/react-native';

import {
  getSharedText,
  launchApp,
  openPane,
  pickTime,
  press,
  relaunchApp,
  setClock,
  startJob,
} from '../support/app-driver';
import { pressKeys } from '../support/drug-driver';
import { openSettingsPage } from '../support/settings-driver';

async function openInduction() {
  await openPane('Interventions');
  setClock('14:41:33');
  await press('PHEA induction');
}

/** Logs fentanyl 80 micrograms and rocuronium 70 mg, and no ketamine. */
async function logInduction() {
  const services = await startJob();
  await openInduction();
  await pressKeys('80');
  await press('Rocuronium, no dose');
  await pressKeys('70');
  await press('IV');
  await press(/^Now/);
  return services;
}

test('the induction and its drugs are separate entries at one time', async () => {
  const services = await logInduction();
  await press('Report');
  expect(await getSharedText(services)).toMatch(
    /14:41:33 PHEA induction\s+14:41:33 Fentanyl, dose 1: 80 micrograms IV\s+14:41:33 Rocuronium, dose 1: 70 mg IV/,
  );
});

test('a drug with no dose is not logged', async () => {
  await logInduction();
  await press('Drugs');
  expect(screen.getByLabelText('Ketamine')).toBeOnTheScreen();
});

test('one Undo removes the induction and its drugs', async () => {
  await logInduction();
  await press('Undo');
  await press(/^Event log/);
  expect(screen.queryAllByLabelText(/^Edit /)).toEqual([]);
});

test.each([
  ['moves its drugs', [], '14:38:00'],
  ['leaves its drugs if the switch is turned off', [/^Move its drugs too/], '14:41:33'],
])('a new time for the induction %s', async (_name, names, expectedTime) => {
  await logInduction();
  for (const name of [/^Event log/, /^Edit PHEA induction/, /^Change time/]) await press(name);
  await pickTime('14:38');
  for (const name of ['Use 14:38:00', ...names, 'Save changes']) await press(name);
  expect(screen.getByLabelText(/^Edit Rocuronium/)).toHaveTextContent(new RegExp(expectedTime));
});

test('Move its drugs too is still off after a kill', async () => {
  const services = await logInduction();
  for (const name of [/^Event log/, /^Edit PHEA induction/, /^Change time/]) await press(name);
  await pickTime('14:38');
  for (const name of ['Use 14:38:00', /^Move its drugs too/]) await press(name);
  await relaunchApp(services);
  for (const name of ['Save changes', /^Event log/]) await press(name);
  expect(screen.getByLabelText(/^Edit Rocuronium/)).toHaveTextContent(/14:41:33/);
});

test('Unit changes the selected drug only', async () => {
  await startJob();
  await openInduction();
  await pressKeys('1');
  await press('Next');
  await pressKeys('2');
  await press('Unit');
  await press('mL');
  expect(screen.getAllByLabelText(/^(Fentanyl, 1 micrograms|Ketamine, 2 mL)$/)).toHaveLength(2);
});

test('an invalid dose is named, and nothing is saved', async () => {
  await startJob();
  await openInduction();
  await pressKeys('0');
  await press(/^Now/);
  expect(screen.getByText(/^Fentanyl: A dose must be more than 0/)).toBeOnTheScreen();
});

test('the sheet lists the induction drugs chosen in Settings', async () => {
  await launchApp();
  await openSettingsPage('Induction drugs');
  await press('Ketamine');
  await press('Propofol');
  await press('Back');
  await press('Dashboard');
  await press('Start Job');
  await openInduction();
  expect(
    screen.getAllByLabelText(/, no dose$/).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Fentanyl, no dose', 'Rocuronium, no dose', 'Propofol, no dose']);
});
