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

test.each([{ onOxygen: false }, { acvpu: 'U' as const }])('%o alone is accepted', (input) => {
  expect(parseForm(input).success).toBe(true);
});

test('saved vitals round-trip through the form', () => {
  expect(parseForm(createVitalsInput(NORMAL_VITALS)).data).toEqual(NORMAL_VITALS);
});
