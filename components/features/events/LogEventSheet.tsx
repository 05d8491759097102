import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { createEventDetails, type EventType } from '@/lib/domain/catalogue/catalogue';
import type { EventDetails } from '@/lib/domain/catalogue/event-details';
import type { EntryTime } from '@/lib/domain/job/entry';
import { formatDose } from '@/lib/domain/job/entry-format';
import type { Job } from '@/lib/domain/job/job';
import { getEventsByCode, getLastEventTime } from '@/lib/domain/job/job-index';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { doseSchema } from '@/lib/validations/event-form';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';
import { EventFields } from './EventFields';
import { useEventForm } from './use-event-form';

interface LogEventSheetProps {
  jobId: string;
  eventType: EventType;
  /** The time that Now records, however long the dose takes to type. */
  tappedAt: Timestamp;
}

function formatUsage(job: Job, { code, category }: EventType): string {
  const count = getEventsByCode(job, code).length;
  if (count === 0) return 'None logged yet';
  const lastTime = getLastEventTime(job, code);
  const countText =
    category === 'drug' ? formatCount(count, 'dose') : formatCount(count, 'entry', 'entries');
  return joinParts([`${countText} logged`, lastTime && `last at ${formatClockTime(lastTime)}`]);
}

export function LogEventSheet({ jobId, eventType, tappedAt }: LogEventSheetProps): ReactElement {
  const usage = useJobSelector(jobId, (job) => formatUsage(job, eventType));
  const isActiveJob = useJobSelector(jobId, (job) => job.status === 'active');
  const { addEntry } = useJobActions(jobId);
  const { closeSheet } = useSheet();
  const { form, submitDetails } = useEventForm(createEventDetails(eventType));
  const [dose, unit, route] = useWatch({ control: form.control, name: ['dose', 'unit', 'route'] });
  const [detailsAwaitingTime, setDetailsAwaitingTime] = useState<EventDetails | null>(null);
  const doseText = formatDose({ dose: doseSchema.safeParse(dose).data ?? null, unit, route });
  const layoutProps = {
    ...CATEGORY_APPEARANCE[eventType.category],
    title: eventType.label,
    hasUnsavedInput: form.formState.isDirty,
  };

  function saveEvent(details: EventDetails, entryTime: EntryTime): void {
    closeSheet();
    addEntry({ kind: 'event', ...details, ...entryTime });
  }

  function submitWithTime(entryTime: EntryTime): void {
    submitDetails(eventType, (details) => saveEvent(details, entryTime));
  }

  function startChoosingTime(): void {
    Keyboard.dismiss();
    submitDetails(eventType, setDetailsAwaitingTime);
  }

  if (detailsAwaitingTime) {
    return (
      <ChooseTimeSheet
        {...layoutProps}
        jobId={jobId}
        subtitle={doseText || 'Choose time'}
        initialTime={isActiveJob ? tappedAt : null}
        onConfirm={(time) => saveEvent(detailsAwaitingTime, { timeMode: 'chosen', time })}
        secondaryActions={
          <Button label="Back" icon="chevron-left" onPress={() => setDetailsAwaitingTime(null)} />
        }
      />
    );
  }

  return (
    <SheetLayout
      {...layoutProps}
      subtitle={usage}
      footer={
        <>
          <View className="flex-row gap-2">
            <Button
              label="Choose time"
              icon="clock-edit-outline"
              variant={isActiveJob ? 'secondary' : 'primary'}
              className="flex-1"
              onPress={startChoosingTime}
            />
            <Button
              label="No time"
              icon="clock-remove-outline"
              className="flex-1"
              onPress={() => submitWithTime({ timeMode: 'none', time: null })}
            />
          </View>
          {isActiveJob && (
            <Button
              label={`Now ${formatClockTime(tappedAt)}`}
              caption={doseText}
              variant="primary"
              size="large"
              onPress={() => submitWithTime({ timeMode: 'now', time: tappedAt })}
            />
          )}
        </>
      }
    >
      <EventFields form={form} category={eventType.category} />
    </SheetLayout>
  );
}
