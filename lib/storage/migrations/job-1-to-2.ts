import { z } from 'zod';

// A migration reads only the fields that it changes. The current schema validates the result.
const jobSchema = z.looseObject({});

export function migrateJob1To2(data: unknown): unknown {
  return { ...jobSchema.parse(data), callSign: null, reference: null, clockChanges: [] };
}
