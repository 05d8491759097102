import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { useServices } from '@/hooks/use-app';
import { usePalette } from '@/hooks/use-theme';
import type { Job } from '@/lib/domain/job/job';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import { DAY_MS } from '@/lib/domain/time/timestamp';

import { getChartTimestamp } from './chart-clock';
import { AXIS_HEIGHT, LANE_HEIGHT, PLOT_INSET } from './chart-metrics';
import { ChartLane, LANE_LABELS } from './ChartLane';
import { ChartText } from './ChartText';
import { PhaseBands } from './PhaseBands';
import { getAxisTicks, getExtent, getSpanMs, getX } from './timeline-layout';
import type { TimelineModel, TimeRange } from './timeline-model';

const DATE_AXIS_MIN_SPAN_MS = 3 * DAY_MS;

interface TimelinePlotProps {
  job: Job;
  model: TimelineModel;
  viewport: TimeRange;
  width: number;
}

function formatDescription({ lanes, phaseBands, cprPeriods }: TimelineModel): string {
  return joinParts(
    [
      `Timeline chart: ${formatCount(phaseBands.length, 'phase')}`,
      ...lanes.map(({ key, entries }) => `${LANE_LABELS[key]} ${entries.length}`),
      cprPeriods.length > 0 && formatCount(cprPeriods.length, 'CPR period'),
    ],
    ', ',
  );
}

export function TimelinePlot({ job, model, viewport, width }: TimelinePlotProps): ReactElement {
  const { clock } = useServices();
  const palette = usePalette();
  const scale = { viewport, width: width - 2 * PLOT_INSET };
  const lanesHeight = model.lanes.length * LANE_HEIGHT;
  const tickPattern = getSpanMs(viewport) >= DATE_AXIS_MIN_SPAN_MS ? 'd MMM' : 'HH:mm';
  return (
    <View accessible role="img" aria-label={formatDescription(model)}>
      {model.phaseBands.length > 0 && <PhaseBands bands={model.phaseBands} scale={scale} />}
      <Svg width={width} height={lanesHeight + AXIS_HEIGHT}>
        <G transform={`translate(${PLOT_INSET} 0)`}>
          {model.cprPeriods.map((period) => {
            const extent = getExtent(scale, period);
            return (
              extent && (
                <Rect
                  key={period.startMs}
                  {...extent}
                  height={lanesHeight}
                  fill={palette['low-flow']}
                  opacity={0.15}
                />
              )
            );
          })}
          {getAxisTicks(scale).map((tickMs) => {
            const x = getX(scale, tickMs);
            return (
              <Fragment key={tickMs}>
                <Line x1={x} x2={x} y2={lanesHeight + 4} stroke={palette.outline} opacity={0.2} />
                <ChartText x={x} centerY={lanesHeight + 14} color="muted" anchor="middle">
                  {formatTimestamp(
                    getChartTimestamp(model.knownTimes, tickMs, clock.getUtcOffsetMinutes),
                    tickPattern,
                  )}
                </ChartText>
              </Fragment>
            );
          })}
          {model.lanes.map((lane, index) => (
            <ChartLane
              key={lane.key}
              job={job}
              lane={lane}
              scale={scale}
              top={index * LANE_HEIGHT}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
