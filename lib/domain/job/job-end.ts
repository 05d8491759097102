import isEqual from 'fast-deep-equal';

import type { Timestamp } from '../time/timestamp';
import type { ActiveJob, CompletedJob, Job, JobEnd } from './job';
import { addCorrectionAction, NO_JOB_END, normalizeJobEnd } from './job-updates';

export function correctJobEnd(job: Job, end: JobEnd, correctedAt: Timestamp): Job {
  if (job.status === 'active') return job;
  const [oldValue, newValue] = [normalizeJobEnd(job), normalizeJobEnd(end)];
  if (isEqual(oldValue, newValue)) return job;
  return addCorrectionAction(
    { ...job, ...newValue },
    { kind: 'jobEnd', correctedAt, oldValue, newValue },
  );
}

/** Makes `job` active again. Its former end is kept as a correction. */
export function resumeJob(job: CompletedJob, correctedAt: Timestamp): ActiveJob {
  return addCorrectionAction<ActiveJob>(
    { ...job, ...NO_JOB_END, actions: [] },
    { kind: 'resumption', correctedAt, oldValue: normalizeJobEnd(job) },
  );
}
