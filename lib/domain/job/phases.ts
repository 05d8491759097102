import type { Timestamp } from '../time/timestamp';
import { type Phase, PHASES } from './entry';
import type { Job } from './job';
import { getPhaseTime } from './job-index';
import { PHASE_LABELS } from './labels';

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

function findLaterPhase(
  phaseTimes: PhaseTimes,
  phases: readonly Phase[],
  time: Timestamp,
): Phase | undefined {
  return phases.findLast((phase) => (phaseTimes[phase] ?? time).epochMs > time.epochMs);
}

function formatOrderWarning(order: 'Earlier' | 'Later', phase: Phase | undefined): string | null {
  return phase ? `${order} than ${PHASE_LABELS[phase].toLowerCase()}` : null;
}

/** Names a stamped phase that `time` for `phase` is out of order with, or returns null. */
export function getPhaseOrderWarning(
  phaseTimes: PhaseTimes,
  phase: Phase,
  time: Timestamp,
): string | null {
  const phaseIndex = PHASES.indexOf(phase);
  const previousPhase = findLaterPhase(phaseTimes, PHASES.slice(0, phaseIndex), time);
  const followingPhase = PHASES.slice(phaseIndex + 1).find(
    (other) => (phaseTimes[other] ?? time).epochMs < time.epochMs,
  );
  return (
    formatOrderWarning('Earlier', previousPhase) ?? formatOrderWarning('Later', followingPhase)
  );
}

/** Names a phase that was stamped after `endedAt`, or returns null. */
export function getJobEndWarning(phaseTimes: PhaseTimes, endedAt: Timestamp): string | null {
  return formatOrderWarning('Earlier', findLaterPhase(phaseTimes, PHASES, endedAt));
}
