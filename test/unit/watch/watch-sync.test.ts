import { addEntry, createEntry, editEntry } from '@/lib/domain/job/job-updates';
import { ACTIVE_STATE_KEY, DATABASE_KEY, WATCH_KEY } from '@/lib/storage/keys';
import { MAX_FIELD_LENGTH, serializeMessage } from '@/lib/watch/protocol/protocol';

import {
  createWatchHarness,
  flushPromises,
  installFakeTimers,
  type WatchHarness,
} from '../../support/watch-harness';

installFakeTimers();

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

  test('is repeated for a duplicate', async () => {
    const event = await tapShock();
    await harness.synchronize();
    harness.phone.receive(serializeMessage({ knownRevision: 0, events: [event] }));
    await flushPromises();
    expect(JSON.parse(harness.toWatch[0]).acknowledgedEventIds).toEqual([event.id]);
  });

  test('an event that is merged but unacknowledged counts once on the watch', async () => {
    harness.phone.storage.shouldFail = (operation) => operation === 'write';
    await tapShock();
    await harness.synchronize();
    expect(harness.getDisplayedJob()?.counts.shock).toBe(1);
  });

  test.each([DATABASE_KEY, ACTIVE_STATE_KEY])(
    'is withheld, with no review item, if %s is unreadable',
    async (record) => {
      await tapShock();
      harness.endJob(jobId);
      await flushPromises();
      await harness.restartPhone({ failedReadKey: record });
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

describe("the phone's state", () => {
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

describe('deleting a job', () => {
  test('leaves nothing of its events in storage', async () => {
    await tapShock();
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
    expect(await getEntries(nextJobId)).toEqual([]);
  });

  test('reaches the chosen job after a kill between the two writes', async () => {
    const { event, nextJobId } = await tapShockAfterJobEnd();
    harness.phone.storage.shouldFail = (_operation, key) => key !== WATCH_KEY;
    expect(await harness.phone.watch.addToJob(event.id, nextJobId)).toBe('notSaved');
    await harness.restartPhone();
    await flushPromises();
    expect(await getEntries(nextJobId)).toHaveLength(1);
    expect(harness.getReviewItems()).toEqual([]);
  });
});

function stampActivationOnPhone() {
  const time = harness.getNow();
  const content = { kind: 'phase', phase: 'activation', timeMode: 'now', time } as const;
  harness.phone.jobs.updateJob(jobId, (job) => addEntry(job, createEntry(content, 'phone', time)));
}

async function addDetailOnPhone(entryId: string) {
  const entry = (await getEntries())!.find(({ id }) => id === entryId)!;
  if (entry.kind !== 'event') throw new Error(`Entry ${entryId} is not an event`);
  harness.phone.jobs.updateJob(jobId, (job) =>
    editEntry(job, entryId, { ...entry, detail: 'Pads changed' }, harness.getNow()),
  );
}

function tapUndo() {
  return harness.watch.recordEvent(jobId, {
    type: 'undo',
    targetEventId: harness.getUndoTarget()!.id,
  });
}

describe('Undo on the watch', () => {
  async function tapDoseThenLosingStamp() {
    await harness.watch.recordEvent(jobId, { type: 'drug', code: 'fentanyl', label: 'Fentanyl' });
    await harness.synchronize();
    stampActivationOnPhone();
    harness.time.epochMs += 5000;
    await harness.watch.recordEvent(jobId, { type: 'phase', phase: 'activation' });
    await harness.synchronize();
  }

  test("after a stamp that lost to the phone's leaves the dose before it", async () => {
    await tapDoseThenLosingStamp();
    await tapUndo();
    await harness.synchronize();
    expect(await getEntries()).toMatchObject([{ code: 'fentanyl' }, { id: 'phone' }]);
  });

  test('is offered only the last tap by the phone, which version 1.0 of the watch relies on', async () => {
    await tapDoseThenLosingStamp();
    expect(harness.getDisplayedJob()?.undoableEntries).toMatchObject([{ label: 'Activation' }]);
  });

  test('is withdrawn once the phone has edited the entry', async () => {
    const { id } = await tapShock();
    await harness.synchronize();
    await addDetailOnPhone(id);
    await harness.synchronize();
    expect(harness.getUndoTarget()).toBeNull();
  });

  test('out of range keeps an entry that the phone has edited, and the phone says so', async () => {
    const { id } = await tapShock();
    await harness.synchronize();
    await addDetailOnPhone(id);
    await tapUndo();
    await harness.synchronize();
    expect(await getEntries()).toMatchObject([{ detail: 'Pads changed' }]);
    expect(harness.getUpdates()).toMatchObject([{ type: 'undoRefused', label: 'Shock' }]);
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
    stampActivationOnPhone();
    await stampActivationOnWatch(-DAY_MS);
    expect(await getEntries()).toMatchObject([{ id: 'phone' }]);
  });

  test("by a day leaves the phone's stamp when the user adds the watch's to the job", async () => {
    stampActivationOnPhone();
    await stampActivationOnWatch(-DAY_MS);
    const [{ event }] = harness.getReviewItems();
    expect(await harness.phone.watch.addToJob(event.id, jobId)).toBe('superseded');
    expect(await getEntries()).toMatchObject([{ id: 'phone' }]);
  });

  test('is told that its tap awaits review', async () => {
    await stampActivationOnWatch(-DAY_MS);
    expect(harness.getDisplayedJob()?.reviewCount).toBe(1);
  });
});

describe('the user is told about a job that has ended', () => {
  test('when an entry joins it', async () => {
    await tapShock();
    harness.endJob(jobId);
    await harness.synchronize();
    expect(harness.getUpdates()).toMatchObject([{ type: 'addedLate', jobId, label: 'Shock' }]);
  });

  test('when an entry joined it just before a kill', async () => {
    await tapShock();
    harness.endJob(jobId);
    harness.phone.storage.shouldFail = (_operation, key) => key === WATCH_KEY;
    await harness.synchronize();
    await harness.restartPhone();
    await harness.synchronize();
    expect(harness.getUpdates()).toMatchObject([{ type: 'addedLate' }]);
  });

  test('when an undo removes an entry from it', async () => {
    await tapShock();
    await harness.synchronize();
    await tapUndo();
    harness.endJob(jobId);
    await harness.synchronize();
    expect(harness.getUpdates()).toMatchObject([{ type: 'removedLate', label: 'Shock' }]);
  });

  test('but not when an entry and its undo both arrive late', async () => {
    await tapShock();
    await tapUndo();
    harness.endJob(jobId);
    await harness.synchronize();
    expect(harness.getUpdates()).toEqual([]);
  });
});

test.each([
  ['an unknown type', { type: 'vitals' }],
  ['a fraction of a second', { time: { epochMs: 1500, utcOffsetMinutes: 0 } }],
  ['no job id', { jobId: undefined }],
  [
    'a label over the limit',
    { type: 'drug', code: 'txa', label: 'x'.repeat(MAX_FIELD_LENGTH + 1) },
  ],
])(
  'an event with %s is ignored, and the rest of its batch is acknowledged',
  async (_name, fields) => {
    const event = await tapShock();
    const events = [{ ...event, id: 'invalid', ...fields }, event];
    harness.phone.receive(JSON.stringify({ protocolVersion: 1, knownRevision: 0, events }));
    await flushPromises();
    expect(await getEntries()).toMatchObject([{ id: event.id }]);
    expect(JSON.parse(harness.toWatch[0]).acknowledgedEventIds).toEqual([event.id]);
  },
);

test.each([
  ['truncated JSON', (message: string) => message.slice(0, -1)],
  ['another version', (message: string) => message.replace('Version":1', 'Version":2')],
])('a message with %s changes nothing', async (_name, damageMessage) => {
  await tapShock();
  await flushPromises();
  harness.phone.receive(damageMessage(harness.toPhone[0]));
  await flushPromises();
  expect([await getEntries(), harness.getReviewItems(), harness.toWatch]).toEqual([[], [], []]);
});
