import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useJobSelector } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { getAmountName } from '@/lib/domain/catalogue/event-input';
import { describeLastAction } from '@/lib/domain/job/action-format';

import { useOpenEditSheet } from '../events/use-open-event-sheet';

interface AddAmountButtonProps {
  jobId: string;
  firstCorrectionIndex?: number;
}

/** Renders nothing unless the bar names a shock with no energy or a drug with no dose. */
export function AddAmountButton({
  jobId,
  firstCorrectionIndex,
}: AddAmountButtonProps): ReactElement | null {
  const event = useJobSelector(jobId, (job) => {
    const entryId = describeLastAction(job, firstCorrectionIndex).entry?.id;
    const entry = job.entries.findLast(({ id }) => id === entryId);
    return entry?.kind === 'event' && entry.dose === null ? entry : null;
  });
  const amountName = useSettings(({ drugs }) => event && getAmountName(event, drugs));
  const openAmountSheet = useOpenEditSheet(jobId, 'amount');
  if (!event || !amountName) return null;
  return (
    <Button
      label={amountName}
      icon="plus-circle-outline"
      variant="ghost"
      size="compact"
      onPress={() => openAmountSheet(event)}
    />
  );
}
