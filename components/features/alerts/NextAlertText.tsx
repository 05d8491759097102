import type { ReactElement } from 'react';

import { ClockText } from '@/components/primitives/display/ClockText';
import { useJobSelector } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { getPhaseTimes } from '@/lib/domain/job/phases';
import { getAlertSchedule, getNextAlert } from '@/lib/domain/time/alert-schedule';
import { formatDuration } from '@/lib/domain/time/time-format';
import { SECOND_MS } from '@/lib/domain/time/timestamp';

export function NextAlertText({ jobId }: { jobId: string }): ReactElement | null {
  const intervalMinutes = useSettings(({ alertMinutes }) => alertMinutes);
  const schedule = useJobSelector(jobId, (job) =>
    getAlertSchedule(getPhaseTimes(job), job.endedAt, intervalMinutes),
  );
  if (!schedule) return null;
  return (
    <ClockText
      color="muted"
      maxFontSizeMultiplier={1.15}
      className="text-sm"
      getText={({ epochMs }) => {
        const remainingMs = getNextAlert(schedule, epochMs).epochMs - epochMs;
        return `Next alert in ${formatDuration(remainingMs / SECOND_MS)}`;
      }}
    />
  );
}
