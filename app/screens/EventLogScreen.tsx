import type { ReactElement } from 'react';

import { EventLog } from '@/components/features/entries/EventLog';
import { JobDetailsButton } from '@/components/features/job/JobDetailsButton';
import { JobLoader } from '@/components/features/job/JobLoader';
import { StorageNotice } from '@/components/features/storage/StorageNotice';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useJobSelector } from '@/hooks/use-job';
import type { Job } from '@/lib/domain/job/job';
import { getJobStartTime } from '@/lib/domain/job/job-index';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';

import type { ScreenProps } from './screen-props';

function formatJobName(job: Job): string {
  return joinParts([
    formatTimestamp(getJobStartTime(job), 'd MMM HH:mm'),
    job.outcome ? OUTCOME_LABELS[job.outcome] : 'job running',
    job.reference,
  ]);
}

function EventLogHeader({ jobId, onBack }: { jobId: string; onBack: () => void }): ReactElement {
  return (
    <ScreenHeader title="Event log" subtitle={useJobSelector(jobId, formatJobName)} onBack={onBack}>
      <JobDetailsButton jobId={jobId} />
    </ScreenHeader>
  );
}

export function EventLogScreen({ route, navigation }: ScreenProps<'EventLog'>): ReactElement {
  const { jobId, entryId } = route.params;
  return (
    <JobLoader key={jobId} jobId={jobId} onBack={navigation.goBack}>
      <ReadingColumn>
        <EventLogHeader jobId={jobId} onBack={navigation.goBack} />
        <StorageNotice className="mx-3 mb-2" />
        <EventLog key={entryId} jobId={jobId} entryId={entryId} />
      </ReadingColumn>
    </JobLoader>
  );
}
