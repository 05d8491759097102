import type { Timestamp } from '../time/timestamp';
import { type Action, type Change, insertAction } from './action';
import type { Entry } from './entry';
import type { Correction, EntryCorrection, Job } from './job';
import { correctJobEnd } from './job-end';
import { correctJobFacts } from './job-facts';
import {
  addCorrection,
  getRestorableEntries,
  reinsertEntry,
  removeEntry,
  replaceEntry,
} from './job-updates';

function findEntry(job: Job, entryId: string): Entry | undefined {
  return job.entries.findLast(({ id }) => id === entryId);
}

function findRemovedEntry(job: Job, correction: Correction | undefined): Entry | undefined {
  if (correction?.kind !== 'entry') return undefined;
  return getRestorableEntries(job).find(({ id }) => id === correction.oldValue.id);
}

/** False once the watch has undone or replaced what `action` did. */
function isInEffect(job: Job, action: Action): boolean {
  const correction = job.corrections[action.correctionIndex];
  switch (action.type) {
    case 'addition':
      return action.entryIds.some((entryId) => findEntry(job, entryId));
    case 'removal':
      return findRemovedEntry(job, correction) !== undefined;
    case 'correction':
    case 'edits':
      return (
        correction?.kind !== 'entry' ||
        correction.type === 'erased' ||
        findEntry(job, correction.oldValue.id) !== undefined
      );
    case 'undo':
      return true;
  }
}

/** Ignores the actions that were performed before the job had `firstCorrectionIndex` corrections. */
export function findLastAction(job: Job, firstCorrectionIndex = 0): Action | undefined {
  return job.actions.findLast(
    (action) => action.correctionIndex >= firstCorrectionIndex && isInEffect(job, action),
  );
}

/** Erased text no longer exists, and a resumed job is ended with End job. */
function isReversible(job: Job, change: Change): boolean {
  const correction = job.corrections[change.correctionIndex];
  if (change.type !== 'correction' || !correction) return true;
  return correction.kind === 'entry'
    ? correction.type !== 'erased'
    : correction.kind !== 'resumption';
}

/** Returns the change that Undo would reverse. Undo never skips one that it cannot reverse. */
export function findUndoTarget(job: Job, firstCorrectionIndex = 0): Change | undefined {
  const change = job.actions.findLast(
    (action): action is Change =>
      action.type !== 'undo' &&
      action.correctionIndex >= firstCorrectionIndex &&
      isInEffect(job, action),
  );
  return change && isReversible(job, change) ? change : undefined;
}

function reverseEntryCorrection(
  job: Job,
  { type, oldValue }: EntryCorrection,
  correctedAt: Timestamp,
): Job {
  if (type === 'restored') return removeEntry(job, oldValue.id, 'undone', correctedAt);
  const current = findEntry(job, oldValue.id);
  if (!current) return job;
  // `isInHandover` is set outside any action, so no Undo changes it.
  const newValue =
    oldValue.kind === 'vitals' && current.kind === 'vitals'
      ? { ...oldValue, isInHandover: current.isInHandover }
      : oldValue;
  return addCorrection(replaceEntry(job, newValue), {
    type: 'undone',
    correctedAt,
    oldValue: current,
    newValue,
  });
}

function reverseCorrection(job: Job, correction: Correction, correctedAt: Timestamp): Job {
  switch (correction.kind) {
    case 'entry':
      return reverseEntryCorrection(job, correction, correctedAt);
    case 'facts':
      return correctJobFacts(job, correction.oldValue, correctedAt);
    case 'jobEnd':
      return correctJobEnd(job, correction.oldValue, correctedAt);
    case 'resumption':
      return job;
  }
}

function reverseChange(job: Job, change: Change, correctedAt: Timestamp): Job {
  const correction = job.corrections[change.correctionIndex];
  switch (change.type) {
    case 'addition':
      return change.entryIds.reduce(
        (current, entryId) => removeEntry(current, entryId, 'undone', correctedAt),
        job,
      );
    case 'removal': {
      const entry = findRemovedEntry(job, correction);
      return entry ? reinsertEntry(job, entry, correctedAt, change.entryIndex) : job;
    }
    case 'correction':
      return correction ? reverseCorrection(job, correction, correctedAt) : job;
    case 'edits':
      return job.corrections
        .slice(change.correctionIndex, change.correctionIndex + change.correctionCount)
        .reduce((current, edit) => reverseCorrection(current, edit, correctedAt), job);
  }
}

/** Reverses the change that `findUndoTarget` returns. The reversal is kept as a correction. */
export function undoLastChange(job: Job, performedAt: Timestamp, firstCorrectionIndex = 0): Job {
  const target = findUndoTarget(job, firstCorrectionIndex);
  if (!target) return job;
  const correctionIndex = job.corrections.length;
  const actions = insertAction(
    job.actions.filter((action) => action !== target && action.type !== 'undo'),
    { type: 'undo', performedAt, correctionIndex, target },
  );
  return { ...reverseChange(job, target, performedAt), actions };
}
