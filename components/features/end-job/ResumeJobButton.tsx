import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { formatClockTime, formatRelativeDay } from '@/lib/domain/time/time-format';

/** Renders nothing while a job is active, or if `jobId` is given and is not the last job. */
export function ResumeJobButton({ jobId }: { jobId?: string }): ReactElement | null {
  const { jobs, appLock } = useStores();
  const lastJob = useStoreSelector(jobs, ({ data }) =>
    data.activeJob ? null : data.lastJobSummary,
  );
  const { openSheet } = useSheet();
  const navigator = useNavigator();
  const showError = useErrorToast();
  const getNow = useGetNow();

  async function resumeJob({ id }: JobSummary): Promise<void> {
    // Resuming shows everything in a completed job.
    if (!(await appLock.unlock())) return;
    if (await jobs.resumeJob(id, getNow())) navigator.navigate('Job');
    else showError('Not resumed', 'The job’s saved data cannot be read at the moment.');
  }

  function confirmResume(summary: JobSummary): void {
    const { startedAt } = summary;
    const startTime = `${formatRelativeDay(startedAt, getNow())} ${formatClockTime(startedAt, undefined, 'HH:mm')}`;
    openSheet(
      <ConfirmSheet
        title="Resume the last job?"
        message={`Started: ${startTime}. Its clocks run on as if it had not ended, and the ending is kept as a correction. For another patient, start a new job.`}
        icon="restore"
        confirmLabel="Resume job"
        onConfirm={() => void resumeJob(summary)}
      />,
    );
  }

  if (!lastJob || (jobId && jobId !== lastJob.id)) return null;
  return (
    <Button
      label="Ended by mistake? Resume"
      icon="restore"
      onPress={() => confirmResume(lastJob)}
    />
  );
}
