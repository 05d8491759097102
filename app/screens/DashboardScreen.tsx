import type { ReactElement } from 'react';

import { ActiveDashboard } from '@/components/features/dashboard/ActiveDashboard';
import { IdleDashboard } from '@/components/features/dashboard/IdleDashboard';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { useActiveJobId } from '@/hooks/use-job';

export function DashboardScreen(): ReactElement {
  const jobId = useActiveJobId();
  return (
    <ReadingColumn>
      {jobId ? <ActiveDashboard key={jobId} jobId={jobId} /> : <IdleDashboard />}
    </ReadingColumn>
  );
}
