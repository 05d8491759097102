import type { ReactElement } from 'react';

import { ReviewCard } from '@/components/features/watch/ReviewCard';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';

import type { ScreenProps } from './screen-props';

export function WatchReviewScreen({ navigation }: ScreenProps<'WatchReview'>): ReactElement {
  const { persistence } = useStores().watch;
  const { reviewItems, assignedJobIds } = useStoreSelector(persistence, ({ data }) => data);
  return (
    <ReadingColumn>
      <ScreenHeader
        title="Watch entries"
        subtitle="Add each to a job, or discard it"
        onBack={navigation.goBack}
      />
      <ScrollColumn>
        {reviewItems.length === 0 && (
          <EmptyState
            icon="check-all"
            tone="success"
            title="Nothing to review"
            message="A watch entry appears here only if it matches no job."
          />
        )}
        {reviewItems.map((item) => (
          <ReviewCard
            key={item.event.id}
            item={item}
            isAssigned={item.event.id in assignedJobIds}
          />
        ))}
      </ScrollColumn>
    </ReadingColumn>
  );
}
