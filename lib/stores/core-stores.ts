import { syncNotesWithHeadings } from '@/lib/domain/job/notes';
import type { Services } from '@/lib/services/services';
import type { ActiveState } from '@/lib/storage/active-state';
import { createDatabase } from '@/lib/storage/database';
import { createJobRepository } from '@/lib/storage/job-repository';
import { SETUP_SQL } from '@/lib/storage/job-tables';

import { createActiveStateStore } from './active-state-store';
import { type ClockStore, createClockStore } from './clock-store';
import { createHistoryStore, type HistoryStore } from './history-store';
import { createJobMigrationStore, type JobMigrationStore } from './job-migration-store';
import { createJobStore, type JobStore } from './job-store';
import type { PersistentStore } from './persistent-store';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createStorageStatusStore, type StorageStatusStore } from './storage-status-store';

/** The stores that feature stores are built on. */
export interface CoreStores {
  clock: ClockStore;
  storageStatus: StorageStatusStore;
  settings: SettingsStore;
  activeState: PersistentStore<ActiveState>;
  jobMigration: JobMigrationStore;
  history: HistoryStore;
  jobs: JobStore;
}

export type Persistence = Pick<PersistentStore<unknown>, 'key' | 'load' | 'forceLoad' | 'flush'>;

/** The optional parts of a feature's store that the app's lifecycle drives. */
export interface FeatureStore {
  /** Loaded at launch, and flushed whenever writes are retried. */
  persistence?: Persistence;
  /** Called once stored state has loaded. Returns its clean-up function. */
  start?: () => () => void;
}

export function createCoreStores({
  storage,
  database: databaseService,
  clock,
  createId,
}: Pick<Services, 'storage' | 'database' | 'clock' | 'createId'>): CoreStores {
  const storageStatus = createStorageStatusStore(storage);
  const database = createDatabase(databaseService, SETUP_SQL);
  const repository = createJobRepository(storage, database);
  const settings = createSettingsStore({ storage, storageStatus, createId });
  const activeState = createActiveStateStore({ storage, storageStatus, createId });
  const jobMigration = createJobMigrationStore(repository, storageStatus);
  const history = createHistoryStore({ database, activeState, jobMigration, storageStatus });
  const jobs = createJobStore({ activeState, repository, history, storageStatus, createId });
  jobs.addEraser(storageStatus.getState().eraseQuarantinedJobs);

  // The active job follows the note headings. Completed jobs keep their own copy.
  settings.subscribe(({ data: { headings } }, previous) => {
    const { activeJob } = activeState.getState().data;
    if (!activeJob || !previous.isLoaded || headings === previous.data.headings) return;
    jobs.updateJob(activeJob.id, (job) => ({
      ...job,
      notes: syncNotesWithHeadings(job.notes, headings),
    }));
  });

  return {
    clock: createClockStore(clock),
    storageStatus,
    settings,
    activeState,
    jobMigration,
    history,
    jobs,
  };
}
