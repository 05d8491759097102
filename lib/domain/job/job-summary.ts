import { z } from 'zod';

import { getDerivedTimes, getDurationSeconds } from '../time/derived-times';
import { timestampSchema } from '../time/timestamp';
import { type CompletedJob, OUTCOMES } from './job';
import { getJobStartTime, isPatientReached } from './job-index';

/** What the job list shows. It can always be rebuilt from the job. */
export const jobSummarySchema = z.object({
  id: z.string(),
  /** Immutable, unlike `startedAt`, so it selects the storage shard. */
  createdAt: timestampSchema,
  startedAt: timestampSchema,
  outcome: z.enum(OUTCOMES),
  isSimulation: z.boolean(),
  isPatientReached: z.boolean(),
  sceneSeconds: z.number().nullable(),
  totalSeconds: z.number().nullable(),
});

export type JobSummary = z.infer<typeof jobSummarySchema>;

export function summarizeJob(job: CompletedJob): JobSummary {
  const { scene, total } = getDerivedTimes(job);
  return {
    id: job.id,
    createdAt: job.createdAt,
    startedAt: getJobStartTime(job),
    outcome: job.outcome,
    isSimulation: job.isSimulation,
    isPatientReached: isPatientReached(job),
    sceneSeconds: getDurationSeconds(scene, job.endedAt),
    totalSeconds: getDurationSeconds(total, job.endedAt),
  };
}

/** Merges by id, preferring `updates`, and sorts newest first. */
export function mergeSummaries(summaries: JobSummary[], updates: JobSummary[]): JobSummary[] {
  const summariesById = new Map([...summaries, ...updates].map((summary) => [summary.id, summary]));
  return [...summariesById.values()].sort((a, b) => b.startedAt.epochMs - a.startedAt.epochMs);
}
