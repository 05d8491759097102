import fc from 'fast-check';

import { PHASES } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { addEntry, createEntry, removeEntry } from '@/lib/domain/job/job-updates';
import type { WatchEvent } from '@/lib/watch/protocol/protocol';
import type { WatchAction } from '@/lib/watch/wrist/outbox-store';

import {
  createWatchHarness,
  flushPromises,
  installFakeTimers,
  type WatchHarness,
} from '../../support/watch-harness';

installFakeTimers();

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

type Step = (harness: WatchHarness, model: Model, choice: number) => unknown;

function pickItem<T>(items: readonly T[], choice: number): T | undefined {
  return items[choice % items.length];
}

function takeMessage(queue: string[], choice: number) {
  return queue.splice(choice % queue.length, 1);
}

function getActiveJob(harness: WatchHarness) {
  return harness.phone.activeState.getState().data.activeJob;
}

/** Calls `onSaved` only if the write finished before the app was killed. */
function runWhenSaved(write: Promise<boolean>, isAlive: () => boolean, onSaved: () => void) {
  void write.then((isSaved) => isSaved && isAlive() && onSaved());
}

function tapWatch(harness: WatchHarness, model: Model, action: WatchAction) {
  const { watch } = harness;
  const job = harness.getDisplayedJob();
  if (!job) return;
  const write = watch.recordEvent(job.id, action);
  const event = harness.getPendingEvents().at(-1)!;
  model.events.set(event.id, event);
  if (event.type === 'undo') model.maybeRemovedIds.add(event.targetEventId);
  runWhenSaved(
    write,
    () => harness.watch === watch,
    () =>
      event.type === 'undo'
        ? model.removedIds.add(event.targetEventId)
        : model.savedEventIds.add(event.id),
  );
}

function trackRemoval(
  harness: WatchHarness,
  model: Model,
  eventId: string,
  write: Promise<boolean>,
) {
  const { phone } = harness;
  model.maybeRemovedIds.add(eventId);
  runWhenSaved(
    write,
    () => harness.phone === phone,
    () => model.removedIds.add(eventId),
  );
}

function getUnassignedEvents(harness: WatchHarness) {
  const { reviewItems, assignedJobIds } = harness.phone.watch.persistence.getState().data;
  return reviewItems.map(({ event }) => event).filter(({ id }) => !(id in assignedJobIds));
}

