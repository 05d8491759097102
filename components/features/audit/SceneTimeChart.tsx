import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useSheet } from '@/hooks/use-sheet';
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
  const { jobIds } = bin;
  const label = `${formatRange(bin)} minutes on scene`;
  return {
    key: label,
    label,
    value: jobIds.length,
    valueText: formatCount(jobIds.length, 'job'),
    jobIds,
  };
}

/** A histogram, or horizontal bars where large text would not fit under its columns. */
export function SceneTimeChart({ bins, caption }: SceneTimeChartProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const { openSheet } = useSheet();
  const maxJobCount = Math.max(...bins.map(({ jobIds }) => jobIds.length));
  const bars = bins.map(createBar).filter(({ value }) => value > 0);
  if (hasLargeText || maxJobCount === 0) {
    return <BarChart subject="scene times" color="primary" bars={bars} caption={caption} />;
  }

  // A column is too narrow for a gloved finger, so the ranges are chosen from a sheet.
  const description = bars.map(({ label, valueText }) => `${label}: ${valueText}`).join(', ');
  function openRanges(): void {
    openSheet(
      <SheetLayout title="Scene time" subtitle="Choose a range to list its jobs" icon="chart-bar">
        <BarChart subject="ranges" color="primary" bars={bars} />
      </SheetLayout>,
    );
  }

  return (
    <PressTarget
      testID="chart-scene times"
      label={`Scene time distribution, ${description}`}
      className={`${CARD_CLASSES} gap-1 py-4`}
      onPress={openRanges}
    >
      <View className="flex-row items-end px-2">
        {bins.map((bin) => (
          <View key={bin.fromMinutes} className="flex-1">
            <Text
              isTabular
              maxFontSizeMultiplier={1.1}
              className="text-center text-sm font-semibold"
            >
              {formatNumber(bin.jobIds.length)}
            </Text>
            <View
              className="mx-1 rounded-t-md bg-primary"
              style={{ height: (bin.jobIds.length / maxJobCount) * MAX_COLUMN_HEIGHT }}
            />
            <View className="mb-1 h-px bg-outline" />
            <Text color="muted" maxFontSizeMultiplier={1.1} className="text-center text-xs">
              {formatRange(bin)}
            </Text>
          </View>
        ))}
      </View>
      <Text color="muted" className="text-center text-xs font-medium">
        Jobs by whole minutes on scene
      </Text>
      <Text color="muted" className="px-4 pt-2 text-xs">
        {caption}
      </Text>
    </PressTarget>
  );
}
