import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useToast } from '@/hooks/use-toast';
import type { Entry } from '@/lib/domain/job/entry';
import { getNumberedLabel } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { isEnteredAfterEnd } from '@/lib/domain/job/job-index';
import { selectJob } from '@/lib/stores/job-store';

/** In a completed job, Undo applies only to entries added since it ended. */
function getUndoableEntry(job: Job): Entry | undefined {
  const entry = job.entries.at(-1);
  return entry && (!job.endedAt || isEnteredAfterEnd(job, entry)) ? entry : undefined;
}

export function UndoButton({ jobId }: { jobId: string }): ReactElement {
  const { jobs } = useStores();
  const canUndo = useJobSelector(jobId, (job) => getUndoableEntry(job) !== undefined);
  const { undoEntry } = useJobActions(jobId);
  const showToast = useToast();

  function undoLastEntry(): void {
    const job = selectJob(jobs.getState(), jobId);
    const entry = job && getUndoableEntry(job);
    if (!job || !entry || !undoEntry(entry.id)) return;
    showToast('success', `Undone: ${getNumberedLabel(job, entry)}`, 'It is kept in the event log.');
  }

  return (
    <Button
      label="Undo"
      icon="undo-variant"
      variant="ghost"
      isDisabled={!canUndo}
      onPress={undoLastEntry}
    />
  );
}
