import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { isUnsavedDraft } from '@/lib/domain/catalogue/event-draft';
import { type EndJobWarning, getTimeWarnings } from '@/lib/domain/job/end-job-checks';
import type { JobEnd } from '@/lib/domain/job/job';

import { useWatchWarnings } from '../watch/use-watch-warnings';

const UNSAVED_VITALS_WARNING: EndJobWarning = {
  title: 'Vitals not saved',
  message: 'A set of vitals was started and is not in the record.',
};

/** Returns a function that lists why the record may be wrong or incomplete if the job has `end`. */
export function useRecordWarnings(jobId: string): (end: JobEnd) => EndJobWarning[] {
  const job = useJob(jobId);
  const getNow = useGetNow();
  const watchWarnings = useWatchWarnings(jobId);
  const hasVitalsDraft = useStoreSelector(useStores().vitalsDraft.persistence, ({ data }) =>
    data.some(({ snapshotId, ...draft }) =>
      snapshotId ? job.entries.some(({ id }) => id === snapshotId) : draft.jobId === jobId,
    ),
  );
  const eventDraft = useStoreSelector(useStores().eventDraft, ({ data }) => data);
  return (end) => [
    ...getTimeWarnings(job, end, getNow()),
    ...(hasVitalsDraft ? [UNSAVED_VITALS_WARNING] : []),
    ...(eventDraft?.sheet === 'log' && isUnsavedDraft(eventDraft, job)
      ? [
          {
            title: `${eventDraft.eventType.label} not saved`,
            message: 'It was started and is not in the record.',
          },
        ]
      : []),
    ...watchWarnings,
  ];
}
