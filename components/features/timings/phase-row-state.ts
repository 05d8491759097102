import { type Phase, PHASES, type Timing } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import {
  getNextPhase,
  getPhaseOrderWarning,
  getPhaseTimes,
  getPreviousStamp,
} from '@/lib/domain/job/phases';
import { joinParts } from '@/lib/domain/text/text-format';
import { measureSeconds } from '@/lib/domain/time/durations';
import {
  formatClockTime,
  formatDuration,
  formatTimeQualifier,
} from '@/lib/domain/time/time-format';

export interface PhaseRowState {
  /** The phase that a press stamps, or null if a press opens the time sheet. */
  phaseToStamp: Phase | null;
  isNext: boolean;
  clockTime: string | null;
  /** The date and offset where the job needs them, and the time since the previous stamp. */
  caption: string;
  warning: string | null;
}

export function getPhaseRowState(job: Job, phase: Timing): PhaseRowState {
  const { phases, timeStyle } = getJobIndex(job);
  const stamp = phases[phase];
  if (!stamp) {
    const phaseToStamp =
      (job.status === 'active' && PHASES.find((other) => other === phase)) || null;
    const isNext = phaseToStamp !== null && getNextPhase(getPhaseTimes(job)) === phase;
    return { phaseToStamp, isNext, clockTime: null, caption: '', warning: null };
  }
  const previous = getPreviousStamp(job, phase);
  const gapSeconds = previous && measureSeconds(job, previous, stamp);
  return {
    phaseToStamp: null,
    isNext: false,
    clockTime: formatClockTime(stamp.time),
    caption: joinParts([
      formatTimeQualifier(stamp.time, timeStyle),
      gapSeconds !== undefined && gapSeconds >= 0 && `+${formatDuration(gapSeconds)}`,
    ]),
    warning: getPhaseOrderWarning(job, stamp),
  };
}
