import type { Vitals } from './vitals';

/** The numeric vitals, in the order that the keypad advances through them. */
export const READING_FIELDS = ['rr', 'spo2', 'pulse', 'sbp', 'dbp', 'tempC'] as const;
export type ReadingField = (typeof READING_FIELDS)[number];

/** The vitals as they are being typed: each reading is text, and empty if it was not taken. */
export type VitalsInput = Omit<Vitals, ReadingField> & Record<ReadingField, string>;

interface ReadingDefinition {
  label: string;
  /** The unabbreviated name, for messages and screen readers. */
  name: string;
  unit: string;
  min: number;
  max: number;
  decimalCount: 0 | 1;
}

// prettier-ignore
export const READINGS: Record<ReadingField, ReadingDefinition> = {
  rr: { label: 'Resp rate', name: 'Respiratory rate', unit: '/min', min: 0, max: 80, decimalCount: 0 },
  spo2: { label: 'SpO₂', name: 'SpO₂', unit: '%', min: 50, max: 100, decimalCount: 0 },
  pulse: { label: 'Pulse', name: 'Pulse', unit: '/min', min: 0, max: 300, decimalCount: 0 },
  sbp: { label: 'Systolic', name: 'Systolic pressure', unit: 'mmHg', min: 30, max: 300, decimalCount: 0 },
  dbp: { label: 'Diastolic', name: 'Diastolic pressure', unit: 'mmHg', min: 10, max: 250, decimalCount: 0 },
  tempC: { label: 'Temperature', name: 'Temperature', unit: '°C', min: 25, max: 45, decimalCount: 1 },
};

const INTEGER_PATTERN = /^\d+$/;
const ONE_DECIMAL_PATTERN = /^\d+([.,]\d?)?$/;

export function formatReading(field: ReadingField, value: number | null): string {
  return value?.toFixed(READINGS[field].decimalCount) ?? '';
}

/** Returns null if `text` is empty, malformed or outside the range of `field`. */
function parseReading(field: ReadingField, text: string): number | null {
  const { min, max, decimalCount } = READINGS[field];
  const pattern = decimalCount === 0 ? INTEGER_PATTERN : ONE_DECIMAL_PATTERN;
  if (!pattern.test(text)) return null;
  const value = Number(text.replace(',', '.'));
  return value >= min && value <= max ? value : null;
}

/** Returns the user-facing reason that `input[field]` is rejected, or null. */
export function findReadingError(field: ReadingField, input: VitalsInput): string | null {
  const text = input[field];
  if (text === '') return null;
  const value = parseReading(field, text);
  if (value === null) {
    const { name, min, max } = READINGS[field];
    return `${name} must be ${formatReading(field, min)}–${formatReading(field, max)}, not ${text}.`;
  }
  const sbp = parseReading('sbp', input.sbp);
  return field === 'dbp' && sbp !== null && value >= sbp
    ? `Diastolic pressure must be below the systolic, ${sbp}.`
    : null;
}

/** `scale2` does not count, because it is a setting and not an observation. */
export function hasObservation(input: VitalsInput): boolean {
  return (
    READING_FIELDS.some((field) => input[field] !== '') ||
    input.onOxygen !== null ||
    input.acvpu !== null
  );
}

/** A reading that cannot be parsed becomes null. */
export function parseVitalsInput(input: VitalsInput): Vitals {
  return {
    rr: parseReading('rr', input.rr),
    spo2: parseReading('spo2', input.spo2),
    scale2: input.scale2,
    onOxygen: input.onOxygen,
    sbp: parseReading('sbp', input.sbp),
    dbp: parseReading('dbp', input.dbp),
    pulse: parseReading('pulse', input.pulse),
    tempC: parseReading('tempC', input.tempC),
    acvpu: input.acvpu,
  };
}

export function createVitalsInput(vitals: Partial<Vitals>): VitalsInput {
  return {
    rr: formatReading('rr', vitals.rr ?? null),
    spo2: formatReading('spo2', vitals.spo2 ?? null),
    scale2: vitals.scale2 ?? false,
    onOxygen: vitals.onOxygen ?? null,
    sbp: formatReading('sbp', vitals.sbp ?? null),
    dbp: formatReading('dbp', vitals.dbp ?? null),
    pulse: formatReading('pulse', vitals.pulse ?? null),
    tempC: formatReading('tempC', vitals.tempC ?? null),
    acvpu: vitals.acvpu ?? null,
  };
}
