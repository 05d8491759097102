import { useStores } from '@/hooks/use-app';
import { useJobActions } from '@/hooks/use-job-actions';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import { selectActiveJobId } from '@/lib/stores/job-store';

import { useOpenLogSheet } from '../events/use-open-event-sheet';

export interface ArrestButtonHandlers {
  onPress: () => void;
  onLongPress: () => void;
}

/** A press logs Now. A long-press, or any press in a completed job, opens the time sheet. */
export function useArrestLogging(jobId: string, eventType: EventType): ArrestButtonHandlers {
  const { jobs } = useStores();
  const { logEventNow } = useJobActions(jobId);
  const openLogSheet = useOpenLogSheet(jobId);
  return {
    onPress: () =>
      selectActiveJobId(jobs.getState()) === jobId
        ? logEventNow(eventType)
        : openLogSheet(eventType),
    onLongPress: () => openLogSheet(eventType),
  };
}
