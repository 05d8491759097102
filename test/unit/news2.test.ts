import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { formatNews2 } from '@/lib/domain/vitals/vitals-format';

import { ADULT, NORMAL_VITALS } from '../support/job-builder';

const ACCEPTANCE_VITALS = {
  ...NORMAL_VITALS,
  rr: 22,
  spo2: 95,
  sbp: 105,
  dbp: 68,
  pulse: 115,
  tempC: 38.5,
};

// Each pair is [value, expectedPoints], for both ends of every interval.
// prettier-ignore
const THRESHOLDS = [
  { name: 'respiratory rate', parameter: 'rr', context: {},
    pairs: [[0, 3], [8, 3], [9, 1], [11, 1], [12, 0], [20, 0], [21, 2], [24, 2], [25, 3], [80, 3]] },
  { name: 'SpO₂ Scale 1 on air', parameter: 'spo2', context: {},
    pairs: [[50, 3], [91, 3], [92, 2], [93, 2], [94, 1], [95, 1], [96, 0], [100, 0]] },
  { name: 'SpO₂ Scale 1 on oxygen', parameter: 'spo2', context: { onOxygen: true },
    pairs: [[50, 3], [91, 3], [92, 2], [93, 2], [94, 1], [95, 1], [96, 0], [100, 0]] },
  { name: 'SpO₂ Scale 2 on air', parameter: 'spo2', context: { scale2: true },
    pairs: [[50, 3], [83, 3], [84, 2], [85, 2], [86, 1], [87, 1], [88, 0], [92, 0], [93, 0], [95, 0], [97, 0], [100, 0]] },
  { name: 'SpO₂ Scale 2 on oxygen', parameter: 'spo2', context: { scale2: true, onOxygen: true },
    pairs: [[50, 3], [83, 3], [84, 2], [85, 2], [86, 1], [87, 1], [88, 0], [92, 0], [93, 1], [94, 1], [95, 2], [96, 2], [97, 3], [100, 3]] },
  { name: 'systolic pressure', parameter: 'sbp', context: {},
    pairs: [[30, 3], [90, 3], [91, 2], [100, 2], [101, 1], [110, 1], [111, 0], [219, 0], [220, 3], [300, 3]] },
  { name: 'pulse', parameter: 'pulse', context: {},
    pairs: [[0, 3], [40, 3], [41, 1], [50, 1], [51, 0], [90, 0], [91, 1], [110, 1], [111, 2], [130, 2], [131, 3], [300, 3]] },
  { name: 'temperature', parameter: 'tempC', context: {},
    pairs: [[25, 3], [35, 3], [35.1, 1], [36, 1], [36.1, 0], [38, 0], [38.1, 1], [39, 1], [39.1, 2], [45, 2]] },
  { name: 'onOxygen', parameter: 'onOxygen', context: {}, pairs: [[false, 0], [true, 2]] },
  { name: 'consciousness', parameter: 'acvpu', context: {},
    pairs: [['A', 0], ['C', 3], ['V', 3], ['P', 3], ['U', 3]] },
] as const;

describe.each(THRESHOLDS)('$name', ({ parameter, context, pairs }) => {
  test.each([...pairs])('%s scores %i', (value, expectedPoints) => {
    const { points } = calculateNews2({ ...NORMAL_VITALS, ...context, [parameter]: value }, ADULT);
    expect(points[parameter]).toBe(expectedPoints);
  });
});

test.each([
  { score: 0, band: 'green', vitals: {} },
  { score: 4, band: 'green', vitals: { rr: 22, pulse: 115 } },
  { score: 3, band: 'amber', vitals: { rr: 25 } },
  { score: 4, band: 'amber', vitals: { rr: 25, pulse: 95 } },
  { score: 5, band: 'orange', vitals: { rr: 22, pulse: 115, sbp: 105 } },
  { score: 5, band: 'orange', vitals: { rr: 25, pulse: 115 } },
  { score: 6, band: 'orange', vitals: { rr: 25, pulse: 135 } },
  { score: 7, band: 'red', vitals: { rr: 25, pulse: 135, sbp: 105 } },
  { score: 7, band: 'red', vitals: ACCEPTANCE_VITALS },
])('a score of $score from $vitals is $band', ({ score, band, vitals }) => {
  expect(calculateNews2({ ...NORMAL_VITALS, ...vitals }, ADULT)).toMatchObject({ score, band });
});

test('a parameter at 3 is flagged in the red band too', () => {
  expect(formatNews2({ ...ACCEPTANCE_VITALS, acvpu: 'V' }, ADULT)).toBe(
    'NEWS2: 10 · red (adult score) · Scale 1 · 3 points for consciousness',
  );
});

test.each(['rr', 'spo2', 'onOxygen', 'sbp', 'pulse', 'acvpu', 'tempC'])(
  'a set without %s is incomplete, with that parameter missing',
  (parameter) => {
    const { missing, score, band } = calculateNews2({ ...NORMAL_VITALS, [parameter]: null }, ADULT);
    expect({ missing, score, band }).toEqual({ missing: [parameter] });
  },
);

test('diastolic pressure is not required for a score', () => {
  expect(calculateNews2({ ...NORMAL_VITALS, dbp: null }, ADULT).score).toBe(0);
});

test('Scale 2 SpO₂ above 92% has no points while onOxygen is unknown', () => {
  expect(
    calculateNews2({ ...NORMAL_VITALS, onOxygen: null, spo2: 97, scale2: true }, ADULT).points.spo2,
  ).toBeNull();
});
