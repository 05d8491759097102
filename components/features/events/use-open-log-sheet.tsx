import { useGetNow } from '@/hooks/use-clock';
import { useSheet } from '@/hooks/use-sheet';
import type { EventType } from '@/lib/domain/catalogue/catalogue';

import { LogEventSheet } from './LogEventSheet';

/** Returns a function that opens the time sheet, with Now fixed at the moment of the call. */
export function useOpenLogSheet(jobId: string): (eventType: EventType) => void {
  const { openSheet } = useSheet();
  const getNow = useGetNow();
  return (eventType) =>
    openSheet(<LogEventSheet jobId={jobId} eventType={eventType} tappedAt={getNow()} />);
}
