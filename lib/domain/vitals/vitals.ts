import { z } from 'zod';

import { mapReadings, type ReadingField, READINGS, type ReadingValues } from './readings';

const ACVPU_LEVELS = ['A', 'C', 'V', 'P', 'U'] as const;

/** The vitals that are chosen from tiles and not typed. */
export const vitalsOptionsSchema = z.object({
  scale2: z.boolean(),
  onOxygen: z.boolean().nullable(),
  acvpu: z.enum(ACVPU_LEVELS).nullable(),
});

const readingSchemas = mapReadings((field) => READINGS[field].type.schema.nullable()) as {
  [Field in ReadingField]: z.ZodType<ReadingValues[Field]>;
};

export const vitalsSchema = vitalsOptionsSchema.extend(readingSchemas);

export type Acvpu = (typeof ACVPU_LEVELS)[number];
export type VitalsOptions = z.infer<typeof vitalsOptionsSchema>;
export type Vitals = z.infer<typeof vitalsSchema>;

export const EMPTY_VITALS: Vitals = {
  ...mapReadings(() => null),
  scale2: false,
  onOxygen: null,
  acvpu: null,
};
