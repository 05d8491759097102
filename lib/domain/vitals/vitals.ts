import { z } from 'zod';

export const ACVPU_LEVELS = ['A', 'C', 'V', 'P', 'U'] as const;

export const vitalsSchema = z.object({
  rr: z.number().nullable(),
  spo2: z.number().nullable(),
  scale2: z.boolean(),
  onOxygen: z.boolean().nullable(),
  sbp: z.number().nullable(),
  dbp: z.number().nullable(),
  pulse: z.number().nullable(),
  tempC: z.number().nullable(),
  acvpu: z.enum(ACVPU_LEVELS).nullable(),
});

export type Acvpu = (typeof ACVPU_LEVELS)[number];
export type Vitals = z.infer<typeof vitalsSchema>;
