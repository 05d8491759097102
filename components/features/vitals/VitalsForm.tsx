import type { ReactElement } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useJobSelector } from '@/hooks/use-job';
import { getJobIndex } from '@/lib/domain/job/job-index';

import { EditVitalsForm } from './EditVitalsForm';
import { NewVitalsForm } from './NewVitalsForm';

interface VitalsFormProps {
  jobId: string;
  /** The snapshot to edit, or undefined to add one. */
  snapshotId: string | undefined;
  onClose: () => void;
}

export function VitalsForm({ jobId, snapshotId, onClose }: VitalsFormProps): ReactElement {
  const snapshot = useJobSelector(jobId, (job) =>
    getJobIndex(job).vitals.find(({ id }) => id === snapshotId),
  );
  if (snapshotId === undefined) return <NewVitalsForm jobId={jobId} onClose={onClose} />;
  if (snapshot) return <EditVitalsForm jobId={jobId} snapshot={snapshot} onClose={onClose} />;
  return (
    <>
      <ScreenHeader title="Edit vitals" onBack={onClose} />
      <EmptyState
        icon="pulse"
        title="These vitals have been removed"
        message="You can restore them from the event log."
      />
    </>
  );
}
