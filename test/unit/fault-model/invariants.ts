import type { Job } from '@/lib/domain/job/job';
import { createChunkedStorage } from '@/lib/storage/chunked-storage';
import { WATCH_KEY } from '@/lib/storage/keys';
import { createStores } from '@/lib/stores/create-stores';

import { createFakeServices } from '../../fakes/fake-services';
import type { MemoryDatabase } from '../../fakes/memory-database';
import { createMemoryStorage } from '../../fakes/memory-storage';
import { readDisk } from './manifest-storage';
import { DAMAGED_JOB_VALUE, type Simulation } from './simulation';

function dumpText(values: Map<string, string>, database: MemoryDatabase) {
  // The review list may name a deleted job, since a late watch event is never dropped.
  return [...values].filter(([key]) => !key.endsWith(WATCH_KEY)).join() + database.dumpText();
}

/** Launches on working storage, and reads everything that a user can reach. */
async function readAfterLaunch(values: Map<string, string>, database: MemoryDatabase) {
  const services = createFakeServices(createMemoryStorage(values), database);
  const storage = createChunkedStorage(services.storage, services.createId);
  const stores = createStores({ ...services, storage });
  await stores.loadStores();
  const stopMaintenance = stores.startMaintenance();
  const [summaries] = await Promise.all([stores.history.listJobs(), jest.runAllTimersAsync()]);
  stopMaintenance();
  const { activeJob } = stores.jobs.getState().data;
  const jobs: Job[] = activeJob ? [activeJob] : [];
  for (const result of await stores.jobs.readJobs(summaries.map(({ id }) => id))) {
    if (result.status !== 'valid') throw new Error(`A listed job has status "${result.status}"`);
    jobs.push(result.data);
  }
  return { jobs, reviewItems: stores.watch.persistence.getState().data.reviewItems };
}

function findDuplicates(items: string[]) {
  return items.filter((item, index) => items.indexOf(item) !== index);
}

/** Kills the app, launches it on a copy of its storage, and describes each promise that is broken. */
export async function findViolations({ disk, database, model }: Simulation) {
  jest.clearAllTimers();
  const values = readDisk(disk);
  const databaseCopy = database.copyCommitted();
  const textAtKill = dumpText(values, databaseCopy);
  const { jobs, reviewItems } = await readAfterLaunch(values, databaseCopy);
  const textAfterLaunch = dumpText(values, databaseCopy);
  databaseCopy.dispose();

  const jobIds = jobs.map(({ id }) => id);
  const entries = [
    ...jobs.flatMap((job) => job.entries.map(({ id }) => `${id} in ${job.id}`)),
    ...reviewItems.map(({ event }) => `${event.id} in ${event.jobId}`),
  ];
  const requestedIds = model.deletionRequests.flat();
  const savedJobIds = [...model.savedEntryJobIds.values()];
  const isKept = (jobId: string) => !requestedIds.includes(jobId);
  const expectedEntries = [...model.savedEntryJobIds]
    .filter(([id, jobId]) => !model.undoneEntryIds.has(id) && isKept(jobId))
    .map(([id, jobId]) => `${id} in ${jobId}`);
  const isPartlyDeleted = (request: string[]) => {
    const ownIds = request.filter(
      (id) => savedJobIds.includes(id) && !findDuplicates(requestedIds).includes(id),
    );
    return new Set(ownIds.map((id) => jobIds.includes(id))).size > 1;
  };

  return Object.entries({
    'lost entry': expectedEntries.filter((entry) => !entries.includes(entry)),
    'lost raw value':
      model.hasDamagedJob && !textAfterLaunch.includes(DAMAGED_JOB_VALUE) ? [''] : [],
    'duplicate entry': findDuplicates(entries),
    'duplicate job': findDuplicates(jobIds),
    'partial deletion': model.deletionRequests.filter(isPartlyDeleted),
    'returned job': [...model.deletedJobIds].filter((id) => textAfterLaunch.includes(id)),
    'unerased job': [...model.erasedJobIds].filter((id) => textAtKill.includes(id)),
  }).flatMap(([violation, items]) => items.map((item) => `${violation}: ${item}`));
}
