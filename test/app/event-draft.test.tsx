import { screen } from '@testing-library/react-native';

import {
  openPane,
  pickTime,
  press,
  relaunchApp,
  setClock,
  startJob,
  typeText,
} from '../support/app-driver';
import { pressKeys } from '../support/drug-driver';

async function typeDose() {
  const services = await startJob();
  await openPane('Drugs');
  setClock('10:15:00');
  await press('Ketamine');
  await pressKeys('20');
  await press('IV');
  return services;
}

test('an open drug sheet reopens after a kill with its time, dose and route', async () => {
  const services = await typeDose();
  setClock('10:20:00');
  await relaunchApp(services);
  await press('Now 10:15:00, 20 mg IV');
  expect(
    screen.getByLabelText(/^Event log. Ketamine, dose 1: 20 mg IV, .*10:15:00/),
  ).toBeOnTheScreen();
});

test('an open induction sheet reopens after a kill with its doses', async () => {
  const services = await startJob();
  await openPane('Interventions');
  await press('PHEA induction');
  await press('Next');
  await pressKeys('80');
  await relaunchApp(services);
  expect(screen.getByLabelText('Ketamine, 80 mg')).toBeOnTheScreen();
});

test('a half-typed Other name survives a kill', async () => {
  const services = await startJob();
  await openPane('Drugs');
  await press('Other drug');
  await typeText('Name', 'Hepar');
  await relaunchApp(services);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hepar');
});

test('an open Energy sheet reopens after a kill, and saves to its shock', async () => {
  const services = await startJob();
  await openPane('Arrest');
  await press(/^Shock/);
  await press('Energy');
  await pressKeys('150');
  await relaunchApp(services);
  await press(/^Save/);
  expect(screen.getByLabelText(/^Event log. Shock 1: 150 J/)).toBeOnTheScreen();
});

describe('an open edit sheet', () => {
  async function editMarker() {
    const services = await startJob();
    for (const name of ['Mark', /^Event log/, /^Edit Marker/, /^Change time/]) await press(name);
    await pickTime('09:55');
    for (const name of ['Use 09:55:00', 'Choose what it was', 'Ketamine']) await press(name);
    await pressKeys('20');
    return services;
  }

  test('reopens after a kill with its new time, drug and dose', async () => {
    await relaunchApp(await editMarker());
    await press('Save changes');
    await press(/^Event log/);
    expect(screen.getByLabelText(/^Edit Ketamine/)).toHaveTextContent(/09:55:00.*20 mg/);
  });

  test('gives the recorded dose back to the recorded drug after a kill', async () => {
    const services = await typeDose();
    for (const name of [/^Now/, /^Event log/, /^Edit Ketamine/, 'Change what it was', 'Morphine'])
      await press(name);
    await relaunchApp(services);
    for (const name of ['Change what it was', 'Ketamine', 'Save changes', /^Event log/])
      await press(name);
    expect(screen.getByLabelText(/^Edit Ketamine/)).toHaveTextContent(/20 mg IV/);
  });

  test('does not reopen after a kill between saving and clearing its draft', async () => {
    const services = await editMarker();
    const storedDraft = services.storage.values.get('event-draft')!;
    await press('Save changes');
    services.storage.values.set('event-draft', storedDraft);
    await relaunchApp(services);
    expect(screen.queryByLabelText('Save changes')).toBeNull();
  });
});

test('a discarded sheet does not reopen', async () => {
  const services = await typeDose();
  await press('Close');
  await press('Discard');
  await relaunchApp(services);
  expect(screen.queryByLabelText(/^Now/)).toBeNull();
});

test('a sheet does not reopen after a kill between saving its dose and clearing its draft', async () => {
  const services = await typeDose();
  const storedDraft = services.storage.values.get('event-draft')!;
  await press(/^Now/);
  services.storage.values.set('event-draft', storedDraft);
  await relaunchApp(services);
  expect(screen.queryByLabelText(/^Now/)).toBeNull();
});

test('the draft is still stored after the app’s views unmount, as when Android removes the task', async () => {
  const { storage } = await typeDose();
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  expect(storage.values.get('event-draft')).toContain('"dose":"20"');
});
