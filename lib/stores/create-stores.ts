import type { Services } from '@/lib/services/services';

import { createWatchStore, type WatchStore } from '@/lib/watch/phone/watch-store';
import { type AlertStore, createAlertStore } from './alert-store';
import { type AppLockStore, createAppLockStore } from './app-lock-store';
import { type BackupStore, createBackupStore } from './backup-store';
import { createClockMonitor } from './clock-monitor';
import {
  type CoreStores,
  createCoreStores,
  type FeatureStore,
  type Persistence,
} from './core-stores';
import { createEventDraftStore, type EventDraftStore } from './event-draft-store';
import { createExportCache, type ExportCache } from './export-cache';
import { createExportStore, type ExportStore } from './export-store';
import { createNextJobStore, type NextJobStore } from './next-job-store';
import { createPrinterStore, type PrinterStore } from './printer-store';
import { createStorageMaintenance, type StorageMaintenance } from './storage-maintenance';
import { createVitalsDraftStore, type VitalsDraftStore } from './vitals-draft-store';

export interface Stores extends CoreStores, StorageMaintenance {
  nextJob: NextJobStore;
  vitalsDraft: VitalsDraftStore;
  alerts: AlertStore;
  appLock: AppLockStore;
  backup: BackupStore;
  eventDraft: EventDraftStore;
  exportCache: ExportCache;
  exports: ExportStore;
  printers: PrinterStore;
  watch: WatchStore;
  persistentStores: Persistence[];
  /** Starts all background work. Returns the function that stops it. */
  startStores: () => () => void;
}

export function createStores(services: Services): Stores {
  const core = createCoreStores(services);
  const exportCache = createExportCache(services.fileSharing);
  const features = {
    alerts: createAlertStore(core, services),
    appLock: createAppLockStore(core, services),
    backup: createBackupStore(core, services, exportCache),
    eventDraft: createEventDraftStore(core, services),
    exports: createExportStore(core, services, exportCache),
    printers: createPrinterStore(core, services),
    vitalsDraft: createVitalsDraftStore(core, services),
    watch: createWatchStore(core, services),
  };
  const featureStores: FeatureStore[] = [...Object.values(features), createClockMonitor(core)];
  const persistentStores: Persistence[] = [
    core.settings,
    core.activeState,
    ...featureStores.flatMap(({ persistence }) => persistence ?? []),
  ];
  const maintenance = createStorageMaintenance(core, persistentStores, services.storage);

  return {
    ...core,
    ...features,
    exportCache,
    ...maintenance,
    nextJob: createNextJobStore(),
    persistentStores,

    startStores() {
      const stopFunctions = [
        maintenance.startMaintenance(),
        ...featureStores.flatMap((store) => store.start?.() ?? []),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
