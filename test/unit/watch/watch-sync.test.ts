import { editEntry } from '@/lib/domain/job/job-updates';
import { ACTIVE_STATE_KEY, DATABASE_KEY } from '@/lib/storage/keys';
import { MAX_FIELD_LENGTH, serializeMessage } from '@/lib/watch/protocol/protocol';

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

describe('acknowledgement', () => {
  test('is withheld while the write fails, and sent once it succeeds', async () => {
    harness.phone.storage.shouldFail = (operation) => operation === 'write';
    await steps.tapShock();
    await harness.synchronize();
    expect(harness.getPendingEvents()).toHaveLength(1);
    harness.phone.storage.shouldFail = () => false;
    await harness.synchronize();
    expect(harness.getPendingEvents()).toEqual([]);
  });

  test('is repeated for a duplicate', async () => {
    const event = await steps.tapShock();
    await harness.synchronize();
    harness.phone.receive(serializeMessage({ knownRevision: 0, events: [event] }));
    await flushPromises();
    expect(JSON.parse(harness.toWatch[0]).acknowledgedEventIds).toEqual([event.id]);
  });

  test('an event that is merged but unacknowledged counts once on the watch', async () => {
    harness.phone.storage.shouldFail = (operation) => operation === 'write';
    await steps.tapShock();
    await harness.synchronize();
    expect(harness.getDisplayedJob()?.counts.shock).toBe(1);
  });

  test.each([DATABASE_KEY, ACTIVE_STATE_KEY])(
    'is withheld, with no review item, if %s is unreadable',
    async (record) => {
      await steps.tapShock();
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
    await steps.tapShock();
    await flushPromises();
    harness.toPhone.length = 0;
    await harness.restartWatch();
    await harness.deliverToPhone();
    expect(await steps.getEntries()).toMatchObject([{ code: 'shock' }]);
  });

  test('retries after 2, 4 and 8 seconds', async () => {
    await steps.tapShock();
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
    expect(await steps.getEntries()).toHaveLength(60);
  });

  test('reports a failed write', async () => {
    harness.watch.storage.shouldFail = (operation) => operation === 'write';
    expect(await harness.watch.recordEvent(jobId, { type: 'shock' })).toBe(false);
  });

  test('sends an event whose write failed', async () => {
    harness.watch.storage.shouldFail = (operation) => operation === 'write';
    await steps.tapShock();
    await harness.synchronize();
    expect(await steps.getEntries()).toHaveLength(1);
  });
});

describe("the phone's state", () => {
  test('an older one is ignored', async () => {
    await harness.watch.synchronizeOutbox();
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

async function addDetailOnPhone(entryId: string) {
  const entry = (await steps.getEntries())!.find(({ id }) => id === entryId)!;
  if (entry.kind !== 'event') throw new Error(`Entry ${entryId} is not an event`);
  harness.phone.jobs.updateJob(jobId, (job) =>
    editEntry(job, entryId, { ...entry, detail: 'Pads changed' }, harness.getNow()),
  );
}

describe('Undo on the watch', () => {
  async function tapDoseThenLosingStamp() {
    await harness.watch.recordEvent(jobId, { type: 'drug', code: 'fentanyl', label: 'Fentanyl' });
    await harness.synchronize();
    steps.stampActivationOnPhone();
    harness.time.epochMs += 5000;
    await harness.watch.recordEvent(jobId, { type: 'phase', phase: 'activation' });
    await harness.synchronize();
  }

  test("after a stamp that lost to the phone's leaves the dose before it", async () => {
    await tapDoseThenLosingStamp();
    await steps.tapUndo();
    await harness.synchronize();
    expect(await steps.getEntries()).toMatchObject([{ code: 'fentanyl' }, { id: 'phone' }]);
  });

  test('is offered only the last tap by the phone, which version 1.0 of the watch relies on', async () => {
    await tapDoseThenLosingStamp();
    expect(harness.getDisplayedJob()?.undoableEntries).toMatchObject([{ label: 'Activation' }]);
  });

  test('is withdrawn once the phone has edited the entry', async () => {
    const { id } = await steps.tapShock();
    await harness.synchronize();
    await addDetailOnPhone(id);
    await harness.synchronize();
    expect(harness.getUndoTarget()).toBeNull();
  });

  test('out of range keeps an entry that the phone has edited, and the phone says so', async () => {
    const { id } = await steps.tapShock();
    await harness.synchronize();
    await addDetailOnPhone(id);
    await steps.tapUndo();
    await harness.synchronize();
    expect(await steps.getEntries()).toMatchObject([{ detail: 'Pads changed' }]);
    expect(harness.getUpdates()).toMatchObject([{ type: 'undoRefused', label: 'Shock' }]);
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
    const event = await steps.tapShock();
    const events = [{ ...event, id: 'invalid', ...fields }, event];
    harness.phone.receive(JSON.stringify({ protocolVersion: 1, knownRevision: 0, events }));
    await flushPromises();
    expect(await steps.getEntries()).toMatchObject([{ id: event.id }]);
    expect(JSON.parse(harness.toWatch[0]).acknowledgedEventIds).toEqual([event.id]);
  },
);

test.each([
  ['truncated JSON', (message: string) => message.slice(0, -1)],
  ['another version', (message: string) => message.replace('Version":1', 'Version":2')],
])('a message with %s changes nothing', async (_name, damageMessage) => {
  await steps.tapShock();
  await flushPromises();
  harness.phone.receive(damageMessage(harness.toPhone[0]));
  await flushPromises();
  expect([await steps.getEntries(), harness.getReviewItems(), harness.toWatch]).toEqual([
    [],
    [],
    [],
  ]);
});
