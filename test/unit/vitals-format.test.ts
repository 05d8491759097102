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
