import { type ReactElement, useState } from 'react';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { Button } from '@/components/primitives/form/Button';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useClockSelector } from '@/hooks/use-clock';
import { useJobCount, useJobSummaries } from '@/hooks/use-history';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';
import {
  type AuditPeriod,
  formatPeriod,
  getMonthIndex,
  getMonthRange,
} from '@/lib/domain/time/audit-period';

import { useOpenExportSheet } from '../exports/use-open-export-sheet';
import { CallSignButton } from '../jobs/CallSignButton';
import { HistoryFailure } from '../jobs/HistoryFailure';
import { StorageNotice } from '../storage/StorageNotice';
import { AuditLoader } from './AuditLoader';
import { PeriodControls } from './PeriodControls';

export function AuditPanel({ onBack }: { onBack: () => void }): ReactElement {
  const openExportSheet = useOpenExportSheet();
  const currentMonthIndex = useClockSelector(getMonthIndex);
  const [chosenPeriod, setPeriod] = useState<AuditPeriod | null>(null);
  const [showsSimulations, setShowsSimulations] = useState(false);
  const [callSign, setCallSign] = useState<string>();
  const period = chosenPeriod ?? { unit: 'month', monthIndex: currentMonthIndex };
  const filter = { ...getMonthRange(period), callSign };
  const { status, data: auditedJobs = [] } = useJobSummaries({
    ...filter,
    isSimulation: showsSimulations,
  });
  const excludedCount = useJobCount({ ...filter, isSimulation: !showsSimulations }).data ?? 0;
  const hasAnyJob = Boolean(useJobCount({}).data);
  const isLoaded = status === 'loaded';
  const noun = showsSimulations ? 'simulation' : 'job';
  const excludedText = formatCount(excludedCount, showsSimulations ? 'real job' : 'simulation');

  function renderBody(): ReactElement {
    if (status === 'failed') return <HistoryFailure />;
    if (!isLoaded) return <LoadingState message="Loading jobs" />;
    if (auditedJobs.length > 0) return <AuditLoader summaries={auditedJobs} />;
    return (
      <EmptyState
        icon="chart-box-outline"
        title={`No ${noun}s in this period`}
        message={
          hasAnyJob
            ? 'Choose another period below.'
            : 'Figures appear here once you have ended a job.'
        }
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title={showsSimulations ? 'Simulation audit' : 'Audit'}
        subtitle={joinParts([
          formatPeriod(period),
          callSign,
          isLoaded && formatCount(auditedJobs.length, noun),
        ])}
        onBack={onBack}
      >
        <CallSignButton value={callSign} onChange={setCallSign} />
      </ScreenHeader>
      <ScrollColumn className="pt-0">
        <StorageNotice />
        <SwitchRow
          title="Simulations only"
          subtitle={excludedCount > 0 ? `${excludedText} left out` : undefined}
          icon="school"
          tone="simulation"
          className={CARD_CLASSES}
          isOn={showsSimulations}
          onChange={setShowsSimulations}
        />
        {renderBody()}
      </ScrollColumn>
      <ActionBar>
        <PeriodControls period={period} onChange={setPeriod} />
        <Button
          label="Export audit sheet"
          icon="table"
          variant="primary"
          isDisabled={!isLoaded || auditedJobs.length === 0}
          onPress={() => openExportSheet(auditedJobs, 'audit')}
        />
      </ActionBar>
    </>
  );
}
