import fc from 'fast-check';

import type { DatabaseService } from '@/lib/storage/database';

import { findViolations } from './invariants';
import type { Patches } from './manifest-storage';
import { Simulation, type SimulationOptions } from './simulation';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 500;

const ALL_PATCHES: Patches = {
  keepsManifestDirty: true,
  deletesFilesAfterManifest: true,
  keepsKeyOnReadError: true,
  keepsDataOnOpenError: true,
};

const index = fc.nat(5);
const outcome = fc.oneof(
  { weight: 4, arbitrary: fc.constant('succeed') },
  { weight: 2, arbitrary: fc.constantFrom('fail', 'failAfterApplying') },
);

/** A step is the name of a `Simulation` method and its arguments. */
function defineStep(weight: number, method: keyof Simulation, ...args: fc.Arbitrary<unknown>[]) {
  return { weight, arbitrary: fc.record({ method: fc.constant(method), args: fc.tuple(...args) }) };
}

const steps = fc.array(
  fc.oneof(
    defineStep(20, 'settleCall', index, outcome),
    defineStep(8, 'settleCalls', fc.integer({ min: 2, max: 12 })),
    defineStep(3, 'settleAllCalls'),
    defineStep(3, 'launch'),
    defineStep(5, 'startJob'),
    defineStep(6, 'logEntry'),
    defineStep(1, 'undoEntry'),
    defineStep(4, 'endJob'),
    defineStep(2, 'resumeJob'),
    defineStep(1, 'discardJob'),
    defineStep(2, 'openJobs'),
    defineStep(3, 'correctJob', index),
    defineStep(1, 'deleteJobs', fc.array(index, { minLength: 1, maxLength: 3 })),
    defineStep(2, 'runTimers'),
    defineStep(3, 'sendWatchEvent', index),
  ),
  { maxLength: 120, size: 'max' },
);

function createProperty(options: Partial<SimulationOptions> = {}) {
  return fc.asyncProperty(fc.nat(3), steps, async (format1JobCount, sequence) => {
    const simulation = new Simulation({
      format1JobCount,
      patches: ALL_PATCHES,
      wrapDatabase: (database) => database,
      ...options,
    });
    try {
      await simulation.waitForCalls();
      for (const { method, args } of sequence) {
        if (method === 'launch') expect(await findViolations(simulation)).toEqual([]);
        await Reflect.apply(simulation[method] as () => unknown, simulation, args);
        await simulation.waitForCalls();
      }
      expect(await findViolations(simulation)).toEqual([]);
    } finally {
      simulation.database.dispose();
    }
  });
}

async function findFailure(options: Partial<SimulationOptions>) {
  const result = await fc.check(createProperty(options), { numRuns: 1000, endOnFailure: true });
  return String(result.errorInstance);
}

/** Reports a transaction as committed at once, so the active state can be cleared before it is. */
function breakWriteOrder(database: DatabaseService): DatabaseService {
  return {
    async openConnection() {
      const connection = await database.openConnection();
      return {
        ...connection,
        async execAsync(sql) {
          const execution = connection.execAsync(sql);
          if (sql === 'COMMIT') execution.catch(() => undefined);
          else await execution;
        },
      };
    },
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

test(
  'after any faults and a kill, every saved entry is present once and no deleted job returns',
  () => fc.assert(createProperty(), { numRuns: SEQUENCE_COUNT }),
  TIMEOUT_MS,
);

test('an entry is lost when the write order is broken', async () => {
  expect(await findFailure({ wrapDatabase: breakWriteOrder })).toContain('lost entry');
});

test.each(Object.keys(ALL_PATCHES))('an entry is lost without the patch %s', async (name) => {
  expect(await findFailure({ patches: { ...ALL_PATCHES, [name]: false } })).toContain('lost entry');
});
