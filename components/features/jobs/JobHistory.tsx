import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useNavigator } from '@/hooks/use-navigator';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatNumber } from '@/lib/domain/text/text-format';

import { StorageNotice } from '../storage/StorageNotice';
import { HistoryFailure } from './HistoryFailure';
import { JobList } from './JobList';
import { type OutcomeFilter, OutcomeFilterChips } from './OutcomeFilterChips';
import { SelectionCard } from './SelectionCard';
import { useHistory } from './use-history';
import { useJobSelection } from './use-job-selection';

interface JobHistoryProps {
  /** The job shown beside the list, on a tablet. */
  openJobId: string | null;
  onOpen: (jobId: string) => void;
}

export function JobHistory({ openJobId, onOpen }: JobHistoryProps): ReactElement {
  const { status, summaries } = useHistory();
  const navigator = useNavigator();
  const [filter, setFilter] = useState<OutcomeFilter>('all');
  const listedJobs = useMemo(
    () => summaries.filter(({ outcome }) => filter === 'all' || outcome === filter),
    [summaries, filter],
  );
  const selection = useJobSelection(listedJobs);
  const isSelecting = selection.checkedIds !== null;
  const hasJobs = summaries.length > 0;

  function renderBody(): ReactElement {
    if (status === 'failed') return <HistoryFailure />;
    if (listedJobs.length > 0) {
      return (
        <JobList
          filter={filter}
          summaries={listedJobs}
          isSelectable={isSelecting}
          highlightedIds={selection.checkedIds ?? new Set(openJobId ? [openJobId] : [])}
          onPress={isSelecting ? selection.toggleJob : onOpen}
        />
      );
    }
    if (status !== 'loaded') return <LoadingState message="Loading jobs" />;
    if (filter === 'all' || !hasJobs) {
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
        message={`No job ended as ${OUTCOME_LABELS[filter].toLowerCase()}. Choose All to see every job.`}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title="Jobs"
        subtitle={status === 'loaded' ? `${formatNumber(summaries.length)} completed` : ' '}
      >
        {!isSelecting && (
          <Button
            label="Audit"
            icon="chart-box-outline"
            size="compact"
            onPress={() => navigator.navigate('Audit')}
          />
        )}
        <Button
          label={isSelecting ? 'Done' : 'Select'}
          icon={isSelecting ? 'check' : 'checkbox-multiple-marked-outline'}
          size="compact"
          isDisabled={!isSelecting && !hasJobs}
          onPress={isSelecting ? selection.exitSelectMode : selection.resetSelection}
        />
      </ScreenHeader>
      <StorageNotice className="mx-3 mb-2" />
      <View className="flex-1">{renderBody()}</View>
      {hasJobs && (
        <ActionBar>
          {isSelecting && (
            <SelectionCard
              selection={selection}
              canSelectAll={status === 'loaded' && listedJobs.length > 0}
            />
          )}
          <OutcomeFilterChips value={filter} onChange={setFilter} />
        </ActionBar>
      )}
    </>
  );
}
