import { formatShortResult, getTableRows } from '@/components/features/vitals/vitals-table';
import type { EntryContent } from '@/lib/domain/job/entry';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { EMPTY_VITALS, type Vitals } from '@/lib/domain/vitals/vitals';

import { ADULT, buildJob, buildVitals, NORMAL_VITALS } from '../support/job-builder';

function getCells(contents: EntryContent[]) {
  const { vitals, timeStyle } = getJobIndex(buildJob(contents));
  return getTableRows(vitals, timeStyle).map(({ label, getCell }) => [
    label,
    ...vitals.map(getCell),
  ]);
}

test('a row is present only if some set has a value for it', () => {
  expect(
    getCells([
      buildVitals('10:00', { ...EMPTY_VITALS, pulse: 132, unrecordable: ['spo2'] }),
      buildVitals('10:10', { ...EMPTY_VITALS, spo2: 97, onOxygen: true, etco2Kpa: 4 }),
    ]),
  ).toEqual([
    ['Pulse', '132', ''],
    ['SpO₂', 'Unrec.', '97 O₂'],
    ['EtCO₂', '', '4.0'],
  ]);
});

test('a job that crosses midnight has a row of dates', () => {
  const [firstRow] = getCells([buildVitals('23:55'), buildVitals('2027-01-11T00:05')]);
  expect(firstRow).toEqual(['Date', '10 Jan', '11 Jan']);
});

test.each<[Partial<Vitals>, string]>([
  [{ rr: 25 }, '3 amber'],
  [{ spo2: null, tempC: null }, 'Missing:\nSpO₂, temp'],
  [{ rr: null, spo2: null, tempC: null }, 'Missing:\n3 of 7'],
  [{ sbp: null, unrecordable: ['sbp'] }, 'Unrec.:\nBP'],
  [{ sbp: null, tempC: null, unrecordable: ['sbp'] }, 'Missing:\ntemp'],
])('the score cell of %j is %j', (vitals, expected) => {
  expect(formatShortResult(calculateNews2({ ...NORMAL_VITALS, ...vitals }, ADULT))).toBe(expected);
});
