import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import type { EntryTime, JobEvent } from '@/lib/domain/job/entry';
import { getEntryTime } from '@/lib/domain/job/job-updates';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';
import { EventFields } from './EventFields';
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
  const showToast = useToast();
  const { form, resetDose, submitDetails } = useEventForm(event);
  const [step, setStep] = useState<Step>('details');
  const [eventType, setEventType] = useState<EventType>(event);
  const [entryTime, setEntryTime] = useState(getEntryTime(event));
  const layoutProps = {
    ...CATEGORY_APPEARANCE[eventType.category],
    title: eventType.label,
    hasUnsavedInput: form.formState.isDirty || eventType !== event || entryTime.time !== event.time,
  };

  function openStep(nextStep: Step): void {
    Keyboard.dismiss();
    setStep(nextStep);
  }

  function changeTime(nextTime: EntryTime): void {
    if (nextTime.time?.epochMs !== entryTime.time?.epochMs) setEntryTime(nextTime);
    setStep('details');
  }

  function changeType(nextType: EventType): void {
    if (nextType.code !== eventType.code) resetDose(nextType);
    setEventType(nextType);
    setStep('details');
  }

  function saveChanges(): void {
    submitDetails(eventType, (details) => {
      closeSheet();
      editEntry(event.id, { kind: 'event', ...details, ...entryTime });
    });
  }

  function removeEvent(): void {
    closeSheet();
    if (removeEntry(event.id))
      showToast('success', `Removed: ${event.label}`, 'You can restore it from the event log.');
  }

  if (step === 'type') {
    return (
      <EventTypeSheet current={eventType} onSelect={changeType} onBack={() => setStep('details')} />
    );
  }

  if (step === 'time') {
    return (
      <ChooseTimeSheet
        {...layoutProps}
        jobId={jobId}
        subtitle="Change the time"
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
    <SheetLayout
      {...layoutProps}
      subtitle="Changes are kept as corrections"
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Remove"
            icon="trash-can-outline"
            variant="destructiveOutline"
            onPress={removeEvent}
          />
          <Button label="Save changes" variant="primary" className="flex-1" onPress={saveChanges} />
        </View>
      }
    >
      <View className="flex-row gap-2">
        <Button
          label="Change time"
          caption={formatClockTime(entryTime.time)}
          className="flex-1"
          onPress={() => openStep('time')}
        />
        <Button
          label={eventType.category === 'marker' ? 'Choose what it was' : 'Change what it was'}
          className="flex-1"
          onPress={() => openStep('type')}
        />
      </View>
      <EventFields form={form} category={eventType.category} />
    </SheetLayout>
  );
}
