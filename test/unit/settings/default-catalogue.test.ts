import { getArrestDrugs } from '@/lib/domain/arrest/arrest-controls';
import { type Drug, getDefaultUnit } from '@/lib/domain/catalogue/catalogue';
import { getShownItems } from '@/lib/domain/catalogue/catalogue-groups';
import { getCatalogueItems, getShownDrugs } from '@/lib/domain/catalogue/catalogue-updates';
import { DRUG_ROUTES } from '@/lib/domain/catalogue/event-details';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';

const { drugs, interventions, inductionDrugCodes } = DEFAULT_SETTINGS;

function listLabels(items: { label: string }[]) {
  return items
    .map(({ label }) => label)
    .sort()
    .join(', ');
}

function listDrugs(isIncluded: (drug: Drug) => boolean) {
  return listLabels(drugs.filter(isIncluded));
}

test.each([
  [
    'Common',
    'Adrenaline bolus, Adrenaline infusion, Fentanyl, Ketamine, Metaraminol, Midazolam, Morphine, Ondansetron, Paracetamol, Rocuronium, TXA',
  ],
  [
    'Pain',
    'Entonox, Fentanyl, Ibuprofen, Ketamine, Methoxyflurane, Morphine, Naloxone, Ondansetron, Paracetamol',
  ],
  [
    'PHEA',
    'Adrenaline bolus, Adrenaline infusion, Metaraminol, Midazolam, Noradrenaline infusion, Propofol, Rocuronium',
  ],
  [
    'Cardiac',
    'Adrenaline (arrest), Amiodarone, Aspirin, Atropine, GTN, Lidocaine, Magnesium sulphate, Sodium bicarbonate 8.4%',
  ],
  ['Trauma', 'Calcium chloride 10%, Co-amoxiclav, Hypertonic saline, Sodium chloride 0.9%, TXA'],
  [
    'Medical',
    'Adrenaline IM, Benzylpenicillin, Chlorphenamine, Diazepam, Glucagon, Glucose 10%, Hydrocortisone, Ipratropium, Oxygen, Salbutamol',
  ],
] as const)('the drugs in %s', (group, expected) => {
  expect(listLabels(getShownItems(drugs, group))).toBe(expected);
});

test.each([
  ['micrograms', 'Adrenaline IM, Adrenaline bolus, Atropine, Fentanyl, GTN, Ipratropium, Naloxone'],
  [
    'mg',
    'Adrenaline (arrest), Amiodarone, Aspirin, Chlorphenamine, Diazepam, Glucagon, Hydrocortisone, Ibuprofen, Ketamine, Lidocaine, Metaraminol, Midazolam, Morphine, Ondansetron, Propofol, Rocuronium, Salbutamol',
  ],
  ['g or mg', 'Benzylpenicillin, Co-amoxiclav, Magnesium sulphate, Paracetamol, TXA'],
  [
    'mL',
    'Calcium chloride 10%, Glucose 10%, Hypertonic saline, Methoxyflurane, Sodium bicarbonate 8.4%, Sodium chloride 0.9%',
  ],
  ['mL/h', 'Adrenaline infusion, Noradrenaline infusion'],
  ['L/min', 'Oxygen'],
  ['no dose', 'Entonox'],
])('the drugs with the unit "%s"', (unit, expected) => {
  expect(listDrugs((drug) => drug.unit === unit)).toBe(expected);
});

test('a drug that is given in both g and mg has no default unit', () => {
  expect(getDefaultUnit(drugs.find(({ code }) => code === 'paracetamol'))).toBeNull();
});

test.each([
  ['yellow', 'Ketamine, Propofol'],
  ['blue', 'Fentanyl, Morphine'],
  ['red', 'Rocuronium'],
  ['orange', 'Diazepam, Midazolam'],
  [
    'violet',
    'Adrenaline (arrest), Adrenaline IM, Adrenaline bolus, Adrenaline infusion, Metaraminol, Noradrenaline infusion',
  ],
  ['green', 'Atropine, Ipratropium'],
  ['salmon', 'Ondansetron'],
  ['grey', 'Lidocaine'],
])('the drugs with a %s syringe label', (color, expected) => {
  expect(listDrugs((drug) => drug.color === color)).toBe(expected);
});

test('the arrest drugs', () => {
  expect(listLabels(getArrestDrugs(drugs))).toBe(
    'Adrenaline (arrest), Amiodarone, Calcium chloride 10%, Lidocaine, Magnesium sulphate, Sodium bicarbonate 8.4%',
  );
});

test('the induction drugs', () => {
  expect(listLabels(getShownDrugs(drugs, inductionDrugCodes))).toBe(
    'Fentanyl, Ketamine, Rocuronium',
  );
});

test('the routes', () => {
  expect(DRUG_ROUTES.join(' ')).toBe('IV IO IM IN oral sublingual nebulised inhaled rectal other');
});

test.each([
  [
    'Airway and PHEA',
    'airway adjunct, supraglottic airway, pre-oxygenation, phea checklist, phea induction, intubation attempt, tube confirmed, front-of-neck access',
  ],
  [
    'Breathing',
    'ventilator, needle decompression, thoracostomy left, thoracostomy right, chest drain',
  ],
  [
    'Circulation',
    'iv access, io access, arterial line, central line, tourniquet on, tourniquet off, wound packing, pacing, cardioversion, thoracotomy',
  ],
  ['Blood products', 'red cells, plasma, whole blood'],
  ['Fractures', 'pelvic binder, fracture reduction, splint, nerve block'],
  ['Other', 'ultrasound, 12-lead ecg, sedation, extrication, pre-alert'],
] as const)('the interventions in %s', (group, expected) => {
  const labels = getShownItems(interventions, group).map(({ label }) => label.toLowerCase());
  expect(labels.join(', ')).toBe(expected);
});

test('no two items share a code', () => {
  const codes = getCatalogueItems(DEFAULT_SETTINGS).map(({ code }) => code);
  expect(new Set(codes).size).toBe(codes.length);
});

test('the other settings', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    theme: 'system',
    keepAwake: true,
    alertMinutes: 10,
    confirmations: true,
    requiredTimings: ['activation'],
  });
});

test('the headings and their ATMIST sections', () => {
  expect(
    DEFAULT_SETTINGS.headings.map(({ title, atmistSection }) => [title, atmistSection]),
  ).toEqual([
    ['Age, sex and weight', 'A'],
    ['Time of incident', 'T'],
    ['Mechanism or complaint', 'M'],
    ['Injuries and findings', 'I'],
    ['History and allergies', 'I'],
    ['Signs', 'S'],
    ['Treatment and needs on arrival', 'T2'],
    ['Debrief', null],
  ]);
});
