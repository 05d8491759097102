import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import type { JobSummary } from '@/lib/domain/job-summary';
import { formatTimestamp } from '@/lib/domain/time-format';

import { JobRow } from './JobRow';

interface JobListProps {
  summaries: JobSummary[];
  onOpen: (summary: JobSummary) => void;
}

function formatMonth(summary: JobSummary | undefined): string {
  return summary ? formatTimestamp(summary.startedAt, 'MMMM yyyy') : '';
}

export function JobList({ summaries, onOpen }: JobListProps): ReactElement {
  return (
    <FlashList
      data={summaries}
      keyExtractor={({ id }) => id}
      // A newly ended job must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => {
        const month = formatMonth(item);
        return (
          <View className="gap-2 px-3 pb-2">
            {month !== formatMonth(summaries[index - 1]) && <SectionLabel>{month}</SectionLabel>}
            <JobRow summary={item} onPress={() => onOpen(item)} />
          </View>
        );
      }}
    />
  );
}
