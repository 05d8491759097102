import { z } from 'zod';

import { knownTimeSchema, type VitalSnapshot } from '../job/entry';
import type { Job } from '../job/job';
import { getJobMidpoint } from '../job/job-index';
import { getRestorableEntries } from '../job/job-updates';
import { getSecondsBetween, type Timestamp } from '../time/timestamp';
import { createVitalsInput, type VitalsInput, vitalsInputSchema } from './vitals-input';

const STALE_DRAFT_SECONDS = 5 * 60;

/** A new snapshot, or an edit to one, that has not been saved. */
export const vitalsDraftSchema = z.object({
  jobId: z.string(),
  /** The snapshot being edited, or null for a new one. */
  snapshotId: z.string().nullable(),
  input: vitalsInputSchema,
  entryTime: knownTimeSchema,
  /** False while `entryTime` is the default that `createVitalsDraft` supplied. */
  isTimeConfirmed: z.boolean(),
});

export type VitalsDraft = z.infer<typeof vitalsDraftSchema>;

/**
 * True if the snapshot that was entered last is on Scale 2, even if it was then removed, or if an
 * earlier one has been edited to Scale 2 since.
 */
function isScale2Chosen(job: Job): boolean {
  const snapshots = [...getRestorableEntries(job), ...job.entries]
    .filter((entry) => entry.kind === 'vitals')
    .sort((a, b) => a.enteredAt.epochMs - b.enteredAt.epochMs);
  const lastSnapshot = snapshots.at(-1);
  if (!lastSnapshot) return false;
  const scale2Ids = new Set(snapshots.filter(({ scale2 }) => scale2).map(({ id }) => id));
  return (
    lastSnapshot.scale2 ||
    job.corrections.some(
      (correction) =>
        correction.kind === 'entry' &&
        correction.correctedAt.epochMs >= lastSnapshot.enteredAt.epochMs &&
        correction.oldValue.kind === 'vitals' &&
        !correction.oldValue.scale2 &&
        scale2Ids.has(correction.oldValue.id),
    )
  );
}

export function createVitalsDraft(job: Job, now: Timestamp): VitalsDraft {
  return {
    jobId: job.id,
    snapshotId: null,
    input: createVitalsInput({ scale2: isScale2Chosen(job) }),
    entryTime:
      job.status === 'active'
        ? { timeMode: 'now', time: now }
        : { timeMode: 'chosen', time: getJobMidpoint(job) },
    isTimeConfirmed: false,
  };
}

export function createEditDraft(jobId: string, snapshot: VitalSnapshot): VitalsDraft {
  const { id, timeMode, time } = snapshot;
  return {
    jobId,
    snapshotId: id,
    input: createVitalsInput(snapshot),
    entryTime: { timeMode, time },
    isTimeConfirmed: true,
  };
}

export function isEdited({ input, entryTime }: VitalsDraft, snapshot: VitalSnapshot): boolean {
  const savedValues = Object.entries(createVitalsInput(snapshot));
  return (
    entryTime.time.epochMs !== snapshot.time.epochMs ||
    savedValues.some(([name, value]) => input[name as keyof VitalsInput] !== value)
  );
}

/** True if the default time is an estimate (in a completed job) or is no longer the present. */
export function needsTimeConfirmation(draft: VitalsDraft, now: Timestamp): boolean {
  if (draft.isTimeConfirmed) return false;
  const { timeMode, time } = draft.entryTime;
  return timeMode === 'chosen' || getSecondsBetween(time, now) >= STALE_DRAFT_SECONDS;
}

/** Adds no correction, because `isInHandover` changes what is presented and not what was recorded. */
export function setSnapshotInHandover<T extends Job>(
  job: T,
  snapshotId: string,
  isInHandover: boolean,
): T {
  const entries = job.entries.map((entry) =>
    entry.id === snapshotId && entry.kind === 'vitals' ? { ...entry, isInHandover } : entry,
  );
  return { ...job, entries };
}
