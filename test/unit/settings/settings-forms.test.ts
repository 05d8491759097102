import { getCatalogueItems } from '@/lib/domain/catalogue/catalogue-updates';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { createDrugFormSchema, createHeadingFormSchema } from '@/lib/validations/settings-forms';

const ITEMS = getCatalogueItems(DEFAULT_SETTINGS).map((item) => ({
  ...item,
  isHidden: item.code === 'morphine',
}));

function parseDrug(label: string) {
  return createDrugFormSchema(ITEMS).safeParse({ ...DEFAULT_SETTINGS.drugs[0], label });
}

test.each([
  ['', 'Enter a name.'],
  [' \t\u00a0\u200b', 'Enter a name.'],
  ['  FENTANYL ', '“Fentanyl” is already in the drug list.'],
  ['adrenalinebolus', '“Adrenaline bolus” is already in the drug list.'],
  ['iv  access', '“IV access” is already in the intervention list.'],
  ['morphine', '“Morphine” is already a hidden drug. Show it from the end of Pain.'],
  ['rosc', '“ROSC” is already on the Arrest pane.'],
  ['rhythm:vf', '“Rhythm: VF” is already on the Arrest pane.'],
  ['bystander cpr', '“Bystander CPR” is already on the Arrest pane.'],
  ['other drug', '“Other drug” is already a button.'],
  ['marker', '“Marker” is what the Mark button records.'],
  ['x'.repeat(61), 'Keep the name to 60 characters. This one has 61.'],
])('the drug name %j is rejected with its reason', (label, expected) => {
  expect(parseDrug(label).error?.issues.map(({ message }) => message)).toEqual([expected]);
});

test('a name is saved with its whitespace collapsed', () => {
  expect(parseDrug('  Calcium \n gluconate 10% ').data?.label).toBe('Calcium gluconate 10%');
});

test('a name that only starts with an existing name is accepted', () => {
  expect(parseDrug('Fentanyl lozenge').success).toBe(true);
});

test('a duplicate heading is rejected', () => {
  const { error } = createHeadingFormSchema(DEFAULT_SETTINGS.headings).safeParse({
    title: 'time ofincident',
    atmistSection: null,
    isRequired: false,
  });
  expect(error?.issues[0].message).toBe('“Time of incident” is already a heading.');
});
