import { type ReactElement, useMemo, useState } from 'react';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { Button } from '@/components/primitives/form/Button';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useGetNow } from '@/hooks/use-clock';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';
import {
  type AuditPeriod,
  formatPeriod,
  getMonthIndex,
  isInPeriod,
} from '@/lib/domain/time/audit-period';

import { useOpenExportSheet } from '../exports/use-open-export-sheet';
import { HistoryFailure } from '../jobs/HistoryFailure';
import { useHistory } from '../jobs/use-history';
import { StorageNotice } from '../storage/StorageNotice';
import { AuditLoader } from './AuditLoader';
import { PeriodControls } from './PeriodControls';

export function AuditPanel({ onBack }: { onBack: () => void }): ReactElement {
  const { status, summaries } = useHistory();
  const getNow = useGetNow();
  const openExportSheet = useOpenExportSheet();
  const [period, setPeriod] = useState<AuditPeriod>(() => ({
    unit: 'month',
    monthIndex: getMonthIndex(getNow()),
  }));
  const [showsSimulations, setShowsSimulations] = useState(false);
  const periodJobs = useMemo(
    () => summaries.filter(({ startedAt }) => isInPeriod(period, startedAt)),
    [summaries, period],
  );
  const auditedJobs = useMemo(
    () => periodJobs.filter(({ isSimulation }) => isSimulation === showsSimulations),
    [periodJobs, showsSimulations],
  );
  const isLoaded = status === 'loaded';
  const noun = showsSimulations ? 'simulation' : 'job';
  const excludedText = formatCount(
    periodJobs.length - auditedJobs.length,
    showsSimulations ? 'real job' : 'simulation',
  );

  function renderBody(): ReactElement {
    if (status === 'failed') return <HistoryFailure />;
    if (!isLoaded) return <LoadingState message="Loading jobs" />;
    if (auditedJobs.length > 0) return <AuditLoader summaries={auditedJobs} />;
    return (
      <EmptyState
        icon="chart-box-outline"
        title={`No ${noun}s in this period`}
        message={
          summaries.length > 0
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
          isLoaded && formatCount(auditedJobs.length, noun),
        ])}
        onBack={onBack}
      />
      <ScrollColumn className="pt-0">
        <StorageNotice />
        <SwitchRow
          title="Simulations only"
          subtitle={isLoaded ? `${excludedText} left out` : undefined}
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
