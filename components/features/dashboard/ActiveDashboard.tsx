import type { ReactElement } from 'react';

import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { LastActionBar } from '../entries/LastActionBar';
import { StorageNotice } from '../storage/StorageNotice';
import { ClockChangeNotice } from '../time/ClockChangeNotice';
import { WatchReviewNotice } from '../watch/WatchReviewNotice';
import { ClockTiles } from './ClockTiles';
import { DerivedTimes } from './DerivedTimes';
import { PhaseActions } from './PhaseActions';
import { RecentEvents } from './RecentEvents';
import { StopwatchPanel } from './StopwatchPanel';

interface ActiveDashboardProps {
  jobId: string;
  /** True beside the Job tab's panes, whose header has Mark and the last-action bar. */
  isBesidePanes?: boolean;
}

export function ActiveDashboard({
  jobId,
  isBesidePanes = false,
}: ActiveDashboardProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <>
      <StopwatchPanel jobId={jobId} />
      <ScrollColumn>
        <StorageNotice />
        <WatchReviewNotice />
        <ClockChangeNotice jobId={jobId} />
        <ClockTiles jobId={jobId} />
        {hasLargeText && <DerivedTimes jobId={jobId} />}
        <RecentEvents jobId={jobId} />
      </ScrollColumn>
      <ActionBar className="pt-0">
        {!isBesidePanes && <LastActionBar jobId={jobId} />}
        <PhaseActions jobId={jobId} hasMark={!isBesidePanes} />
      </ActionBar>
    </>
  );
}