const STEPS: Record<string, Step> = {
  tapDrug: (harness, model) =>
    tapWatch(harness, model, { type: 'drug', code: 'txa', label: 'TXA' }),
  tapShock: (harness, model) => tapWatch(harness, model, { type: 'shock' }),
  tapPhase: (harness, model, choice) =>
    tapWatch(harness, model, { type: 'phase', phase: PHASES[choice % 2] }),
  tapUndo(harness, model) {
    const target = harness.getUndoTarget();
    if (target) tapWatch(harness, model, { type: 'undo', targetEventId: target.id });
  },
  deliverToPhone: (harness, _model, choice) =>
    takeMessage(harness.toPhone, choice).forEach(harness.phone.receive),
  deliverToWatch: (harness, _model, choice) =>
    takeMessage(harness.toWatch, choice).forEach(harness.watch.receive),
  duplicateToPhone: (harness, _model, choice) =>
    harness.phone.receive(pickItem(harness.toPhone, choice) ?? ''),
  duplicateToWatch: (harness, _model, choice) =>
    harness.watch.receive(pickItem(harness.toWatch, choice) ?? ''),
  dropToPhone: (harness, _model, choice) => takeMessage(harness.toPhone, choice),
  dropToWatch: (harness) => harness.toWatch.splice(0),
  synchronize: (harness) => harness.synchronize(),
  runTimers: () => jest.advanceTimersByTime(2000),
  killPhone: (harness) => harness.restartPhone(),
  killWatch: (harness) => harness.restartWatch(),
  failPhoneStorage(harness, _model, choice) {
    const prefix = pickItem(['', 'active-state', 'watch', 'database'], choice)!;
    harness.phone.storage.shouldFail = (_operation, key) => key.startsWith(prefix);
    harness.phone.database.shouldFail = () => 'database'.startsWith(prefix);
  },
  restorePhoneStorage: ({ phone }) =>
    (phone.storage.shouldFail = phone.database.shouldFail = () => false),
  startOrEndJob(harness, model) {
    const job = getActiveJob(harness);
    if (job) harness.endJob(job.id);
    else model.jobIds.push(harness.startJob());
  },
  stampOnPhone(harness, _model, choice) {
    const time = harness.getNow();
    const content = { kind: 'phase', phase: PHASES[choice % 2], timeMode: 'now', time } as const;
    harness.phone.jobs.updateJob(getActiveJob(harness)?.id ?? '', (job) =>
      addEntry(job, createEntry(content, harness.createId(), time)),
    );
  },
  removeOnPhone(harness, model, choice) {
    const job = getActiveJob(harness);
    const entry = pickItem(job?.entries ?? [], choice);
    if (!job || !entry) return;
    harness.phone.jobs.updateJob(job.id, (current) =>
      removeEntry(current, entry.id, 'removed', harness.getNow()),
    );
    trackRemoval(harness, model, entry.id, harness.phone.activeState.flush());
  },
  async deleteJob(harness, model, choice) {
    const job = await harness.readJob(pickItem(model.jobIds, choice)!);
    if (job?.status !== 'completed') return;
    model.deletedJobIds.add(job.id);
    void harness.phone.jobs.deleteJobs([job.id]);
  },
  addReviewedEvent(harness, model, choice) {
    const event = pickItem(getUnassignedEvents(harness), choice);
    if (!event) return;
    const jobId = pickItem(model.jobIds, choice)!;
    model.chosenJobIds.set(event.id, [...(model.chosenJobIds.get(event.id) ?? []), jobId]);
    void harness.phone.watch.addToJob(event.id, jobId);
  },
  discardReviewedEvent(harness, model, choice) {
    const event = pickItem(getUnassignedEvents(harness), choice);
    if (!event || model.chosenJobIds.has(event.id)) return;
    harness.phone.watch.discardEvent(event.id);
    trackRemoval(harness, model, event.id, harness.phone.watch.persistence.flush());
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
function findLocations(harness: WatchHarness, jobs: Job[], event: WatchEvent) {
  const locations = jobs.flatMap((job) => {
    const entries = job.entries.filter(({ id }) => id === event.id);
    entries.forEach(({ time }) => expect(time).toEqual(event.time));
    return isKeptAsCorrection(job, event.id) ? [job.id] : entries.map(() => job.id);
  });
  const reviewItems = harness.getReviewItems().filter((item) => item.event.id === event.id);
  return [...locations, ...reviewItems.map(() => 'review')];
}

async function expectConsistentRecord(harness: WatchHarness, model: Model) {
  const jobs = (await Promise.all(model.jobIds.map(harness.readJob))).filter((job) => job !== null);
  for (const event of model.events.values()) {
    const locations = findLocations(harness, jobs, event);
    const allowedJobIds = [event.jobId, ...(model.chosenJobIds.get(event.id) ?? [])];
    const mayBeAbsent =
      !model.savedEventIds.has(event.id) ||
      model.maybeRemovedIds.has(event.id) ||
      allowedJobIds.some((jobId) => model.deletedJobIds.has(jobId));
    expect(locations.length).toBeGreaterThanOrEqual(mayBeAbsent ? 0 : 1);
    expect(locations.length).toBeLessThanOrEqual(1);
    expect([...allowedJobIds, 'review']).toEqual(expect.arrayContaining(locations));
    // Deleting a job erases its event ids, so a late duplicate goes to review.
    const mayBeInReview = model.deletedJobIds.has(event.jobId) && locations[0] === 'review';
    if (model.removedIds.has(event.id) && !mayBeInReview) expect(locations).toEqual([]);
  }
}

test('no entry is lost, duplicated, restored after removal or put in another job', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const harness = await createWatchHarness();
    const model: Model = {
      jobIds: [harness.startJob()],
      events: new Map(),
      savedEventIds: new Set(),
      maybeRemovedIds: new Set(),
      removedIds: new Set(),
      chosenJobIds: new Map(),
      deletedJobIds: new Set(),
    };
    await harness.synchronize();

    for (const { name, choice, microtaskCount } of steps) {
      harness.time.epochMs += (choice % 3) * 1000;
      await STEPS[name](harness, model, choice);
      if (microtaskCount === null) await flushPromises();
      for (let index = 0; index < (microtaskCount ?? 0); index++) await Promise.resolve();
    }

    await harness.restartPhone();
    await harness.synchronize();
    expect(harness.getPendingEvents()).toEqual([]);
    expect(harness.getDisplayedJob()?.id).toBe(getActiveJob(harness)?.id);
    // Only what is in storage counts.
    await harness.restartPhone();
    await flushPromises();
    await expectConsistentRecord(harness, model);
    jest.clearAllTimers();
  });
  await fc.assert(property, { numRuns: 1000 });
}, 240_000);
