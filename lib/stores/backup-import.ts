import { BackupError } from '@/lib/backup/backup-error';
import { type BackupManifest, openBackup } from '@/lib/backup/backup-file';
import type { BackupState } from '@/lib/backup/backup-state';
import { compareJobs, type MergeStatus, saveMergedJobs } from '@/lib/backup/job-merge';
import type { Settings } from '@/lib/domain/settings/settings';
import type { Encryption } from '@/lib/services/encryption';
import type { PickedFile } from '@/lib/services/file-picking';
import { yieldToEventLoop } from '@/lib/services/yield-to-event-loop';
import { parseRecord } from '@/lib/storage/record';
import { SETTINGS_RECORD } from '@/lib/storage/record-types';

import { type BatchOptions, throwIfAborted } from './batch-processing';
import type { CoreStores } from './core-stores';
import { selectActiveJobId } from './job-store';
import type { PersistentStore } from './persistent-store';

export interface OpenedBackup {
  file: PickedFile;
  key: string;
  manifest: BackupManifest;
  /** Null in a backup of selected jobs. */
  settings: Settings | null;
}

export type MergeCounts = Partial<Record<MergeStatus, number>>;

/** Each call can reject with a `BackupError`, a storage error or, when aborted, any error. */
export interface BackupImport {
  /** Tries `typedKey` or, without it, every remembered key. Reads no job. */
  openFile(file: PickedFile, typedKey?: string): Promise<OpenedBackup>;
  /** Checks the whole file, and changes nothing. */
  previewImport(backup: OpenedBackup, options: BatchOptions): Promise<MergeCounts>;
  /** One transaction: if it rejects, no job has changed. */
  importJobs(backup: OpenedBackup, options: BatchOptions): Promise<MergeCounts>;
  /** Resolves to false, changing nothing, if a job is active or the write fails. */
  restoreSettings(backup: OpenedBackup): Promise<boolean>;
}

function parseSettings({ settingsRecord }: BackupManifest): Settings | null {
  if (settingsRecord === null) return null;
  const result = parseRecord('backup', settingsRecord, SETTINGS_RECORD);
  if (result.status === 'valid') return result.data;
  throw new BackupError(result.status === 'newerVersion' ? 'newerVersion' : 'altered');
}

export function createBackupImport(
  { jobs, history, settings }: CoreStores,
  persistence: PersistentStore<BackupState>,
  encryption: Encryption,
): BackupImport {
  async function mergeJobs(
    { file, key }: OpenedBackup,
    { signal, onProgress }: BatchOptions,
    mode: 'preview' | 'save',
  ): Promise<MergeCounts> {
    const { readBatch } = await openBackup(file, [key], encryption);
    // A query waits for the format 1 jobs to reach the database, where they can be compared.
    await history.countJobs();
    const counts: MergeCounts = {};
    let processedCount = 0;
    await jobs.runTransaction(async (transaction) => {
      for (let batch = await readBatch(); batch; batch = await readBatch()) {
        const mergedJobs = await compareJobs(
          transaction,
          batch,
          selectActiveJobId(jobs.getState()),
        );
        if (mode === 'save') await saveMergedJobs(transaction, mergedJobs);
        for (const { status } of mergedJobs) counts[status] = (counts[status] ?? 0) + 1;
        processedCount += batch.length;
        onProgress(processedCount);
        await yieldToEventLoop();
        throwIfAborted(signal);
      }
    });
    return counts;
  }

  return {
    async openFile(file, typedKey) {
      const { recoveryKey, importKeys } = persistence.getState().data;
      const knownKeys = recoveryKey ? [recoveryKey, ...importKeys] : importKeys;
      const { key, manifest } = await openBackup(
        file,
        typedKey ? [typedKey] : knownKeys,
        encryption,
      );
      const backup = { file, key, manifest, settings: parseSettings(manifest) };
      if (!knownKeys.includes(key)) {
        persistence.update((state) => ({ ...state, importKeys: [...state.importKeys, key] }));
      }
      return backup;
    },

    previewImport: (backup, options) => mergeJobs(backup, options, 'preview'),
    importJobs: (backup, options) => mergeJobs(backup, options, 'save'),

    async restoreSettings({ key, settings: restoredSettings }) {
      // The active job follows the note headings, so new settings would change it.
      if (!restoredSettings || selectActiveJobId(jobs.getState())) return false;
      // Only the App lock switch, which always authenticates, turns the lock off.
      const isRestored = await settings.commit(({ isAppLockOn }) => ({
        ...restoredSettings,
        isAppLockOn: isAppLockOn || restoredSettings.isAppLockOn,
      }));
      if (!isRestored) return false;
      // A replacement phone goes on with the key that its user has already written down.
      persistence.update((state) => ({ ...state, recoveryKey: state.recoveryKey ?? key }));
      return true;
    },
  };
}

export function countChangedJobs(counts: MergeCounts): number {
  return (counts.new ?? 0) + (counts.updated ?? 0);
}
