import { z } from 'zod';

const MAX_CALL_SIGN_LENGTH = 24;
const MAX_REFERENCE_LENGTH = 40;

/** Spacing is normalised, so that one call sign typed on two phones is the same text. */
function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.normalize().replace(/\s+/g, ' ').trim())
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`)
    .transform((text) => text || null);
}

export const callSignFormSchema = z.object({
  callSign: createOptionalTextSchema(MAX_CALL_SIGN_LENGTH),
});

export const jobDetailsFormSchema = callSignFormSchema.extend({
  reference: createOptionalTextSchema(MAX_REFERENCE_LENGTH),
  isSimulation: z.boolean(),
});
