import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useSheet } from '@/hooks/use-sheet';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import { countPhoneEntries } from '@/lib/domain/catalogue/event-draft';
import { createNewEventInput } from '@/lib/domain/catalogue/event-input';

import { LogEventSheet } from './LogEventSheet';

/** Returns a function that opens the sheet for a new event, with Now fixed at the moment of the call. */
export function useOpenLogSheet(jobId: string): (eventType: EventType) => void {
  const { activeState, settings, eventDraft } = useStores();
  const { openSheet } = useSheet();
  const getNow = useGetNow();

  return ({ category, code, label }) => {
    const eventType = { category, code, label };
    const { activeJob } = activeState.getState().data;
    const draft = {
      jobId,
      phoneEntryCount: activeJob ? countPhoneEntries(activeJob) : 0,
      eventType,
      tappedAt: getNow(),
      input: createNewEventInput(eventType, settings.getState().data),
    };
    openSheet(<LogEventSheet draft={draft} />, () => eventDraft.update(() => null));
    // A completed job has no captured time, and may be behind the app lock at the next launch.
    if (activeJob?.id === jobId) eventDraft.update(() => draft);
  };
}
