import type { Entry } from '@/lib/domain/job/entry';
import { getEntryLabel } from '@/lib/domain/job/entry-format';
import { getEntryCorrections } from '@/lib/domain/job/entry-history';
import type { Job } from '@/lib/domain/job/job';

import type { WatchEvent } from '../protocol/protocol';
import type { WatchUpdate } from './inbox';

function createUpdate(type: WatchUpdate['type'], job: Job, entry: Entry): WatchUpdate {
  return { type, jobId: job.id, entryId: entry.id, label: getEntryLabel(entry), time: entry.time };
}

/** Returns the entry if the last change to it was an undo while it was one of the job's entries. */
function findUndoneEntry(job: Job, entryId: string): Entry | undefined {
  const corrections = getEntryCorrections(job).filter(({ oldValue }) => oldValue.id === entryId);
  const wasUnused = corrections.at(-2)?.type === 'superseded';
  const last = corrections.at(-1);
  return last?.type === 'undone' && !wasUnused ? last.oldValue : undefined;
}

/**
 * Returns what to tell the user about `event`, which `job` already reflects. It depends on `job`
 * alone, so a retry after a kill between the job's write and the inbox's gives the same result.
 */
export function findWatchUpdate(job: Job, event: WatchEvent): WatchUpdate | undefined {
  if (event.type !== 'undo') {
    const entry = job.entries.find(({ id }) => id === event.id);
    return entry?.isReceivedLate ? createUpdate('addedLate', job, entry) : undefined;
  }
  const keptEntry = job.entries.find(({ id }) => id === event.targetEventId);
  if (keptEntry) return createUpdate('undoRefused', job, keptEntry);
  const undoneEntry = findUndoneEntry(job, event.targetEventId);
  return undoneEntry && job.endedAt ? createUpdate('removedLate', job, undoneEntry) : undefined;
}
