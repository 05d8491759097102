import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import type { ReviewReason, WatchUpdate } from '@/lib/watch/phone/inbox';
import { getEventNames } from '@/lib/watch/protocol/event-names';
import type { EntryEvent } from '@/lib/watch/protocol/protocol';

const WRONG_CLOCK_ADVICE =
  'Check the watch’s clock. If you add this entry, correct its time in the event log.';

export const REVIEW_REASON_TEXT: Record<ReviewReason, string> = {
  beforeJobStart: `Timed before its job was started. ${WRONG_CLOCK_ADVICE}`,
  inFuture: `Timed in the future when it arrived. ${WRONG_CLOCK_ADVICE}`,
  afterJobEnd: 'Tapped after the job on the watch had ended.',
  unknownJob: 'The job on the watch is no longer on this phone.',
};

export const UPDATE_TEXT: Record<WatchUpdate['type'], { summary: string; explanation: string }> = {
  addedLate: {
    summary: 'added after the job ended',
    explanation:
      'It reached this phone after the job ended, so it was not in your handover. It is now in the job.',
  },
  removedLate: {
    summary: 'removed after the job ended',
    explanation:
      'Its Undo reached this phone after the job ended, so it may have been in your handover. It is no longer in the job.',
  },
  undoRefused: {
    summary: 'not undone',
    explanation:
      'You undid it on the watch, but it had been edited on this phone, so it is still in the job. Remove it in the event log if it is wrong.',
  },
};

export function formatEntryTime(time: Timestamp | null): string {
  return time ? formatTimestamp(time, 'EEE d MMM · HH:mm:ss') : 'No time';
}

export function describeEvent(event: EntryEvent): { label: string; timeText: string } {
  return { label: getEventNames(event).label, timeText: formatEntryTime(event.time) };
}
