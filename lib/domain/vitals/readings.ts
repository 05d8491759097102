import type { z } from 'zod';

import { GCS_TYPE } from './gcs';
import { createDecimalType, createIntegerType, type ReadingType } from './reading-types';

interface Reading<Value> {
  type: ReadingType<Value>;
  /** The unabbreviated name, as it is written within a sentence. */
  name: string;
  /** Names its tile on the form. */
  label: string;
  /** Names its row in a table. */
  shortLabel: string;
  unit: string;
  /** Its text in a report, where `#` stands for the value. */
  phrase: string;
  /** Its spreadsheet column. */
  column: string;
  /** The smallest span of its trend's axis, so that a change of 1 is not drawn as a steep line. */
  trendMinSpan: number;
}

/**
 * Everything that is typed on the vitals keypad, in the order that Next follows. The schema, form,
 * text, table, trends and spreadsheet are all built from this. See docs/vitals.md to add a row.
 */
// prettier-ignore
const READING_TABLE = {
  rr: {
    type: createIntegerType(0, 80), name: 'respiratory rate', label: 'Resp rate', shortLabel: 'Resp',
    unit: '/min', phrase: 'RR #', column: 'respiratory_rate', trendMinSpan: 12,
  },
  spo2: {
    type: createIntegerType(50, 100), name: 'SpO₂', label: 'SpO₂', shortLabel: 'SpO₂',
    unit: '%', phrase: 'SpO₂ #%', column: 'spo2', trendMinSpan: 10,
  },
  pulse: {
    type: createIntegerType(0, 300), name: 'pulse', label: 'Pulse', shortLabel: 'Pulse',
    unit: '/min', phrase: 'pulse #', column: 'pulse', trendMinSpan: 40,
  },
  sbp: {
    type: createIntegerType(30, 300), name: 'systolic pressure', label: 'Systolic', shortLabel: 'Sys',
    unit: 'mmHg', phrase: 'systolic #', column: 'systolic', trendMinSpan: 40,
  },
  dbp: {
    type: createIntegerType(10, 250), name: 'diastolic pressure', label: 'Diastolic', shortLabel: 'Dia',
    unit: 'mmHg', phrase: 'diastolic #', column: 'diastolic', trendMinSpan: 40,
  },
  tempC: {
    type: createDecimalType(25, 45), name: 'temperature', label: 'Temperature', shortLabel: 'Temp',
    unit: '°C', phrase: '# °C', column: 'temperature_c', trendMinSpan: 2,
  },
  gcs: {
    type: GCS_TYPE, name: 'GCS', label: 'GCS', shortLabel: 'GCS',
    unit: '/15', phrase: 'GCS #', column: 'gcs_total', trendMinSpan: 6,
  },
  etco2Kpa: {
    type: createDecimalType(0, 20), name: 'EtCO₂', label: 'EtCO₂', shortLabel: 'EtCO₂',
    unit: 'kPa', phrase: 'EtCO₂ # kPa', column: 'etco2_kpa', trendMinSpan: 2,
  },
  glucoseMmolL: {
    type: createDecimalType(0.5, 50), name: 'glucose', label: 'Glucose', shortLabel: 'Glucose',
    unit: 'mmol/L', phrase: 'glucose # mmol/L', column: 'glucose_mmol_l', trendMinSpan: 4,
  },
  painScore: {
    type: createIntegerType(0, 10), name: 'pain', label: 'Pain', shortLabel: 'Pain',
    unit: '/10', phrase: 'pain #/10', column: 'pain_score', trendMinSpan: 5,
  },
  leftPupilMm: {
    type: createIntegerType(1, 9), name: 'left pupil', label: 'Left pupil', shortLabel: 'L pupil',
    unit: 'mm', phrase: 'left pupil # mm', column: 'pupil_left', trendMinSpan: 4,
  },
  rightPupilMm: {
    type: createIntegerType(1, 9), name: 'right pupil', label: 'Right pupil', shortLabel: 'R pupil',
    unit: 'mm', phrase: 'right pupil # mm', column: 'pupil_right', trendMinSpan: 4,
  },
} as const satisfies Record<string, Reading<unknown>>;

type ReadingTable = typeof READING_TABLE;
export type ReadingField = keyof ReadingTable;
type ReadingColumn = ReadingTable[ReadingField]['column'];
type ReadingValue<Field extends ReadingField> = z.infer<ReadingTable[Field]['type']['schema']>;

/** Null for a reading that has no value. */
export type ReadingValues = { [Field in ReadingField]: ReadingValue<Field> | null };

export const READINGS: {
  [Field in ReadingField]: Reading<ReadingValue<Field>> & { column: ReadingColumn };
} = READING_TABLE;

export const READING_FIELDS = Object.keys(READINGS) as ReadingField[];

export function mapReadings<T>(getValue: (field: ReadingField) => T): Record<ReadingField, T> {
  const entries = READING_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<ReadingField, T>;
}

/** Returns null if `values[field]` is null. */
export function formatReading<Field extends ReadingField>(
  field: Field,
  values: ReadingValues,
  format: 'formatValue' | 'formatInput' = 'formatValue',
): string | null {
  const value: ReadingValue<Field> | null = values[field];
  return value === null ? null : READINGS[field].type[format](value);
}

export function getReadingNumber<Field extends ReadingField>(
  field: Field,
  values: ReadingValues,
): number | null {
  const value: ReadingValue<Field> | null = values[field];
  return value === null ? null : READINGS[field].type.toNumber(value);
}

/** Returns the reading's name as it starts a sentence. */
export function getReadingTitle(field: ReadingField): string {
  const { name } = READINGS[field];
  return name.charAt(0).toUpperCase() + name.slice(1);
}
