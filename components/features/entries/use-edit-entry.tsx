import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import type { Entry } from '@/lib/domain/job/entry';

import { InitialEventSheet } from '../arrest/InitialEventSheet';
import { EditEventSheet } from '../events/EditEventSheet';
import { PhaseSheet } from '../timings/PhaseSheet';

/** Returns a function that opens the editor for an entry of any kind. */
export function useEditEntry(jobId: string): (entry: Entry) => void {
  const { openSheet } = useSheet();
  const navigator = useNavigator();
  return (entry) => {
    switch (entry.kind) {
      case 'phase':
        return openSheet(<PhaseSheet jobId={jobId} phase={entry.phase} />);
      case 'event':
        return openSheet(<EditEventSheet jobId={jobId} event={entry} />);
      case 'initialEvent':
        return openSheet(<InitialEventSheet jobId={jobId} code={entry.code} />);
      case 'vitals':
        return navigator.navigate('VitalsForm', { jobId, snapshotId: entry.id });
      default:
        return entry satisfies never;
    }
  };
}
