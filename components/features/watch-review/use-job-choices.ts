import { useMemo } from 'react';

import { useStores } from '@/hooks/use-app';
import type { HistoryQuery } from '@/hooks/use-history';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { getJobStartTime } from '@/lib/domain/job/job-index';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { EntryEvent } from '@/lib/watch/protocol/protocol';

import { useHistory } from '../jobs/use-history';

const NEAREST_JOB_COUNT = 5;

interface JobChoice {
  id: string;
  title: string;
  subtitle: string;
}

function getNearestSummaries(summaries: JobSummary[], event: EntryEvent): JobSummary[] {
  const getDistanceMs = ({ id, startedAt }: JobSummary): number =>
    id === event.jobId ? 0 : Math.abs(startedAt.epochMs - event.time.epochMs);
  return [...summaries]
    .sort((a, b) => getDistanceMs(a) - getDistanceMs(b))
    .slice(0, NEAREST_JOB_COUNT);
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

/** Returns the active job, then the completed jobs that started nearest to `event`. */
export function useJobChoices(event: EntryEvent): {
  choices: JobChoice[];
  status: HistoryQuery<unknown>['status'];
} {
  const activeJob = useStoreSelector(useStores().jobs, ({ data }) => data.activeJob);
  const { status, summaries } = useHistory();

  const choices = useMemo(() => {
    const completedChoices = getNearestSummaries(summaries, event).map((summary) =>
      createChoice(OUTCOME_LABELS[summary.outcome], summary, event),
    );
    if (!activeJob) return completedChoices;
    const activeSummary = { ...activeJob, startedAt: getJobStartTime(activeJob) };
    return [createChoice('Current job', activeSummary, event), ...completedChoices];
  }, [activeJob, summaries, event]);

  return { choices, status };
}
