import { alignTime, isOutOfOrder } from '../time/time-order';
import type { Timestamp } from '../time/timestamp';
import { type KnownTime, type Phase, PHASES, type PhaseStamp, type Timing, TIMINGS } from './entry';
import type { Job } from './job';
import { getJobIndex } from './job-index';
import { PHASE_LABELS } from './labels';

export type PhaseTimes = Partial<Record<Phase, Timestamp | null>>;

/** Returns the stamps as calculations use them: see `alignTime`. Display the stored stamps instead. */
export function getAlignedStamps(job: Job): Partial<Record<Phase, PhaseStamp>> {
  const { phases } = getJobIndex(job);
  const stamps: Partial<Record<Phase, PhaseStamp>> = {};
  let previous: PhaseStamp | undefined;
  for (const phase of PHASES) {
    const stamp = phases[phase];
    if (!stamp) continue;
    previous = previous ? alignTime(previous, stamp) : stamp;
    stamps[phase] = previous;
  }
  return stamps;
}

export function getPhaseTimes(job: Job): PhaseTimes {
  const stamps = getAlignedStamps(job);
  return Object.fromEntries(PHASES.map((phase) => [phase, stamps[phase]?.time ?? null]));
}

/** Returns the furthest stamped phase. */
export function getCurrentPhase(phaseTimes: PhaseTimes): Phase | null {
  return PHASES.findLast((phase) => phaseTimes[phase]) ?? null;
}

/** Returns the phase after the furthest stamped one, or null after hospital arrival. */
export function getNextPhase(phaseTimes: PhaseTimes): Phase | null {
  return PHASES[PHASES.findLastIndex((phase) => phaseTimes[phase]) + 1] ?? null;
}

function getStamps(job: Job, timings: readonly Timing[]): PhaseStamp[] {
  return timings.flatMap((timing) => getJobIndex(job).phases[timing] ?? []);
}

/** Returns the nearest stamp that precedes `timing` in the order of `TIMINGS`. */
export function getPreviousStamp(job: Job, timing: Timing): PhaseStamp | undefined {
  return getStamps(job, TIMINGS.slice(0, TIMINGS.indexOf(timing))).at(-1);
}

function formatOrderWarning(order: 'Earlier' | 'Later', stamp?: PhaseStamp): string | null {
  return stamp ? `${order} than ${PHASE_LABELS[stamp.phase].toLowerCase()}` : null;
}

/** Names another stamp of `job` that `stamp` is out of order with, or returns null. */
export function getPhaseOrderWarning(
  job: Job,
  stamp: KnownTime & { phase: Timing },
): string | null {
  const index = TIMINGS.indexOf(stamp.phase);
  const previous = getStamps(job, TIMINGS.slice(0, index)).findLast((other) =>
    isOutOfOrder(other, stamp),
  );
  const following = getStamps(job, TIMINGS.slice(index + 1)).find((other) =>
    isOutOfOrder(stamp, other),
  );
  return formatOrderWarning('Earlier', previous) ?? formatOrderWarning('Later', following);
}

/** Names a phase that was stamped after the chosen time `endedAt`, or returns null. */
export function getJobEndWarning(phaseTimes: PhaseTimes, endedAt: Timestamp): string | null {
  const phase = PHASES.findLast((other) => {
    const time = phaseTimes[other];
    return time && isOutOfOrder({ timeMode: 'now', time }, { timeMode: 'chosen', time: endedAt });
  });
  return phase ? `Earlier than ${PHASE_LABELS[phase].toLowerCase()}` : null;
}
