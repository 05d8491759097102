import { z } from 'zod';

import { createNameSchema } from './settings-forms';

export interface PrinterNameForm {
  name: string;
}

export function createPrinterNameSchema(
  otherNames: string[],
): z.ZodType<PrinterNameForm, PrinterNameForm> {
  const reservedNames = otherNames.map((name) => ({
    name,
    message: 'Another printer has this name.',
  }));
  return z.object({ name: createNameSchema(reservedNames) });
}
