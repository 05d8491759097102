import { Fragment, type ReactElement } from 'react';

import { ActiveDashboard } from '@/components/features/dashboard/ActiveDashboard';
import { StartJobControls } from '@/components/features/dashboard/StartJobControls';
import { ActiveJobHeader } from '@/components/features/job/ActiveJobHeader';
import { JobPanes } from '@/components/features/job/JobPanes';
import { SimulationBanner } from '@/components/features/job/SimulationBanner';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { SplitView } from '@/components/primitives/layout/SplitView';
import { useActiveJobId } from '@/hooks/use-job';

export function JobScreen(): ReactElement {
  const jobId = useActiveJobId();
  if (!jobId) {
    return (
      <ReadingColumn>
        <ScrollColumn>
          <EmptyState
            icon="clipboard-pulse"
            title="No job running"
            message="Start a job to stamp its phases and log drugs, interventions, vitals and notes."
          />
        </ScrollColumn>
        <StartJobControls />
      </ReadingColumn>
    );
  }
  return (
    <Fragment key={jobId}>
      <SimulationBanner jobId={jobId} />
      <SplitView
        phoneSide="secondary"
        primary={<ActiveDashboard jobId={jobId} />}
        secondary={
          <>
            <ActiveJobHeader jobId={jobId} />
            <JobPanes jobId={jobId} />
          </>
        }
      />
    </Fragment>
  );
}
