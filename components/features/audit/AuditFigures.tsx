import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Notice } from '@/components/primitives/feedback/Notice';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SHORT_OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatCount, formatNumber } from '@/lib/domain/text/text-format';
import type { Audit, EventTotal } from '@/lib/reports/audit';
import { AUDIT_DURATION_LABELS, type AuditDurationKey } from '@/lib/reports/audit-facts';

import { CountTile, DurationTile, formatBasis } from './AuditTiles';
import { type Bar, BarChart } from './BarChart';
import { SceneTimeChart } from './SceneTimeChart';

const DURATION_KEYS = Object.keys(AUDIT_DURATION_LABELS) as AuditDurationKey[];

function createEventBar({ label, eventCount, jobIds }: EventTotal, noun: string): Bar {
  const valueText = `${formatCount(eventCount, noun)} in ${formatCount(jobIds.length, 'job')}`;
  return { key: label, label, value: eventCount, valueText, jobIds };
}

export function AuditFigures({ audit }: { audit: Audit }): ReactElement {
  const { isTablet, hasLargeText } = useWindowLayout();
  const { jobCount, unreadableCount, durations, arrestJobIds, roscJobIds } = audit;
  const eventBasis = formatBasis(jobCount - unreadableCount, unreadableCount);
  const countColumnCount = hasLargeText && !isTablet ? 1 : 2;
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
      <TileGrid columnCount={countColumnCount}>
        {audit.outcomes.map(({ outcome, jobIds }) => (
          <CountTile key={outcome} title={SHORT_OUTCOME_LABELS[outcome]} jobIds={jobIds} />
        ))}
      </TileGrid>
      <SectionLabel>Cardiac arrest</SectionLabel>
      <TileGrid columnCount={countColumnCount}>
        <CountTile title="Arrests" jobIds={arrestJobIds} />
        <CountTile
          title="Arrests with ROSC"
          qualifier={arrestJobIds.length > 0 ? `of ${formatNumber(arrestJobIds.length)}` : null}
          jobIds={roscJobIds}
        />
      </TileGrid>
      <SectionLabel>Median times</SectionLabel>
      <TileGrid columnCount={isTablet && !hasLargeText ? 2 : 1}>
        {DURATION_KEYS.map((key) => (
          <DurationTile key={key} title={AUDIT_DURATION_LABELS[key]} statistics={durations[key]} />
        ))}
      </TileGrid>
      <SectionLabel>Scene time distribution</SectionLabel>
      <SceneTimeChart
        bins={audit.sceneTimeBins}
        caption={formatBasis(durations.scene.jobIds.length, durations.scene.missingCount)}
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
