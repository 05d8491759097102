import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { type EndJobWarning, getOmissionWarnings } from '@/lib/domain/job/end-job-checks';
import type { JobEnd } from '@/lib/domain/job/job';

import { useRecordWarnings } from './use-record-warnings';

interface EndJobControls {
  getWarnings: (end: JobEnd) => EndJobWarning[];
  /** Ends the job at the current time, whatever `end.endedAt` is. */
  endJobNow: (end: JobEnd) => void;
}

export function useEndJob(jobId: string): EndJobControls {
  const { jobs } = useStores();
  const job = useJob(jobId);
  const requiredTimings = useSettings((settings) => settings.requiredTimings);
  const getRecordWarnings = useRecordWarnings(jobId);
  const { closeSheet } = useSheet();
  const navigator = useNavigator();
  const getNow = useGetNow();
  return {
    getWarnings: (end) => [
      ...getOmissionWarnings(job, end.outcome, requiredTimings),
      ...getRecordWarnings({ ...end, endedAt: getNow() }),
    ],
    endJobNow(end) {
      closeSheet();
      jobs.endJob(jobId, { ...end, endedAt: getNow() });
      navigator.navigate('Dashboard');
      if (end.outcome === 'handover') navigator.navigate('Report', { jobId, view: 'handover' });
    },
  };
}
