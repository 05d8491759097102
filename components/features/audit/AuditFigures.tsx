import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { FIGURE_TEXT_CLASSES, FigureTile } from '@/components/primitives/display/FigureTile';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { Notice } from '@/components/primitives/feedback/Notice';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SHORT_OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatNumber, formatCount, joinParts } from '@/lib/domain/text/text-format';
import { formatDuration } from '@/lib/domain/time/time-format';
import type { Audit, DurationStatistics, EventTotal } from '@/lib/reports/audit';

import { type Bar, BarChart } from './BarChart';
import { SceneTimeChart } from './SceneTimeChart';

function formatBasis(jobCount: number, missingCount: number): string {
  return `From ${formatCount(jobCount, 'job')} · ${formatNumber(missingCount)} lacked the data`;
}

function createEventBar({ code, label, eventCount, jobCount }: EventTotal, noun: string): Bar {
  const valueText = `${formatCount(eventCount, noun)} in ${formatCount(jobCount, 'job')}`;
  return { key: code, label, value: eventCount, valueText };
}

interface DurationTileProps {
  label: string;
  statistics: DurationStatistics;
  remark?: string;
}

function DurationTile({ label, statistics, remark }: DurationTileProps): ReactElement {
  const { quartiles, jobCount, missingCount } = statistics;
  return (
    <Card accessible testID={`statistics-${label}`} className="flex-1 gap-0.5 px-4 py-3">
      <Text className="text-sm font-semibold">{label}</Text>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text isTabular className="text-3xl font-bold">
          {formatDuration(quartiles?.median ?? null)}
        </Text>
        {quartiles && (
          <Text color="muted" isTabular className="shrink text-sm">
            {`IQR ${formatDuration(quartiles.lower)} to ${formatDuration(quartiles.upper)}`}
          </Text>
        )}
      </View>
      <Text color="muted" className="text-xs">
        {joinParts([formatBasis(jobCount, missingCount), remark], '\n')}
      </Text>
    </Card>
  );
}

export function AuditFigures({ audit }: { audit: Audit }): ReactElement {
  const { isTablet, hasLargeText } = useWindowLayout();
  const { jobCount, unreadableCount, scene, patientToPhea } = audit;
  const eventBasis = formatBasis(jobCount - unreadableCount, unreadableCount);
  const noPheaCount = jobCount - patientToPhea.jobCount - patientToPhea.missingCount;
  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unreadableCount, 'job')} could not be read`}
          message="Counted by outcome, and as lacking the data in every other figure."
        />
      )}
      <SectionLabel>Jobs by outcome</SectionLabel>
      <TileGrid columnCount={hasLargeText && !isTablet ? 1 : 3}>
        {audit.outcomes.map((total) => (
          <FigureTile key={total.outcome} label={SHORT_OUTCOME_LABELS[total.outcome]}>
            <Text isTabular className={FIGURE_TEXT_CLASSES}>
              {formatNumber(total.jobCount)}
            </Text>
          </FigureTile>
        ))}
      </TileGrid>
      <Text color="muted" className="px-1 text-xs">
        {formatBasis(jobCount, 0)}
      </Text>
      <SectionLabel>Median and interquartile range</SectionLabel>
      <TileGrid columnCount={isTablet && !hasLargeText ? 3 : 1}>
        <DurationTile label="Activation to on scene" statistics={audit.activationToScene} />
        <DurationTile label="Scene time" statistics={scene} />
        <DurationTile
          label="At patient to PHEA induction"
          statistics={patientToPhea}
          remark={`${formatNumber(noPheaCount)} had no PHEA`}
        />
      </TileGrid>
      <SectionLabel>Scene time distribution</SectionLabel>
      <SceneTimeChart
        bins={audit.sceneTimeBins}
        caption={formatBasis(scene.jobCount, scene.missingCount)}
      />
      <SectionLabel>Drugs</SectionLabel>
      <BarChart
        subject="drugs"
        color="drug"
        bars={audit.drugs.map((total) => createEventBar(total, 'dose'))}
        caption={eventBasis}
      />
      <SectionLabel>Interventions</SectionLabel>
      <BarChart
        subject="interventions"
        color="intervention"
        bars={audit.interventions.map((total) => createEventBar(total, 'time'))}
        caption={eventBasis}
      />
    </>
  );
}
