import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { Button, type ButtonProps } from '@/components/primitives/form/Button';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { useServices } from '@/hooks/use-app';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime, getTimeStyle, NO_TIME_LABEL } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import { getChartTimestamp } from './chart-clock';
import { ChartDrawing } from './ChartDrawing';
import { layOutChart } from './layout-chart';
import { canZoomIn } from './time-scale';
import type { TimelineModel } from './timeline-model';
import { useChartViewport } from './use-chart-viewport';

const FONT_SIZE = { phone: 12, tablet: 14 };
/** Beyond this the time axis has too little room. The list follows the system's size in full. */
const MAX_FONT_SCALE = 1.3;
/** The screen's padding and the card's border, for the one frame before the card is measured. */
const HORIZONTAL_MARGIN = 26;

interface TimelineChartProps {
  model: TimelineModel;
  onShowList: () => void;
}

function ChartButton(props: ButtonProps): ReactElement {
  return (
    <Button isDebounced={false} {...props} variant="ghost" size="compact" className="flex-1 px-0" />
  );
}

function formatDescription({ phaseBands, snapshots, rows }: TimelineModel): string {
  const parts = [
    phaseBands.length > 0 && formatCount(phaseBands.length, 'phase'),
    snapshots.length > 0 && `${formatCount(snapshots.length, 'set')} of vitals`,
    ...rows.map(({ title }) => title),
  ];
  return `Timeline chart: ${joinParts(parts, '; ')}. List has every entry.`;
}

export function TimelineChart({ model, onShowList }: TimelineChartProps): ReactElement {
  const { clock } = useServices();
  const { isTablet } = useWindowLayout();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const { viewport, isZoomed, zoomIn, zoomOut, panViewport } = useChartViewport(model);
  const getTimestamp = (epochMs: number): Timestamp =>
    getChartTimestamp(model.knownTimes, epochMs, clock.getUtcOffsetMinutes);
  const { header, body } = layOutChart(model, {
    viewport,
    width: measuredWidth ?? windowWidth - HORIZONTAL_MARGIN,
    fontSize:
      FONT_SIZE[isTablet ? 'tablet' : 'phone'] * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
    getTimestamp,
  });
  const viewportTimes = [viewport.startMs, viewport.endMs].map(getTimestamp);
  const timeStyle = getTimeStyle(viewportTimes);
  const viewportText = viewportTimes
    .map((time) => formatClockTime(time, timeStyle, 'HH:mm'))
    .join(' to ');
  const hasCounts = body.labels.some(({ text }) => text.startsWith('×'));

  return (
    <Card className="mx-3 flex-1">
      <View
        accessible
        role="img"
        aria-label={formatDescription(model)}
        className="pt-2.5"
        onLayout={({ nativeEvent: { layout } }) => setMeasuredWidth(layout.width || null)}
      >
        <ChartDrawing canvas={header} />
      </View>
      <ScrollArea contentContainerClassName="pb-2">
        <View aria-hidden testID="timeline-chart">
          <ChartDrawing canvas={body} />
        </View>
        <View className="gap-1 px-2.5 pt-1">
          {model.noTimeNames.length > 0 && (
            <Text color="warning" className="text-sm font-medium">
              {`${NO_TIME_LABEL}: ${model.noTimeNames.join(', ')}`}
            </Text>
          )}
          <Text color="muted" aria-live="polite" className="text-xs">
            {joinParts([viewportText, hasCounts && '× counts entries that are close together'])}
          </Text>
          {model.rows.length === 0 && model.snapshots.length === 0 && (
            <Text color="muted" className="text-sm">
              This job has no timed vitals, drugs or interventions to draw beneath its phases.
            </Text>
          )}
        </View>
      </ScrollArea>
      <View className="flex-row border-t border-border">
        <ChartButton
          label="Earlier"
          icon="chevron-left"
          isDisabled={!isZoomed || viewport.startMs <= model.range.startMs}
          onPress={() => panViewport(-1)}
        />
        <ChartButton
          label="Zoom out"
          icon="magnify-minus-outline"
          isDisabled={!isZoomed}
          onPress={zoomOut}
        />
        <ChartButton
          label="Zoom in"
          icon="magnify-plus-outline"
          isDisabled={!canZoomIn(viewport)}
          onPress={zoomIn}
        />
        <ChartButton
          label="Later"
          icon="chevron-right"
          isDisabled={!isZoomed || Math.ceil(viewport.endMs) >= model.range.endMs}
          onPress={() => panViewport(1)}
        />
        <ChartButton label="List" icon="format-list-bulleted" isDebounced onPress={onShowList} />
      </View>
    </Card>
  );
}
