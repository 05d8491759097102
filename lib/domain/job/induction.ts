import { INDUCTION_CODE } from '../catalogue/default-catalogue';
import type { Timestamp } from '../time/timestamp';
import { insertAction } from './action';
import type { EntryContent, JobEvent } from './entry';
import type { Job } from './job';
import { editEntry, getEntryTime } from './job-updates';

/** Returns the drugs that were saved with the induction `event` and still have its time. */
export function findInductionDrugs(job: Job, event: JobEvent): JobEvent[] {
  if (event.code !== INDUCTION_CODE) return [];
  return job.entries.filter(
    (entry): entry is JobEvent =>
      entry.kind === 'event' &&
      entry.category === 'drug' &&
      entry.enteredAt.epochMs === event.enteredAt.epochMs &&
      entry.time?.epochMs === event.time?.epochMs,
  );
}

/** Edits `event` and gives the new time to its `findInductionDrugs`, as one action. */
export function editEventWithDrugs(
  job: Job,
  event: JobEvent,
  content: EntryContent,
  correctedAt: Timestamp,
): Job {
  const nextJob = findInductionDrugs(job, event).reduce(
    (current, drug) =>
      editEntry(current, drug.id, { ...drug, ...getEntryTime(content) }, correctedAt),
    editEntry(job, event.id, content, correctedAt),
  );
  const correctionIndex = job.corrections.length;
  const correctionCount = nextJob.corrections.length - correctionIndex;
  if (correctionCount <= 1) return nextJob;
  const actions = insertAction(job.actions, {
    type: 'edits',
    performedAt: correctedAt,
    correctionIndex,
    correctionCount,
  });
  return { ...nextJob, actions };
}
