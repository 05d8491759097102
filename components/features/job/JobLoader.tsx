import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { Button } from '@/components/primitives/form/Button';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useStores } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { getJobKey } from '@/lib/storage/keys';
import { selectActiveJobId, selectJob } from '@/lib/stores/job-store';

import { LockGate } from '../lock/LockGate';
import { SimulationBanner } from './SimulationBanner';

interface JobLoaderProps {
  jobId: string;
  /** Adds a header with a back button to the loading and failure states. */
  onBack?: () => void;
  children: ReactNode;
}

/** Renders `children`, below any simulation mark, once the job is in memory. Key it by `jobId`. */
export function JobLoader({ jobId, onBack, children }: JobLoaderProps): ReactElement {
  const { jobs, storageStatus } = useStores();
  const navigator = useNavigator();
  const isInMemory = useStoreSelector(jobs, (state) => selectJob(state, jobId) !== undefined);
  const isUnreadable = useStoreSelector(storageStatus, ({ unreadableRecords }) =>
    unreadableRecords.some(({ key }) => key === getJobKey(jobId)),
  );
  const isActive = useStoreSelector(jobs, (state) => selectActiveJobId(state) === jobId);
  const [hasRead, setHasRead] = useState(false);

  useEffect(() => {
    // Also when it is in memory, so that the job on screen is the last to be evicted.
    void jobs.loadJob(jobId).then(() => !isInMemory && setHasRead(true));
  }, [jobs, jobId, isInMemory]);

  if (isInMemory) {
    return (
      <LockGate title="Job" isExempt={isActive} onBack={onBack}>
        <SimulationBanner jobId={jobId} />
        {children}
      </LockGate>
    );
  }
  return (
    <>
      {onBack && <ScreenHeader title="Job" onBack={onBack} />}
      {!hasRead && <LoadingState message="Opening job" />}
      {hasRead && isUnreadable && (
        <EmptyState
          icon="database-alert"
          tone="warning"
          title="This job cannot be read"
          message="Its saved data has been kept as it is. Your other jobs are not affected."
        >
          <Button label="Try again" icon="refresh" onPress={() => void jobs.loadJob(jobId)} />
          <Button
            label="See what you can do"
            onPress={() => navigator.navigate('StorageProblems')}
          />
        </EmptyState>
      )}
      {hasRead && !isUnreadable && (
        <EmptyState
          icon="file-remove-outline"
          title="This job has been deleted"
          message="It is no longer on this device."
        />
      )}
    </>
  );
}
