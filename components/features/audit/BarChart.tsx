import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import type { ColorToken } from '@/lib/design/tokens';

const COLLAPSED_BAR_COUNT = 8;

export interface Bar {
  key: string;
  label: string;
  value: number;
  valueText: string;
}

interface BarChartProps {
  /** What the bars count, such as `drugs`. */
  subject: string;
  bars: Bar[];
  color: ColorToken;
  caption: string;
}

export function BarChart({ subject, bars, color, caption }: BarChartProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  return (
    <Card testID={`chart-${subject}`} className="gap-3 p-4">
      {bars.length === 0 && <Text>{`No ${subject} recorded`}</Text>}
      {visibleBars.map(({ key, label, value, valueText }) => (
        <View key={key} accessible className="gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text className="shrink text-sm font-semibold">{label}</Text>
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
        </View>
      ))}
      {bars.length > COLLAPSED_BAR_COUNT && (
        <Button
          label={isExpanded ? `Show fewer ${subject}` : `Show all ${bars.length} ${subject}`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <Text color="muted" className="text-xs">
        {caption}
      </Text>
    </Card>
  );
}
