import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/lib/services/services';
import { WATCH_KEY } from '@/lib/storage/keys';
import type { CoreStores, FeatureStore } from '@/lib/stores/core-stores';
import { createStoreEraser } from '@/lib/stores/job-archiver';
import { createPersistentStore, type PersistentStore } from '@/lib/stores/persistent-store';

import { parseWatchMessage, serializeMessage } from '../protocol/protocol';
import type { LinkStatus } from '../protocol/watch-transport';
import { EMPTY_INBOX, eraseJobs, type Inbox, INBOX_RECORD } from './inbox';
import { createPhoneState } from './phone-state';
import { createWatchReceiver, type WatchReceiver } from './watch-receiver';

/** Keeps the message out of the frame that paints a tap, and combines bursts of changes. */
const SEND_DELAY_MS = 100;

interface LinkState {
  status: LinkStatus;
  /** When the link was last known to work, since launch, or 0. */
  lastContactEpochMs: number;
}

export interface WatchStore
  extends FeatureStore, Pick<WatchReceiver, 'addToJob' | 'discardEvent' | 'dismissUpdate'> {
  persistence: PersistentStore<Inbox>;
  link: StoreApi<LinkState>;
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
    { key: WATCH_KEY, type: INBOX_RECORD, defaultData: EMPTY_INBOX },
    { storage, storageStatus, createId },
  );
  const receiver = createWatchReceiver(core, inbox);
  const link = createStore<LinkState>()(() => ({ status: 'notPaired', lastContactEpochMs: 0 }));
  let revision = 0;
  let sentContentJson = '';
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function getPhoneState(): ReturnType<typeof createPhoneState> {
    return createPhoneState(
      activeState.getState().data.activeJob,
      settings.getState().data,
      inbox.getState().data,
    );
  }

  function sendPhoneState(acknowledgedEventIds: string[] = []): void {
    // An unreadable active state must not be reported as "no job".
    if (!activeState.getState().isLoaded) return;
    // Following the clock keeps revisions rising after a relaunch or reinstall, with no write.
    revision = Math.max(revision + 1, clock.getEpochMs());
    const content = getPhoneState();
    sentContentJson = JSON.stringify(content);
    watchTransport.sendMessage(
      serializeMessage({ snapshot: { revision, ...content }, acknowledgedEventIds }),
    );
  }

  function hasWatchApp(): boolean {
    return ['connected', 'unreachable'].includes(link.getState().status);
  }

  function schedulePhoneState(): void {
    if (timeoutId !== undefined || !hasWatchApp()) return;
    timeoutId = setTimeout(() => {
      timeoutId = undefined;
      if (JSON.stringify(getPhoneState()) !== sentContentJson) sendPhoneState();
    }, SEND_DELAY_MS);
  }

  async function handleMessage(text: string): Promise<void> {
    const message = parseWatchMessage(text);
    if (!message) return;
    link.setState({ lastContactEpochMs: clock.getEpochMs() });
    revision = Math.max(revision, message.knownRevision);
    sendPhoneState(await receiver.receiveEvents(message.events));
  }

  function handleStatus(status: LinkStatus): void {
    if (link.getState().status === 'connected')
      link.setState({ lastContactEpochMs: clock.getEpochMs() });
    link.setState({ status });
    if (hasWatchApp()) sendPhoneState();
  }

  core.jobs.addEraser(
    createStoreEraser(inbox, (current, jobIds) => {
      const erased = eraseJobs(current, jobIds);
      return JSON.stringify(erased) === JSON.stringify(current) ? current : erased;
    }),
  );

  function start(): () => void {
    void receiver.completeAssignments();
    const stopFunctions = [
      activeState.subscribe(schedulePhoneState),
      settings.subscribe(schedulePhoneState),
      inbox.subscribe(schedulePhoneState),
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
    dismissUpdate: receiver.dismissUpdate,
  };
}
