import type { Job } from '@/lib/domain/job/job';
import { createJob } from '@/lib/domain/job/job-updates';
import { type Clock, getNow } from '@/lib/services/clock';
import { DATABASE_KEY } from '@/lib/storage/keys';
import { createCoreStores } from '@/lib/stores/core-stores';
import { createWatchStore } from '@/lib/watch/phone/watch-store';
import type { TransportListener, WatchTransport } from '@/lib/watch/protocol/watch-transport';
import { getDisplayedJob, getUndoTarget } from '@/lib/watch/wrist/outbox';
import { createOutboxStore } from '@/lib/watch/wrist/outbox-store';

import { createMemoryDatabase } from '../fakes/memory-database';
import { createMemoryStorage } from '../fakes/memory-storage';

const START_EPOCH_MS = Date.parse('2027-01-10T10:00:00Z');

/** One run of an app. After `kill`, its writes and messages have no effect. */
function createProcess(values: Map<string, string>, sentMessages: string[]) {
  const storage = createMemoryStorage(new Map(values));
  let listener: TransportListener | null = null;
  let isAlive = true;
  const watchTransport: WatchTransport = {
    sendMessage: (message) => void (isAlive && sentMessages.push(message)),
    subscribe(nextListener) {
      listener = nextListener;
      listener.onStatus('connected');
      return () => (listener = null);
    },
  };
  return {
    storage,
    watchTransport,
    receive: (message: string) => listener?.onMessage(message),
    kill: () => (isAlive = false),
  };
}

/** Runs every promise callback that is ready. Needs fake timers that leave `setImmediate` real. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
  afterEach(() => jest.useRealTimers());
}

/** The real stores of a phone and a watch, joined by two queues that the test delivers from. */
export async function createWatchHarness() {
  let idCount = 0;
  const createId = () => `id-${++idCount}`;
  const time = { epochMs: START_EPOCH_MS };
  const clock: Clock = { getEpochMs: () => time.epochMs, getUtcOffsetMinutes: () => 0 };
  const toPhone: string[] = [];
  const toWatch: string[] = [];

  async function launchPhone(
    values: Map<string, string>,
    database = createMemoryDatabase(),
    failedReadKey?: string,
  ) {
    const app = { ...createProcess(values, toWatch), database };
    database.shouldFail = (operation) => operation === 'read' && failedReadKey === DATABASE_KEY;
    app.storage.shouldFail = (operation, key) => operation === 'read' && key === failedReadKey;
    const services = { ...app, clock, createId };
    const core = createCoreStores(services);
    const watch = createWatchStore(core, services);
    await Promise.all([core.settings.load(), core.activeState.load(), watch.persistence.load()]);
    return { ...app, ...core, watch, stop: watch.start?.() };
  }

  async function launchWatch(values: Map<string, string>) {
    const app = createProcess(values, toPhone);
    const store = createOutboxStore({ ...app, clock, createId });
    const stop = store.start();
    await store.outbox.load();
    return { ...app, ...store, stop };
  }

  const harness = {
    time,
    toPhone,
    toWatch,
    createId,
    phone: await launchPhone(new Map()),
    watch: await launchWatch(new Map()),
    getNow: () => getNow(clock),
    getDisplayedJob: () => getDisplayedJob(harness.watch.outbox.getState().data),
    getUndoTarget: () => getUndoTarget(harness.watch.outbox.getState().data),
    getUpdates: () => harness.phone.watch.persistence.getState().data.updates,
    getPendingEvents: () => harness.watch.outbox.getState().data.events,
    getReviewItems: () => harness.phone.watch.persistence.getState().data.reviewItems,

    startJob() {
      const fields = { id: createId(), createdAt: harness.getNow(), isSimulation: false };
      harness.phone.jobs.startJob(createJob({ ...fields, headings: [] }));
      return fields.id;
    },

    endJob(jobId: string) {
      harness.phone.jobs.endJob(jobId, { outcome: 'handover', endedAt: harness.getNow() });
    },

    async readJob(jobId: string): Promise<Job | null> {
      const result = await harness.phone.jobs.readJob(jobId);
      return result.status === 'valid' ? result.data : null;
    },

    async restartPhone(options: { isReinstall?: boolean; failedReadKey?: string } = {}) {
      harness.phone.kill();
      harness.phone.stop?.();
      const values = options.isReinstall ? new Map() : harness.phone.storage.values;
      const database = options.isReinstall ? undefined : harness.phone.database.copyCommitted();
      harness.phone = await launchPhone(values, database, options.failedReadKey);
    },

    async restartWatch() {
      harness.watch.kill();
      harness.watch.stop();
      harness.watch = await launchWatch(harness.watch.storage.values);
    },

    async deliverToPhone() {
      await flushPromises();
      toPhone.splice(0).forEach(harness.phone.receive);
      await flushPromises();
    },

    /** Has the watch retry, then delivers in both directions until no message is left. */
    async synchronize() {
      await harness.watch.synchronizeOutbox();
      while (toPhone.length + toWatch.length > 0) {
        await harness.deliverToPhone();
        toWatch.splice(0).forEach(harness.watch.receive);
        await flushPromises();
      }
    },
  };
  return harness;
}

export type WatchHarness = Awaited<ReturnType<typeof createWatchHarness>>;
