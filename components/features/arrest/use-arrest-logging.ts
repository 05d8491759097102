import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import type { EventType } from '@/lib/domain/catalogue/catalogue';

import { useOpenLogSheet } from '../events/use-open-event-sheet';

export interface ArrestButtonHandlers {
  onPress: () => void;
  onLongPress: () => void;
}

/** A press logs Now. A long-press, or any press in a completed job, opens the time sheet. */
export function useArrestLogging(jobId: string, eventType: EventType): ArrestButtonHandlers {
  const isActiveJob = useJobSelector(jobId, (job) => job.status === 'active');
  const { logEventNow } = useJobActions(jobId);
  const openLogSheet = useOpenLogSheet(jobId);
  return {
    onPress: () => (isActiveJob ? logEventNow(eventType) : openLogSheet(eventType)),
    onLongPress: () => openLogSheet(eventType),
  };
}
