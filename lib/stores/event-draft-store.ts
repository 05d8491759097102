import {
  type EditDraft,
  type EventDraft,
  eventDraftSchema,
  type NewEventDraft,
} from '@/lib/domain/catalogue/event-draft';
import type { Services } from '@/lib/services/services';
import { EVENT_DRAFT_KEY } from '@/lib/storage/keys';
import type { RecordType } from '@/lib/storage/record';

import type { CoreStores, FeatureStore } from './core-stores';
import { createStoreEraser } from './job-archiver';
import { createPersistentStore, type PersistentStore } from './persistent-store';

const EVENT_DRAFT_RECORD: RecordType<EventDraft | null> = {
  schema: eventDraftSchema.nullable(),
  migrations: [],
};

type DraftFields = Pick<NewEventDraft, 'eventType' | 'input' | 'typedName'> &
  Pick<EditDraft, 'entryTime' | 'shouldMoveDrugs'>;

export interface EventDraftStore extends PersistentStore<EventDraft | null>, FeatureStore {
  /** `fields` are those of the open sheet. Does nothing if that sheet has no stored draft. */
  updateFields: (fields: Partial<DraftFields>) => void;
}

/** Holds the active job's open drug, intervention or arrest sheet, so that it survives a kill. */
export function createEventDraftStore(
  { storageStatus, jobs }: CoreStores,
  { storage, createId }: Services,
): EventDraftStore {
  const store = createPersistentStore(
    { key: EVENT_DRAFT_KEY, type: EVENT_DRAFT_RECORD, defaultData: null },
    { storage, storageStatus, createId },
  );
  jobs.addEraser(
    createStoreEraser(store, (draft, jobIds) => (draft && jobIds.has(draft.jobId) ? null : draft)),
  );
  return {
    ...store,
    persistence: store,
    updateFields: (fields) => store.update((draft) => draft && { ...draft, ...fields }),
  };
}
