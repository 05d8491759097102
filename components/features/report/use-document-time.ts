import { useState } from 'react';

import { useClockSelector, useGetNow } from '@/hooks/use-clock';
import type { Job } from '@/lib/domain/job/job';
import { MINUTE_MS, type Timestamp } from '@/lib/domain/time/timestamp';

/** Returns the current time, read again when `job` changes and, while it is active, every minute. */
export function useDocumentTime(job: Job): Timestamp {
  const getNow = useGetNow();
  const minute = useClockSelector(
    (now) => job.status === 'active' && Math.floor(now.epochMs / MINUTE_MS),
  );
  const [reading, setReading] = useState(() => ({ job, minute, now: getNow() }));
  if (reading.job !== job || reading.minute !== minute) setReading({ job, minute, now: getNow() });
  return reading.now;
}
