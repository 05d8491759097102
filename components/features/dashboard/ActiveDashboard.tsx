import type { ReactElement } from 'react';

import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';

import { LastActionBar } from '../entries/LastActionBar';
import { StorageNotice } from '../storage/StorageNotice';
import { WatchReviewNotice } from '../watch/WatchReviewNotice';
import { DerivedTimeTiles } from './DerivedTimeTiles';
import { PhaseActions } from './PhaseActions';
import { RecentEvents } from './RecentEvents';
import { StopwatchCard } from './StopwatchCard';

export function ActiveDashboard({ jobId }: { jobId: string }): ReactElement {
  return (
    <>
      <ScrollColumn className="pb-0">
        <StopwatchCard jobId={jobId} />
        <StorageNotice />
        <WatchReviewNotice />
        <DerivedTimeTiles jobId={jobId} />
        <RecentEvents jobId={jobId} />
      </ScrollColumn>
      <ActionBar>
        <LastActionBar jobId={jobId} />
        <PhaseActions jobId={jobId} />
      </ActionBar>
    </>
  );
}
