import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { usePalette } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { VitalSnapshot } from '@/lib/domain/job/entry';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { News2Patient } from '@/lib/domain/vitals/news2';
import { buildTrends, type Trend, type TrendPoint } from './vitals-trends';

const CHART_HEIGHT = 48;
/** Keeps the dots at the extremes inside the chart. */
const INSET_PERCENT = { x: 4, y: 12 };

/** Percentages let a chart fill its card without measuring it. */
function getCoordinates({ x, y }: TrendPoint): { x: string; y: string } {
  return {
    x: `${(INSET_PERCENT.x + x * (100 - 2 * INSET_PERCENT.x)).toFixed(1)}%`,
    y: `${(INSET_PERCENT.y + (1 - y) * (100 - 2 * INSET_PERCENT.y)).toFixed(1)}%`,
  };
}

function TrendLine({ points, color }: { points: TrendPoint[]; color: string }): ReactElement[] {
  return points.map(getCoordinates).map(({ x, y }, index, coordinates) => {
    const next = coordinates[index + 1];
    return (
      <Fragment key={index}>
        {next && <Line x1={x} y1={y} x2={next.x} y2={next.y} stroke={color} strokeWidth={2} />}
        <Circle cx={x} cy={y} r={next ? 2.5 : 4} fill={color} />
      </Fragment>
    );
  });
}

function TrendChart({ label, values, staleTime, lines }: Trend): ReactElement {
  const staleText = staleTime && `last at ${formatTimestamp(staleTime, 'HH:mm')}`;
  const palette = usePalette();
  return (
    <Card
      accessible
      role="img"
      aria-label={`${label} trend: ${joinParts([...values, staleText], ', ')}`}
      className="flex-1 rounded-xl px-3 py-2"
    >
      <Text color="muted" className="text-xs font-medium">
        {label}
      </Text>
      <View className="grow flex-row flex-wrap items-baseline gap-x-1">
        {values.length > 1 && <Text color="muted" className="text-xs">{`${values[0]} →`}</Text>}
        <Text color={staleText ? 'muted' : 'foreground'} className="text-lg font-bold">
          {values.at(-1)}
        </Text>
        {staleText && (
          <Text color="warning" className="text-xs font-medium">
            {staleText}
          </Text>
        )}
      </View>
      <Svg width="100%" height={CHART_HEIGHT}>
        {lines.map((points, index) => (
          <TrendLine
            key={index}
            points={points}
            color={index === 0 ? palette.primary : palette.outline}
          />
        ))}
      </Svg>
    </Card>
  );
}

/** `snapshots` must be in time order. */
export function TrendCharts({
  snapshots,
  patient,
}: {
  snapshots: VitalSnapshot[];
  patient: News2Patient;
}): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <TileGrid columnCount={hasLargeText ? 1 : 2}>
      {buildTrends(snapshots, patient).map((trend) => (
        <TrendChart key={trend.label} {...trend} />
      ))}
    </TileGrid>
  );
}
