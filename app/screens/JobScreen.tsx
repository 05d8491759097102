import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActiveDashboard } from '@/components/features/dashboard/ActiveDashboard';
import { StartJobControls } from '@/components/features/dashboard/StartJobControls';
import { SimulationBanner } from '@/components/features/job/SimulationBanner';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { LazyMount } from '@/components/primitives/layout/LazyMount';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { SplitView } from '@/components/primitives/layout/SplitView';
import { useStores } from '@/hooks/use-app';
import { usePreloadCount } from '@/hooks/use-preload-count';
import { selectActiveJobId } from '@/lib/stores/job-store';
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
  return (
    <LazyMount isPreloaded={usePreloadCount(1) > 0}>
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
    </LazyMount>
  );
}

export function JobScreen(): ReactElement {
  // This subscription is not paused while hidden, so a job started on the Dashboard is preloaded.
  const jobId = useStore(useStores().jobs, selectActiveJobId);
  return jobId ? <ActiveJob key={jobId} jobId={jobId} /> : <NoActiveJob />;
}
