import { BackupError } from '@/lib/backup/backup-error';
import {
  type BackupManifest,
  type BackupWriter,
  createBackupWriter,
  MAX_BACKUP_JOB_COUNT,
} from '@/lib/backup/backup-file';
import { BACKUP_RECORD, type BackupState, EMPTY_BACKUP_STATE } from '@/lib/backup/backup-state';
import { collectBackupJobs } from '@/lib/backup/job-merge';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import { getNow } from '@/lib/services/clock';
import type { ShareResult } from '@/lib/services/file-sharing';
import type { Services } from '@/lib/services/services';
import { yieldToEventLoop } from '@/lib/services/yield-to-event-loop';
import { BACKUP_KEY } from '@/lib/storage/keys';
import { serializeRecord } from '@/lib/storage/record';
import { JOB_RECORD, SETTINGS_RECORD } from '@/lib/storage/record-types';

import { type BackupImport, createBackupImport } from './backup-import';
import { type BatchOptions, throwIfAborted } from './batch-processing';
import type { CoreStores, FeatureStore } from './core-stores';
import type { ExportCache } from './export-cache';
import { createPersistentStore, type PersistentStore } from './persistent-store';

const READ_BATCH_SIZE = 25;
const MIME_TYPE = 'application/octet-stream';

export interface WrittenBackup {
  jobCount: number;
  /** The listed jobs that the file lacks. */
  unreadableCount: number;
  share: () => Promise<ShareResult>;
  /** Counts the file's jobs as backed up. Resolves to false if that cannot be stored. */
  markAsSent: () => Promise<boolean>;
}

export interface BackupStore extends FeatureStore, BackupImport {
  persistence: PersistentStore<BackupState>;
  /** Resolves to whether the key is now stored. */
  saveRecoveryKey(key: string): Promise<boolean>;
  /** Without `jobIds`, every completed job and the settings. Rejects when aborted, and leaves no file. */
  writeBackup(
    request: { key: string; jobIds?: string[] },
    options: BatchOptions,
  ): Promise<WrittenBackup>;
}

export function createBackupStore(
  core: CoreStores,
  { storage, encryption, clock, createId }: Services,
  exportCache: ExportCache,
): BackupStore {
  const { jobs, history, settings, storageStatus } = core;
  const persistence = createPersistentStore(
    { key: BACKUP_KEY, type: BACKUP_RECORD, defaultData: EMPTY_BACKUP_STATE },
    { storage, storageStatus, createId },
  );

  function createManifest(jobCount: number, includesSettings: boolean): BackupManifest {
    const { data, isLoaded } = settings.getState();
    return {
      fileId: createId(),
      createdAt: getNow(clock),
      callSign: data.callSign,
      jobCount,
      settingsRecord: includesSettings && isLoaded ? serializeRecord(SETTINGS_RECORD, data) : null,
    };
  }

  /** Resolves to the ids of the jobs that were written. */
  function writeJobs(
    writer: BackupWriter,
    jobIds: string[],
    { signal, onProgress }: BatchOptions,
  ): Promise<string[]> {
    const versionId = createId();
    return jobs.runTransaction(async (transaction) => {
      const writtenIds: string[] = [];
      for (let start = 0; start < jobIds.length; start += READ_BATCH_SIZE) {
        const batchIds = jobIds.slice(start, start + READ_BATCH_SIZE);
        for (const { job, versionIds } of await collectBackupJobs(
          transaction,
          batchIds,
          versionId,
        )) {
          await writer.addJob({ record: serializeRecord(JOB_RECORD, job), versionIds });
          writtenIds.push(job.id);
        }
        onProgress(start + batchIds.length);
        await yieldToEventLoop();
        throwIfAborted(signal);
      }
      await writer.finish();
      return writtenIds;
    });
  }

  return {
    ...createBackupImport(core, persistence, encryption),
    persistence,
    saveRecoveryKey: (recoveryKey) => persistence.commit((state) => ({ ...state, recoveryKey })),

    async writeBackup({ key, jobIds }, options) {
      if ((await history.countJobs({ jobIds })) > MAX_BACKUP_JOB_COUNT)
        throw new BackupError('tooManyJobs');
      // A pending job gets its row first, or it would count as changed since the checkpoint.
      await jobs.syncDatabase();
      const checkpoint = await history.getBackupCheckpoint();
      const listedIds = (await history.listJobs({ jobIds })).map(({ id }) => id);
      const manifest = createManifest(listedIds.length, !jobIds);
      const fileName = `${formatTimestamp(manifest.createdAt, 'yyyy-MM-dd_HHmm')}_backup_${manifest.fileId.slice(0, 8)}.scenestamp`;
      let writtenIds: string[] = [];
      const file = await exportCache.writeFile(fileName, async (appendBytes) => {
        const writer = await createBackupWriter(appendBytes, manifest, { encryption, key });
        writtenIds = await writeJobs(writer, listedIds, options);
      });

      return {
        jobCount: writtenIds.length,
        unreadableCount: listedIds.length - writtenIds.length,
        share: () => file.share(MIME_TYPE),
        async markAsSent() {
          try {
            await history.markBackedUp(writtenIds, checkpoint);
          } catch {
            return false;
          }
          if (!jobIds)
            persistence.update((state) => ({ ...state, lastBackupAt: manifest.createdAt }));
          return true;
        },
      };
    },
  };
}
