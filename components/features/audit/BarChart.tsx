import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import type { ColorToken } from '@/lib/design/tokens';

import { useListJobs } from './use-list-jobs';

const COLLAPSED_BAR_COUNT = 8;

export interface Bar {
  key: string;
  label: string;
  value: number;
  valueText: string;
  jobIds: string[];
}

interface BarChartProps {
  /** What the bars count, such as `drugs`. */
  subject: string;
  bars: Bar[];
  color: ColorToken;
  caption?: string;
}

export function BarChart({ subject, bars, color, caption }: BarChartProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const listJobs = useListJobs();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  return (
    <Card testID={`chart-${subject}`} className="gap-1 px-4 py-2">
      {bars.length === 0 && <Text color="muted" className="py-2">{`No ${subject} recorded`}</Text>}
      {visibleBars.map(({ key, label, value, valueText, jobIds }) => (
        <PressTarget
          key={key}
          label={`${label}, ${valueText}`}
          isDisabled={jobIds.length === 0}
          onPress={() => listJobs(label, jobIds)}
          className="justify-center gap-1.5"
        >
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text className="shrink font-semibold">{label}</Text>
            <Text color="muted" isTabular className="shrink text-sm">
              {valueText}
            </Text>
          </View>
          <View className="h-2 overflow-hidden rounded-full bg-border">
            <View
              className={`h-2 rounded-full bg-${color}`}
              style={{ width: `${(value / maxValue) * 100}%` }}
            />
          </View>
        </PressTarget>
      ))}
      {bars.length > COLLAPSED_BAR_COUNT && (
        <Button
          label={isExpanded ? `Show fewer ${subject}` : `Show all ${bars.length} ${subject}`}
          className="mb-2"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {caption ? (
        <Text color="muted" className="pb-2 text-xs">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}
