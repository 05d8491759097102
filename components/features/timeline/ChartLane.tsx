import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-theme';
import type { Tone } from '@/lib/design/tokens';
import type { Job } from '@/lib/domain/job/job';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { canFitLabel, LANE_HEIGHT, PLOT_INSET } from './chart-metrics';
import { ChartText } from './ChartText';
import { type Cluster, clusterEntries, getX, type TimeScale } from './timeline-layout';
import { getChartLabel, type Lane, type LaneKey } from './timeline-model';

const TITLE_Y = 10;
const MARK_Y = 30;
const ENTRY_RADIUS = 5;
const CLUSTER_RADIUS = 11;
const LABEL_GAP = 8;
const TICK_HEIGHT = 5;

export const LANE_LABELS: Record<LaneKey, string> = {
  drug: 'Drugs',
  intervention: 'Interventions',
  arrest: 'Arrest',
  vitals: 'Vitals',
  marker: 'Markers',
};

interface ClusterMarkProps {
  job: Job;
  cluster: Cluster;
  tone: Tone;
  /** The position at which the label must end. */
  maxX: number;
}

interface ChartLaneProps {
  job: Job;
  lane: Lane;
  scale: TimeScale;
  top: number;
}

function ClusterMark({ job, cluster: { x, entries }, tone, maxX }: ClusterMarkProps): ReactElement {
  const fill = usePalette()[tone];
  const label = entries.length === 1 && entries[0] ? getChartLabel(job, entries[0]) : null;
  if (label === null) {
    return (
      <>
        <Circle cx={x} cy={MARK_Y} r={CLUSTER_RADIUS} fill={fill} />
        <ChartText x={x} centerY={MARK_Y} color="card" weight="bold" anchor="middle">
          {String(entries.length)}
        </ChartText>
      </>
    );
  }
  return (
    <>
      <Circle cx={x} cy={MARK_Y} r={ENTRY_RADIUS} fill={fill} />
      {canFitLabel(label, maxX - x - LABEL_GAP) && (
        <ChartText x={x + LABEL_GAP} centerY={MARK_Y} color={tone}>
          {label}
        </ChartText>
      )}
    </>
  );
}

/** A dot for each entry, or a count where dots would overlap. A tick keeps each exact time. */
export function ChartLane({ job, lane, scale, top }: ChartLaneProps): ReactElement {
  const palette = usePalette();
  const tone = lane.key === 'vitals' ? 'neutral' : CATEGORY_APPEARANCE[lane.key].tone;
  const clusters = clusterEntries(lane.entries, scale);
  const rightEdge = scale.width + PLOT_INSET;
  const tickPath = clusters
    .flatMap(({ entries }) => entries)
    .map(({ time }) => `M${getX(scale, time.epochMs).toFixed(1)} ${LANE_HEIGHT}v${-TICK_HEIGHT}`)
    .join('');
  return (
    <G transform={`translate(0 ${top})`}>
      <Line
        x1={-PLOT_INSET}
        x2={rightEdge}
        y1={LANE_HEIGHT}
        y2={LANE_HEIGHT}
        stroke={palette.border}
      />
      <ChartText x={12 - PLOT_INSET} centerY={TITLE_Y} color="muted" weight="semibold">
        {`${LANE_LABELS[lane.key]} · ${lane.entries.length}`}
      </ChartText>
      {tickPath ? <Path d={tickPath} stroke={palette[tone]} /> : null}
      {clusters.map((cluster, index) => (
        <ClusterMark
          key={cluster.x}
          job={job}
          cluster={cluster}
          tone={tone}
          maxX={(clusters[index + 1]?.x ?? rightEdge + CLUSTER_RADIUS) - CLUSTER_RADIUS}
        />
      ))}
    </G>
  );
}
