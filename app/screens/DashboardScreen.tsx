import { Fragment, type ReactElement } from 'react';

import { ActiveDashboard } from '@/components/features/dashboard/ActiveDashboard';
import { IdleDashboard } from '@/components/features/dashboard/IdleDashboard';
import { SimulationBanner } from '@/components/features/job/SimulationBanner';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { useActiveJobId } from '@/hooks/use-job';

export function DashboardScreen(): ReactElement {
  const jobId = useActiveJobId();
  if (!jobId) {
    return (
      <ReadingColumn>
        <IdleDashboard />
      </ReadingColumn>
    );
  }
  return (
    <Fragment key={jobId}>
      <SimulationBanner jobId={jobId} />
      <ReadingColumn>
        <ActiveDashboard jobId={jobId} />
      </ReadingColumn>
    </Fragment>
  );
}
