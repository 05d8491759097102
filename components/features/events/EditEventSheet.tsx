import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import {
  createEventDetails,
  type EventType,
  isSameEventType,
} from '@/lib/domain/catalogue/catalogue';
import { createEventInput, type EventInput } from '@/lib/domain/catalogue/event-input';
import type { EntryTime, JobEvent } from '@/lib/domain/job/entry';
import { getEntryTime } from '@/lib/domain/job/job-updates';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { EraseTextButton } from '../job/EraseTextButton';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';
import { EventFormSheet } from './EventFormSheet';
import { EventTypeSheet } from './EventTypeSheet';
import { useEventForm } from './use-event-form';

type Step = 'details' | 'time' | 'type';

interface EditEventSheetProps {
  jobId: string;
  event: JobEvent;
}

export function EditEventSheet({ jobId, event }: EditEventSheetProps): ReactElement {
  const { editEntry, removeEntry } = useJobActions(jobId);
  const { closeSheet } = useSheet();
  const drugs = useSettings((settings) => settings.drugs);
  const { form, isDirty, submitEvents } = useEventForm(createEventInput(event, drugs));
  const [step, setStep] = useState<Step>('details');
  const [eventType, setEventType] = useState<EventType>(event);
  const [inputsByCode, setInputsByCode] = useState<Record<string, EventInput | undefined>>({});
  const [entryTime, setEntryTime] = useState(getEntryTime(event));
  const hasUnsavedInput =
    isDirty || !isSameEventType(eventType, event) || entryTime.time !== event.time;

  function openStep(nextStep: Step): void {
    Keyboard.dismiss();
    setStep(nextStep);
  }

  function changeTime(nextTime: EntryTime): void {
    if (nextTime.time?.epochMs !== entryTime.time?.epochMs) setEntryTime(nextTime);
    setStep('details');
  }

  /** A dose never carries over to another drug, but returns with the drug that it was typed for. */
  function changeType(nextType: EventType): void {
    const input = form.getValues();
    const nextInputs = { ...inputsByCode, [eventType.code]: input };
    const nextInput =
      nextInputs[nextType.code] ?? createEventInput(createEventDetails(nextType), drugs);
    form.reset({ ...nextInput, detail: input.detail }, { keepDefaultValues: true });
    setInputsByCode(nextInputs);
    setEventType(nextType);
    setStep('details');
  }

  function saveChanges(): void {
    submitEvents(eventType, ([details]) => {
      if (editEntry(event.id, { kind: 'event', ...details, ...entryTime })) closeSheet();
    });
  }

  function removeEvent(): void {
    closeSheet();
    removeEntry(event.id);
  }

  if (step === 'type') {
    return (
      <EventTypeSheet
        jobId={jobId}
        current={eventType}
        onSelect={changeType}
        onBack={() => setStep('details')}
      />
    );
  }

  if (step === 'time') {
    return (
      <ChooseTimeSheet
        {...CATEGORY_APPEARANCE[eventType.category]}
        title={eventType.label}
        subtitle="Change the time"
        hasUnsavedInput={hasUnsavedInput}
        jobId={jobId}
        initialTime={entryTime.time}
        confirmVerb="Use"
        onConfirm={(time) => changeTime({ timeMode: 'chosen', time })}
        secondaryActions={
          <>
            <Button
              label="Back"
              icon="chevron-left"
              isIconOnly
              onPress={() => setStep('details')}
            />
            <Button label="No time" onPress={() => changeTime({ timeMode: 'none', time: null })} />
          </>
        }
      />
    );
  }

  return (
    <EventFormSheet
      form={form}
      eventType={eventType}
      subtitle="Changes are kept as corrections"
      hasUnsavedInput={hasUnsavedInput}
      actions={[
        {
          label: 'Change time',
          caption: formatClockTime(entryTime.time),
          onPress: () => openStep('time'),
        },
        {
          label: eventType.category === 'marker' ? 'Choose what it was' : 'Change what it was',
          onPress: () => openStep('type'),
        },
        {
          label: 'Remove',
          icon: 'trash-can-outline',
          variant: 'destructiveOutline',
          onPress: removeEvent,
        },
      ]}
      confirmButton={<Button label="Save changes" variant="primary" onPress={saveChanges} />}
    >
      <EraseTextButton jobId={jobId} entryId={event.id} />
    </EventFormSheet>
  );
}
