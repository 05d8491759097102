import { z } from 'zod';

import { timestampSchema } from '@/lib/domain/time/timestamp';
import type { RecordType } from '@/lib/storage/record';

const backupStateSchema = z.object({
  /** The key of this device's backups, once the user has confirmed it. */
  recoveryKey: z.string().nullable(),
  /** The keys that have opened other devices' files, so that each is typed once. */
  importKeys: z.array(z.string()),
  /** When all jobs were last backed up. */
  lastBackupAt: timestampSchema.nullable(),
});

export type BackupState = z.infer<typeof backupStateSchema>;

export const BACKUP_RECORD: RecordType<BackupState> = { schema: backupStateSchema, migrations: [] };

export const EMPTY_BACKUP_STATE: BackupState = {
  recoveryKey: null,
  importKeys: [],
  lastBackupAt: null,
};
