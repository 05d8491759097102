import { z } from 'zod';

import type { Salvage } from './record';

const ITEM_FIELDS = ['entries', 'corrections', 'notes', 'clockChanges', 'watchEventIds'];

const objectSchema = z.looseObject({});
const activeStateSchema = z.looseObject({
  activeJob: z.unknown(),
  pendingJobs: z.array(z.unknown()),
});

/** Tests each item alone in its job, so it works for the data of any version. */
export const salvageJob: Salvage = (data, isValid) => {
  const job = objectSchema.parse(data);
  // Undo refers to corrections by index, so it cannot survive a removal.
  const keptJob: Record<string, unknown> = { ...job, actions: [] };
  const fields = ITEM_FIELDS.filter((field) => Array.isArray(job[field]));
  const emptyJob = { ...keptJob, ...Object.fromEntries(fields.map((field) => [field, []])) };
  const damagedItems: Record<string, unknown[]> = {};
  for (const field of fields) {
    const items = z.array(z.unknown()).parse(job[field]);
    const invalidItems = items.filter((item) => !isValid({ ...emptyJob, [field]: [item] }));
    keptJob[field] = items.filter((item) => !invalidItems.includes(item));
    if (invalidItems.length > 0) damagedItems[field] = invalidItems;
  }
  const hasDamagedItems = Object.keys(damagedItems).length > 0;
  return {
    data: keptJob,
    damagedParts: hasDamagedItems
      ? [{ id: job.id, createdAt: job.createdAt, ...damagedItems }]
      : [],
  };
};

function salvageOrDropJob(job: unknown, isValid: (job: unknown) => boolean): ReturnType<Salvage> {
  if (isValid(job)) return { data: job, damagedParts: [] };
  const salvaged = objectSchema.safeParse(job).success ? salvageJob(job, isValid) : null;
  return salvaged && isValid(salvaged.data) ? salvaged : { data: null, damagedParts: [job] };
}

/** A damaged entry costs that entry, and a job that is damaged elsewhere costs that job. */
export const salvageActiveState: Salvage = (data, isValid) => {
  const state = activeStateSchema.parse(data);
  const emptyState = { ...state, activeJob: null, pendingJobs: [] };
  const active = salvageOrDropJob(state.activeJob, (activeJob) =>
    isValid({ ...emptyState, activeJob }),
  );
  const pending = state.pendingJobs.map((pendingJob) =>
    salvageOrDropJob(pendingJob, (job) => isValid({ ...emptyState, pendingJobs: [job] })),
  );
  return {
    data: {
      ...state,
      activeJob: active.data,
      pendingJobs: pending.flatMap((result) => result.data ?? []),
    },
    damagedParts: [active, ...pending].flatMap((result) => result.damagedParts),
  };
};
