import { screen } from '@testing-library/react-native';

import { GROUP_APPEARANCE } from '@/components/features/events/group-appearance';
import { getCatalogueItems } from '@/lib/domain/catalogue/catalogue-updates';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';

import { openPane, press, startJob } from '../support/app-driver';
import { logDose } from '../support/drug-driver';

async function pressEach(...names: (string | RegExp)[]) {
  for (const name of names) await press(name);
}

beforeEach(() => startJob());

test('an induction with three two-digit doses IV takes 11 taps', async () => {
  await openPane('Interventions');
  await pressEach('PHEA induction', '8', '0', 'Next', '7', '5', 'Next', '9', '0', 'IV', /^Now/);
  await press(/^Event log/);
  expect(screen.getAllByLabelText(/^Edit .*(80 micrograms|75 mg|90 mg) IV/)).toHaveLength(3);
});

test('repeating the last dose and route takes 3 taps', async () => {
  await openPane('Drugs');
  await logDose('TXA', '1', 'g', 'IO');
  await pressEach(/^TXA/, /^As last/, /^Now/);
  expect(screen.getByText('TXA, dose 2: 1 g IO')).toBeOnTheScreen();
});

test('a drug outside Common takes 3 taps', async () => {
  await openPane('Drugs');
  await pressEach('Medical', 'Glucagon', /^Now/);
  expect(screen.getByLabelText('Glucagon, ×1')).toBeOnTheScreen();
});

test.each([
  ['Drugs', 'drug'],
  ['Interventions', 'intervention'],
])('every default item on %s is displayed after one tap on its group', async (pane, category) => {
  await openPane(pane);
  const items = getCatalogueItems(DEFAULT_SETTINGS).filter((item) => item.category === category);
  for (const group of new Set(items.map((item) => item.group))) {
    await press(GROUP_APPEARANCE[group].label);
    for (const { label } of items.filter((item) => item.group === group))
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('adding 150 J to the shock just logged takes 5 taps', async () => {
  await openPane('Arrest');
  await press(/^Shock/);
  await pressEach('Energy', '1', '5', '0', /^Save/);
  expect(screen.getByText(/Shock 1: 150 J/)).toBeOnTheScreen();
});

test('adding 1 mg to the adrenaline just logged takes 3 taps', async () => {
  await openPane('Arrest');
  await press(/^Adrenaline/);
  await pressEach('Dose', '1', /^Save/);
  expect(screen.getByText(/Adrenaline \(arrest\), dose 1: 1 mg/)).toBeOnTheScreen();
});
