import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { Button, type ButtonProps } from '@/components/primitives/form/Button';
import { useServices } from '@/hooks/use-app';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { formatClockTime } from '@/lib/domain/time/time-format';
import { getChartTimestamp } from './chart-clock';
import { canZoomIn } from './timeline-layout';
import type { TimelineModel } from './timeline-model';

import { TimelinePlot } from './TimelinePlot';
import { useChartViewport } from './use-chart-viewport';

/** Used for the one frame before the card is measured. */
const INITIAL_WIDTH = 334;

function ChartButton(props: ButtonProps): ReactElement {
  return (
    <Button {...props} variant="ghost" size="compact" isDebounced={false} className="flex-1" />
  );
}

export function TimelineChart({ job, model }: { job: Job; model: TimelineModel }): ReactElement {
  const { clock } = useServices();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const { viewport, isZoomed, zoomIn, zoomOut, panViewport } = useChartViewport(model);
  const viewportText = [viewport.startMs, viewport.endMs]
    .map((epochMs) => getChartTimestamp(model.knownTimes, epochMs, clock.getUtcOffsetMinutes))
    .map((time) => formatClockTime(time, getJobIndex(job).timeStyle, 'HH:mm'))
    .join(' to ');
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3 py-2">
        <Text isTabular aria-live="polite" className="shrink font-semibold">
          {viewportText}
        </Text>
        {model.cprPeriods.length > 0 && (
          <View className="flex-row items-center gap-1.5">
            <View className="h-3 w-5 border border-low-flow">
              <View className="flex-1 bg-low-flow opacity-15" />
            </View>
            <Text color="muted" className="text-xs">
              CPR
            </Text>
          </View>
        )}
      </View>
      <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
        <TimelinePlot job={job} model={model} viewport={viewport} width={width} />
      </View>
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
      </View>
    </Card>
  );
}
