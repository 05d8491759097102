import { joinParts } from '@/lib/domain/text/text-format';
import {
  ACTIVE_STATE_KEY,
  BACKUP_KEY,
  DAMAGED_ENTRIES_KEY,
  PRINTERS_KEY,
  QUARANTINE_KEY_PREFIX,
  SETTINGS_KEY,
  WATCH_KEY,
} from '@/lib/storage/keys';
import { findEventLabels } from '@/lib/storage/raw-jobs';
import type { UnreadableRecord } from '@/lib/storage/record';

const MAX_LABEL_COUNT = 5;

const RECORD_NAMES: Record<string, string> = {
  [ACTIVE_STATE_KEY]: 'The running job',
  [DAMAGED_ENTRIES_KEY]: 'Part of a job',
  [SETTINGS_KEY]: 'Settings',
  [BACKUP_KEY]: 'Recovery keys',
  [PRINTERS_KEY]: 'Saved printers',
  [WATCH_KEY]: 'Watch entries to review',
  job: 'A completed job',
};

const CAUSES: Record<UnreadableRecord['status'], string> = {
  invalid: 'The saved data is damaged. It has been kept exactly as it was found.',
  newerVersion: 'It was saved by a newer version of SceneStamp. Update the app to open it.',
  readFailed: 'The device would not read it. Try again, and restart the device if this continues.',
};

function getOriginalKey({ key }: UnreadableRecord): string {
  return key.replace(QUARANTINE_KEY_PREFIX, '').replace(/:.*/, '');
}

export function isDamagedEntry(record: UnreadableRecord): boolean {
  return getOriginalKey(record) === DAMAGED_ENTRIES_KEY;
}

export function getRecordName(record: UnreadableRecord): string {
  return RECORD_NAMES[getOriginalKey(record)] ?? 'Unfinished input';
}

export function getRecordCause(record: UnreadableRecord, isLocked: boolean): string {
  if (getOriginalKey(record) === SETTINGS_KEY)
    return `${CAUSES[record.status]} The defaults took its place, with the app lock on.`;
  if (record.status !== 'invalid' || !isDamagedEntry(record)) return CAUSES[record.status];
  const labels = isLocked ? [] : findEventLabels(record.rawValue).slice(0, MAX_LABEL_COUNT);
  return joinParts(
    [
      'It is damaged, so it has been left out of the job and kept here.',
      labels.length > 0 && `It mentions ${labels.join(', ')}.`,
      'Check the job, and add anything that is missing.',
    ],
    ' ',
  );
}
