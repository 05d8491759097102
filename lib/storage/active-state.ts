import { z } from 'zod';

import { activeJobSchema, completedJobSchema } from '@/lib/domain/job/job';
import { jobSummarySchema } from '@/lib/domain/job/job-summary';

export const activeStateSchema = z.object({
  activeJob: activeJobSchema.nullable(),
  /** Ended or corrected jobs whose own key has not been written yet. */
  pendingJobs: z.array(completedJobSchema),
  /** Lets the idle Dashboard show the last job without reading history. */
  lastJobSummary: jobSummarySchema.nullable(),
});

export type ActiveState = z.infer<typeof activeStateSchema>;
