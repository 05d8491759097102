import { z } from 'zod';

import {
  mapReadings,
  READING_FIELDS,
  type ReadingField,
  READINGS,
  type ReadingValues,
} from './readings';

const ACVPU_LEVELS = ['A', 'C', 'V', 'P', 'U'] as const;
const PUPIL_REACTIONS = ['reactive', 'fixed'] as const;

/** The vitals that are chosen from tiles and not typed. */
export const vitalsOptionsSchema = z.object({
  scale2: z.boolean(),
  onOxygen: z.boolean().nullable(),
  acvpu: z.enum(ACVPU_LEVELS).nullable(),
  leftPupilReaction: z.enum(PUPIL_REACTIONS).nullable(),
  rightPupilReaction: z.enum(PUPIL_REACTIONS).nullable(),
});

const readingSchemas = mapReadings((field) => READINGS[field].type.schema.nullable()) as {
  [Field in ReadingField]: z.ZodType<ReadingValues[Field]>;
};

export const vitalsSchema = vitalsOptionsSchema.extend({
  ...readingSchemas,
  /** The readings that were attempted and gave no value, which differs from not taken. */
  unrecordable: z.array(z.enum(READING_FIELDS)),
});

export type Acvpu = (typeof ACVPU_LEVELS)[number];
export type VitalsOptions = z.infer<typeof vitalsOptionsSchema>;
export type Vitals = z.infer<typeof vitalsSchema>;

export const EMPTY_VITALS: Vitals = {
  ...mapReadings(() => null),
  scale2: false,
  onOxygen: null,
  acvpu: null,
  leftPupilReaction: null,
  rightPupilReaction: null,
  unrecordable: [],
};

/** The option that goes with each pupil's size. */
export const PUPIL_REACTION_FIELDS = {
  leftPupilMm: 'leftPupilReaction',
  rightPupilMm: 'rightPupilReaction',
} as const;

export type PupilField = keyof typeof PUPIL_REACTION_FIELDS;

export function isPupilField(field: string): field is PupilField {
  return field in PUPIL_REACTION_FIELDS;
}
