import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/lib/services/services';
import { WATCH_KEY } from '@/lib/storage/keys';
import type { CoreStores, FeatureStore } from '@/lib/stores/core-stores';
import { createPersistentStore, type PersistentStore } from '@/lib/stores/persistent-store';
import { parseMessage, serializeMessage, watchMessageSchema } from '../protocol/protocol';
import type { LinkStatus } from '../protocol/watch-transport';
import { EMPTY_INBOX, type Inbox, inboxSchema } from './inbox';
import { createSnapshotContent } from './snapshot';

import { createWatchReceiver, type WatchReceiver } from './watch-receiver';

/** Keeps the snapshot out of the frame that paints a tap, and combines bursts of changes. */
const SNAPSHOT_DELAY_MS = 100;

export interface WatchStore extends FeatureStore, Pick<WatchReceiver, 'addToJob' | 'discardEvent'> {
  persistence: PersistentStore<Inbox>;
  link: StoreApi<{ status: LinkStatus }>;
}

/** The phone's side of the watch protocol. */
export function createWatchStore(
  core: CoreStores,
  {
    watchTransport,
    storage,
    clock,
    createId,
  }: Pick<Services, 'watchTransport' | 'storage' | 'clock' | 'createId'>,
): WatchStore {
  const { activeState, settings, storageStatus } = core;
  const inbox = createPersistentStore(
    { key: WATCH_KEY, type: { schema: inboxSchema, migrations: [] }, defaultData: EMPTY_INBOX },
    { storage, storageStatus, createId },
  );
  const receiver = createWatchReceiver(core, inbox);
  const link = createStore<{ status: LinkStatus }>()(() => ({ status: 'notPaired' }));
  let revision = 0;
  let sentContentJson = '';
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function getSnapshotContent(): ReturnType<typeof createSnapshotContent> {
    return createSnapshotContent(activeState.getState().data.activeJob, settings.getState().data);
  }

  function sendSnapshot(acknowledgedEventIds: string[] = []): void {
    // An unreadable active state must not be reported as "no job".
    if (!activeState.getState().isLoaded) return;
    // Following the clock keeps revisions rising after a relaunch or reinstall, with no write.
    revision = Math.max(revision + 1, clock.getEpochMs());
    const content = getSnapshotContent();
    sentContentJson = JSON.stringify(content);
    watchTransport.sendMessage(
      serializeMessage({ snapshot: { revision, ...content }, acknowledgedEventIds }),
    );
  }

  function hasWatchApp(): boolean {
    return ['connected', 'unreachable'].includes(link.getState().status);
  }

  function scheduleSnapshot(): void {
    if (timeoutId !== undefined || !hasWatchApp()) return;
    timeoutId = setTimeout(() => {
      timeoutId = undefined;
      if (JSON.stringify(getSnapshotContent()) !== sentContentJson) sendSnapshot();
    }, SNAPSHOT_DELAY_MS);
  }

  async function handleMessage(text: string): Promise<void> {
    const message = parseMessage(watchMessageSchema, text);
    if (!message) return;
    revision = Math.max(revision, message.knownRevision);
    sendSnapshot(await receiver.receiveEvents(message.events));
  }

  function handleStatus(status: LinkStatus): void {
    link.setState({ status });
    if (hasWatchApp()) sendSnapshot();
  }

  function start(): () => void {
    void receiver.completeAssignments();
    const stopFunctions = [
      activeState.subscribe(scheduleSnapshot),
      settings.subscribe(scheduleSnapshot),
      storageStatus.subscribe(({ failedKeys, unreadableRecords }, previous) => {
        const hasRecovered =
          failedKeys.length < previous.failedKeys.length ||
          unreadableRecords.length < previous.unreadableRecords.length;
        if (hasRecovered) void receiver.completeAssignments();
      }),
      watchTransport.subscribe({
        onMessage: (text) => void handleMessage(text),
        onStatus: handleStatus,
      }),
    ];
    return () => {
      stopFunctions.forEach((stop) => stop());
      clearTimeout(timeoutId);
      timeoutId = undefined;
    };
  }

  return {
    persistence: inbox,
    link,
    start,
    addToJob: receiver.addToJob,
    discardEvent: receiver.discardEvent,
  };
}
