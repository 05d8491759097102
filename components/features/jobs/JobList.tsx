import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { getMonthIndex } from '@/lib/domain/audit-period';
import type { JobSummary } from '@/lib/domain/job-summary';
import { formatTimestamp } from '@/lib/domain/time-format';

import { JobRow } from './JobRow';

interface RowOptions {
  isSelectable: boolean;
  /** Keep it stable, or every visible row re-renders when one is checked. */
  onPress: (jobId: string) => void;
}

interface JobListProps extends RowOptions {
  summaries: JobSummary[];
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

export function JobList({ summaries, highlightedIds, ...rowOptions }: JobListProps): ReactElement {
  return (
    <FlashList
      data={summaries}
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
