import type { ReactElement } from 'react';

import { ActiveDashboard } from '@/components/features/dashboard/ActiveDashboard';
import { StartJobControls } from '@/components/features/dashboard/StartJobControls';
import { SimulationBanner } from '@/components/features/job/SimulationBanner';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { SplitView } from '@/components/primitives/layout/SplitView';
import { useActiveJobId } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { ActiveJobHeader } from './job/ActiveJobHeader';
import { JobPanes } from './job/JobPanes';

function NoActiveJob(): ReactElement {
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

function ActiveJob({ jobId }: { jobId: string }): ReactElement {
  // On a phone the header carries the simulation mark.
  const { isTablet } = useWindowLayout();
  return (
    <>
      {isTablet && <SimulationBanner jobId={jobId} />}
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
    </>
  );
}

export function JobScreen(): ReactElement {
  const jobId = useActiveJobId();
  return jobId ? <ActiveJob key={jobId} jobId={jobId} /> : <NoActiveJob />;
}
