import { useRef, useState } from 'react';

import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { KnownTime } from '@/lib/domain/job/entry';
import type { VitalsInput } from '@/lib/domain/vitals/vitals-input';
import type { VitalsDraft } from '@/lib/domain/vitals/vitals-snapshots';

interface VitalsDraftControls {
  defaultInput: VitalsInput;
  entryTime: KnownTime;
  getDraft: () => VitalsDraft;
  setInput: (input: VitalsInput) => void;
  setEntryTime: (entryTime: KnownTime) => void;
  clearDraft: () => void;
}

/** Continues the stored draft, if any, and stores the draft whenever `isChanged` is true of it. */
export function useVitalsDraft(
  createEmptyDraft: () => VitalsDraft,
  isChanged: (draft: VitalsDraft) => boolean,
): VitalsDraftControls {
  const { vitalsDraft } = useStores();
  const [initialDraft] = useState(() => {
    const emptyDraft = createEmptyDraft();
    return vitalsDraft.getDraft(emptyDraft) ?? emptyDraft;
  });
  // A ref, so that a key press does not re-render the form.
  const draft = useRef(initialDraft);
  const [entryTime, setEntryTime] = useState(initialDraft.entryTime);

  function updateDraft(changes: Partial<VitalsDraft>): void {
    draft.current = { ...draft.current, ...changes };
    if (isChanged(draft.current)) vitalsDraft.setDraft(draft.current);
    else vitalsDraft.clearDraft(draft.current);
  }

  return {
    defaultInput: initialDraft.input,
    entryTime,
    getDraft: () => draft.current,
    setInput: (input) => updateDraft({ input }),
    setEntryTime(nextTime) {
      updateDraft({ entryTime: nextTime, isTimeConfirmed: true });
      setEntryTime(nextTime);
    },
    clearDraft: () => vitalsDraft.clearDraft(initialDraft),
  };
}

/** Returns the time of the job's unsaved new set, or undefined if it has none. */
export function useNewDraftTime(jobId: string): KnownTime | undefined {
  const { persistence } = useStores().vitalsDraft;
  return useStoreSelector(
    persistence,
    ({ data }) => data.find((draft) => draft.jobId === jobId && !draft.snapshotId)?.entryTime,
  );
}
