import { type Job, type Phase, PHASES } from './job';
import { getPhaseTime } from './job-index';
import { PHASE_LABELS } from './labels';
import type { Timestamp } from './timestamp';

export type PhaseTimes = Partial<Record<Phase, Timestamp | null>>;

export function getPhaseTimes(job: Job): PhaseTimes {
  return Object.fromEntries(PHASES.map((phase) => [phase, getPhaseTime(job, phase)]));
}

/** Returns the furthest stamped phase. */
export function getCurrentPhase(phaseTimes: PhaseTimes): Phase | null {
  return PHASES.findLast((phase) => phaseTimes[phase]) ?? null;
}

/** Returns the phase after the furthest stamped one, or null after hospital arrival. */
export function getNextPhase(phaseTimes: PhaseTimes): Phase | null {
  return PHASES[PHASES.findLastIndex((phase) => phaseTimes[phase]) + 1] ?? null;
}

/** Returns the time of the nearest stamped phase that precedes `phase` in phase order. */
export function getPreviousPhaseTime(phaseTimes: PhaseTimes, phase: Phase): Timestamp | null {
  const previousPhase = PHASES.slice(0, PHASES.indexOf(phase)).findLast(
    (other) => phaseTimes[other],
  );
  return (previousPhase && phaseTimes[previousPhase]) ?? null;
}

/** Names a stamped phase that `time` for `phase` is out of order with, or returns null. */
export function getPhaseOrderWarning(
  phaseTimes: PhaseTimes,
  phase: Phase,
  time: Timestamp,
): string | null {
  const phaseIndex = PHASES.indexOf(phase);
  const getOffsetMs = (other: Phase): number => (phaseTimes[other] ?? time).epochMs - time.epochMs;
  const previousPhase = PHASES.slice(0, phaseIndex).findLast((other) => getOffsetMs(other) > 0);
  if (previousPhase) return `Earlier than ${PHASE_LABELS[previousPhase].toLowerCase()}`;
  const followingPhase = PHASES.slice(phaseIndex + 1).find((other) => getOffsetMs(other) < 0);
  return followingPhase ? `Later than ${PHASE_LABELS[followingPhase].toLowerCase()}` : null;
}
