import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { findUndoTarget, undoLastChange } from '@/lib/domain/job/undo';

interface UndoButtonProps {
  jobId: string;
  firstCorrectionIndex?: number;
}

export function UndoButton({ jobId, firstCorrectionIndex }: UndoButtonProps): ReactElement {
  const canUndo = useJobSelector(
    jobId,
    (job) => findUndoTarget(job, firstCorrectionIndex) !== undefined,
  );
  const { updateJob } = useJobActions(jobId);
  const getNow = useGetNow();
  return (
    <Button
      label="Undo"
      icon="undo-variant"
      variant="ghost"
      size="compact"
      isDisabled={!canUndo}
      onPress={() => updateJob((job) => undoLastChange(job, getNow(), firstCorrectionIndex))}
    />
  );
}
