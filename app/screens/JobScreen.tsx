import type { ReactElement } from 'react';

import { ActiveDashboard } from '@/components/features/dashboard/ActiveDashboard';
import { StartJobControls } from '@/components/features/dashboard/StartJobControls';
import { ResumeJobButton } from '@/components/features/end-job/ResumeJobButton';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { SplitView } from '@/components/primitives/layout/SplitView';
import { useActiveJobId } from '@/hooks/use-job';

import { ActiveJobHeader } from './job/ActiveJobHeader';
import { JobPanes } from './job/JobPanes';
import type { ScreenProps } from './screen-props';

function NoActiveJob(): ReactElement {
  return (
    <ReadingColumn>
      <ScrollColumn>
        <EmptyState
          icon="clipboard-pulse"
          title="No job running"
          message="Start a job to stamp its phases and log drugs, interventions, vitals and notes."
        />
        <ResumeJobButton />
      </ScrollColumn>
      <StartJobControls />
    </ReadingColumn>
  );
}

export function JobScreen({ route }: ScreenProps<'Job'>): ReactElement {
  const jobId = useActiveJobId();
  if (!jobId) return <NoActiveJob />;
  const initialPane = route.params?.arrestJobId === jobId ? 'arrest' : 'timings';
  return (
    <SplitView
      key={jobId}
      phoneSide="secondary"
      primary={<ActiveDashboard jobId={jobId} isBesidePanes />}
      secondary={
        <>
          <ActiveJobHeader jobId={jobId} />
          <JobPanes jobId={jobId} initialPane={initialPane} />
        </>
      }
    />
  );
}
