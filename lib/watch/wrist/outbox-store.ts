import type { Phase } from '@/lib/domain/job/entry';
import { getNow } from '@/lib/services/clock';
import type { Services } from '@/lib/services/services';
import { createPersistentStore, type PersistentStore } from '@/lib/stores/persistent-store';
import {
  createStorageStatusStore,
  type StorageStatusStore,
} from '@/lib/stores/storage-status-store';

import { parsePhoneMessage } from '../protocol/protocol';
import {
  addEvent,
  applyPhoneMessage,
  createOutboxMessages,
  EMPTY_OUTBOX,
  getKnownRevision,
  type Outbox,
  OUTBOX_RECORD,
} from './outbox';

const OUTBOX_KEY = 'outbox';
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export type OutboxServices = Pick<Services, 'watchTransport' | 'storage' | 'clock' | 'createId'>;

export type WatchAction =
  | { type: 'phase'; phase: Phase }
  | { type: 'drug'; code: string; label: string }
  | { type: 'shock' }
  | { type: 'undo'; targetEventId: string };

export interface OutboxStore {
  outbox: PersistentStore<Outbox>;
  storageStatus: StorageStatusStore;
  /** Resolves to whether the event is in storage. An unsaved event is still kept and sent. */
  recordEvent: (jobId: string, action: WatchAction) => Promise<boolean>;
  /** Retries a failed read or write, sends every pending event and requests the phone's state. */
  synchronizeOutbox: () => Promise<void>;
  receiveMessage: (text: string) => Promise<void>;
  /** Loads the outbox and connects. Returns the function that stops it. */
  start: () => () => void;
}

/** The watch's side of the protocol. */
export function createOutboxStore({
  watchTransport,
  storage,
  clock,
  createId,
}: OutboxServices): OutboxStore {
  const storageStatus = createStorageStatusStore(storage);
  const outbox = createPersistentStore(
    { key: OUTBOX_KEY, type: OUTBOX_RECORD, defaultData: EMPTY_OUTBOX },
    { storage, storageStatus, createId },
  );
  let isRunning = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function isRetryNeeded(): boolean {
    const { data, isLoaded } = outbox.getState();
    return !isLoaded || data.events.length > 0 || storageStatus.getState().failedKeys.length > 0;
  }

  async function synchronizeOutbox(retryDelayMs = MIN_RETRY_DELAY_MS): Promise<void> {
    await outbox.load();
    await outbox.flush();
    if (!isRunning) return;
    const { data } = outbox.getState();
    clearTimeout(timeoutId);
    if (isRetryNeeded()) {
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      timeoutId = setTimeout(() => {
        if (isRetryNeeded()) void synchronizeOutbox(nextDelayMs);
      }, retryDelayMs);
    }
    createOutboxMessages(data).forEach((message) => watchTransport.sendMessage(message));
  }

  async function receiveMessage(text: string): Promise<void> {
    const message = parsePhoneMessage(text);
    if (!message) return;
    await outbox.load();
    const isOutdated = message.snapshot.revision < getKnownRevision(outbox.getState().data);
    outbox.update((data) => applyPhoneMessage(data, message));
    // The phone's clock may have gone back. It needs `knownRevision` to send a higher revision.
    if (isOutdated) await synchronizeOutbox();
  }

  return {
    outbox,
    storageStatus,
    receiveMessage,
    synchronizeOutbox: () => synchronizeOutbox(),

    async recordEvent(jobId, action) {
      const event = { ...action, id: createId(), jobId, time: getNow(clock) };
      outbox.update((data) => addEvent(data, event));
      const isSaved = await outbox.flush();
      void synchronizeOutbox();
      return isSaved;
    },

    start() {
      isRunning = true;
      const unsubscribe = watchTransport.subscribe({
        onMessage: (text) => void receiveMessage(text),
        onStatus(status) {
          if (status === 'connected') void synchronizeOutbox();
        },
      });
      void synchronizeOutbox();
      return () => {
        isRunning = false;
        unsubscribe();
        clearTimeout(timeoutId);
      };
    },
  };
}
