import type { PhaseStamp, Timing } from './entry';
import { getEntryCorrections } from './entry-history';
import type { Job } from './job';

/** True if the user cleared the phase of `stamp` after `stamp.time`. */
export function isClearedAfter(job: Job, stamp: PhaseStamp): boolean {
  return getEntryCorrections(job).some(
    ({ type, oldValue, correctedAt }) =>
      type === 'removed' &&
      oldValue.kind === 'phase' &&
      oldValue.phase === stamp.phase &&
      correctedAt.epochMs > stamp.time.epochMs,
  );
}

/** Returns the stamps whose latest correction has type `superseded`. */
export function getSupersededStamps(job: Job): PhaseStamp[] {
  const lastCorrections = new Map(
    getEntryCorrections(job).map((correction) => [correction.oldValue.id, correction]),
  );
  return [...lastCorrections.values()].flatMap(({ type, oldValue }) =>
    type === 'superseded' && oldValue.kind === 'phase' ? [oldValue] : [],
  );
}

/** Returns the stamp that `phase` would have had if its current stamp had never been made. */
export function findFallbackStamp(job: Job, phase: Timing): PhaseStamp | undefined {
  return getSupersededStamps(job)
    .filter((stamp) => stamp.phase === phase && !isClearedAfter(job, stamp))
    .sort((a, b) => a.time.epochMs - b.time.epochMs)[0];
}
