import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { OUTCOME_LABELS } from '@/lib/domain/labels';

import { StorageNotice } from '../storage/StorageNotice';
import { JobList } from './JobList';
import { type OutcomeFilter, OutcomeFilterChips } from './OutcomeFilterChips';

export function JobHistory({ onOpen }: { onOpen: (jobId: string) => void }): ReactElement {
  const { status, summaries, loadSummaries } = useStoreSelector(
    useStores().history,
    (state) => state,
  );
  const [filter, setFilter] = useState<OutcomeFilter>('all');
  const filtered = useMemo(
    () => summaries.filter(({ outcome }) => filter === 'all' || outcome === filter),
    [summaries, filter],
  );

  useEffect(() => void loadSummaries(), [loadSummaries]);

  function renderBody(): ReactElement {
    if (status === 'failed') {
      return (
        <EmptyState
          icon="database-alert"
          tone="warning"
          title="Jobs could not be read"
          message="Nothing has been changed or deleted."
        >
          <Button label="Try again" icon="refresh" onPress={() => void loadSummaries()} />
        </EmptyState>
      );
    }
    if (filtered.length > 0)
      return <JobList key={filter} summaries={filtered} onOpen={({ id }) => onOpen(id)} />;
    if (status !== 'loaded') return <LoadingState message="Loading jobs" />;
    if (filter === 'all' || summaries.length === 0) {
      return (
        <EmptyState
          icon="format-list-bulleted"
          title="No completed jobs yet."
          message="A job appears here when you end it."
        />
      );
    }
    return (
      <EmptyState
        icon="filter-off-outline"
        title="No jobs match"
        message={`No job ended as ${OUTCOME_LABELS[filter].toLowerCase()}.`}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title="Jobs"
        subtitle={
          status === 'loaded' ? `${summaries.length.toLocaleString('en-GB')} completed` : ' '
        }
      />
      <StorageNotice className="mx-3 mb-2" />
      <View className="flex-1">{renderBody()}</View>
      {summaries.length > 0 && (
        <ActionBar>
          <OutcomeFilterChips value={filter} onChange={setFilter} />
        </ActionBar>
      )}
    </>
  );
}
