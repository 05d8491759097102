import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useJobPages } from '@/hooks/use-job-pages';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { getMonthIndex } from '@/lib/domain/time/audit-period';
import type { JobFilter } from '@/lib/storage/job-list-query';

import { HistoryFailure } from './HistoryFailure';
import { formatMonthName } from './job-criteria';
import { JobRow } from './JobRow';
import type { JobSelection } from './use-job-selection';

const DRAW_DISTANCE = 200;

interface JobListProps {
  filter: JobFilter;
  selection: JobSelection;
  openJobId: string | null;
  emptyState: ReactElement;
  /** Keep it stable, or every visible row re-renders. */
  onOpen: (jobId: string) => void;
}

interface JobListItemProps {
  summary: JobSummary;
  startsMonth: boolean;
  isSelectable: boolean;
  isHighlighted: boolean;
  onPress: (jobId: string) => void;
}

const JobListItem = memo(function JobListItem({
  summary,
  startsMonth,
  onPress,
  ...rowProps
}: JobListItemProps): ReactElement {
  return (
    <View className="gap-2 px-3 py-1">
      {startsMonth && (
        <SectionLabel>{formatMonthName(getMonthIndex(summary.startedAt))}</SectionLabel>
      )}
      <JobRow summary={summary} onPress={() => onPress(summary.id)} {...rowProps} />
    </View>
  );
});

export function JobList({
  filter,
  selection,
  openJobId,
  emptyState,
  onOpen,
}: JobListProps): ReactElement {
  const { status, summaries, loadNextPage } = useJobPages(filter);
  const { checkedIds, toggleJob } = selection;
  const list = useRef<FlashListRef<JobSummary>>(null);
  const filterJson = JSON.stringify(filter);
  const scrolledFilterJson = useRef(filterJson);

  // Effects also run when a hidden screen returns, which must keep its scroll position.
  useEffect(() => {
    if (scrolledFilterJson.current !== filterJson)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    scrolledFilterJson.current = filterJson;
  }, [filterJson]);

  if (summaries.length === 0) {
    const states = {
      loading: <LoadingState message="Loading jobs" />,
      failed: <HistoryFailure />,
      loaded: emptyState,
    };
    return <ScrollColumn>{states[status]}</ScrollColumn>;
  }
  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        renderScrollComponent={ScrollArea}
        data={summaries}
        drawDistance={DRAW_DISTANCE}
        keyboardDismissMode="on-drag"
        onEndReachedThreshold={2}
        onEndReached={loadNextPage}
        keyExtractor={({ id }) => id}
        // A newly ended job must appear at the top, not above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => {
          const previous = summaries[index - 1];
          return (
            <JobListItem
              summary={item}
              startsMonth={
                !previous || getMonthIndex(previous.startedAt) !== getMonthIndex(item.startedAt)
              }
              isSelectable={checkedIds !== null}
              isHighlighted={checkedIds ? checkedIds.has(item.id) : item.id === openJobId}
              onPress={checkedIds ? toggleJob : onOpen}
            />
          );
        }}
      />
    </View>
  );
}
