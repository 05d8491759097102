import type { ReactElement } from 'react';

import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import type { EditDraft } from '@/lib/domain/catalogue/event-draft';
import { getNumberedLabel } from '@/lib/domain/job/entry-format';
import { getEntryTime } from '@/lib/domain/job/job-updates';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { AsLastKey } from './AsLastKey';
import { ConfirmButton } from './ConfirmButton';
import { type DraftSheetProps, RESTORED_SUBTITLE } from './draft-sheet-props';
import { EventFormSheet } from './EventFormSheet';
import { useEventForm } from './use-event-form';

/** Adds the dose or energy to an event that was logged with one tap. */
export function AddAmountSheet({ draft, isRestored }: DraftSheetProps<EditDraft>): ReactElement {
  const { jobId, event, input } = draft;
  const numberedLabel = useJobSelector(jobId, (job) => getNumberedLabel(job, event));
  const { editEntry } = useJobActions(jobId);
  const { closeSheet } = useSheet();
  const { form, isDirty, submitEvents } = useEventForm(input);

  function saveAmount(): void {
    submitEvents(event, ([details]) => {
      if (editEntry(event.id, { kind: 'event', ...details, ...getEntryTime(event) })) closeSheet();
    });
  }

  return (
    <EventFormSheet
      form={form}
      eventType={event}
      subtitle={
        isRestored ? RESTORED_SUBTITLE : `${numberedLabel} · ${formatClockTime(event.time)}`
      }
      hasUnsavedInput={isDirty || isRestored}
      topKey={<AsLastKey jobId={jobId} eventType={event} form={form} />}
      actions={[]}
      confirmButton={
        <ConfirmButton form={form} eventType={event} label="Save" onPress={saveAmount} />
      }
    />
  );
}
