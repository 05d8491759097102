import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { useStores } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatCount } from '@/lib/domain/text/text-format';

export function WatchReviewNotice(): ReactElement | null {
  const { persistence } = useStores().watch;
  const itemCount = useStoreSelector(persistence, ({ data }) => data.reviewItems.length);
  const navigator = useNavigator();
  if (itemCount === 0) return null;
  return (
    <ListRow
      title={`${formatCount(itemCount, 'watch entry', 'watch entries')} to review`}
      subtitle="Not in any job yet"
      icon="watch-export"
      tone="warning"
      className={twMerge(CARD_CLASSES, 'border-warning')}
      onPress={() => navigator.navigate('WatchReview')}
    />
  );
}
