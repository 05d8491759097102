import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { getReadingNumber, READING_FIELDS, READINGS } from '@/lib/domain/vitals/readings';
import type { Vitals } from '@/lib/domain/vitals/vitals';
import { formatParameterNames, formatSpo2Scale } from '@/lib/domain/vitals/vitals-format';

import type { CsvRow } from './csv';
import { formatYesNo } from './csv-cells';

export const READING_COLUMNS = READING_FIELDS.map((field) => READINGS[field].column);

export function buildVitalsCells(vitals: Vitals): CsvRow<string> {
  const news2 = calculateNews2(vitals);
  return {
    ...Object.fromEntries(
      READING_FIELDS.map((field) => [READINGS[field].column, getReadingNumber(field, vitals)]),
    ),
    on_oxygen: vitals.onOxygen === null ? null : formatYesNo(vitals.onOxygen),
    acvpu: vitals.acvpu,
    news2_score: news2.score,
    news2_band: news2.band,
    news2_scale: formatSpo2Scale(vitals),
    news2_missing: formatParameterNames(news2.missing),
  };
}
