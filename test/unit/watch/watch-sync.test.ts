import { getJobKey, WATCH_KEY } from '@/lib/storage/keys';
import { serializeMessage } from '@/lib/watch/protocol/protocol';

import {
  createWatchHarness,
  flushPromises,
  installRigTimers,
  type WatchHarness,
} from '../../support/watch-harness';

installRigTimers();

let harness: WatchHarness;
let jobId: string;

beforeEach(async () => {
  harness = await createWatchHarness();
  jobId = harness.startJob();
  await harness.synchronize();
});

async function tapShock() {
  await harness.watch.recordEvent(jobId, { type: 'shock' });
  return harness.getPendingEvents().at(-1)!;
}

async function getEntries(id = jobId) {
  return (await harness.readJob(id))?.entries;
}

/** Ends the job, starts the next, and then has the out-of-date watch record a shock. */
async function tapShockAfterJobEnd() {
  harness.endJob(jobId);
  const nextJobId = harness.startJob();
  harness.time.epochMs += 60_000;
  const event = await tapShock();
  await harness.synchronize();
  return { event, nextJobId };
}

describe('acknowledgement', () => {
  test('is withheld while the write fails, and sent once it succeeds', async () => {
    harness.phone.storage.shouldFail = (operation) => operation === 'write';
    await tapShock();
    await harness.synchronize();
    expect(harness.getPendingEvents()).toHaveLength(1);
    harness.phone.storage.shouldFail = () => false;
    await harness.synchronize();
    expect(harness.getPendingEvents()).toEqual([]);
  });

  test('an event that is merged but unacknowledged counts once on the watch', async () => {
    harness.phone.storage.shouldFail = (operation) => operation === 'write';
    await tapShock();
    await harness.synchronize();
    expect(harness.getDisplayedJob()?.counts.shock).toBe(1);
  });

  test.each(['job', 'active-state'])(
    'is withheld, with no review item, if %s is unreadable',
    async (record) => {
      await tapShock();
      harness.endJob(jobId);
      await flushPromises();
      await harness.restartPhone({ failedReadKey: record === 'job' ? getJobKey(jobId) : record });
      await harness.synchronize();
      expect(harness.getReviewItems()).toEqual([]);
      expect(harness.getPendingEvents()).toHaveLength(1);
    },
  );
});

describe('the outbox', () => {
  test('survives a kill', async () => {
    await tapShock();
    await flushPromises();
    harness.toPhone.length = 0;
    await harness.restartWatch();
    await harness.deliverToPhone();
    expect(await getEntries()).toMatchObject([{ code: 'shock' }]);
  });

  test('retries after 2, 4 and 8 seconds', async () => {
    await tapShock();
    await flushPromises();
    const messageCounts = [];
    for (const delayMs of [1999, 1, 3999, 1, 8000]) {
      harness.toPhone.length = 0;
      await jest.advanceTimersByTimeAsync(delayMs);
      messageCounts.push(harness.toPhone.length);
    }
    expect(messageCounts).toEqual([0, 1, 0, 1, 1]);
  });

  test('delivers more events than fit in one message', async () => {
    for (let index = 0; index < 60; index++)
      void harness.watch.recordEvent(jobId, { type: 'shock' });
    await flushPromises();
    harness.toPhone.length = 0;
    await harness.synchronize();
    expect(await getEntries()).toHaveLength(60);
  });

  test('reports a failed write', async () => {
    harness.watch.storage.shouldFail = (operation) => operation === 'write';
    expect(await harness.watch.recordEvent(jobId, { type: 'shock' })).toBe(false);
  });

  test('sends an event whose write failed', async () => {
    harness.watch.storage.shouldFail = (operation) => operation === 'write';
    await tapShock();
    await harness.synchronize();
    expect(await getEntries()).toHaveLength(1);
  });
});

describe('snapshots', () => {
  test('an older one is ignored', async () => {
    await harness.watch.synchronize();
    await harness.deliverToPhone();
    const [olderMessage] = harness.toWatch.splice(0);
    harness.endJob(jobId);
    await harness.synchronize();
    harness.watch.receive(olderMessage);
    await flushPromises();
    expect(harness.getDisplayedJob()).toBeNull();
  });

  test('a reinstalled phone app whose clock went back is accepted', async () => {
    harness.time.epochMs -= 3_600_000;
    await harness.restartPhone({ isReinstall: true });
    await harness.synchronize();
    expect(harness.getDisplayedJob()).toBeNull();
  });

  async function changeJobOnPhone() {
    harness.phone.jobs.updateJob(jobId, (job) => ({ ...job, isSimulation: true }));
    await jest.advanceTimersByTimeAsync(100);
    harness.toWatch.splice(0).forEach(harness.watch.receive);
    await flushPromises();
  }

  test('one is sent after a change on the phone', async () => {
    await changeJobOnPhone();
    expect(harness.getDisplayedJob()?.isSimulation).toBe(true);
  });

  test('sending one adds no storage call', async () => {
    harness.phone.storage.calls.length = 0;
    await changeJobOnPhone();
    expect(harness.phone.storage.calls).toEqual([{ operation: 'write', key: 'active-state' }]);
  });
});

describe('an event for a job that has ended', () => {
  test('joins it as received late if timed before the end', async () => {
    await tapShock();
    harness.time.epochMs += 60_000;
    harness.endJob(jobId);
    await harness.synchronize();
    expect(await getEntries()).toMatchObject([{ code: 'shock', isReceivedLate: true }]);
  });

  test('goes to review, and to neither job, if timed after the end', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    expect(harness.getReviewItems()).toEqual([{ event, reason: 'afterJobEnd' }]);
    expect([await getEntries(), await getEntries(nextJobId)]).toEqual([[], []]);
  });

  test('goes to review if the job was discarded', async () => {
    const event = await tapShock();
    harness.phone.jobs.discardJob(jobId);
    await harness.synchronize();
    expect(harness.getReviewItems()).toEqual([{ event, reason: 'unknownJob' }]);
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
    expect(await harness.phone.watch.addToJob(event.id, nextJobId)).toBe(true);
    await harness.watch.recordEvent(jobId, { type: 'undo', targetEventId: event.id });
    await harness.synchronize();
    expect(await getEntries(nextJobId)).toEqual([]);
  });

  test('reaches the chosen job after a kill between the two writes', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    harness.phone.storage.shouldFail = (_operation, key) => key !== WATCH_KEY;
    expect(await harness.phone.watch.addToJob(event.id, nextJobId)).toBe(false);
    await harness.restartPhone();
    await flushPromises();
    expect(await getEntries(nextJobId)).toHaveLength(1);
    expect(harness.getReviewItems()).toEqual([]);
  });
});

test.each([
  ['truncated JSON', (message: string) => message.slice(0, -1)],
  ['another version', (message: string) => message.replace('Version":1', 'Version":2')],
  ['an unknown type', (message: string) => message.replace('"shock"', '"vitals"')],
  ['a fraction of a second', (message: string) => message.replace('000,"utc', '500,"utc')],
])('a message with %s changes nothing', async (_name, damageMessage) => {
  await tapShock();
  await flushPromises();
  harness.phone.receive(damageMessage(harness.toPhone[0]));
  await flushPromises();
  expect([await getEntries(), harness.getReviewItems(), harness.toWatch]).toEqual([[], [], []]);
});
