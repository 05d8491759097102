import { getDerivedTimes, getDurationSeconds } from './derived-times';
import type { CompletedJob, Outcome } from './job';
import { getJobStartTime, isPatientReached } from './job-index';
import type { Timestamp } from './timestamp';

/** What the job list shows. It can always be rebuilt from the job. */
export interface JobSummary {
  id: string;
  /** Immutable, unlike `startedAt`, so it selects the storage shard. */
  createdAt: Timestamp;
  startedAt: Timestamp;
  outcome: Outcome;
  isSimulation: boolean;
  isPatientReached: boolean;
  sceneSeconds: number | null;
  totalSeconds: number | null;
}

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
