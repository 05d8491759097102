export type BackupProblem =
  | 'notBackup'
  | 'newerVersion'
  | 'tooLarge'
  | 'tooManyJobs'
  | 'wrongKey'
  | 'truncated'
  | 'altered'
  | 'readFailed';

/** A reason that a backup file cannot be used. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Backup file rejected with problem "${problem}"`);
  }
}
