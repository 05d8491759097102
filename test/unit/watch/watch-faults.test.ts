import fc from 'fast-check';

import { type Job, PHASES } from '@/lib/domain/job';
import { addEntry, createEntry, removeEntry } from '@/lib/domain/job-updates';
import type { WatchAction } from '@/lib/stores/outbox-store';
import type { WatchEvent } from '@/lib/watch-sync/protocol';

import {
  createWatchRig,
  flushPromises,
  installRigTimers,
  type WatchRig,
} from '../../support/watch-rig';

installRigTimers();

/** What the user did, and was told had been saved. */
interface Model {
  jobIds: string[];
  events: Map<string, WatchEvent>;
  savedEventIds: Set<string>;
  /** Removal was requested, but a kill may have reverted it. */
  maybeRemovedIds: Set<string>;
  removedIds: Set<string>;
  chosenJobIds: Map<string, string[]>;
  deletedJobIds: Set<string>;
}

type Step = (rig: WatchRig, model: Model, choice: number) => unknown;

function pickItem<T>(items: readonly T[], choice: number): T | undefined {
  return items[choice % items.length];
}

function takeMessage(queue: string[], choice: number) {
  return queue.splice(choice % queue.length, 1);
}

function getActiveJob(rig: WatchRig) {
  return rig.phone.activeState.getState().data.activeJob;
}

/** Calls `onSaved` only if the write finished before the app was killed. */
function runWhenSaved(write: Promise<boolean>, isAlive: () => boolean, onSaved: () => void) {
  void write.then((isSaved) => isSaved && isAlive() && onSaved());
}

function tapWatch(rig: WatchRig, model: Model, action: WatchAction) {
  const { watch } = rig;
  const job = rig.getDisplayedJob();
  if (!job) return;
  const write = watch.recordEvent(job.id, action);
  const event = rig.getPendingEvents().at(-1)!;
  model.events.set(event.id, event);
  if (event.type === 'undo') model.maybeRemovedIds.add(event.targetEventId);
  runWhenSaved(
    write,
    () => rig.watch === watch,
    () =>
      event.type === 'undo'
        ? model.removedIds.add(event.targetEventId)
        : model.savedEventIds.add(event.id),
  );
}

function trackRemoval(rig: WatchRig, model: Model, eventId: string, write: Promise<boolean>) {
  const { phone } = rig;
  model.maybeRemovedIds.add(eventId);
  runWhenSaved(
    write,
    () => rig.phone === phone,
    () => model.removedIds.add(eventId),
  );
}

function getUnassignedEvents(rig: WatchRig) {
  const { reviewItems, assignedJobIds } = rig.phone.watch.persistence.getState().data;
  return reviewItems.map(({ event }) => event).filter(({ id }) => !(id in assignedJobIds));
}

const STEPS: Record<string, Step> = {
  tapDrug: (rig, model) => tapWatch(rig, model, { type: 'drug', code: 'txa', label: 'TXA' }),
  tapShock: (rig, model) => tapWatch(rig, model, { type: 'shock' }),
  tapPhase: (rig, model, choice) =>
    tapWatch(rig, model, { type: 'phase', phase: PHASES[choice % 2] }),
  tapUndo(rig, model) {
    const target = rig.getDisplayedJob()?.undoableEntries.at(-1);
    if (target) tapWatch(rig, model, { type: 'undo', targetEventId: target.id });
  },
  deliverToPhone: (rig, _model, choice) =>
    takeMessage(rig.toPhone, choice).forEach(rig.phone.receive),
  deliverToWatch: (rig, _model, choice) =>
    takeMessage(rig.toWatch, choice).forEach(rig.watch.receive),
  duplicateToPhone: (rig, _model, choice) => rig.phone.receive(pickItem(rig.toPhone, choice) ?? ''),
  duplicateToWatch: (rig, _model, choice) => rig.watch.receive(pickItem(rig.toWatch, choice) ?? ''),
  dropToPhone: (rig, _model, choice) => takeMessage(rig.toPhone, choice),
  dropToWatch: (rig) => rig.toWatch.splice(0),
  synchronize: (rig) => rig.synchronize(),
  runTimers: () => jest.advanceTimersByTime(2000),
  killPhone: (rig) => rig.restartPhone(),
  killWatch: (rig) => rig.restartWatch(),
  failPhoneStorage(rig, _model, choice) {
    const prefix = pickItem(['', 'active-state', 'watch', 'job:'], choice)!;
    rig.phone.storage.shouldFail = (_operation, key) => key.startsWith(prefix);
  },
  restorePhoneStorage: (rig) => (rig.phone.storage.shouldFail = () => false),
  startOrEndJob(rig, model) {
    const job = getActiveJob(rig);
    if (job) rig.endJob(job.id);
    else model.jobIds.push(rig.startJob());
  },
  stampOnPhone(rig, _model, choice) {
    const time = rig.getNow();
    const content = { kind: 'phase', phase: PHASES[choice % 2], timeMode: 'now', time } as const;
    rig.phone.jobs.updateJob(getActiveJob(rig)?.id ?? '', (job) =>
      addEntry(job, createEntry(content, rig.createId(), time)),
    );
  },
  removeOnPhone(rig, model, choice) {
    const job = getActiveJob(rig);
    const entry = pickItem(job?.entries ?? [], choice);
    if (!job || !entry) return;
    rig.phone.jobs.updateJob(job.id, (current) =>
      removeEntry(current, entry.id, 'removed', rig.getNow()),
    );
    trackRemoval(rig, model, entry.id, rig.phone.activeState.flush());
  },
  async deleteJob(rig, model, choice) {
    const job = await rig.readJob(pickItem(model.jobIds, choice)!);
    if (job?.status !== 'completed') return;
    model.deletedJobIds.add(job.id);
    void rig.phone.jobs.deleteJobs([job]);
  },
  addReviewedEvent(rig, model, choice) {
    const event = pickItem(getUnassignedEvents(rig), choice);
    if (!event) return;
    const jobId = pickItem(model.jobIds, choice)!;
    model.chosenJobIds.set(event.id, [...(model.chosenJobIds.get(event.id) ?? []), jobId]);
    void rig.phone.watch.addToJob(event.id, jobId);
  },
  discardReviewedEvent(rig, model, choice) {
    const event = pickItem(getUnassignedEvents(rig), choice);
    if (!event || model.chosenJobIds.has(event.id)) return;
    rig.phone.watch.discardEvent(event.id);
    trackRemoval(rig, model, event.id, rig.phone.watch.persistence.flush());
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    choice: fc.nat(20),
    // The next step, which may be a kill, starts after this many microtasks. Null waits for all.
    microtaskCount: fc.option(fc.nat(60), { freq: 3 }),
  }),
  { minLength: 20, maxLength: 80, size: 'max' },
);

