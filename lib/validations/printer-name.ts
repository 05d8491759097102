import { z } from 'zod';

const MAX_NAME_LENGTH = 40;

export interface PrinterNameForm {
  name: string;
}

export function createPrinterNameSchema(
  otherNames: string[],
): z.ZodType<PrinterNameForm, PrinterNameForm> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name.')
      .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`)
      .refine(
        (name) => !otherNames.some((other) => other.toLowerCase() === name.toLowerCase()),
        'Another printer has this name.',
      ),
  });
}
