import { type ReactElement, useEffect, useState } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useStores } from '@/hooks/use-app';
import type { CompletedJob } from '@/lib/domain/job/job';

import { ComparisonView } from './ComparisonView';

interface ComparisonLoaderProps {
  jobIds: string[];
  onBack: () => void;
}

export function ComparisonLoader({ jobIds, onBack }: ComparisonLoaderProps): ReactElement {
  const { readJobs } = useStores().jobs;
  const [jobs, setJobs] = useState<CompletedJob[] | null>(null);

  useEffect(() => {
    void readJobs(jobIds).then((results) =>
      setJobs(
        results.flatMap((result) =>
          result.status === 'valid' && result.data.status === 'completed' ? [result.data] : [],
        ),
      ),
    );
  }, [readJobs, jobIds]);

  if (jobs?.length === jobIds.length) return <ComparisonView jobs={jobs} onBack={onBack} />;
  return (
    <>
      <ScreenHeader title="Compare" onBack={onBack} />
      {jobs ? (
        <EmptyState
          icon="database-alert"
          tone="warning"
          title="One of these jobs cannot be opened"
          message="It has been deleted, resumed or damaged. Go back and select again."
        />
      ) : (
        <LoadingState message="Opening jobs" />
      )}
    </>
  );
}
