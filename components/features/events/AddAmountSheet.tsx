import type { ReactElement } from 'react';

import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { createEventInput } from '@/lib/domain/catalogue/event-input';
import type { JobEvent } from '@/lib/domain/job/entry';
import { getNumberedLabel } from '@/lib/domain/job/entry-format';
import { getEntryTime } from '@/lib/domain/job/job-updates';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { AsLastKey } from './AsLastKey';
import { ConfirmButton } from './ConfirmButton';
import { EventFormSheet } from './EventFormSheet';
import { useEventForm } from './use-event-form';

/** Adds the dose or energy to an event that was logged with one tap. */
export function AddAmountSheet({ jobId, event }: { jobId: string; event: JobEvent }): ReactElement {
  const numberedLabel = useJobSelector(jobId, (job) => getNumberedLabel(job, event));
  const drugs = useSettings((settings) => settings.drugs);
  const { editEntry } = useJobActions(jobId);
  const { closeSheet } = useSheet();
  const { form, isDirty, submitEvents } = useEventForm(createEventInput(event, drugs));

  function saveAmount(): void {
    submitEvents(event, ([details]) => {
      if (editEntry(event.id, { kind: 'event', ...details, ...getEntryTime(event) })) closeSheet();
    });
  }

  return (
    <EventFormSheet
      form={form}
      eventType={event}
      subtitle={`${numberedLabel} · ${formatClockTime(event.time)}`}
      hasUnsavedInput={isDirty}
      topKey={<AsLastKey jobId={jobId} eventType={event} form={form} />}
      actions={[]}
      confirmButton={
        <ConfirmButton form={form} eventType={event} label="Save" onPress={saveAmount} />
      }
    />
  );
}
