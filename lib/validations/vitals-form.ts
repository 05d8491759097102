import { READING_FIELDS } from '@/lib/domain/vitals/readings';
import {
  findReadingError,
  hasObservation,
  parseVitalsInput,
  vitalsInputSchema,
} from '@/lib/domain/vitals/vitals-input';

export const EMPTY_VITALS_MESSAGE = 'Enter at least one reading to save.';

export const vitalsFormSchema = vitalsInputSchema
  .superRefine((input, context) => {
    for (const field of READING_FIELDS) {
      const message = findReadingError(field, input);
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  .refine(hasObservation, { path: ['rr'], message: EMPTY_VITALS_MESSAGE })
  .transform(parseVitalsInput);
