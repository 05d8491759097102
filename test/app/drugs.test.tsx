import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getSharedText,
  longPress,
  openPane,
  press,
  setClock,
  startJob,
  typeText,
} from '../support/app-driver';
import { logDose, pressItem, pressKeys } from '../support/drug-driver';
import { trackRenders } from '../support/render-tracker';

async function openDrugSheet(name: string) {
  const services = await startJob();
  await openPane('Drugs');
  setClock('10:15:00');
  await pressItem(name);
  return services;
}

test('Now records the moment the drug was tapped, not the moment the dose was typed', async () => {
  await openDrugSheet('Fentanyl');
  await advanceTime(45_000);
  await pressKeys('50');
  await press(/^Now/);
  expect(screen.getByText('Saved · 10:15:00')).toBeOnTheScreen();
});

test('the Now button shows the dose as it will be saved', async () => {
  await openDrugSheet('Ketamine');
  await pressKeys('.5');
  expect(screen.getByLabelText('Now 10:15:00, 0.5 mg')).toBeOnTheScreen();
});

test('the unit can be changed from the default', async () => {
  const services = await openDrugSheet('Fentanyl');
  await pressKeys('0.1');
  await press('Unit, micrograms');
  await press('mg');
  await press(/^Now/);
  await press('Report');
  expect(await getSharedText(services)).toContain('Fentanyl, dose 1: 0.1 mg');
});

test('an ambiguous pasted dose is not saved, and stays in the field with the reason', async () => {
  await openDrugSheet('TXA');
  await typeText('Dose (optional)', '1,000');
  await press(/^Now/);
  expect(screen.getByText(/could mean 1 or 1000/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('1,000');
});

test('no dose or route is carried over to the next dose', async () => {
  await openDrugSheet('Fentanyl');
  await pressKeys('50');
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
  expect(screen.getByLabelText('Fentanyl, ×2')).toHaveTextContent(/6:53 ago/);
});

test('a tap on the backdrop does not discard a typed dose', async () => {
  await openDrugSheet('Fentanyl');
  await pressKeys('50');
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  await advanceTime(1000);
  expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('50');
});

test('a tap on the backdrop of Choose time does not discard the dose typed before it', async () => {
  await openDrugSheet('Fentanyl');
  await pressKeys('50');
  await press('Choose time');
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  await advanceTime(1000);
  expect(screen.getByText('50 micrograms')).toBeOnTheScreen();
});

test('a further digit renders only the number and the Now button', async () => {
  await openDrugSheet('Fentanyl');
  await pressKeys('5');
  const renderedNames = await trackRenders(() =>
    act(async () => fireEvent.press(screen.getByLabelText('0'))),
  );
  expect(renderedNames).toEqual(['DoseText', 'ConfirmButton']);
});

test('an intervention is saved with its detail', async () => {
  const services = await startJob();
  await openPane('Interventions');
  await pressItem('IV access');
  await typeText('Detail (optional)', ' 16G left ACF ');
  await press('No time');
  await press('Report');
  expect(await getSharedText(services)).toContain('No time IV access: 16G left ACF\n');
});

test('a drug given in g or mg is not saved with a dose and no unit', async () => {
  await openDrugSheet('Paracetamol');
  await pressKeys('240');
  await press(/^Now/);
  expect(screen.getByText('Choose the unit.')).toBeOnTheScreen();
});

test('a drug given in g or mg is saved with the unit that was tapped', async () => {
  await openDrugSheet('Paracetamol');
  await pressKeys('240');
  await press(/^Now/);
  await press('mg');
  await press(/^Now/);
  expect(screen.getByText('Paracetamol, dose 1: 240 mg')).toBeOnTheScreen();
});

test('Entonox has a route and no dose', async () => {
  await openDrugSheet('Entonox');
  expect(screen.queryByLabelText('Dose (optional)')).toBeNull();
  await press('More routes and detail');
  await press('Inhaled');
  expect(screen.getByLabelText('Now 10:15:00, inhaled')).toBeOnTheScreen();
});

test('the sheet shows the total so far', async () => {
  await startJob();
  await openPane('Drugs');
  for (const dose of ['80', '20', '20']) await logDose('Ketamine', dose, 'IV');
  await pressItem('Ketamine');
  expect(screen.getByText(/^3 doses · 120 mg IV so far/)).toBeOnTheScreen();
});

test('As last is disabled until there is a dose to copy', async () => {
  await openDrugSheet('Ketamine');
  expect(screen.getByLabelText('As last')).toBeDisabled();
});

test('the rail counts a pinned drug under Common and under its group', async () => {
  await openDrugSheet('Ketamine');
  await press(/^Now/);
  expect(
    screen.getAllByLabelText(/, 1 logged$/).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Common, 1 logged', 'Pain, 1 logged']);
});

test('an arrest drug has one count on Arrest and on Drugs', async () => {
  await startJob();
  await openPane('Arrest');
  await press(/^Adrenaline/);
  await press('Drugs');
  await press(/^Cardiac,/);
  expect(screen.getByLabelText('Adrenaline (arrest), ×1')).toBeOnTheScreen();
});

test('a held Shock takes its energy in joules', async () => {
  await startJob();
  await openPane('Arrest');
  await longPress(/^Shock/);
  await pressKeys('200');
  await press(/^Now/);
  expect(screen.getByText('Shock 1: 200 J')).toBeOnTheScreen();
});

describe('Other', () => {
  async function logOtherDrug(name: string, dose: string) {
    await press(/^Other drug/);
    await typeText('Name', name);
    await press('Next');
    await pressKeys(dose);
    await press('Unit, not chosen');
    await press('units');
    await press(/^Now/);
  }

  test('a drug is saved under the typed name, at the time of the first tap', async () => {
    await openDrugSheet('Other drug');
    await advanceTime(30_000);
    await typeText('Name', ' Heparin ');
    await press('Next');
    await press(/^Now/);
    expect(screen.getByLabelText(/^Event log. Heparin, dose 1, 10:15:00/)).toBeOnTheScreen();
  });

  test('a drug needs a name', async () => {
    await openDrugSheet('Other drug');
    await press('Next');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('each name has its own count and total', async () => {
    await startJob();
    await openPane('Drugs');
    await logOtherDrug('Heparin', '5');
    await logOtherDrug('Insulin', '7');
    await logOtherDrug('HEPARIN', '1');
    await press(/^Other drug/);
    await press('Heparin');
    expect(screen.getByText(/^2 doses · 6 units so far/)).toBeOnTheScreen();
  });

  test('the name of a listed drug counts as that drug', async () => {
    await openDrugSheet('Other drug');
    await typeText('Name', 'ketamine');
    await press('Next');
    await press(/^Now/);
    expect(screen.getByLabelText('Ketamine, ×1')).toBeOnTheScreen();
  });

  test('an intervention is saved under the typed name', async () => {
    await startJob();
    await openPane('Interventions');
    await press('Other intervention');
    await typeText('Name', 'Chest seal');
    await press('Next');
    await press(/^Now/);
    expect(screen.getByLabelText(/^Event log. Chest seal,/)).toBeOnTheScreen();
  });
});

test('changing an entry to another drug and back restores its dose and route', async () => {
  await startJob();
  await openPane('Drugs');
  await logDose('Fentanyl', '50', 'IV');
  await press(/^Event log/);
  await press(/^Edit Fentanyl/);
  for (const name of ['Ketamine', 'Fentanyl']) {
    await press('Change what it was');
    await press(name);
  }
  await press('Save changes');
  expect(screen.getByLabelText(/^Edit Fentanyl, .*50 micrograms IV$/)).toBeOnTheScreen();
});
