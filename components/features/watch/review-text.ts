import { getEntryLabel } from '@/lib/domain/entry-format';
import { formatTimestamp } from '@/lib/domain/time-format';
import { createWatchEntry } from '@/lib/watch-sync/merge';
import type { EntryEvent } from '@/lib/watch-sync/protocol';

export function describeEvent(event: EntryEvent): { label: string; timeText: string } {
  return {
    label: getEntryLabel(createWatchEntry(event)),
    timeText: formatTimestamp(event.time, 'EEE d MMM · HH:mm:ss'),
  };
}
