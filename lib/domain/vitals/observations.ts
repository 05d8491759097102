import { joinParts } from '../text/text-format';
import { formatGcsComponents, GCS_TYPE } from './gcs';
import { formatReading, READING_FIELDS, type ReadingField, READINGS } from './readings';
import { PUPIL_REACTION_FIELDS, type PupilField, type Vitals } from './vitals';

type SingleReadingField = Exclude<ReadingField, 'sbp' | 'dbp'>;

/** One thing that a clinician reads out: a reading, both pressures together, or an option. */
export type ObservationKey = SingleReadingField | 'bloodPressure' | 'oxygen' | 'acvpu';

export interface ObservationText {
  /** For a table, beside the observation's label: `105/68`. */
  cell: string;
  /** For a sentence: `BP 105/68`. */
  phrase: string;
}

const UNRECORDABLE_CELL = 'Unrec.';
const LEADING_KEYS = ['rr', 'spo2', 'oxygen', 'bloodPressure', 'pulse', 'tempC', 'acvpu'] as const;

/** In the order of a report's text. */
export const OBSERVATION_KEYS: ObservationKey[] = [
  ...new Set([
    ...LEADING_KEYS,
    ...READING_FIELDS.filter((field) => field !== 'sbp' && field !== 'dbp'),
  ]),
];

export function getObservationLabel(key: ObservationKey): string {
  if (key === 'bloodPressure') return 'BP';
  if (key === 'oxygen') return 'Air/O₂';
  return key === 'acvpu' ? 'ACVPU' : READINGS[key].shortLabel;
}

export function getObservationFields(key: ObservationKey): ReadingField[] {
  if (key === 'bloodPressure') return ['sbp', 'dbp'];
  return key === 'oxygen' || key === 'acvpu' ? [] : [key];
}

function describeReading(field: ReadingField, vitals: Vitals): ObservationText | null {
  if (vitals.unrecordable.includes(field))
    return { cell: UNRECORDABLE_CELL, phrase: `${READINGS[field].name} unrecordable` };
  const cell = formatReading(field, vitals);
  return cell === null ? null : { cell, phrase: READINGS[field].phrase.replace('#', cell) };
}

function describeBloodPressure(vitals: Vitals): ObservationText | null {
  const { sbp, dbp } = vitals;
  if (sbp !== null && dbp !== null) return { cell: `${sbp}/${dbp}`, phrase: `BP ${sbp}/${dbp}` };
  if (dbp === null && vitals.unrecordable.includes('sbp'))
    return { cell: UNRECORDABLE_CELL, phrase: 'BP unrecordable' };
  const systolic = describeReading('sbp', vitals);
  const diastolic = describeReading('dbp', vitals);
  if (!diastolic) return systolic;
  return {
    cell: `${systolic?.cell ?? '–'}/${diastolic.cell}`,
    phrase: joinParts([systolic?.phrase, diastolic.phrase], ', '),
  };
}

function describeGcs(vitals: Vitals): ObservationText | null {
  const text = describeReading('gcs', vitals);
  if (!text || !vitals.gcs) return text;
  const components = formatGcsComponents(GCS_TYPE.formatInput(vitals.gcs));
  return { ...text, phrase: `${text.phrase} (${components})` };
}

function describePupil(field: PupilField, vitals: Vitals): ObservationText | null {
  const size = describeReading(field, vitals);
  const reaction = vitals[PUPIL_REACTION_FIELDS[field]];
  if (!reaction) return size;
  return {
    cell: joinParts([formatReading(field, vitals), reaction], ' '),
    phrase: `${size?.phrase ?? READINGS[field].name} ${reaction}`,
  };
}

/** Returns null if the observation was not taken. */
export function describeObservation(key: ObservationKey, vitals: Vitals): ObservationText | null {
  switch (key) {
    case 'bloodPressure':
      return describeBloodPressure(vitals);
    case 'oxygen':
      if (vitals.onOxygen === null) return null;
      return vitals.onOxygen
        ? { cell: 'Oxygen', phrase: 'on oxygen' }
        : { cell: 'Air', phrase: 'on air' };
    case 'acvpu':
      return vitals.acvpu && { cell: vitals.acvpu, phrase: `ACVPU ${vitals.acvpu}` };
    case 'gcs':
      return describeGcs(vitals);
    case 'leftPupilMm':
    case 'rightPupilMm':
      return describePupil(key, vitals);
    default:
      return describeReading(key, vitals);
  }
}
