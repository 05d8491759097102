import type { Entry } from './entry';
import type { EntryCorrection, Job } from './job';

interface EntryHistory {
  /** The entry as it was first recorded. */
  original: Entry;
  /** True if an edit that was not undone changed a recorded value. */
  isCorrected: boolean;
  isAddedAfterEnd: boolean;
}

export function getEntryCorrections(job: Job): EntryCorrection[] {
  return job.corrections.filter((correction) => correction.kind === 'entry');
}

export function getEntryHistory(job: Job, entry: Entry): EntryHistory {
  const corrections = getEntryCorrections(job).filter(({ oldValue }) => oldValue.id === entry.id);
  const edits: EntryCorrection[] = [];
  for (const correction of corrections) {
    const { type, newValue } = correction;
    if (type === 'edited' || type === 'filled') edits.push(correction);
    if (type === 'undone' && newValue) edits.pop();
  }
  return {
    original: corrections[0]?.oldValue ?? entry,
    isCorrected: edits.some(({ type }) => type === 'edited'),
    isAddedAfterEnd: corrections.some(({ type }) => type === 'added'),
  };
}

/** Returns the entry with `entryId`, or its last value if it was removed. */
export function findLastValue(job: Job, entryId: string): Entry | undefined {
  return (
    job.entries.findLast(({ id }) => id === entryId) ??
    getEntryCorrections(job).findLast(({ oldValue }) => oldValue.id === entryId)?.oldValue
  );
}

export function isUnlabelledMarker(entry: Entry): boolean {
  return entry.kind === 'event' && entry.category === 'marker' && !entry.detail;
}

/** True if `newValue` only supplies what `oldValue` left empty, such as a dose or a marker's meaning. */
export function isFilledIn(oldValue: Entry, newValue: Entry): boolean {
  if (oldValue.kind !== 'event') return false;
  if (oldValue.time?.epochMs !== newValue.time?.epochMs) return false;
  if (isUnlabelledMarker(oldValue)) return true;
  // A unit without a dose records nothing, and the other fields are primitives.
  const recordedValues = {
    ...oldValue,
    time: null,
    enteredAt: null,
    unit: oldValue.dose && oldValue.unit,
  };
  const newValues: Record<string, unknown> = { ...newValue };
  return Object.entries(recordedValues).every(
    ([key, value]) => value === null || value === newValues[key],
  );
}
