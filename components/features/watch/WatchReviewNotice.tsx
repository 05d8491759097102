import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { Notice } from '@/components/primitives/feedback/Notice';
import { useStores } from '@/hooks/use-app';
import { useIsJobLocked } from '@/hooks/use-is-locked';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';

import { createInboxWarnings, useWatchWarnings, type WatchWarning } from './use-watch-warnings';

function WarningRow({ title, message, isReviewable }: WatchWarning): ReactElement {
  const navigator = useNavigator();
  if (!isReviewable)
    return <Notice tone="warning" icon="watch-vibrate-off" title={title} message={message} />;
  return (
    <ListRow
      title={title}
      subtitle={message}
      icon="watch-export"
      tone="warning"
      className={twMerge(CARD_CLASSES, 'border-warning')}
      onPress={() => navigator.navigate('WatchReview')}
    />
  );
}

/** Links to everything on the review screen, whatever its job. */
export function WatchReviewNotice(): ReactElement[] {
  const { reviewCount, updates } = useStoreSelector(useStores().watch.persistence, ({ data }) => ({
    reviewCount: data.reviewItems.length,
    updates: data.updates,
  }));
  const isLocked = useIsJobLocked(updates.at(-1)?.jobId);
  return createInboxWarnings(reviewCount, updates, isLocked).map((warning) => (
    <WarningRow key={warning.title} {...warning} />
  ));
}

/** Says why the job's record may differ from what was tapped on the watch. */
export function WatchJobNotice({ jobId }: { jobId: string }): ReactElement[] {
  return useWatchWarnings(jobId).map((warning) => <WarningRow key={warning.title} {...warning} />);
}
