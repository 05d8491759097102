import { useStores } from '@/hooks/use-app';
import { useClockSelector } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatAlertTitle } from '@/lib/domain/time/alert-schedule';
import {
  getDurationSeconds,
  getJobStopwatch,
  type Stopwatch,
} from '@/lib/domain/time/derived-times';
import { CHECK_TIMES_LABEL, formatStopwatch } from '@/lib/domain/time/time-format';
import { SECOND_MS, type Timestamp } from '@/lib/domain/time/timestamp';

const ALERT_DISPLAY_MS = 30 * SECOND_MS;

interface StopwatchDisplay {
  /** What the stopwatch measures, what it waits for, or the alert that has just sounded. */
  caption: string;
  isRunning: boolean;
  /** True if the caption is the alert or Check times. It and the digits then use the warning colour. */
  hasWarning: boolean;
  getText: (now: Timestamp) => string;
}

function formatCaption({ label, missingInput, spansClockChange }: Stopwatch): string {
  if (missingInput) return `needs ${missingInput}`;
  return spansClockChange ? CHECK_TIMES_LABEL : label;
}

function useVisibleAlertTitle(): string | null {
  const alert = useStoreSelector(useStores().alerts, ({ schedule, lastAlert }) =>
    schedule ? lastAlert : null,
  );
  return useClockSelector(({ epochMs }) =>
    alert && epochMs < alert.epochMs + ALERT_DISPLAY_MS ? formatAlertTitle(alert) : null,
  );
}

export function useStopwatch(jobId: string): StopwatchDisplay {
  const stopwatch = useJobSelector(jobId, getJobStopwatch);
  const alertTitle = useVisibleAlertTitle();
  // The digits keep running after a clock change, and the caption carries the warning.
  const displayedTime = { ...stopwatch, spansClockChange: false };
  return {
    caption: alertTitle ?? formatCaption(stopwatch),
    isRunning: stopwatch.isRunning,
    hasWarning: alertTitle !== null || stopwatch.spansClockChange,
    getText: (now) =>
      stopwatch.start
        ? formatStopwatch(getDurationSeconds(displayedTime, now))
        : formatStopwatch(0),
  };
}
