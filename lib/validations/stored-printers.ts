import { z } from 'zod';

import { timestampSchema } from '@/lib/domain/time/timestamp';
import {
  BATTERY_LEVELS,
  PAPER_STATES,
  PRINTER_MODELS,
  type SavedPrinter,
  TRANSPORTS,
} from '@/lib/printing/printer';

const statusSchema = z.object({
  paper: z.enum(PAPER_STATES),
  isCoverOpen: z.boolean(),
  batteryPercent: z.int().min(0).max(100).nullable(),
  batteryLevel: z.enum(BATTERY_LEVELS).nullable(),
});

const printerSchema: z.ZodType<SavedPrinter> = z.object({
  id: z.string(),
  name: z.string(),
  model: z.enum(PRINTER_MODELS),
  transport: z.enum(TRANSPORTS),
  address: z.string(),
  deviceName: z.string(),
  lastCheck: z.object({ checkedAt: timestampSchema, status: statusSchema.nullable() }),
});

export const savedPrintersSchema = z.object({
  printers: z.array(printerSchema),
  defaultPrinterId: z.string().nullable(),
});

export type SavedPrinters = z.infer<typeof savedPrintersSchema>;
