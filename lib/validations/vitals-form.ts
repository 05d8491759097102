import { z } from 'zod';

import { ACVPU_LEVELS } from '@/lib/domain/vitals/vitals';
import {
  findReadingError,
  hasObservation,
  parseVitalsInput,
  READING_FIELDS,
} from '@/lib/domain/vitals/vitals-readings';

export const EMPTY_VITALS_MESSAGE = 'Enter at least one reading to save.';

export const vitalsFormSchema = z
  .object({
    rr: z.string(),
    spo2: z.string(),
    scale2: z.boolean(),
    onOxygen: z.boolean().nullable(),
    sbp: z.string(),
    dbp: z.string(),
    pulse: z.string(),
    tempC: z.string(),
    acvpu: z.enum(ACVPU_LEVELS).nullable(),
  })
  .superRefine((input, context) => {
    for (const field of READING_FIELDS) {
      const message = findReadingError(field, input);
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  .refine(hasObservation, { path: [READING_FIELDS[0]], message: EMPTY_VITALS_MESSAGE })
  .transform(parseVitalsInput);
