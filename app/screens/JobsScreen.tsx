import { type ReactElement, useCallback, useState } from 'react';

import { JobDetail } from '@/components/features/jobs/JobDetail';
import { JobHistory } from '@/components/features/jobs/JobHistory';
import { LockGate } from '@/components/features/lock/LockGate';
import { WatchJobNotice } from '@/components/features/watch/WatchReviewNotice';
import { SplitView } from '@/components/primitives/layout/SplitView';
import { useWindowLayout } from '@/hooks/use-window-layout';

import type { ScreenProps } from './screen-props';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactElement {
  const { isTablet } = useWindowLayout();
  const [openJobId, setOpenJobId] = useState<string | null>(null);
  const openReport = useCallback(
    (jobId: string) => navigation.navigate('Report', { jobId, view: 'report' }),
    [navigation],
  );
  return (
    <LockGate title="Jobs">
      <SplitView
        phoneSide="primary"
        primary={
          <JobHistory
            openJobId={isTablet ? openJobId : null}
            onOpen={isTablet ? setOpenJobId : openReport}
          />
        }
        secondary={
          <JobDetail
            jobId={openJobId}
            notices={openJobId && <WatchJobNotice jobId={openJobId} />}
          />
        }
      />
    </LockGate>
  );
}
