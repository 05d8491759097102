import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { createStores } from '@/lib/stores/create-stores';

import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { createMemoryStorage } from '../fakes/memory-storage';

/** Resolves once the fakes have settled every storage call that is not behind a timer. */
export async function waitForStorage() {
  await waitForMicrotasks();
}

/** Launches the stores without a screen, the retry timer or the features' background work. */
export async function launchStores(services = createFakeServices()) {
  const stores = createStores(services);
  await stores.loadStores();
  await stores.storageStatus.getState().loadQuarantinedRecords();
  await waitForStorage();
  return {
    ...stores,
    services,
    listJobIds: async () => (await stores.history.listJobs()).map(({ id }) => id),
    getUnreadableRecords: () => stores.storageStatus.getState().unreadableRecords,
    getStoredText: () => [...services.storage.values].join() + services.database.dumpText(),
  };
}

/** Kills the app, and launches the stores on a copy of what is in storage. */
export function relaunchStores({ services: { storage, database } }: { services: FakeServices }) {
  const storageCopy = createMemoryStorage(new Map(storage.values));
  return launchStores(createFakeServices(storageCopy, database.copyCommitted()));
}

/** Returns services whose key-value storage holds `records`. A string is stored as it is. */
export function createServicesWithRecords(records: object) {
  const values = Object.entries(records).map(
    ([key, record]) => [key, typeof record === 'string' ? record : JSON.stringify(record)] as const,
  );
  return createFakeServices(createMemoryStorage(new Map(values)));
}
