import { z } from 'zod';

import { type VitalsDraft, vitalsDraftSchema } from '@/lib/domain/vitals/vitals-snapshots';
import type { Services } from '@/lib/services/services';
import { VITALS_DRAFTS_KEY } from '@/lib/storage/keys';
import type { RecordType } from '@/lib/storage/record';

import type { CoreStores } from './core-stores';
import { createStoreEraser } from './job-archiver';
import { createPersistentStore, type PersistentStore } from './persistent-store';

const VITALS_DRAFTS_RECORD: RecordType<VitalsDraft[]> = {
  schema: z.array(vitalsDraftSchema),
  migrations: [],
};

type DraftKey = Pick<VitalsDraft, 'jobId' | 'snapshotId'>;

export interface VitalsDraftStore {
  persistence: PersistentStore<VitalsDraft[]>;
  getDraft: (key: DraftKey) => VitalsDraft | undefined;
  setDraft: (draft: VitalsDraft) => void;
  clearDraft: (key: DraftKey) => void;
}

function hasKey(draft: VitalsDraft, { jobId, snapshotId }: DraftKey): boolean {
  return draft.jobId === jobId && draft.snapshotId === snapshotId;
}

function removeDrafts(
  drafts: VitalsDraft[],
  isRemoved: (draft: VitalsDraft) => boolean,
): VitalsDraft[] {
  return drafts.some(isRemoved) ? drafts.filter((draft) => !isRemoved(draft)) : drafts;
}

/** Has its own storage key, so that a key press writes a few readings and not the whole job. */
export function createVitalsDraftStore(
  { storageStatus, jobs }: CoreStores,
  { storage, createId }: Pick<Services, 'storage' | 'createId'>,
): VitalsDraftStore {
  const persistence = createPersistentStore(
    { key: VITALS_DRAFTS_KEY, type: VITALS_DRAFTS_RECORD, defaultData: [] },
    { storage, storageStatus, createId },
  );

  jobs.addEraser(
    createStoreEraser(persistence, (drafts, jobIds) =>
      removeDrafts(drafts, ({ jobId }) => jobIds.has(jobId)),
    ),
  );

  return {
    persistence,
    getDraft: (key) => persistence.getState().data.find((draft) => hasKey(draft, key)),
    setDraft(draft) {
      persistence.update((drafts) => [...drafts.filter((other) => !hasKey(other, draft)), draft]);
    },
    clearDraft(key) {
      persistence.update((drafts) => removeDrafts(drafts, (draft) => hasKey(draft, key)));
    },
  };
}
