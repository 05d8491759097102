export const ACTIVE_STATE_KEY = 'active-state';
export const SETTINGS_KEY = 'settings';
export const BACKUP_KEY = 'backup';
export const PRINTERS_KEY = 'printers';
export const WATCH_KEY = 'watch';
export const VITALS_DRAFTS_KEY = 'vitals-drafts';
export const EVENT_DRAFT_KEY = 'event-draft';

/** Names the database among the keys whose writes have failed. */
export const DATABASE_KEY = 'database';

/** Names a job in reports of unreadable records. Format 1 stored each job under this key. */
export const JOB_KEY_PREFIX = 'job:';
export const QUARANTINE_KEY_PREFIX = 'quarantine:';

export function getJobKey(jobId: string): string {
  return JOB_KEY_PREFIX + jobId;
}

/** Returns null unless `key` is a job's. */
export function getJobIdFromKey(key: string): string | null {
  return key.startsWith(JOB_KEY_PREFIX) ? key.slice(JOB_KEY_PREFIX.length) : null;
}

/** Stands for the original key in the quarantine key of a job's damaged entries. */
export const DAMAGED_ENTRIES_KEY = 'entries';

export function getQuarantineKey(originalKey: string, uniqueId: string): string {
  return `${QUARANTINE_KEY_PREFIX}${originalKey}:${uniqueId}`;
}
