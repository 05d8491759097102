import { getEntryLabel } from '@/lib/domain/job/entry-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import { createWatchEntry } from '@/lib/watch/phone/merge';
import type { EntryEvent } from '@/lib/watch/protocol/protocol';

export function describeEvent(event: EntryEvent): { label: string; timeText: string } {
  return {
    label: getEntryLabel(createWatchEntry(event)),
    timeText: formatTimestamp(event.time, 'EEE d MMM · HH:mm:ss'),
  };
}
