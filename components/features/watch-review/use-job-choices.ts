import { useMemo } from 'react';

import { useStores } from '@/hooks/use-app';
import { type HistoryQuery, useHistoryQuery } from '@/hooks/use-history';
import { useIsLocked } from '@/hooks/use-is-locked';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { getJobStartTime } from '@/lib/domain/job/job-index';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import { DAY_MS } from '@/lib/domain/time/timestamp';
import type { JobList } from '@/lib/storage/job-list';
import type { EntryEvent } from '@/lib/watch/protocol/protocol';

const NEAREST_JOB_COUNT = 5;

interface JobChoice {
  id: string;
  title: string;
  subtitle: string;
}

/** Lists the event's own job first, whatever its time, because the watch's clock may be wrong. */
async function listNearestJobs(
  jobList: JobList,
  { jobId, time }: EntryEvent,
): Promise<JobSummary[]> {
  const { epochMs } = time;
  const [ownJobs, earlierJobs, laterJobs] = await Promise.all([
    jobList.listJobs({ jobIds: [jobId] }),
    jobList.listJobs({ startedBeforeMs: epochMs }, { offset: 0, limit: NEAREST_JOB_COUNT }),
    jobList.listJobs({ startedFromMs: epochMs, startedBeforeMs: epochMs + 2 * DAY_MS }),
  ]);
  const getDistanceMs = ({ startedAt }: JobSummary): number =>
    Math.abs(startedAt.epochMs - epochMs);
  const otherJobs = [...earlierJobs, ...laterJobs]
    .filter(({ id }) => id !== jobId)
    .sort((a, b) => getDistanceMs(a) - getDistanceMs(b));
  return [...ownJobs, ...otherJobs].slice(0, NEAREST_JOB_COUNT);
}

function createChoice(
  title: string,
  { id, startedAt, isSimulation }: Pick<JobSummary, 'id' | 'startedAt' | 'isSimulation'>,
  event: EntryEvent,
): JobChoice {
  const subtitle = joinParts([
    formatTimestamp(startedAt, 'EEE d MMM · HH:mm'),
    isSimulation && 'Simulation',
    id === event.jobId && 'the job on the watch',
  ]);
  return { id, title, subtitle };
}

/** Returns the active job, then, unless they are locked, the completed jobs that started nearest to `event`. */
export function useJobChoices(event: EntryEvent): {
  choices: JobChoice[];
  status: HistoryQuery<unknown>['status'] | 'locked';
} {
  const activeJob = useStoreSelector(useStores().jobs, ({ data }) => data.activeJob);
  const { status, data: nearestJobs } = useHistoryQuery(listNearestJobs, event);
  const isLocked = useIsLocked();
  const summaries = isLocked ? undefined : nearestJobs;

  const choices = useMemo(() => {
    const completedChoices = (summaries ?? []).map((summary) =>
      createChoice(OUTCOME_LABELS[summary.outcome], summary, event),
    );
    if (!activeJob) return completedChoices;
    const activeSummary = { ...activeJob, startedAt: getJobStartTime(activeJob) };
    return [createChoice('Current job', activeSummary, event), ...completedChoices];
  }, [activeJob, summaries, event]);

  return { choices, status: isLocked ? 'locked' : status };
}
