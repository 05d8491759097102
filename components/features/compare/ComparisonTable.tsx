import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Comparison } from '@/lib/reports/comparison';
import { isSimulationComparison } from '@/lib/reports/comparison-text';

const MAX_FONT_SCALE = 1.15;
const LABEL_COLUMN_CLASSES = 'w-[32%] pl-2';

export function ComparisonTable({ comparison }: { comparison: Comparison }): ReactElement {
  const { columns, rows } = comparison;
  const { isTablet, hasLargeText } = useWindowLayout();
  // Four times fill a phone's width, so each label then takes a line of its own.
  const isLabelAbove = !isTablet && (columns.length > 3 || hasLargeText);
  const marksSimulations = !isSimulationComparison(comparison);
  return (
    <Card className="flex-1">
      <View className="min-h-12 flex-row items-center border-b border-border px-1 py-1">
        {!isLabelAbove && <View className={LABEL_COLUMN_CLASSES} />}
        {columns.map(({ heading, isSimulation }, index) => (
          <View key={index} className="flex-1 items-center px-0.5">
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-center text-sm font-semibold"
            >
              {heading}
            </Text>
            {marksSimulations && isSimulation && (
              <Text
                color="simulation"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="text-xs font-semibold"
              >
                Simulation
              </Text>
            )}
          </View>
        ))}
      </View>
      <ScrollColumn className="gap-0 px-0 py-0">
        {rows.map(({ label, cells }, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            role="group"
            aria-label={`${label}: ${cells.map((cell, index) => `${columns[index]?.heading} ${cell}`).join(', ')}`}
            className="min-h-11 flex-row flex-wrap content-center items-center border-b border-border p-1"
          >
            <Text
              color="muted"
              className={`text-sm ${isLabelAbove ? 'w-full pl-2' : LABEL_COLUMN_CLASSES}`}
            >
              {label}
            </Text>
            {cells.map((cell, index) => (
              <Text
                key={index}
                isTabular
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="flex-1 text-center font-medium"
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
        {rows.length === 0 && (
          <Text color="muted" className="p-4 text-center">
            These jobs have no events to compare.
          </Text>
        )}
      </ScrollColumn>
    </Card>
  );
}
