import type { ActiveJob, CompletedJob } from '@/lib/domain/job/job';
import { summarizeJob } from '@/lib/domain/job/job-summary';
import type { ActiveState } from '@/lib/storage/active-state';

export function addPendingJob(state: ActiveState, job: CompletedJob): ActiveState {
  const isEnding = state.activeJob?.id === job.id;
  const isLastJob = isEnding || state.lastJobId === job.id;
  return {
    ...state,
    ...(isLastJob && { lastJobId: job.id, lastJobSummary: summarizeJob(job) }),
    activeJob: isEnding ? null : state.activeJob,
    pendingJobs: [...state.pendingJobs.filter(({ id }) => id !== job.id), job],
  };
}

function removeCompletedJobs(state: ActiveState, jobIds: Set<string | null>): ActiveState {
  return {
    ...state,
    ...(jobIds.has(state.lastJobId) && { lastJobId: null, lastJobSummary: null }),
    pendingJobs: state.pendingJobs.filter(({ id }) => !jobIds.has(id)),
  };
}

export function activateJob(state: ActiveState, job: ActiveJob): ActiveState {
  return { ...removeCompletedJobs(state, new Set([job.id])), activeJob: job };
}

export function markJobsDeleted(state: ActiveState, jobIds: string[]): ActiveState {
  return {
    ...removeCompletedJobs(state, new Set(jobIds)),
    activeJob: state.activeJob && jobIds.includes(state.activeJob.id) ? null : state.activeJob,
    deletedJobIds: [...new Set([...state.deletedJobIds, ...jobIds])],
  };
}
