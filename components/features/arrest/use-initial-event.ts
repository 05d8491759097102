import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import type {
  EntryTime,
  InitialEvent,
  InitialEventAnswer,
  InitialEventCode,
  InitialEventContent,
} from '@/lib/domain/job/entry';
import { getJobIndex } from '@/lib/domain/job/job-index';

interface InitialEventControls {
  entry: InitialEvent | undefined;
  /** Adds the entry, or corrects the one that the job already has. */
  saveEntry: (answer: InitialEventAnswer | null, entryTime: EntryTime) => void;
  removeEntry: () => void;
}

export function useInitialEvent(jobId: string, code: InitialEventCode): InitialEventControls {
  const entry = useJobSelector(jobId, (job) => getJobIndex(job).initialEvents[code]);
  const actions = useJobActions(jobId);
  return {
    entry,
    saveEntry(answer, entryTime) {
      const content: InitialEventContent = { kind: 'initialEvent', code, answer, ...entryTime };
      if (entry) actions.editEntry(entry.id, content);
      else actions.addEntry(content);
    },
    removeEntry() {
      if (entry) actions.removeEntry(entry.id);
    },
  };
}
