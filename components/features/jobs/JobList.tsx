import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { getMonthIndex } from '@/lib/domain/time/audit-period';
import { formatTimestamp } from '@/lib/domain/time/time-format';

import { JobRow } from './JobRow';
import type { OutcomeFilter } from './OutcomeFilterChips';

const PAGE_SIZE = 50;
const DRAW_DISTANCE = 200;

interface RowOptions {
  isSelectable: boolean;
  /** Keep it stable, or every visible row re-renders when one is checked. */
  onPress: (jobId: string) => void;
}

interface JobListProps extends RowOptions {
  summaries: JobSummary[];
  /** A change scrolls the list to its top. The rows are recycled, which is faster than a remount. */
  filter: OutcomeFilter;
  highlightedIds: ReadonlySet<string>;
}

interface JobListItemProps extends RowOptions {
  summary: JobSummary;
  startsMonth: boolean;
  isHighlighted: boolean;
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
        <SectionLabel>{formatTimestamp(summary.startedAt, 'MMMM yyyy')}</SectionLabel>
      )}
      <JobRow summary={summary} onPress={() => onPress(summary.id)} {...rowProps} />
    </View>
  );
});

export function JobList({
  summaries,
  filter,
  highlightedIds,
  ...rowOptions
}: JobListProps): ReactElement {
  const list = useRef<FlashListRef<JobSummary>>(null);
  // FlashList lays out every item that it is given, so it gets only as many as have been reached.
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  return (
    <FlashList
      ref={list}
      data={summaries.slice(0, rowCount)}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={2}
      onEndReached={() => rowCount < summaries.length && setRowCount(rowCount + PAGE_SIZE)}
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
            isHighlighted={highlightedIds.has(item.id)}
            {...rowOptions}
          />
        );
      }}
    />
  );
}
