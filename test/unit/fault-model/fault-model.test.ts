import fc from 'fast-check';

import type { Job } from '@/lib/domain/job/job';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { JOB_KEY_PREFIX, WATCH_KEY } from '@/lib/storage/keys';
import { createStores } from '@/lib/stores/create-stores';

import { createFakeServices } from '../../fakes/fake-services';
import { createMemoryStorage } from '../../fakes/memory-storage';
import { Simulation, type WrapStorage } from './simulation';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 300);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 200;

const index = fc.nat(5);
const outcome = fc.constantFrom(
  'succeed',
  'succeed',
  'succeed',
  'succeed',
  'fail',
  'failAfterApplying',
);

/** A step is the name of a `Simulation` method and its arguments. */
function defineStep(weight: number, method: keyof Simulation, ...args: fc.Arbitrary<unknown>[]) {
  return { weight, arbitrary: fc.record({ method: fc.constant(method), args: fc.tuple(...args) }) };
}

const steps = fc.array(
  fc.oneof(
    defineStep(24, 'settleCall', index, outcome),
    defineStep(4, 'settleAllCalls'),
    defineStep(2, 'launch'),
    defineStep(5, 'startJob'),
    defineStep(6, 'logEntry'),
    defineStep(1, 'undoEntry'),
    defineStep(4, 'endJob'),
    defineStep(1, 'discardJob'),
    defineStep(2, 'openJobs'),
    defineStep(3, 'correctJob', index),
    defineStep(1, 'deleteJobs', fc.array(index, { minLength: 1, maxLength: 3 })),
    defineStep(2, 'retryStorage'),
    defineStep(3, 'sendWatchEvent', index),
  ),
  { maxLength: 150, size: 'max' },
);

/** Launches on a copy of `values` with working storage, and reads everything that a user can reach. */
async function readAfterRestart(values: Map<string, string>) {
  const stores = createStores(createFakeServices(createMemoryStorage(new Map(values))));
  await stores.loadStores();
  await Promise.all([stores.history.getState().loadSummaries(), jest.runAllTimersAsync()]);
  const { activeJob } = stores.jobs.getState().data;
  const jobs: Job[] = activeJob ? [activeJob] : [];
  for (const { id } of stores.history.getState().summaries) {
    const result = await stores.jobs.readJob(id);
    if (result.status !== 'valid')
      throw new Error(`Listed job ${id} has status "${result.status}"`);
    jobs.push(result.data);
  }
  return { jobs, reviewItems: stores.watch.persistence.getState().data.reviewItems };
}

async function checkInvariants({ values, model }: Simulation) {
  const { jobs, reviewItems } = await readAfterRestart(values);
  const foundEntries = [
    ...jobs.flatMap((job) => job.entries.map(({ id }) => `${id} in ${job.id}`)),
    ...reviewItems.map(({ event }) => `${event.id} in ${event.jobId}`),
  ];
  const expectedEntries = [...model.savedEntryJobIds]
    .filter(
      ([id, jobId]) => !model.undoneEntryIds.has(id) && !model.deletionRequestedJobIds.has(jobId),
    )
    .map(([id, jobId]) => `${id} in ${jobId}`);
  // The review list may name a deleted job, since a late watch event is never dropped.
  const storedText = [...values].filter(([key]) => key !== WATCH_KEY).join();

  expect({
    lostEntries: expectedEntries.filter((entry) => !foundEntries.includes(entry)),
    duplicateEntryCount: foundEntries.length - new Set(foundEntries).size,
    duplicateJobCount: jobs.length - new Set(jobs.map(({ id }) => id)).size,
    hasSeveralActiveJobs: jobs.filter(({ status }) => status === 'active').length > 1,
    returnedJobIds: [...model.deletedJobIds].filter((id) => storedText.includes(id)),
  }).toEqual({
    lostEntries: [],
    duplicateEntryCount: 0,
    duplicateJobCount: 0,
    hasSeveralActiveJobs: false,
    returnedJobIds: [],
  });
}

function createProperty(wrapStorage: WrapStorage) {
  return fc.asyncProperty(steps, async (sequence) => {
    const simulation = new Simulation(wrapStorage);
    await simulation.runPendingWork();
    await simulation.settleAllCalls();
    for (const { method, args } of sequence) {
      if (method === 'launch') await checkInvariants(simulation);
      await Reflect.apply(simulation[method] as () => unknown, simulation, args);
      await simulation.runPendingWork();
    }
    await checkInvariants(simulation);
  });
}

/** Reports a job's own key as written at once, so the active state can be cleared before it. */
function breakWriteOrder(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    async setItem(key, value) {
      const write = storage.setItem(key, value);
      if (key.startsWith(JOB_KEY_PREFIX)) write.catch(() => undefined);
      else await write;
    },
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

test(
  'after any faults and a kill, every saved entry is present once and no deleted job returns',
  () =>
    fc.assert(
      createProperty((storage) => storage),
      { numRuns: SEQUENCE_COUNT },
    ),
  TIMEOUT_MS,
);

test('the property fails when the write order is broken', async () => {
  const { failed } = await fc.check(createProperty(breakWriteOrder), {
    numRuns: 300,
    endOnFailure: true,
  });
  expect(failed).toBe(true);
});
