import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { findUndoTarget, undoLastChange } from '@/lib/domain/job/undo';

export function UndoButton({ jobId }: { jobId: string }): ReactElement {
  const canUndo = useJobSelector(jobId, (job) => findUndoTarget(job) !== undefined);
  const { updateJob } = useJobActions(jobId);
  const getNow = useGetNow();
  return (
    <Button
      label="Undo"
      icon="undo-variant"
      variant="ghost"
      isDisabled={!canUndo}
      onPress={() => updateJob((job) => undoLastChange(job, getNow()))}
    />
  );
}
