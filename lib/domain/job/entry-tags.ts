import { isPossibleDuplicate } from './duplicate-doses';
import type { Entry } from './entry';
import { getEntryHistory, isUnlabelledMarker } from './entry-history';
import type { Job } from './job';

export interface EntryTag {
  label: string;
  /** True if the user should review the entry. */
  isWarning: boolean;
}

/** Returns the tags that describe how `entry` was recorded. */
export function findEntryTags(job: Job, entry: Entry): EntryTag[] {
  const { original, isCorrected, isAddedAfterEnd } = getEntryHistory(job, entry);
  const isEnteredAfterwards =
    original.timeMode === 'chosen' || (isAddedAfterEnd && !entry.isReceivedLate);
  return [
    isUnlabelledMarker(entry) && { label: 'unlabelled', isWarning: true },
    isCorrected && { label: 'corrected', isWarning: false },
    isEnteredAfterwards && { label: 'entered afterwards', isWarning: false },
    entry.source === 'watch' && { label: 'watch', isWarning: false },
    entry.isReceivedLate && { label: 'received late', isWarning: false },
    isPossibleDuplicate(job, entry) && { label: 'possible duplicate', isWarning: true },
  ].filter((tag) => tag !== false);
}

/** As `findEntryTags`, as text for a report. */
export function getEntryTagLabels(job: Job, entry: Entry): string[] {
  return findEntryTags(job, entry).map(({ label }) => label);
}
