import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, type ButtonProps } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { type EventType, isNamedByUser, needsName } from '@/lib/domain/catalogue/catalogue';
import { INDUCTION_CODE } from '@/lib/domain/catalogue/default-catalogue';
import type { NewEventDraft } from '@/lib/domain/catalogue/event-draft';
import { createNewEventInput } from '@/lib/domain/catalogue/event-input';
import { formatUsage } from '@/lib/domain/catalogue/event-usage';
import type { EntryTime } from '@/lib/domain/job/entry';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';
import { AsLastKey } from './AsLastKey';
import { ConfirmButton, formatFormEvents } from './ConfirmButton';
import { type DraftSheetProps, RESTORED_SUBTITLE } from './draft-sheet-props';
import { EventFormSheet } from './EventFormSheet';
import { NameEventSheet } from './NameEventSheet';
import { type FormEvents, useEventForm } from './use-event-form';

function NamedEventSheet({ draft, isRestored }: DraftSheetProps<NewEventDraft>): ReactElement {
  const { jobId, eventType, tappedAt, input } = draft;
  const usage = useJobSelector(jobId, (job) => formatUsage(job, eventType));
  const isActiveJob = useJobSelector(jobId, (job) => job.status === 'active');
  const { addEntries } = useJobActions(jobId);
  const { closeSheet } = useSheet();
  const { form, isDirty, submitEvents } = useEventForm(input);
  const [eventsAwaitingTime, setEventsAwaitingTime] = useState<FormEvents | null>(null);

  function saveEvents(events: FormEvents, entryTime: EntryTime): void {
    // The job is written before closing clears the draft, so a kill between the two loses nothing.
    if (addEntries(events.map((event) => ({ kind: 'event', ...event, ...entryTime }))))
      closeSheet();
  }

  function submitWithTime(entryTime: EntryTime): void {
    submitEvents(eventType, (events) => saveEvents(events, entryTime));
  }

  function startChoosingTime(): void {
    Keyboard.dismiss();
    submitEvents(eventType, setEventsAwaitingTime);
  }

  const hasUnsavedInput = isDirty || isRestored || isNamedByUser(eventType);

  if (eventsAwaitingTime) {
    return (
      <ChooseTimeSheet
        {...CATEGORY_APPEARANCE[eventType.category]}
        title={eventType.label}
        subtitle={formatFormEvents(eventsAwaitingTime) || 'Choose time'}
        hasUnsavedInput={hasUnsavedInput}
        jobId={jobId}
        initialTime={null}
        defaultTime={tappedAt}
        onConfirm={(time) => saveEvents(eventsAwaitingTime, { timeMode: 'chosen', time })}
        secondaryActions={
          <Button label="Back" icon="chevron-left" onPress={() => setEventsAwaitingTime(null)} />
        }
      />
    );
  }

  const chooseTime: ButtonProps = {
    label: 'Choose time',
    icon: 'clock-edit-outline',
    onPress: startChoosingTime,
  };
  const noTime: ButtonProps = {
    label: 'No time',
    icon: 'clock-remove-outline',
    onPress: () => submitWithTime({ timeMode: 'none', time: null }),
  };
  const now: ButtonProps = {
    label: `Now ${formatClockTime(tappedAt)}`,
    onPress: () => submitWithTime({ timeMode: 'now', time: tappedAt }),
  };
  const { label, onPress } = isActiveJob ? now : chooseTime;
  const hasInductionDoses = eventType.code === INDUCTION_CODE && input.doses.length > 0;
  const subtitle = hasInductionDoses ? 'A drug with no dose is not logged' : usage;

  return (
    <EventFormSheet
      form={form}
      eventType={eventType}
      subtitle={isRestored ? RESTORED_SUBTITLE : subtitle}
      hasUnsavedInput={hasUnsavedInput}
      topKey={<AsLastKey jobId={jobId} eventType={eventType} form={form} />}
      actions={isActiveJob ? [chooseTime, noTime] : [noTime]}
      confirmButton={
        <ConfirmButton form={form} eventType={eventType} label={label} onPress={onPress} />
      }
    />
  );
}

/** Logs a new event. Other drug and Other intervention first ask for a name. */
export function LogEventSheet({
  draft: initialDraft,
  isRestored,
}: DraftSheetProps<NewEventDraft>): ReactElement {
  const { eventDraft, settings } = useStores();
  const [draft, setDraft] = useState(initialDraft);

  function setEventType(eventType: EventType): void {
    const input = createNewEventInput(eventType, settings.getState().data);
    setDraft({ ...draft, eventType, input });
    eventDraft.updateFields({ eventType, input });
  }

  return needsName(draft.eventType) ? (
    <NameEventSheet
      jobId={draft.jobId}
      otherType={draft.eventType}
      restoredName={draft.typedName}
      onChangeName={(typedName) => eventDraft.updateFields({ typedName })}
      onSubmit={setEventType}
    />
  ) : (
    <NamedEventSheet draft={draft} isRestored={isRestored} />
  );
}
