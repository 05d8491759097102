import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getSharedText,
  openPane,
  press,
  setClock,
  startJob,
  typeText,
} from '../support/app-driver';

async function openDrugSheet(name: string) {
  const services = await startJob();
  await openPane('Drugs');
  setClock('10:15:00');
  await press(name);
  return services;
}

test('Now records the moment the drug was tapped, not the moment the dose was typed', async () => {
  await openDrugSheet('Fentanyl');
  await advanceTime(45_000);
  await typeText('Dose (optional)', '50');
  await press(/^Now/);
  expect(screen.getByText('Saved · 10:15:00')).toBeOnTheScreen();
});

test('the Now button shows the dose as it will be saved', async () => {
  await openDrugSheet('Ketamine');
  await typeText('Dose (optional)', ',5');
  expect(screen.getByLabelText('Now 10:15:00, 0.5 mg')).toBeOnTheScreen();
});

test('the unit can be changed from the default', async () => {
  const services = await openDrugSheet('Fentanyl');
  await typeText('Dose (optional)', '0.1');
  await press('Unit, micrograms');
  await press('mg');
  await press(/^Now/);
  await press('Report');
  expect(await getSharedText(services)).toContain('Fentanyl, dose 1: 0.1 mg');
});

test('an ambiguous dose is not saved, and stays in the field with the reason', async () => {
  await openDrugSheet('TXA');
  await typeText('Dose (optional)', '1,000');
  await press(/^Now/);
  expect(screen.getByText(/could mean 1 or 1000/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('1,000');
});

test('no dose or route is carried over to the next dose', async () => {
  await openDrugSheet('Fentanyl');
  await typeText('Dose (optional)', '50');
  await press('IV');
  await press(/^Now/);
  await press(/^Fentanyl/);
  expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('');
  expect(screen.getByLabelText('IV')).not.toBeChecked();
});

test('a used button shows the time since its last timed dose', async () => {
  await openDrugSheet('Fentanyl');
  await press(/^Now/);
  await press(/^Fentanyl/);
  await press('No time');
  setClock('10:21:52');
  await advanceTime(1000);
  expect(screen.getByLabelText('Fentanyl, ×2')).toHaveTextContent(/last 6:53 ago/);
});

test('a tap on the backdrop does not discard a typed dose', async () => {
  await openDrugSheet('Fentanyl');
  await typeText('Dose (optional)', '50');
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  await advanceTime(1000);
  expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('50');
});

test('an intervention is saved with its detail', async () => {
  const services = await startJob();
  await openPane('Interventions');
  await press('IV access');
  await typeText('Detail (optional)', ' 16G left ACF ');
  await press('No time');
  await press('Report');
  expect(await getSharedText(services)).toContain('No time IV access: 16G left ACF\n');
});
