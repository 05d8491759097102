import type { ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/use-store-selector';
import { getDisplayedJob } from '@/lib/watch/wrist/outbox';

import { SyncStatus } from '../components/SyncStatus';
import { useWatch } from '../components/watch-context';
import { WatchText } from '../components/WatchText';
import { JobScreen } from './JobScreen';
import { MessageScreen } from './MessageScreen';

export function WatchScreens(): ReactElement | null {
  const { outbox, storageStatus } = useWatch().store;
  const { data, isLoaded } = useStoreSelector(outbox, (state) => state);
  const isUnreadable = useStoreSelector(
    storageStatus,
    (state) => state.unreadableRecords.length > 0,
  );
  const job = getDisplayedJob(data);

  if (job) return <JobScreen key={job.id} job={job} />;
  if (isLoaded) {
    return (
      <MessageScreen icon="cellphone" title="Start a job on your phone">
        {data.snapshot && <SyncStatus />}
      </MessageScreen>
    );
  }
  if (!isUnreadable) return null;
  return (
    <MessageScreen icon="database-alert" title="Cannot read saved entries">
      <WatchText color="muted" className="text-xs">
        Trying again. Use your phone for now.
      </WatchText>
    </MessageScreen>
  );
}
