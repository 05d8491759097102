import { EMPTY_VITALS, type Vitals } from '@/lib/domain/vitals/vitals';
import { formatNews2, formatVitals } from '@/lib/domain/vitals/vitals-format';

import { ADULT, NORMAL_VITALS } from '../support/job-builder';

test('the text of an incomplete set names the missing parameters and the scale', () => {
  expect(formatNews2({ ...NORMAL_VITALS, scale2: true, pulse: null, tempC: null }, ADULT)).toBe(
    'No NEWS2 · Missing: pulse, temperature · Scale 2',
  );
});

test('a respiratory rate and pulse of 0 are written as values', () => {
  expect(formatVitals({ ...NORMAL_VITALS, rr: 0, pulse: 0 })).toBe(
    'RR 0, SpO₂ 98% on air, BP 120/80, pulse 0, 37.0 °C, ACVPU A',
  );
});

test.each<[Partial<Vitals>, string]>([
  [{ gcs: { eyes: 1, verbal: 2, motor: 3 } }, 'GCS 6 (E1 V2 M3)'],
  [{ gcs: { eyes: 1, verbal: 'T', motor: 1 } }, 'GCS 2T (E1 VT M1)'],
  [{ etco2Kpa: 0, painScore: 0 }, 'EtCO₂ 0.0 kPa, pain 0/10'],
  [{ leftPupilMm: 3, rightPupilReaction: 'fixed' }, 'left pupil 3 mm, right pupil fixed'],
  [{ unrecordable: ['sbp'] }, 'BP unrecordable'],
  [{ unrecordable: ['sbp', 'dbp'] }, 'BP unrecordable'],
  [{ sbp: 80, unrecordable: ['dbp'] }, 'systolic 80, diastolic pressure unrecordable'],
  [{ onOxygen: true, unrecordable: ['spo2'] }, 'SpO₂ unrecordable on oxygen'],
])('%j is written as %s', (vitals, expected) => {
  expect(formatVitals({ ...EMPTY_VITALS, ...vitals })).toBe(expected);
});

test('an unrecordable parameter is named apart from a missing one', () => {
  expect(
    formatNews2({ ...NORMAL_VITALS, sbp: null, tempC: null, unrecordable: ['sbp'] }, ADULT),
  ).toBe('No NEWS2 · Unrecordable: systolic pressure · Missing: temperature · Scale 1');
});

test('an unrecordable reading that is not a parameter leaves the score', () => {
  expect(formatNews2({ ...NORMAL_VITALS, dbp: null, unrecordable: ['dbp'] }, ADULT)).toBe(
    'NEWS2: 0 · green (adult score) · Scale 1',
  );
});
