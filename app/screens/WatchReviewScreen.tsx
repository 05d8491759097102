import type { ReactElement } from 'react';

import { WatchReviewList } from '@/components/features/watch-review/WatchReviewList';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';

import type { ScreenProps } from './screen-props';

export function WatchReviewScreen({ navigation }: ScreenProps<'WatchReview'>): ReactElement {
  return (
    <ReadingColumn>
      <ScreenHeader title="Watch entries" onBack={navigation.goBack} />
      <WatchReviewList />
    </ReadingColumn>
  );
}
