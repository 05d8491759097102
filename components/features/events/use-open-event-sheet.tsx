import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useSheet } from '@/hooks/use-sheet';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import {
  countPhoneEntries,
  type EditDraft,
  type EventDraft,
} from '@/lib/domain/catalogue/event-draft';
import { createEventInput, createNewEventInput } from '@/lib/domain/catalogue/event-input';
import type { JobEvent } from '@/lib/domain/job/entry';
import { getEntryTime } from '@/lib/domain/job/job-updates';

import { DraftSheet } from './DraftSheet';

function useOpenDraftSheet(): (draft: EventDraft) => void {
  const { activeState, eventDraft } = useStores();
  const { openSheet } = useSheet();

  return (draft) => {
    openSheet(<DraftSheet draft={draft} isRestored={false} />, () => eventDraft.update(() => null));
    // A completed job may be behind the app lock at the next launch.
    if (activeState.getState().data.activeJob?.id === draft.jobId) eventDraft.update(() => draft);
  };
}

/** Returns a function that opens the sheet for a new event, with Now fixed at the moment of the call. */
export function useOpenLogSheet(jobId: string): (eventType: EventType) => void {
  const { activeState, settings } = useStores();
  const openDraftSheet = useOpenDraftSheet();
  const getNow = useGetNow();

  return ({ category, code, label }) => {
    const eventType = { category, code, label };
    const { activeJob } = activeState.getState().data;
    openDraftSheet({
      sheet: 'log',
      jobId,
      phoneEntryCount: activeJob ? countPhoneEntries(activeJob) : 0,
      eventType,
      tappedAt: getNow(),
      typedName: '',
      input: createNewEventInput(eventType, settings.getState().data),
    });
  };
}

/** Returns a function that opens `sheet` for an existing event. */
export function useOpenEditSheet(
  jobId: string,
  sheet: EditDraft['sheet'],
): (event: JobEvent) => void {
  const { settings } = useStores();
  const openDraftSheet = useOpenDraftSheet();

  return (event) =>
    openDraftSheet({
      sheet,
      jobId,
      event,
      eventType: event,
      entryTime: getEntryTime(event),
      shouldMoveDrugs: true,
      input: createEventInput(event, settings.getState().data.drugs),
    });
}
