import { z } from 'zod';

import { migrateJob1To2 } from './job-1-to-2';

const activeStateSchema = z.looseObject({
  activeJob: z.unknown(),
  pendingJobs: z.array(z.unknown()),
  lastJobSummary: z.looseObject({ id: z.string() }).nullable().catch(null),
});

export function migrateActiveState1To2(data: unknown): unknown {
  const state = activeStateSchema.parse(data);
  return {
    ...state,
    activeJob: state.activeJob && migrateJob1To2(state.activeJob),
    pendingJobs: state.pendingJobs.map(migrateJob1To2),
    deletedJobIds: [],
    lastJobId: state.lastJobSummary?.id ?? null,
    // The job store rebuilds it from the job, with the fields that format 1 lacked.
    lastJobSummary: null,
  };
}
