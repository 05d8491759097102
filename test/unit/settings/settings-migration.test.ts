import { settingsSchema } from '@/lib/domain/settings/settings';
import { migrateSettings1To2 } from '@/lib/storage/migrations/settings-1-to-2';

import fixture from '../../fixtures/storage-format-1.json';

const NEW_LABELS = [
  'Ibuprofen',
  'Methoxyflurane',
  'Entonox',
  'GTN',
  'Oxygen',
  'Ipratropium',
  'Chlorphenamine',
  'Glucagon',
  'Diazepam',
  'Benzylpenicillin',
];

function buildDrug(code: string, label: string, fields: object = {}) {
  return {
    category: 'drug',
    code,
    label,
    unit: 'mg',
    isArrestDrug: false,
    isHidden: false,
    ...fields,
  };
}

function migrateCatalogue(drugs: object[], interventions: object[] = []) {
  return settingsSchema.parse(
    migrateSettings1To2({ ...fixture.phone.settings.data, drugs, interventions }),
  );
}

test('the new defaults follow the user’s drugs, which keep their order', () => {
  const { drugs } = migrateCatalogue([
    buildDrug('morphine', 'Morphine'),
    buildDrug('id-1', 'Heparin'),
    buildDrug('ketamine', 'Ketamine'),
  ]);
  expect(drugs.map(({ label }) => label)).toEqual([
    'Morphine',
    'Heparin',
    'Ketamine',
    ...NEW_LABELS,
  ]);
});

test('a built-in drug keeps the user’s changes, and gains its group, pin and colour', () => {
  const drug = buildDrug('fentanyl', 'Fentanyl', { isHidden: true, isArrestDrug: true });
  expect(migrateCatalogue([drug]).drugs[0]).toEqual({
    ...drug,
    group: 'Pain',
    isPinned: true,
    color: 'blue',
  });
});

test('an added drug is pinned to Common', () => {
  const drug = buildDrug('id-1', 'Heparin', { unit: 'units' });
  expect(migrateCatalogue([drug]).drugs[0]).toEqual({
    ...drug,
    group: 'Medical',
    isPinned: true,
    color: null,
  });
});

test.each([
  ['g', 'g or mg'],
  ['mg', 'mg'],
])('paracetamol in %s becomes "%s"', (unit, expected) => {
  expect(migrateCatalogue([buildDrug('paracetamol', 'Paracetamol', { unit })]).drugs[0].unit).toBe(
    expected,
  );
});

test.each([
  ['diazepam', 'Diazepam'],
  ['Benzyl penicillin', 'Benzylpenicillin'],
  ['Glyceryl trinitrate', 'GTN'],
  ['O₂', 'Oxygen'],
])('the user’s own "%s" is not duplicated by %s', (label, defaultLabel) => {
  const { drugs } = migrateCatalogue([buildDrug('id-1', label)]);
  expect(drugs.map((drug) => drug.label)).toEqual([
    label,
    ...NEW_LABELS.filter((other) => other !== defaultLabel),
  ]);
});

test('the user’s own version of a new default keeps its code, and gains the group and colour', () => {
  expect(migrateCatalogue([buildDrug('id-1', 'Diazepam')]).drugs[0]).toMatchObject({
    code: 'id-1',
    group: 'Medical',
    color: 'orange',
  });
});

test('a new default is not added if the user has it as an intervention', () => {
  const oxygen = {
    category: 'intervention',
    code: 'id-1',
    label: 'Oxygen',
    group: 'Breathing',
    isHidden: false,
  };
  expect(migrateCatalogue([], [oxygen]).drugs.map(({ label }) => label)).not.toContain('Oxygen');
});

test('the induction drugs are the defaults', () => {
  expect(migrateCatalogue([]).inductionDrugCodes).toEqual(['fentanyl', 'ketamine', 'rocuronium']);
});
