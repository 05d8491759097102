import { useJobSelector } from '@/hooks/use-job';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getCurrentPhase, getPhaseTimes } from '@/lib/domain/job/phases';
import { getDurationSeconds, getStopwatch } from '@/lib/domain/time/derived-times';
import { formatStopwatch } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

interface StopwatchDisplay {
  phaseLabel: string;
  /** What the stopwatch measures, or what it waits for. */
  caption: string;
  isRunning: boolean;
  getText: (now: Timestamp) => string;
}

export function useStopwatch(jobId: string): StopwatchDisplay {
  const phaseTimes = useJobSelector(jobId, getPhaseTimes);
  const endedAt = useJobSelector(jobId, (job) => job.endedAt);
  const stopwatch = getStopwatch(phaseTimes, endedAt);
  const phase = getCurrentPhase(phaseTimes);
  return {
    phaseLabel: phase ? PHASE_LABELS[phase] : 'Job started',
    caption: stopwatch.missingInput ? `needs ${stopwatch.missingInput}` : stopwatch.label,
    isRunning: stopwatch.isRunning,
    getText: (now) => formatStopwatch(getDurationSeconds(stopwatch, now)),
  };
}
