import { type ReactElement, useState } from 'react';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Notice } from '@/components/primitives/feedback/Notice';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { AddToJobResult } from '@/lib/watch/phone/watch-receiver';
import type { EntryEvent } from '@/lib/watch/protocol/protocol';

import { describeEvent } from '../watch/review-text';
import { ReviewCard } from './ReviewCard';
import { UpdateCard } from './UpdateCard';

interface Addition {
  event: EntryEvent;
  result: AddToJobResult;
}

function AdditionNotice({ event, result }: Addition): ReactElement | null {
  const { label, timeText } = describeEvent(event);
  switch (result) {
    case 'added':
      return (
        <Notice tone="success" icon="check-circle" title={`Added: ${label}`} message={timeText} />
      );
    case 'superseded':
      return (
        <Notice
          tone="warning"
          title={`Not used: ${label}`}
          message={`This phase was already stamped or cleared in that job. The watch’s time, ${timeText}, is kept in its corrections.`}
        />
      );
    case 'notSaved':
      // The entry's card stays in the list and reports it.
      return null;
  }
}

export function WatchReviewList(): ReactElement {
  const { persistence } = useStores().watch;
  const { reviewItems, assignedJobIds, updates } = useStoreSelector(
    persistence,
    ({ data }) => data,
  );
  const [lastAddition, setLastAddition] = useState<Addition | null>(null);
  return (
    <ScrollColumn>
      {lastAddition && <AdditionNotice {...lastAddition} />}
      {reviewItems.length + updates.length === 0 && (
        <EmptyState
          icon="check-all"
          tone="success"
          title="Nothing to review"
          message="A watch entry appears here if it matches no job, or changes one that has ended."
        />
      )}
      {reviewItems.length > 0 && <SectionLabel>Not in any job</SectionLabel>}
      {reviewItems.map((item) => (
        <ReviewCard
          key={item.event.id}
          item={item}
          isAssigned={item.event.id in assignedJobIds}
          onAddResult={(result) => setLastAddition({ event: item.event, result })}
        />
      ))}
      {updates.length > 0 && <SectionLabel>Check these jobs</SectionLabel>}
      {updates.map((update) => (
        <UpdateCard key={update.entryId} update={update} />
      ))}
    </ScrollColumn>
  );
}
