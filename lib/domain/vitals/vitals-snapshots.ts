import type { KnownTime } from '../job/entry';
import type { Job } from '../job/job';
import { getJobMidpoint } from '../job/job-index';
import { getRestorableEntries } from '../job/job-updates';
import { getSecondsBetween, type Timestamp } from '../time/timestamp';
import { createVitalsInput, type VitalsInput } from './vitals-input';

const STALE_DRAFT_SECONDS = 5 * 60;

/** A snapshot that has not been saved. */
export interface VitalsDraft {
  input: VitalsInput;
  entryTime: KnownTime;
  /** False while `entryTime` is the default that `createVitalsDraft` supplied. */
  isTimeConfirmed: boolean;
}

/** Carries `scale2` over from the snapshot that was entered last, even if it was removed. */
export function createVitalsDraft(job: Job, now: Timestamp): VitalsDraft {
  const scale2 =
    [...getRestorableEntries(job), ...job.entries]
      .filter((entry) => entry.kind === 'vitals')
      .sort((a, b) => a.enteredAt.epochMs - b.enteredAt.epochMs)
      .at(-1)?.scale2 ?? false;
  return {
    input: createVitalsInput({ scale2 }),
    entryTime:
      job.status === 'active'
        ? { timeMode: 'now', time: now }
        : { timeMode: 'chosen', time: getJobMidpoint(job) },
    isTimeConfirmed: false,
  };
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
