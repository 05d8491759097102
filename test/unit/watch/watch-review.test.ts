import { WATCH_KEY } from '@/lib/storage/keys';
import { serializeMessage } from '@/lib/watch/protocol/protocol';

import {
  createWatchHarness,
  flushPromises,
  installFakeTimers,
  type WatchHarness,
} from '../../support/watch-harness';
import { createWatchSteps, type WatchSteps } from './watch-steps';

installFakeTimers();

let harness: WatchHarness;
let jobId: string;
let steps: WatchSteps;

beforeEach(async () => {
  harness = await createWatchHarness();
  jobId = harness.startJob();
  steps = createWatchSteps(harness, jobId);
  await harness.synchronize();
});

/** Ends the job, starts the next, and then has the out-of-date watch record a shock. */
async function tapShockAfterJobEnd() {
  harness.endJob(jobId);
  const nextJobId = harness.startJob();
  harness.time.epochMs += 60_000;
  const event = await steps.tapShock();
  await harness.synchronize();
  return { event, nextJobId };
}

describe('an event for a job that has ended', () => {
  test('joins it as received late if timed before the end', async () => {
    await steps.tapShock();
    harness.time.epochMs += 60_000;
    harness.endJob(jobId);
    await harness.synchronize();
    expect(await steps.getEntries()).toMatchObject([{ code: 'shock', isReceivedLate: true }]);
  });

  test('goes to review, and to neither job, if timed after the end', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    expect(harness.getReviewItems()).toEqual([{ event, reason: 'afterJobEnd' }]);
    expect([await steps.getEntries(), await steps.getEntries(nextJobId)]).toEqual([[], []]);
  });

  test('goes to review if the job was discarded', async () => {
    const event = await steps.tapShock();
    harness.phone.jobs.discardJob(jobId);
    await harness.synchronize();
    expect(harness.getReviewItems()).toEqual([{ event, reason: 'unknownJob' }]);
  });
});

describe('deleting a job', () => {
  test('leaves nothing of its events in storage', async () => {
    await steps.tapShock();
    const { event } = await tapShockAfterJobEnd();
    expect(harness.getReviewItems()).toMatchObject([{ event }]);
    await harness.phone.jobs.deleteJobs([jobId]);
    expect(harness.phone.storage.values.get(WATCH_KEY)).not.toContain('id-');
  });

  test('still ignores the retry of its event that the user moved to another job', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    await harness.phone.watch.addToJob(event.id, nextJobId);
    await harness.phone.jobs.deleteJobs([jobId]);
    harness.phone.receive(serializeMessage({ knownRevision: 0, events: [event] }));
    await flushPromises();
    expect(harness.getReviewItems()).toEqual([]);
  });
});

describe('an event on the review list', () => {
  test('does not return after it is discarded', async () => {
    const { event } = await tapShockAfterJobEnd();
    harness.phone.watch.discardEvent(event.id);
    harness.phone.receive(serializeMessage({ knownRevision: 0, events: [event] }));
    await flushPromises();
    expect(harness.getReviewItems()).toEqual([]);
  });

  test('is undone in the job that the user added it to', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    expect(await harness.phone.watch.addToJob(event.id, nextJobId)).toBe('added');
    await harness.watch.recordEvent(jobId, { type: 'undo', targetEventId: event.id });
    await harness.synchronize();
    expect(await steps.getEntries(nextJobId)).toEqual([]);
  });

  test('reaches the chosen job after a kill between the two writes', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    harness.phone.storage.shouldFail = (_operation, key) => key !== WATCH_KEY;
    expect(await harness.phone.watch.addToJob(event.id, nextJobId)).toBe('notSaved');
    await harness.restartPhone();
    await flushPromises();
    expect(await steps.getEntries(nextJobId)).toHaveLength(1);
    expect(harness.getReviewItems()).toEqual([]);
  });
});

describe("a watch whose clock differs from the phone's", () => {
  const DAY_MS = 86_400_000;

  async function stampActivationOnWatch(skewMs: number) {
    harness.time.epochMs += skewMs;
    const write = harness.watch.recordEvent(jobId, { type: 'phase', phase: 'activation' });
    harness.time.epochMs -= skewMs;
    await write;
    await harness.synchronize();
  }

  test.each([
    [-DAY_MS, ['beforeJobStart']],
    [-61_000, ['beforeJobStart']],
    [-60_000, []],
    [60_000, []],
    [61_000, ['inFuture']],
  ])('by %i ms gives the review reasons %j', async (skewMs, expectedReasons) => {
    await stampActivationOnWatch(skewMs);
    expect(harness.getReviewItems().map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  test("by a day leaves the phone's stamp", async () => {
    steps.stampActivationOnPhone();
    await stampActivationOnWatch(-DAY_MS);
    expect(await steps.getEntries()).toMatchObject([{ id: 'phone' }]);
  });

  test("by a day leaves the phone's stamp when the user adds the watch's to the job", async () => {
    steps.stampActivationOnPhone();
    await stampActivationOnWatch(-DAY_MS);
    const [{ event }] = harness.getReviewItems();
    expect(await harness.phone.watch.addToJob(event.id, jobId)).toBe('superseded');
    expect(await steps.getEntries()).toMatchObject([{ id: 'phone' }]);
  });

  test('is told that its tap awaits review', async () => {
    await stampActivationOnWatch(-DAY_MS);
    expect(harness.getDisplayedJob()?.reviewCount).toBe(1);
  });
});

describe('the user is told about a job that has ended', () => {
  test('when an entry joins it', async () => {
    await steps.tapShock();
    harness.endJob(jobId);
    await harness.synchronize();
    expect(harness.getUpdates()).toMatchObject([{ type: 'addedLate', jobId, label: 'Shock' }]);
  });

  test('when an entry joined it just before a kill', async () => {
    await steps.tapShock();
    harness.endJob(jobId);
    harness.phone.storage.shouldFail = (_operation, key) => key === WATCH_KEY;
    await harness.synchronize();
    await harness.restartPhone();
    await harness.synchronize();
    expect(harness.getUpdates()).toMatchObject([{ type: 'addedLate' }]);
  });

  test('when an undo removes an entry from it', async () => {
    await steps.tapShock();
    await harness.synchronize();
    await steps.tapUndo();
    harness.endJob(jobId);
    await harness.synchronize();
    expect(harness.getUpdates()).toMatchObject([{ type: 'removedLate', label: 'Shock' }]);
  });

  test('but not when an entry and its undo both arrive late', async () => {
    await steps.tapShock();
    await steps.tapUndo();
    harness.endJob(jobId);
    await harness.synchronize();
    expect(harness.getUpdates()).toEqual([]);
  });
});