function isKeptAsCorrection(job: Job, eventId: string) {
  const correction = job.corrections.findLast(
    (other) => other.kind === 'entry' && other.oldValue.id === eventId,
  );
  return correction?.kind === 'entry' && correction.type === 'superseded';
}

/** Returns the id of each job that holds `event`, and `review` if it is on the review list. */
function findLocations(rig: WatchRig, jobs: Job[], event: WatchEvent) {
  const locations = jobs.flatMap((job) => {
    const entries = job.entries.filter(({ id }) => id === event.id);
    entries.forEach(({ time }) => expect(time).toEqual(event.time));
    return isKeptAsCorrection(job, event.id) ? [job.id] : entries.map(() => job.id);
  });
  const reviewItems = rig.getReviewItems().filter((item) => item.event.id === event.id);
  return [...locations, ...reviewItems.map(() => 'review')];
}

async function expectConsistentRecord(rig: WatchRig, model: Model) {
  const jobs = (await Promise.all(model.jobIds.map(rig.readJob))).filter((job) => job !== null);
  for (const event of model.events.values()) {
    const locations = findLocations(rig, jobs, event);
    const allowedJobIds = [event.jobId, ...(model.chosenJobIds.get(event.id) ?? [])];
    const mayBeAbsent =
      !model.savedEventIds.has(event.id) ||
      model.maybeRemovedIds.has(event.id) ||
      allowedJobIds.some((jobId) => model.deletedJobIds.has(jobId));
    expect(locations.length).toBeGreaterThanOrEqual(mayBeAbsent ? 0 : 1);
    expect(locations.length).toBeLessThanOrEqual(1);
    expect([...allowedJobIds, 'review']).toEqual(expect.arrayContaining(locations));
    // A kill between the job write and the inbox write, then a deletion, leaves no trace of the id.
    const mayBeInReview = model.deletedJobIds.has(event.jobId) && locations[0] === 'review';
    if (model.removedIds.has(event.id) && !mayBeInReview) expect(locations).toEqual([]);
  }
}

test('no entry is lost, duplicated, restored after removal or put in another job', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const rig = await createWatchRig();
    const model: Model = {
      jobIds: [rig.startJob()],
      events: new Map(),
      savedEventIds: new Set(),
      maybeRemovedIds: new Set(),
      removedIds: new Set(),
      chosenJobIds: new Map(),
      deletedJobIds: new Set(),
    };
    await rig.synchronize();

    for (const { name, choice, microtaskCount } of steps) {
      rig.time.epochMs += (choice % 3) * 1000;
      await STEPS[name](rig, model, choice);
      if (microtaskCount === null) await flushPromises();
      for (let index = 0; index < (microtaskCount ?? 0); index++) await Promise.resolve();
    }

    await rig.restartPhone();
    await rig.synchronize();
    expect(rig.getPendingEvents()).toEqual([]);
    expect(rig.getDisplayedJob()?.id).toBe(getActiveJob(rig)?.id);
    // Only what is in storage counts.
    await rig.restartPhone();
    await flushPromises();
    await expectConsistentRecord(rig, model);
    jest.clearAllTimers();
  });
  await fc.assert(property, { numRuns: 1000 });
}, 240_000);
