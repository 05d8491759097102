import { fireEvent, screen, within } from '@testing-library/react-native';

import { SYRINGE_COLOR_VALUES } from '@/lib/design/syringe-colors';

import type { FakeServices } from '../fakes/fake-services';
import {
  getSharedText,
  launchApp,
  openPane,
  press,
  relaunchApp,
  startJob,
  typeText,
} from '../support/app-driver';
import { pressItem } from '../support/drug-driver';
import { buildCompletedJob, buildEvent } from '../support/job-builder';
import { openSettingsPage } from '../support/settings-driver';
import { createStoredServices } from '../support/stored-services';

const PAGE_TITLE = 'Drugs and interventions';

function getButtonLabels(pattern: RegExp) {
  return screen.getAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel);
}

async function addDrug(name: string, unit: string) {
  await press('Add drug');
  await typeText('Name', name);
  await press(unit);
  await press('Save');
}

async function setFentanylUnit(unit: string) {
  await press(/^Fentanyl,/);
  await press(unit);
  await press('Save');
}

describe('between jobs', () => {
  let services: FakeServices;

  async function openPaneAfterRestart(pane: string) {
    await relaunchApp(services);
    await press('Start Job');
    await openPane(pane);
  }

  beforeEach(async () => {
    services = await launchApp();
    await openSettingsPage(PAGE_TITLE);
  });

  test('an added drug is logged in its unit', async () => {
    await addDrug('Heparin', 'units');
    await openPaneAfterRestart('Drugs');
    await press('Heparin');
    expect(screen.getByLabelText('Unit, units')).toBeOnTheScreen();
  });

  test('a new drug needs a name and a unit', async () => {
    await press('Add drug');
    await press('Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a unit.')).toBeOnTheScreen();
  });

  test('an added drug can be renamed', async () => {
    await addDrug('Heprin', 'units');
    await press(/^Heprin,/);
    await typeText('Name', 'Heparin');
    await press('Save');
    expect(getButtonLabels(/^Hepa?rin,/)).toEqual(['Heparin, units · Medical']);
  });

  test('a built-in drug cannot be renamed', async () => {
    await press(/^Fentanyl,/);
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  test('a hidden drug has no button', async () => {
    await press(/^Ketamine,/);
    await press('Hide');
    await openPaneAfterRestart('Drugs');
    expect(getButtonLabels(/^(Fentanyl|Ketamine)$/)).toEqual(['Fentanyl']);
  });

  test('the buttons follow the order of the list', async () => {
    await press('Reorder Ketamine');
    await press('Move Ketamine up');
    await openPaneAfterRestart('Drugs');
    expect(getButtonLabels(/^(Fentanyl|Ketamine)$/)).toEqual(['Ketamine', 'Fentanyl']);
  });

  test('In Arrest gives a drug a button on the Arrest pane', async () => {
    await pressItem('Atropine');
    await press(/^In Arrest/);
    await press('Save');
    await openPaneAfterRestart('Arrest');
    await press('More drugs');
    expect(screen.getByLabelText('Atropine')).toBeOnTheScreen();
  });

  test('an added intervention is last in its group', async () => {
    await press('Interventions');
    await press('Add intervention');
    await typeText('Name', 'Chest seal');
    await press('Breathing');
    await press('Save');
    await openPaneAfterRestart('Interventions');
    await press('Breathing');
    expect(getButtonLabels(/^Chest/)).toEqual(['Chest drain', 'Chest seal']);
  });

  test('the arrows stay mounted while their row moves, and take fast repeated taps', async () => {
    await press('Reorder TXA');
    const arrow = screen.getByLabelText('Move TXA up');
    for (let tapIndex = 0; tapIndex < 3; tapIndex++) fireEvent.press(arrow);
    expect(getButtonLabels(/^Reorder/)[0]).toBe('Reorder TXA');
  });

  test('a drug moves to another group', async () => {
    await press(/^Ketamine,/);
    await press('PHEA');
    await press('Save');
    await openPaneAfterRestart('Drugs');
    await press('PHEA');
    expect(screen.getByLabelText('Ketamine')).toBeOnTheScreen();
  });

  test('a pinned drug is under Common', async () => {
    await pressItem('Naloxone');
    await press(/^Pin to Common/);
    await press('Save');
    await openPaneAfterRestart('Drugs');
    expect(screen.getByLabelText('Naloxone')).toBeOnTheScreen();
  });

  test('a drug’s button has the chosen syringe colour', async () => {
    await press(/^TXA,/);
    await press('Anticholinergic, green');
    await press('Save');
    await openPaneAfterRestart('Drugs');
    const stripe = within(screen.getByLabelText('TXA')).getByTestId('syringe-stripe');
    expect(stripe).toHaveStyle({ backgroundColor: SYRINGE_COLOR_VALUES.green });
  });

  test('search finds drugs of every group', async () => {
    await typeText('Search drugs', 'INFUS');
    expect(getButtonLabels(/ · /)).toEqual([
      'Adrenaline infusion, mL/h · PHEA',
      'Noradrenaline infusion, mL/h · PHEA',
    ]);
  });

  test('drugs selected under several groups are hidden together', async () => {
    await press('Select');
    await press(/^Morphine,/);
    await press('PHEA');
    await press('Select all');
    await press('Hide 8');
    await openPaneAfterRestart('Drugs');
    expect(getButtonLabels(/^(Morphine|Rocuronium|Ketamine)$/)).toEqual(['Ketamine']);
  });

  test('a hidden drug stays on the watch list while others are ticked', async () => {
    await press(/^Ketamine,/);
    await press('Hide');
    await press('Back');
    await openSettingsPage('Watch');
    await press('Morphine');
    expect(screen.getByLabelText('Ketamine (hidden)')).toBeChecked();
  });

  test('an added drug is confirmed once it is stored', async () => {
    await addDrug('Heparin', 'units');
    expect(screen.getByText('Heparin added to Medical')).toBeOnTheScreen();
  });

  test('no added drug is confirmed while writes fail', async () => {
    services.storage.setItem = () => Promise.reject(new Error('Disk full'));
    await addDrug('Heparin', 'units');
    await addDrug('Insulin', 'units');
    expect(screen.queryByText(/ added/)).toBeNull();
    expect(screen.getByLabelText(/^Dismiss, Not saved/)).toBeOnTheScreen();
  });
});

describe('during a job', () => {
  beforeEach(async () => {
    await startJob();
    await openSettingsPage(PAGE_TITLE);
  });

  test('the page says why it has no reorder controls', () => {
    expect(screen.getByText('Buttons do not move during a job')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Reorder /)).not.toBeOnTheScreen();
  });

  test('a drug cannot be hidden', async () => {
    await press(/^Fentanyl,/);
    expect(screen.queryByLabelText('Hide')).not.toBeOnTheScreen();
  });

  test('an added drug goes after every other button at once', async () => {
    await addDrug('Heparin', 'units');
    await press('Back');
    await openPane('Drugs');
    expect(getButtonLabels(/^(Heparin|Other drug)/)).toEqual(['Other drug', 'Heparin']);
  });

  test('a new unit applies to the next dose', async () => {
    await setFentanylUnit('mg');
    await press('Back');
    await openPane('Drugs');
    await press('Fentanyl');
    expect(screen.getByLabelText('Unit, mg')).toBeOnTheScreen();
  });
});

test('a new unit leaves the doses of a completed job unchanged', async () => {
  const dose = buildEvent('fentanyl', '10:05', { dose: '50', unit: 'micrograms' });
  const completedJobs = [buildCompletedJob([dose], '10:30')];
  const services = await launchApp(createStoredServices({ completedJobs }));
  await openSettingsPage(PAGE_TITLE);
  await setFentanylUnit('mg');
  await press('Back');
  await press('Jobs');
  await press(/^Hospital handover, /);
  expect(await getSharedText(services)).toContain('Fentanyl, dose 1: 50 micrograms');
});
