import { z } from 'zod';

import {
  formatReading,
  getReadingTitle,
  mapReadings,
  READING_FIELDS,
  type ReadingField,
  READINGS,
  type ReadingValues,
} from './readings';
import { EMPTY_VITALS, type Vitals, type VitalsOptions, vitalsOptionsSchema } from './vitals';

/** The text of a reading that is marked Unrecordable. */
export const UNRECORDABLE_TEXT = 'unrecordable';

/**
 * The vitals as they are being typed: each reading is text, and empty if it was not taken. The
 * fallback lets a stored draft outlive the addition of a reading.
 */
export const vitalsInputSchema = vitalsOptionsSchema.extend(
  mapReadings(() => z.string().catch('')),
);
export type VitalsInput = z.infer<typeof vitalsInputSchema>;

/** Returns the user-facing reason that `input[field]` is rejected, or null. */
export function findReadingError(field: ReadingField, input: VitalsInput): string | null {
  const text = input[field];
  if (text === '' || text === UNRECORDABLE_TEXT) return null;
  const { type } = READINGS[field];
  if (type.parse(text) === null)
    return `${getReadingTitle(field)} must be ${type.range}, not ${text}.`;
  const sbp = field === 'dbp' ? READINGS.sbp.type.parse(input.sbp) : null;
  return sbp !== null && Number(text) >= sbp
    ? `Diastolic pressure must be below the systolic, ${sbp}.`
    : null;
}

/** `scale2` does not count, because it is a setting and not an observation. */
export function hasObservation(input: VitalsInput): boolean {
  const { scale2, ...observedOptions } = getOptions(input);
  return (
    READING_FIELDS.some((field) => input[field] !== '') ||
    Object.values(observedOptions).some((option) => option !== null)
  );
}

function getOptions(options: VitalsOptions): VitalsOptions {
  const { scale2, onOxygen, acvpu, leftPupilReaction, rightPupilReaction } = options;
  return { scale2, onOxygen, acvpu, leftPupilReaction, rightPupilReaction };
}

/** A reading that cannot be parsed becomes null. */
export function parseVitalsInput(input: VitalsInput): Vitals {
  const values = mapReadings((field) => READINGS[field].type.parse(input[field])) as ReadingValues;
  const unrecordable = READING_FIELDS.filter((field) => input[field] === UNRECORDABLE_TEXT);
  return { ...values, ...getOptions(input), unrecordable };
}

export function createVitalsInput(values: Partial<Vitals>): VitalsInput {
  const vitals = { ...EMPTY_VITALS, ...values };
  return {
    ...mapReadings((field) =>
      vitals.unrecordable.includes(field)
        ? UNRECORDABLE_TEXT
        : (formatReading(field, vitals, 'formatInput') ?? ''),
    ),
    ...getOptions(vitals),
  };
}
