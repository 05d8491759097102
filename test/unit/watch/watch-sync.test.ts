import { getJobKey, WATCH_KEY } from '@/lib/storage/keys';
import { serializeMessage } from '@/lib/watch-sync/protocol';

import {
  createWatchRig,
  flushPromises,
  installRigTimers,
  type WatchRig,
} from '../../support/watch-rig';

installRigTimers();

let rig: WatchRig;
let jobId: string;

beforeEach(async () => {
  rig = await createWatchRig();
  jobId = rig.startJob();
  await rig.synchronize();
});

async function tapShock() {
  await rig.watch.recordEvent(jobId, { type: 'shock' });
  return rig.getPendingEvents().at(-1)!;
}

async function getEntries(id = jobId) {
  return (await rig.readJob(id))?.entries;
}

/** Ends the job, starts the next, and then has the out-of-date watch record a shock. */
async function tapShockAfterJobEnd() {
  rig.endJob(jobId);
  const nextJobId = rig.startJob();
  rig.time.epochMs += 60_000;
  const event = await tapShock();
  await rig.synchronize();
  return { event, nextJobId };
}

describe('acknowledgement', () => {
  test('is withheld while the write fails, and sent once it succeeds', async () => {
    rig.phone.storage.shouldFail = (operation) => operation === 'write';
    await tapShock();
    await rig.synchronize();
    expect(rig.getPendingEvents()).toHaveLength(1);
    rig.phone.storage.shouldFail = () => false;
    await rig.synchronize();
    expect(rig.getPendingEvents()).toEqual([]);
  });

  test('an event that is merged but unacknowledged counts once on the watch', async () => {
    rig.phone.storage.shouldFail = (operation) => operation === 'write';
    await tapShock();
    await rig.synchronize();
    expect(rig.getDisplayedJob()?.counts.shock).toBe(1);
  });

  test.each(['job', 'active-state'])(
    'is withheld, with no review item, if %s is unreadable',
    async (record) => {
      await tapShock();
      rig.endJob(jobId);
      await flushPromises();
      await rig.restartPhone({ failedReadKey: record === 'job' ? getJobKey(jobId) : record });
      await rig.synchronize();
      expect(rig.getReviewItems()).toEqual([]);
      expect(rig.getPendingEvents()).toHaveLength(1);
    },
  );
});

describe('the outbox', () => {
  test('survives a kill', async () => {
    await tapShock();
    await flushPromises();
    rig.toPhone.length = 0;
    await rig.restartWatch();
    await rig.deliverToPhone();
    expect(await getEntries()).toMatchObject([{ code: 'shock' }]);
  });

  test('retries after 2, 4 and 8 seconds', async () => {
    await tapShock();
    await flushPromises();
    const messageCounts = [];
    for (const delayMs of [1999, 1, 3999, 1, 8000]) {
      rig.toPhone.length = 0;
      await jest.advanceTimersByTimeAsync(delayMs);
      messageCounts.push(rig.toPhone.length);
    }
    expect(messageCounts).toEqual([0, 1, 0, 1, 1]);
  });

  test('delivers more events than fit in one message', async () => {
    for (let index = 0; index < 60; index++) void rig.watch.recordEvent(jobId, { type: 'shock' });
    await flushPromises();
    rig.toPhone.length = 0;
    await rig.synchronize();
    expect(await getEntries()).toHaveLength(60);
  });

  test('reports a failed write', async () => {
    rig.watch.storage.shouldFail = (operation) => operation === 'write';
    expect(await rig.watch.recordEvent(jobId, { type: 'shock' })).toBe(false);
  });

  test('sends an event whose write failed', async () => {
    rig.watch.storage.shouldFail = (operation) => operation === 'write';
    await tapShock();
    await rig.synchronize();
    expect(await getEntries()).toHaveLength(1);
  });
});

describe('snapshots', () => {
  test('an older one is ignored', async () => {
    await rig.watch.synchronize();
    await rig.deliverToPhone();
    const [olderMessage] = rig.toWatch.splice(0);
    rig.endJob(jobId);
    await rig.synchronize();
    rig.watch.receive(olderMessage);
    await flushPromises();
    expect(rig.getDisplayedJob()).toBeNull();
  });

  test('a reinstalled phone app whose clock went back is accepted', async () => {
    rig.time.epochMs -= 3_600_000;
    await rig.restartPhone({ isReinstall: true });
    await rig.synchronize();
    expect(rig.getDisplayedJob()).toBeNull();
  });

  async function changeJobOnPhone() {
    rig.phone.jobs.updateJob(jobId, (job) => ({ ...job, isSimulation: true }));
    await jest.advanceTimersByTimeAsync(100);
    rig.toWatch.splice(0).forEach(rig.watch.receive);
    await flushPromises();
  }

  test('one is sent after a change on the phone', async () => {
    await changeJobOnPhone();
    expect(rig.getDisplayedJob()?.isSimulation).toBe(true);
  });

  test('sending one adds no storage call', async () => {
    rig.phone.storage.calls.length = 0;
    await changeJobOnPhone();
    expect(rig.phone.storage.calls).toEqual([{ operation: 'write', key: 'active-state' }]);
  });
});

describe('an event for a job that has ended', () => {
  test('joins it as received late if timed before the end', async () => {
    await tapShock();
    rig.time.epochMs += 60_000;
    rig.endJob(jobId);
    await rig.synchronize();
    expect(await getEntries()).toMatchObject([{ code: 'shock', isReceivedLate: true }]);
  });

  test('goes to review, and to neither job, if timed after the end', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    expect(rig.getReviewItems()).toEqual([{ event, reason: 'afterJobEnd' }]);
    expect([await getEntries(), await getEntries(nextJobId)]).toEqual([[], []]);
  });

  test('goes to review if the job was discarded', async () => {
    const event = await tapShock();
    rig.phone.jobs.discardJob(jobId);
    await rig.synchronize();
    expect(rig.getReviewItems()).toEqual([{ event, reason: 'unknownJob' }]);
  });
});

describe('an event on the review list', () => {
  test('does not return after it is discarded', async () => {
    const { event } = await tapShockAfterJobEnd();
    rig.phone.watch.discardEvent(event.id);
    rig.phone.receive(serializeMessage({ knownRevision: 0, events: [event] }));
    await flushPromises();
    expect(rig.getReviewItems()).toEqual([]);
  });

  test('is undone in the job that the user added it to', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    expect(await rig.phone.watch.addToJob(event.id, nextJobId)).toBe(true);
    await rig.watch.recordEvent(jobId, { type: 'undo', targetEventId: event.id });
    await rig.synchronize();
    expect(await getEntries(nextJobId)).toEqual([]);
  });

  test('reaches the chosen job after a kill between the two writes', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    rig.phone.storage.shouldFail = (_operation, key) => key !== WATCH_KEY;
    expect(await rig.phone.watch.addToJob(event.id, nextJobId)).toBe(false);
    await rig.restartPhone();
    await flushPromises();
    expect(await getEntries(nextJobId)).toHaveLength(1);
    expect(rig.getReviewItems()).toEqual([]);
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
  rig.phone.receive(damageMessage(rig.toPhone[0]));
  await flushPromises();
  expect([await getEntries(), rig.getReviewItems(), rig.toWatch]).toEqual([[], [], []]);
});
