import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useJobSelector } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { getAmountName } from '@/lib/domain/catalogue/event-input';
import { describeLastAction } from '@/lib/domain/job/action-format';
import type { JobEvent } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { selectJob } from '@/lib/stores/job-store';

import { useOpenEditSheet } from '../events/use-open-event-sheet';

interface AddAmountButtonProps {
  jobId: string;
  firstCorrectionIndex?: number;
}

function findEventWithoutAmount(job: Job, firstCorrectionIndex?: number): JobEvent | null {
  const entryId = describeLastAction(job, firstCorrectionIndex).entry?.id;
  const entry = job.entries.findLast(({ id }) => id === entryId);
  return entry?.kind === 'event' && entry.dose === null ? entry : null;
}

/** Renders nothing unless the bar names a shock with no energy or a drug with no dose. */
export function AddAmountButton({
  jobId,
  firstCorrectionIndex,
}: AddAmountButtonProps): ReactElement | null {
  const { jobs } = useStores();
  const drugs = useSettings((settings) => settings.drugs);
  const amountName = useJobSelector(jobId, (job) => {
    const event = findEventWithoutAmount(job, firstCorrectionIndex);
    return event && getAmountName(event, drugs);
  });
  const openAmountSheet = useOpenEditSheet(jobId, 'amount');
  if (!amountName) return null;

  // The event is read at the press, so that a repeated shock does not render the button again.
  function handlePress(): void {
    const job = selectJob(jobs.getState(), jobId);
    const event = job && findEventWithoutAmount(job, firstCorrectionIndex);
    if (event) openAmountSheet(event);
  }

  return (
    <Button
      label={amountName}
      icon="plus-circle-outline"
      variant="ghost"
      size="compact"
      onPress={handlePress}
    />
  );
}
