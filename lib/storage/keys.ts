import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

export const ACTIVE_STATE_KEY = 'active-state';
export const SETTINGS_KEY = 'settings';
export const PRINTERS_KEY = 'printers';
export const WATCH_KEY = 'watch';

export const JOB_KEY_PREFIX = 'job:';
export const SHARD_KEY_PREFIX = 'summaries:';
export const QUARANTINE_KEY_PREFIX = 'quarantine:';

export function getJobKey(jobId: string): string {
  return JOB_KEY_PREFIX + jobId;
}

export function getShardKey(createdAt: Timestamp): string {
  return SHARD_KEY_PREFIX + formatTimestamp(createdAt, 'yyyy-MM');
}

export function getQuarantineKey(originalKey: string, uniqueId: string): string {
  return `${QUARANTINE_KEY_PREFIX}${originalKey}:${uniqueId}`;
}
