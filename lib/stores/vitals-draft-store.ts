import { createStore, type StoreApi } from 'zustand';

import { hasObservation } from '@/lib/domain/vitals/vitals-input';
import type { VitalsDraft } from '@/lib/domain/vitals/vitals-snapshots';

interface VitalsDraftState {
  draftsByJobId: Record<string, VitalsDraft | undefined>;
  /** A draft with no observation is dropped, so its time cannot outlive the form. */
  setDraft: (jobId: string, draft: VitalsDraft) => void;
  clearDraft: (jobId: string) => void;
}

export type VitalsDraftStore = StoreApi<VitalsDraftState>;

/** Not persisted, so storage holds no readings outside the job that they belong to. */
export function createVitalsDraftStore(): VitalsDraftStore {
  return createStore<VitalsDraftState>()((set) => {
    function replaceDraft(jobId: string, draft: VitalsDraft | undefined): void {
      set(({ draftsByJobId }) => ({ draftsByJobId: { ...draftsByJobId, [jobId]: draft } }));
    }

    return {
      draftsByJobId: {},
      setDraft: (jobId, draft) =>
        replaceDraft(jobId, hasObservation(draft.input) ? draft : undefined),
      clearDraft: (jobId) => replaceDraft(jobId, undefined),
    };
  });
}
