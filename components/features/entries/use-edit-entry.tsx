import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import type { Entry } from '@/lib/domain/job/entry';

import { InitialEventSheet } from '../arrest/InitialEventSheet';
import { useOpenEditSheet } from '../events/use-open-event-sheet';
import { PhaseSheet } from '../timings/PhaseSheet';

/** Returns a function that opens the editor for an entry of any kind. */
export function useEditEntry(jobId: string): (entry: Entry) => void {
  const { openSheet } = useSheet();
  const openEditSheet = useOpenEditSheet(jobId, 'edit');
  const navigator = useNavigator();
  return (entry) => {
    switch (entry.kind) {
      case 'phase':
        return openSheet(<PhaseSheet jobId={jobId} phase={entry.phase} />);
      case 'event':
        return openEditSheet(entry);
      case 'initialEvent':
        return openSheet(<InitialEventSheet jobId={jobId} code={entry.code} />);
      case 'vitals':
        return navigator.navigate('VitalsForm', { jobId, snapshotId: entry.id });
      default:
        return entry satisfies never;
    }
  };
}
