import type { Vitals } from '@/lib/domain/vitals/vitals';
import { createVitalsInput, type VitalsInput } from '@/lib/domain/vitals/vitals-input';
import { vitalsFormSchema } from '@/lib/validations/vitals-form';

import { NORMAL_VITALS } from '../support/job-builder';

function parseForm(input: Partial<VitalsInput>) {
  return vitalsFormSchema.safeParse({ ...createVitalsInput({}), ...input });
}

function getMessages(input: Partial<VitalsInput>) {
  return parseForm(input).error?.issues.map(({ message }) => message) ?? [];
}

describe.each([
  { field: 'rr', min: '0', max: '80', outside: ['-1', '81'] },
  { field: 'spo2', min: '50', max: '100', outside: ['49', '101'] },
  { field: 'sbp', min: '30', max: '300', outside: ['29', '301'] },
  { field: 'dbp', min: '10', max: '250', outside: ['9', '251'] },
  { field: 'pulse', min: '0', max: '300', outside: ['-1', '301'] },
  { field: 'tempC', min: '25.0', max: '45.0', outside: ['24.9', '45.1'] },
  { field: 'etco2Kpa', min: '0', max: '20.0', outside: ['-0.1', '20.1'] },
  { field: 'glucoseMmolL', min: '0.5', max: '50.0', outside: ['0.4', '50.1'] },
  { field: 'painScore', min: '0', max: '10', outside: ['-1', '11'] },
  { field: 'leftPupilMm', min: '1', max: '9', outside: ['0', '10'] },
  { field: 'rightPupilMm', min: '1', max: '9', outside: ['0', '10'] },
])('$field', ({ field, min, max, outside }) => {
  test.each([min, max])('accepts %s', (text) => {
    expect(parseForm({ [field]: text }).data).toMatchObject({ [field]: Number(text) });
  });

  test.each(outside)('rejects %s and names the range', (text) => {
    expect(getMessages({ [field]: text })).toEqual([expect.stringContaining(`${min}–${max}`)]);
  });
});

test.each([
  ['38,5', 38.5],
  ['38', 38],
  ['38.', 38],
])('a temperature of "%s" is %d', (tempC, expected) => {
  expect(parseForm({ tempC }).data?.tempC).toBe(expected);
});

test.each([{ tempC: '38.55' }, { tempC: '385' }, { pulse: '72.5' }, { pulse: '1e2' }])(
  '%o is rejected',
  (input) => {
    expect(parseForm(input).success).toBe(false);
  },
);

test('diastolic pressure equal to systolic is rejected', () => {
  expect(getMessages({ sbp: '90', dbp: '90' })).toEqual([
    'Diastolic pressure must be below the systolic, 90.',
  ]);
});

test('diastolic pressure 1 below systolic is accepted', () => {
  expect(parseForm({ sbp: '90', dbp: '89' }).success).toBe(true);
});

test.each([{}, { scale2: true }])('%o is empty, and is rejected', (input) => {
  expect(getMessages(input)).toEqual(['Enter at least one reading to save.']);
});

test.each([
  { onOxygen: false },
  { acvpu: 'U' as const },
  { sbp: 'unrecordable' },
  { leftPupilReaction: 'fixed' as const },
])('%o alone is accepted', (input) => {
  expect(parseForm(input).success).toBe(true);
});

test('saved vitals round-trip through the form', () => {
  const vitals: Vitals = {
    ...NORMAL_VITALS,
    gcs: { eyes: 1, verbal: 'T', motor: 4 },
    spo2: null,
    unrecordable: ['spo2'],
  };
  expect(parseForm(createVitalsInput(vitals)).data).toEqual(vitals);
});

test.each([
  ['111', { eyes: 1, verbal: 1, motor: 1 }],
  ['456', { eyes: 4, verbal: 5, motor: 6 }],
  ['1T1', { eyes: 1, verbal: 'T', motor: 1 }],
])('a GCS typed as %s is %j', (gcs, expected) => {
  expect(parseForm({ gcs }).data?.gcs).toEqual(expected);
});

test.each(['15', '011', '511', '101', '161', '110', '117', 'T11', '11T'])(
  'a GCS typed as %s is rejected with its ranges',
  (gcs) => {
    expect(getMessages({ gcs })).toEqual([
      `GCS must be eyes 1–4, verbal 1–5 or T, then motor 1–6, not ${gcs}.`,
    ]);
  },
);

test('a glucose of ".5" is 0.5', () => {
  expect(parseForm({ glucoseMmolL: '.5' }).data?.glucoseMmolL).toBe(0.5);
});
