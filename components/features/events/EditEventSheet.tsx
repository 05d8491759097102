import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Button } from '@/components/primitives/form/Button';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import {
  createEventDetails,
  type EventType,
  isSameEventType,
} from '@/lib/domain/catalogue/catalogue';
import type { EditDraft } from '@/lib/domain/catalogue/event-draft';
import { createEventInput, type EventInput } from '@/lib/domain/catalogue/event-input';
import type { EntryContent, EntryTime } from '@/lib/domain/job/entry';
import { editEventWithDrugs, findInductionDrugs } from '@/lib/domain/job/induction';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { EraseTextButton } from '../job/EraseTextButton';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';
import { type DraftSheetProps, RESTORED_SUBTITLE } from './draft-sheet-props';
import { EventFormSheet } from './EventFormSheet';
import { EventTypeSheet } from './EventTypeSheet';
import { useEventForm } from './use-event-form';

type Step = 'details' | 'time' | 'type';

export function EditEventSheet({ draft, isRestored }: DraftSheetProps<EditDraft>): ReactElement {
  const { jobId, event } = draft;
  const { editEntry, removeEntry, updateJob } = useJobActions(jobId);
  const { eventDraft } = useStores();
  const getNow = useGetNow();
  const inductionDrugs = useJobSelector(jobId, (job) => findInductionDrugs(job, event));
  const { closeSheet } = useSheet();
  const drugs = useSettings((settings) => settings.drugs);
  const { form, isDirty, submitEvents } = useEventForm(draft.input);
  const [step, setStep] = useState<Step>('details');
  const [eventType, setEventType] = useState(draft.eventType);
  const [inputsByCode, setInputsByCode] = useState<Record<string, EventInput | undefined>>({
    [event.code]: createEventInput(event, drugs),
  });
  const [entryTime, setEntryTime] = useState(draft.entryTime);
  const [shouldMoveDrugs, setShouldMoveDrugs] = useState(draft.shouldMoveDrugs);
  const isTimeChanged = entryTime.time?.epochMs !== event.time?.epochMs;
  const canMoveDrugs = isTimeChanged && inductionDrugs.length > 0;
  const hasUnsavedInput =
    isDirty || isRestored || isTimeChanged || !isSameEventType(eventType, event);

  function openStep(nextStep: Step): void {
    Keyboard.dismiss();
    setStep(nextStep);
  }

  function changeTime(nextTime: EntryTime): void {
    if (nextTime.time?.epochMs !== entryTime.time?.epochMs) {
      setEntryTime(nextTime);
      eventDraft.updateFields({ entryTime: nextTime });
    }
    setStep('details');
  }

  function changeShouldMoveDrugs(isOn: boolean): void {
    setShouldMoveDrugs(isOn);
    eventDraft.updateFields({ shouldMoveDrugs: isOn });
  }

  /** A dose never carries over to another drug, but returns with the drug that it was typed for. */
  function changeType(nextType: EventType): void {
    const input = form.getValues();
    const nextInputs = { ...inputsByCode, [eventType.code]: input };
    const nextInput =
      nextInputs[nextType.code] ?? createEventInput(createEventDetails(nextType), drugs);
    form.reset({ ...nextInput, detail: input.detail }, { keepDefaultValues: true });
    eventDraft.updateFields({ eventType: nextType, input: form.getValues() });
    setInputsByCode(nextInputs);
    setEventType(nextType);
    setStep('details');
  }

  function saveChanges(): void {
    submitEvents(eventType, ([details]) => {
      const content: EntryContent = { kind: 'event', ...details, ...entryTime };
      const isSaved =
        canMoveDrugs && shouldMoveDrugs
          ? updateJob((job) => editEventWithDrugs(job, event, content, getNow()))
          : editEntry(event.id, content);
      if (isSaved) closeSheet();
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
      subtitle={isRestored ? RESTORED_SUBTITLE : 'Edits become corrections'}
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
      {canMoveDrugs && (
        <SwitchRow
          title="Move its drugs too"
          subtitle={inductionDrugs.map(({ label }) => label).join(', ')}
          className={CARD_CLASSES}
          isOn={shouldMoveDrugs}
          onChange={changeShouldMoveDrugs}
        />
      )}
      <EraseTextButton jobId={jobId} entryId={event.id} />
    </EventFormSheet>
  );
}
