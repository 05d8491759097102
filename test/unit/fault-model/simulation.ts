import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { createEventDetails, MARKER } from '@/lib/domain/catalogue/catalogue';
import type { Job } from '@/lib/domain/job/job';
import { addEntry, createEntry, createJob, removeEntry } from '@/lib/domain/job/job-updates';
import { DAY_MS } from '@/lib/domain/time/timestamp';
import { getNow } from '@/lib/services/clock';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { createStores, type Stores } from '@/lib/stores/create-stores';
import { selectJob, selectSavedJob } from '@/lib/stores/job-store';
import { serializeMessage, type WatchEvent } from '@/lib/watch/protocol/protocol';
import type { TransportListener } from '@/lib/watch/protocol/watch-transport';

import { createFakeServices } from '../../fakes/fake-services';
import { type CallOutcome, createQueuedStorage, type QueuedStorage } from './queued-storage';

/** What the user and the watch have been told, which a restart must honour. */
export interface Model {
  /** The job of each entry that was shown as saved or acknowledged to the watch. */
  savedEntryJobIds: Map<string, string>;
  undoneEntryIds: Set<string>;
  /** Jobs that the user asked to delete or discard, whether or not that finished. */
  deletionRequestedJobIds: Set<string>;
  deletedJobIds: Set<string>;
}

export type WrapStorage = (storage: KeyValueStorage) => KeyValueStorage;

/** Runs the real stores over queued storage, and records in `model` what they report. */
export class Simulation {
  readonly values = new Map<string, string>();
  readonly model: Model = {
    savedEntryJobIds: new Map(),
    undoneEntryIds: new Set(),
    deletionRequestedJobIds: new Set(),
    deletedJobIds: new Set(),
  };

  private readonly jobs: Job[] = [];
  private readonly watchEvents: WatchEvent[] = [];
  private idCount = 0;
  private epochMs = Date.UTC(2027, 0, 10);
  private readonly clock = { getEpochMs: () => this.epochMs, getUtcOffsetMinutes: () => 0 };
  private storage!: QueuedStorage;
  private stores!: Stores;
  private watchListener: TransportListener | undefined;

  constructor(private readonly wrapStorage: WrapStorage) {
    this.launch();
  }

  private createId = () => `<${(this.idCount += 1)}>`;

  /** Abandons every queued storage call and timer, as a kill does. */
  launch() {
    jest.clearAllTimers();
    this.watchListener = undefined;
    this.storage = createQueuedStorage(this.values);
    const stores = createStores({
      ...createFakeServices(),
      storage: this.wrapStorage(this.storage),
      clock: this.clock,
      createId: this.createId,
      watchTransport: {
        sendMessage: (message) =>
          this.recordAcknowledgements(JSON.parse(message).acknowledgedEventIds),
        subscribe: (listener) => {
          this.watchListener = listener;
          return () => undefined;
        },
      },
    });
    this.stores = stores;
    stores.jobs.subscribe(() => this.recordSavedEntries());
    void stores.loadStores().then(() => stores.watch.start?.());
  }

  private recordSavedEntries() {
    const state = this.stores.jobs.getState();
    for (const { id } of this.jobs) {
      const entries = selectJob(state, id)?.entries;
      if (entries !== selectSavedJob(state, id)?.entries) continue;
      entries?.forEach((entry) => this.model.savedEntryJobIds.set(entry.id, id));
    }
  }

  private recordAcknowledgements(eventIds: string[]) {
    for (const { id, jobId } of this.watchEvents) {
      if (eventIds.includes(id)) this.model.savedEntryJobIds.set(id, jobId);
    }
  }

  private getActiveJob() {
    return this.stores.jobs.getState().data.activeJob;
  }

  private addMarker(jobId: string) {
    const time = getNow(this.clock);
    const content = {
      kind: 'event',
      ...createEventDetails(MARKER),
      timeMode: 'now',
      time,
    } as const;
    this.stores.jobs.updateJob(jobId, (job) =>
      addEntry(job, createEntry(content, this.createId(), time)),
    );
  }

  private getListedJobs(indexes: number[]) {
    const { summaries } = this.stores.history.getState();
    return [...new Set(indexes.flatMap((index) => summaries[index % summaries.length] ?? []))];
  }

  async runPendingWork() {
    jest.runOnlyPendingTimers();
    await waitForMicrotasks();
  }

  settleCall(index: number, outcome: CallOutcome) {
    this.storage.settleCall(index, outcome);
  }

  async settleAllCalls() {
    while (this.storage.settleCall(0, 'succeed') || jest.getTimerCount() > 0)
      await this.runPendingWork();
  }

  startJob() {
    // Twelve days apart, so that jobs share some monthly shards and not others.
    this.epochMs += 12 * DAY_MS;
    const job = createJob({
      id: this.createId(),
      createdAt: getNow(this.clock),
      isSimulation: false,
      headings: [],
    });
    if (this.stores.jobs.startJob(job)) this.jobs.push(job);
  }

  logEntry() {
    const job = this.getActiveJob();
    if (job) this.addMarker(job.id);
  }

  undoEntry() {
    const job = this.getActiveJob();
    const entry = job?.entries.at(-1);
    if (!job || !entry) return;
    this.model.undoneEntryIds.add(entry.id);
    this.stores.jobs.updateJob(job.id, (current) =>
      removeEntry(current, entry.id, 'undone', getNow(this.clock)),
    );
  }

  endJob() {
    const job = this.getActiveJob();
    if (job) this.stores.jobs.endJob(job.id, { outcome: 'handover', endedAt: getNow(this.clock) });
  }

  discardJob() {
    const job = this.getActiveJob();
    if (!job) return;
    this.model.deletionRequestedJobIds.add(job.id);
    this.stores.jobs.discardJob(job.id);
    void this.stores.activeState
      .flush()
      .then((isSaved) => isSaved && this.model.deletedJobIds.add(job.id));
  }

  openJobs() {
    void this.stores.history.getState().loadSummaries();
  }

  correctJob(index: number) {
    for (const { id } of this.getListedJobs([index]))
      void this.stores.jobs.loadJob(id).then(() => this.addMarker(id));
  }

  deleteJobs(indexes: number[]) {
    const summaries = this.getListedJobs(indexes);
    if (summaries.length === 0) return;
    summaries.forEach(({ id }) => this.model.deletionRequestedJobIds.add(id));
    void this.stores.jobs.deleteJobs(summaries).then((isDeleted) => {
      if (isDeleted) summaries.forEach(({ id }) => this.model.deletedJobIds.add(id));
    });
  }

  retryStorage() {
    this.stores.retryWrites();
    void this.stores.loadStores();
  }

  /** Adds a shock for any job so far, and resends every earlier watch event with it. */
  sendWatchEvent(jobIndex: number) {
    const job = this.jobs[jobIndex % this.jobs.length];
    if (job)
      this.watchEvents.push({
        type: 'shock',
        id: this.createId(),
        jobId: job.id,
        time: job.createdAt,
      });
    this.watchListener?.onMessage(serializeMessage({ knownRevision: 0, events: this.watchEvents }));
  }
}
