import { useStores } from '@/hooks/use-app';
import { useJobSelector } from '@/hooks/use-job';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatCount } from '@/lib/domain/text/text-format';
import type { WatchUpdate } from '@/lib/watch/phone/inbox';

import { UPDATE_TEXT } from './review-text';

export interface WatchWarning {
  title: string;
  message: string;
  /** True if the WatchReview screen resolves it. */
  isReviewable: boolean;
}

const OUT_OF_RANGE_WARNING: WatchWarning = {
  title: 'The watch is out of range or asleep',
  message: 'It may hold entries for this job. Open SceneStamp on it, near this phone.',
  isReviewable: false,
};

export function createInboxWarnings(
  reviewCount: number,
  updates: WatchUpdate[],
  isLastUpdateLocked = false,
): WatchWarning[] {
  const lastUpdate = updates.at(-1);
  return [
    reviewCount > 0 && {
      title: `${formatCount(reviewCount, 'watch entry', 'watch entries')} to review`,
      message: 'Not in any job yet',
      isReviewable: true,
    },
    lastUpdate !== undefined && {
      title: `${formatCount(updates.length, 'watch change', 'watch changes')} to check`,
      message: `${isLastUpdateLocked ? 'An entry' : lastUpdate.label} ${UPDATE_TEXT[lastUpdate.type].summary}`,
      isReviewable: true,
    },
  ].filter((warning) => warning !== false);
}

/** Returns the reasons why the job's record may differ from what was tapped on the watch. */
export function useWatchWarnings(jobId: string): WatchWarning[] {
  const { watch, jobs } = useStores();
  const { reviewItems, updates } = useStoreSelector(watch.persistence, ({ data }) => data);
  const isRecentJob = useStoreSelector(
    jobs,
    ({ data }) => data.activeJob?.id === jobId || data.lastJobSummary?.id === jobId,
  );
  const { hasWatchEvents, endEpochMs } = useJobSelector(jobId, (job) => ({
    hasWatchEvents: job.watchEventIds.length > 0,
    endEpochMs: job.endedAt?.epochMs ?? Infinity,
  }));
  // A watch that has been in contact since the job ended holds nothing more for it.
  const isDisconnected = useStoreSelector(
    watch.link,
    ({ status, lastContactEpochMs }) => status !== 'connected' && lastContactEpochMs < endEpochMs,
  );

  const ownReviewCount = reviewItems.filter(({ event }) => event.jobId === jobId).length;
  const isOutOfRange = isRecentJob && isDisconnected && (hasWatchEvents || ownReviewCount > 0);
  // An entry that the watch made under another job's id may still belong to a recent job.
  const warnings = createInboxWarnings(
    isRecentJob ? reviewItems.length : ownReviewCount,
    updates.filter((update) => update.jobId === jobId),
  );
  return isOutOfRange ? [...warnings, OUT_OF_RANGE_WARNING] : warnings;
}
