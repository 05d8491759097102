import { addEntry, createEntry } from '@/lib/domain/job/job-updates';

import type { WatchHarness } from '../../support/watch-harness';

export type WatchSteps = ReturnType<typeof createWatchSteps>;

/** Returns the user's actions on the job `jobId`, and a reader of its entries. */
export function createWatchSteps(harness: WatchHarness, jobId: string) {
  async function tapShock() {
    await harness.watch.recordEvent(jobId, { type: 'shock' });
    return harness.getPendingEvents().at(-1)!;
  }

  async function getEntries(id = jobId) {
    return (await harness.readJob(id))?.entries;
  }

  function stampActivationOnPhone() {
    const time = harness.getNow();
    const content = { kind: 'phase', phase: 'activation', timeMode: 'now', time } as const;
    harness.phone.jobs.updateJob(jobId, (job) =>
      addEntry(job, createEntry(content, 'phone', time)),
    );
  }

  function tapUndo() {
    return harness.watch.recordEvent(jobId, {
      type: 'undo',
      targetEventId: harness.getUndoTarget()!.id,
    });
  }

  return { tapShock, tapUndo, stampActivationOnPhone, getEntries };
}
