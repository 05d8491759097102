import { z } from 'zod';

import { eventInputSchema, doseInputSchema } from '@/lib/domain/catalogue/event-input';

const MAX_DETAIL_LENGTH = 500;
export const MAX_DOSE_LENGTH = 10;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// A comma before exactly three digits could be a decimal comma or a thousands separator.
const AMBIGUOUS_COMMA_PATTERN = /^0*[1-9]\d{0,2},\d{3}$/;

function findDoseError(text: string): string | null {
  if (!DECIMAL_PATTERN.test(text)) return 'Enter the dose as a number only, such as 50 or 0.5.';
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) {
    const asDecimal = Number(text.replace(',', '.'));
    return `“${text}” could mean ${asDecimal} or ${text.replace(',', '')}. Type the one you mean.`;
  }
  if (text.length > MAX_DOSE_LENGTH)
    return `A dose can have at most ${MAX_DOSE_LENGTH} characters.`;
  return /[1-9]/.test(text)
    ? null
    : 'A dose must be more than 0. Leave it empty if it is not known.';
}

/** Adds the leading zero and drops trailing zeros, both of which cause tenfold misreadings. */
function normalizeDose(text: string): string {
  const [whole = '', fraction = ''] = text.split(/[.,]/);
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${Number(whole)}.${decimals}` : String(Number(whole));
}

export const doseSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return null;
    const message = findDoseError(text);
    if (!message) return normalizeDose(text);
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });

export const eventFormSchema = eventInputSchema.extend({
  doses: z.array(
    doseInputSchema
      .extend({ dose: doseSchema })
      .refine(({ dose, unit }) => !dose || unit, { path: ['dose'], message: 'Choose the unit.' }),
  ),
  detail: z
    .string()
    .trim()
    .max(
      MAX_DETAIL_LENGTH,
      `Keep this to ${MAX_DETAIL_LENGTH} characters. Longer text belongs in Notes.`,
    )
    .transform((text) => text || null),
});

export type EventFormOutput = z.output<typeof eventFormSchema>;
