import type { Services } from '@/lib/services/services';
import { JOB_KEY_PREFIX } from '@/lib/storage/keys';

import { createWatchStore, type WatchStore } from '@/lib/watch/phone/watch-store';
import { type AlertStore, createAlertStore } from './alert-store';
import { type AppLockStore, createAppLockStore } from './app-lock-store';
import { createClockMonitor } from './clock-monitor';
import {
  type CoreStores,
  createCoreStores,
  type FeatureStore,
  type Persistence,
} from './core-stores';
import { createExportStore, type ExportStore } from './export-store';
import { createNextJobStore, type NextJobStore } from './next-job-store';
import { createPrinterStore, type PrinterStore } from './printer-store';
import { createVitalsDraftStore, type VitalsDraftStore } from './vitals-draft-store';

export interface Stores extends CoreStores {
  nextJob: NextJobStore;
  vitalsDraft: VitalsDraftStore;
  alerts: AlertStore;
  appLock: AppLockStore;
  exports: ExportStore;
  printers: PrinterStore;
  watch: WatchStore;
  persistentStores: Persistence[];
  /** Reads the settings and the active state, and no history. Never rejects. */
  loadStores: () => Promise<void>;
  /** Starts the features' background work. Returns the function that stops it. */
  startStores: () => () => void;
  retryWrites: () => void;
  /** Resolves to whether the unreadable record under `key` has now been read. */
  retryRead: (key: string) => Promise<boolean>;
  /** Resolves to whether the unreadable record under `key` was deleted. */
  deleteUnreadable: (key: string) => Promise<boolean>;
}

function getJobId(key: string): string | null {
  return key.startsWith(JOB_KEY_PREFIX) ? key.slice(JOB_KEY_PREFIX.length) : null;
}

export function createStores(services: Services): Stores {
  const core = createCoreStores(services);
  const { storageStatus, history, jobs } = core;
  const features = {
    alerts: createAlertStore(core, services),
    appLock: createAppLockStore(core, services),
    exports: createExportStore(core, services),
    printers: createPrinterStore(core, services),
    watch: createWatchStore(core, services),
  };
  const featureStores: FeatureStore[] = [...Object.values(features), createClockMonitor(core)];
  const persistentStores: Persistence[] = [
    core.settings,
    core.activeState,
    ...featureStores.flatMap(({ persistence }) => persistence ?? []),
  ];

  async function loadStores(): Promise<void> {
    await Promise.all(persistentStores.map((store) => store.load()));
  }

  function retryWrites(): void {
    persistentStores.forEach((store) => void store.flush());
    void jobs.archivePendingJobs();
  }

  // A change to any job or setting also retries the other keys' failed writes.
  for (const store of [core.settings, core.activeState]) {
    store.subscribe((state, previous) => {
      if (state.data !== previous.data && storageStatus.getState().failedKeys.length > 0)
        retryWrites();
    });
  }

  return {
    ...core,
    ...features,
    nextJob: createNextJobStore(),
    vitalsDraft: createVitalsDraftStore(),
    persistentStores,
    loadStores,
    retryWrites,

    startStores() {
      const stopFunctions = featureStores.flatMap((store) => store.start?.() ?? []);
      return () => stopFunctions.forEach((stop) => stop());
    },

    async retryRead(key) {
      const jobId = getJobId(key);
      if (jobId === null) await loadStores();
      else if ((await jobs.readJob(jobId)).status === 'valid')
        await history.getState().reloadSummaries();
      return !storageStatus.getState().unreadableRecords.some((record) => record.key === key);
    },

    async deleteUnreadable(key) {
      try {
        await services.storage.multiRemove([key]);
      } catch {
        return false;
      }
      storageStatus.getState().clearUnreadable(key);
      const summary = history.getState().summaries.find(({ id }) => id === getJobId(key));
      return summary ? jobs.deleteJobs([summary]) : true;
    },
  };
}
