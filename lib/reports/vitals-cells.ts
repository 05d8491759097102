import { joinParts } from '@/lib/domain/text/text-format';
import { calculateNews2, type News2Patient } from '@/lib/domain/vitals/news2';
import { getReadingNumber, READING_FIELDS, READINGS } from '@/lib/domain/vitals/readings';
import { PUPIL_REACTION_FIELDS, type PupilField, type Vitals } from '@/lib/domain/vitals/vitals';
import {
  formatParameterNames,
  formatSpo2Scale,
  NEWS2_NOT_APPLICABLE,
} from '@/lib/domain/vitals/vitals-format';

import type { CsvRow } from './csv';
import { formatYesNo } from './csv-cells';

export const READING_COLUMNS = READING_FIELDS.map((field) => READINGS[field].column);

/** Returns, for example, `3 mm reactive`. */
function formatPupil(field: PupilField, vitals: Vitals): string {
  const size = vitals[field];
  return joinParts([size !== null && `${size} mm`, vitals[PUPIL_REACTION_FIELDS[field]]], ' ');
}

export function buildVitalsCells(vitals: Vitals, patient: News2Patient): CsvRow<string> {
  const news2 = calculateNews2(vitals, patient);
  return {
    ...Object.fromEntries(
      READING_FIELDS.map((field) => [READINGS[field].column, getReadingNumber(field, vitals)]),
    ),
    on_oxygen: vitals.onOxygen === null ? null : formatYesNo(vitals.onOxygen),
    acvpu: vitals.acvpu,
    news2_score: news2.score,
    news2_band: news2.band,
    news2_scale: formatSpo2Scale(vitals),
    news2_missing: news2.isApplicable ? formatParameterNames(news2.missing) : NEWS2_NOT_APPLICABLE,
    gcs_eyes: vitals.gcs?.eyes,
    gcs_verbal: vitals.gcs?.verbal,
    gcs_motor: vitals.gcs?.motor,
    pupil_left: formatPupil('leftPupilMm', vitals),
    pupil_right: formatPupil('rightPupilMm', vitals),
    unrecordable: vitals.unrecordable.map((field) => READINGS[field].name).join(', '),
  };
}
