import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { ProgressBar } from '@/components/primitives/feedback/ProgressBar';
import { formatNumber, formatCount } from '@/lib/domain/text/text-format';

interface JobProgressProps {
  label: string;
  processedCount: number;
  jobCount: number;
}

export function JobProgress({ label, processedCount, jobCount }: JobProgressProps): ReactElement {
  const fraction = processedCount / Math.max(jobCount, 1);
  return (
    <View className="gap-2 px-1 py-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text isTabular className="text-3xl font-bold">{`${Math.round(fraction * 100)}%`}</Text>
        <Text color="muted" isTabular>
          {`${formatNumber(processedCount)} of ${formatCount(jobCount, 'job')}`}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
