import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { createEventDetails, MARKER } from '@/lib/domain/catalogue/catalogue';
import type { Job } from '@/lib/domain/job/job';
import { addEntry, createEntry, createJob, removeEntry } from '@/lib/domain/job/job-updates';
import { DAY_MS } from '@/lib/domain/time/timestamp';
import { getNow } from '@/lib/services/clock';
import { createChunkedStorage } from '@/lib/storage/chunked-storage';
import type { DatabaseService } from '@/lib/storage/database';
import { getJobKey } from '@/lib/storage/keys';
import { createStores, type Stores } from '@/lib/stores/create-stores';
import { selectJob, selectSavedJob } from '@/lib/stores/job-store';
import { serializeMessage, type WatchEvent } from '@/lib/watch/protocol/protocol';
import type { TransportListener } from '@/lib/watch/protocol/watch-transport';

import { createFakeServices } from '../../fakes/fake-services';
import { createMemoryDatabase } from '../../fakes/memory-database';
import fixture from '../../fixtures/storage-format-1.json';
import { type CallOutcome, CallQueue } from './call-queue';
import { createDisk, createManifestStorage, type Disk, type Patches } from './manifest-storage';
import { createQueuedDatabase } from './queued-database';

/** Short, so that the active state is by turns in the manifest, in a file and in chunks. */
const CHUNK_LENGTH = 3000;

export const DAMAGED_JOB_VALUE = 'a damaged format 1 job';

/** What the user and the watch have been told, which a restart must honour. */
interface Model {
  /** The job of each entry that was shown as saved or acknowledged to the watch. */
  savedEntryJobIds: Map<string, string>;
  undoneEntryIds: Set<string>;
  /** The jobs of each deletion or discard, whether or not it finished. */
  deletionRequests: string[][];
  deletedJobIds: Set<string>;
  /** Deleted jobs of which no data should be left even before the next launch. */
  erasedJobIds: Set<string>;
  hasDamagedJob: boolean;
}

export interface SimulationOptions {
  /** With any, the first launch migrates them and one damaged job. */
  format1JobCount: number;
  patches: Patches;
  wrapDatabase: (database: DatabaseService) => DatabaseService;
}

/** Runs the real stores over queued storage, and records in `model` what they report. */
export class Simulation {
  readonly disk: Disk;
  readonly database = createMemoryDatabase();
  readonly model: Model = {
    savedEntryJobIds: new Map(),
    undoneEntryIds: new Set(),
    deletionRequests: [],
    deletedJobIds: new Set(),
    erasedJobIds: new Set(),
    hasDamagedJob: false,
  };

  private readonly jobs: Pick<Job, 'id' | 'createdAt'>[] = [];
  private listedJobIds: string[] = [];
  private readonly watchEvents: WatchEvent[] = [];
  private idCount = 0;
  private epochMs = Date.UTC(2027, 0, 10);
  private readonly clock = { getEpochMs: () => this.epochMs, getUtcOffsetMinutes: () => 0 };
  private queue = new CallQueue();
  private stores!: Stores;
  private watchListener: TransportListener | undefined;

  constructor(private readonly options: SimulationOptions) {
    this.disk = createDisk(this.createFormat1Values());
    this.launch();
  }

  private createId = () => `<${(this.idCount += 1)}>`;

  private createFormat1Values() {
    const [template] = fixture.phone['active-state'].data.pendingJobs;
    const values = new Map<string, string>();
    for (let index = 0; index < this.options.format1JobCount; index += 1) {
      const entries = template.entries.map((entry) => ({ ...entry, id: this.createId() }));
      const data = { ...template, id: this.createId(), entries };
      values.set(getJobKey(data.id), JSON.stringify({ schemaVersion: 1, data }));
      values.set('summaries:2026-10', [...values.keys()].join());
      values.set(getJobKey('damaged'), DAMAGED_JOB_VALUE);
      entries.forEach(({ id }) => this.model.savedEntryJobIds.set(id, data.id));
      this.model.hasDamagedJob = true;
      this.jobs.push(data);
    }
    return values;
  }

  /** Abandons every queued storage call and timer, as a kill does. */
  launch() {
    jest.clearAllTimers();
    this.watchListener = undefined;
    this.queue = new CallQueue();
    this.database.rollBack();
    const stores = createStores({
      ...createFakeServices(),
      storage: createChunkedStorage(
        createManifestStorage(this.disk, this.queue, this.options.patches),
        this.createId,
        CHUNK_LENGTH,
      ),
      database: this.options.wrapDatabase(createQueuedDatabase(this.database, this.queue)),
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
    void stores.loadStores().then(() => {
      stores.startMaintenance();
      stores.watch.start?.();
    });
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

  /** Picks from the list as it was last shown and from the last job, as a user can. */
  private pickJobIds(indexes: number[]) {
    const { activeJob, lastJobId } = this.stores.jobs.getState().data;
    const jobIds = [...this.listedJobIds, lastJobId].filter((id) => id !== activeJob?.id);
    return [...new Set(indexes.flatMap((index) => jobIds[index % jobIds.length] ?? []))];
  }

  /** Lets the stores run until they are waiting for queued calls. */
  async waitForCalls() {
    await waitForMicrotasks();
  }

  runTimers() {
    jest.runOnlyPendingTimers();
  }

  settleCall(index: number, outcome: CallOutcome) {
    this.queue.settleCall(index, outcome);
  }

  async settleCalls(callCount: number) {
    for (let count = 0; count < callCount && this.queue.settleCall(0, 'succeed'); count += 1)
      await this.waitForCalls();
  }

  async settleAllCalls() {
    this.runTimers();
    await this.waitForCalls();
    await this.settleCalls(Infinity);
  }

  startJob() {
    this.epochMs += DAY_MS;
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

  resumeJob() {
    const { lastJobId } = this.stores.jobs.getState().data;
    if (lastJobId) void this.stores.jobs.resumeJob(lastJobId, getNow(this.clock));
  }

  discardJob() {
    const job = this.getActiveJob();
    if (!job) return;
    this.model.deletionRequests.push([job.id]);
    this.stores.jobs.discardJob(job.id);
    void this.stores.activeState
      .flush()
      .then((isSaved) => isSaved && this.model.deletedJobIds.add(job.id));
  }

  openJobs() {
    this.stores.history.listJobs().then(
      (summaries) => (this.listedJobIds = summaries.map(({ id }) => id)),
      () => (this.listedJobIds = []),
    );
  }

  correctJob(index: number) {
    for (const jobId of this.pickJobIds([index]))
      void this.stores.jobs.loadJob(jobId).then(() => this.addMarker(jobId));
  }

  deleteJobs(indexes: number[]) {
    const jobIds = this.pickJobIds(indexes);
    if (jobIds.length === 0) return;
    this.model.deletionRequests.push(jobIds);
    void this.stores.jobs.deleteJobs(jobIds).then((result) => {
      if (result !== 'failed') jobIds.forEach((id) => this.model.deletedJobIds.add(id));
      if (result === 'deleted') jobIds.forEach((id) => this.model.erasedJobIds.add(id));
      this.listedJobIds = this.listedJobIds.filter((id) => !this.model.deletedJobIds.has(id));
    });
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
