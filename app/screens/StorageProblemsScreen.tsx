import type { ReactElement } from 'react';

import { UnreadableRecordCard } from '@/components/features/storage/UnreadableRecordCard';
import { PageIntro } from '@/components/primitives/display/PageIntro';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatNumber } from '@/lib/domain/text/text-format';

import type { ScreenProps } from './screen-props';

/** A failed database can make every job unreadable at once. */
const MAX_CARD_COUNT = 20;

export function StorageProblemsScreen({
  navigation,
}: ScreenProps<'StorageProblems'>): ReactElement {
  const records = useStoreSelector(useStores().storageStatus, (state) => state.unreadableRecords);
  return (
    <ReadingColumn>
      <ScreenHeader
        title="Unreadable data"
        subtitle="Everything else opens as usual"
        onBack={navigation.goBack}
      />
      <ScrollColumn>
        {records.length === 0 && (
          <EmptyState
            icon="database-check"
            tone="success"
            title="Nothing to deal with"
            message="No unreadable data is left."
          />
        )}
        {records.slice(0, MAX_CARD_COUNT).map((record) => (
          <UnreadableRecordCard key={record.key} record={record} />
        ))}
        {records.length > MAX_CARD_COUNT && (
          <PageIntro>{`And ${formatNumber(records.length - MAX_CARD_COUNT)} more, shown as these are dealt with.`}</PageIntro>
        )}
      </ScrollColumn>
    </ReadingColumn>
  );
}
