import { z } from 'zod';

import { timestampSchema } from './timestamp';

/** The device's clock was set back during a job. */
export const clockChangeSchema = z.object({
  /** The last clock reading before the change. */
  from: timestampSchema,
  /** The first clock reading after the change. */
  to: timestampSchema,
  precedingEntryIds: z.array(z.string()),
  /** The length of `job.corrections` at the change. Later corrections can resolve it. */
  correctionCount: z.int().min(0),
  /** When the user confirmed that the job's times are right. */
  confirmedAt: timestampSchema.nullable(),
});

export type ClockChange = z.infer<typeof clockChangeSchema>;
