import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatNumber, formatCount } from '@/lib/domain/text/text-format';
import type { SceneTimeBin } from '@/lib/reports/audit';

import { type Bar, BarChart } from './BarChart';

const MAX_COLUMN_HEIGHT = 112;

interface SceneTimeChartProps {
  bins: SceneTimeBin[];
  caption: string;
}

function formatRange({ fromMinutes, toMinutes }: SceneTimeBin): string {
  return toMinutes ? `${fromMinutes}–${toMinutes - 1}` : `${fromMinutes}+`;
}

function createBar(bin: SceneTimeBin): Bar {
  const label = `${formatRange(bin)} minutes`;
  return { key: label, label, value: bin.jobCount, valueText: formatCount(bin.jobCount, 'job') };
}

/** A histogram, or horizontal bars where large text would not fit under its columns. */
export function SceneTimeChart({ bins, caption }: SceneTimeChartProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const maxJobCount = Math.max(...bins.map(({ jobCount }) => jobCount));
  if (hasLargeText || maxJobCount === 0) {
    const bars = maxJobCount > 0 ? bins.map(createBar) : [];
    return <BarChart subject="scene times" color="primary" bars={bars} caption={caption} />;
  }
  return (
    <Card testID="chart-scene times" className="gap-1 py-4">
      <View className="flex-row items-end px-2">
        {bins.map((bin) => {
          const { label, valueText } = createBar(bin);
          return (
            <View
              key={label}
              accessible
              role="img"
              aria-label={`${label}: ${valueText}`}
              className="flex-1"
            >
              <Text
                isTabular
                maxFontSizeMultiplier={1.1}
                className="text-center text-sm font-semibold"
              >
                {formatNumber(bin.jobCount)}
              </Text>
              <View
                className="mx-1 rounded-t-md bg-primary"
                style={{ height: (bin.jobCount / maxJobCount) * MAX_COLUMN_HEIGHT }}
              />
              <View className="mb-1 h-px bg-outline" />
              <Text color="muted" maxFontSizeMultiplier={1.1} className="text-center text-xs">
                {formatRange(bin)}
              </Text>
            </View>
          );
        })}
      </View>
      <Text color="muted" className="text-center text-xs font-medium">
        Jobs by whole minutes on scene
      </Text>
      <Text color="muted" className="px-4 pt-2 text-xs">
        {caption}
      </Text>
    </Card>
  );
}
