import { useEffect } from 'react';

import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { isUnsavedDraft } from '@/lib/domain/catalogue/event-draft';

import { DraftSheet } from './DraftSheet';

/** Reopens the sheet that was open when the app was killed. It must be inside `SheetHost`. */
export function EventDraftRestorer(): null {
  const { activeState, eventDraft } = useStores();
  const isLoaded = useStoreSelector(activeState, (state) => state.isLoaded);
  const { openSheet } = useSheet();

  useEffect(() => {
    const draft = eventDraft.getState().data;
    if (!isLoaded || !draft) return;
    const { activeJob } = activeState.getState().data;
    const clearDraft = (): boolean => eventDraft.update(() => null);
    if (activeJob && isUnsavedDraft(draft, activeJob))
      openSheet(<DraftSheet draft={draft} isRestored />, clearDraft);
    else clearDraft();
  }, [isLoaded, activeState, eventDraft, openSheet]);

  return null;
}
