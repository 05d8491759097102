import { BackupError, type BackupProblem } from '@/lib/backup/backup-error';
import { MAX_BACKUP_JOB_COUNT } from '@/lib/backup/backup-file';
import { MAX_BACKUP_GIGABYTES } from '@/lib/backup/backup-frames';
import { formatCount } from '@/lib/domain/text/text-format';

const PROBLEM_MESSAGES: Record<BackupProblem, string> = {
  notBackup: 'This file is not a SceneStamp backup. Choose one that ends in .scenestamp.',
  newerVersion: 'This backup was made by a newer version of SceneStamp. Update the app first.',
  tooLarge: `This file is over the limit of ${MAX_BACKUP_GIGABYTES} GB.`,
  tooManyJobs: `A backup holds up to ${formatCount(MAX_BACKUP_JOB_COUNT, 'job')}. Back up selected jobs in smaller groups.`,
  wrongKey: 'That key does not open this file. Use the key of the device that made it.',
  truncated: 'This file is incomplete. Send or download it again.',
  altered: 'This file has been changed or damaged since it was made. Use another copy.',
  readFailed: 'The file could not be read. Save it to this device, then try again.',
};

export function isWrongKey(error: unknown): boolean {
  return error instanceof BackupError && error.problem === 'wrongKey';
}

/** Any other error comes from the device's storage. */
export function formatBackupError(error: unknown): string {
  return error instanceof BackupError
    ? PROBLEM_MESSAGES[error.problem]
    : 'This device’s storage may be full. Free some and try again.';
}

export function formatUnbackedCount(jobCount: number): string {
  return jobCount === 0
    ? 'Every job is in a backup'
    : `${formatCount(jobCount, 'job')} in no backup`;
}
