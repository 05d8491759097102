import { z } from 'zod';

import { activeJobSchema, completedJobSchema } from '@/lib/domain/job/job';
import { jobSummarySchema } from '@/lib/domain/job/job-summary';

// Damage to a field with `catch` must not cost the jobs beside it.
export const activeStateSchema = z.object({
  activeJob: activeJobSchema.nullable(),
  /** Ended or corrected jobs that the database does not have yet. */
  pendingJobs: z.array(completedJobSchema),
  /** Deleted or discarded jobs whose data is still to be erased. */
  deletedJobIds: z.array(z.string()).catch([]),
  lastJobId: z.string().nullable().catch(null),
  /** Lets the idle Dashboard show the last job without the database. If null, it is rebuilt. */
  lastJobSummary: jobSummarySchema.nullable().catch(null),
});

export type ActiveState = z.infer<typeof activeStateSchema>;

export const EMPTY_ACTIVE_STATE: ActiveState = {
  activeJob: null,
  pendingJobs: [],
  deletedJobIds: [],
  lastJobId: null,
  lastJobSummary: null,
};
