import { useState } from 'react';

import { useServices } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import {
  type ChosenTime,
  createChosenTime,
  resolveTimeOfDay,
  resolveWallClock,
  type TimeOfDay,
} from '@/lib/domain/chosen-time';
import { getJobMidpoint } from '@/lib/domain/job-index';
import { createTimestamp, DAY_MS, MINUTE_MS, type Timestamp } from '@/lib/domain/timestamp';

interface ChosenTimeControls {
  chosen: ChosenTime;
  pickTimeOfDay: (timeOfDay: TimeOfDay) => void;
  subtractMinutes: (minutes: number) => void;
  addDays: (days: number) => void;
  selectOccurrence: (occurrence: Timestamp) => void;
}

/** Starts at `initialTime` or, without one, at now for an active job and mid-job for a completed one. */
export function useChosenTime(jobId: string, initialTime: Timestamp | null): ChosenTimeControls {
  const { getUtcOffsetMinutes } = useServices().clock;
  const getNow = useGetNow();
  const jobMidpoint = useJobSelector(jobId, (job) => (job.endedAt ? getJobMidpoint(job) : null));
  const [chosen, setChosen] = useState(() =>
    createChosenTime(initialTime ?? jobMidpoint ?? getNow()),
  );
  // Remembered so that picking another hour does not undo a change of day.
  const [dayShift, setDayShift] = useState(0);

  function getReference(): Timestamp {
    const reference = jobMidpoint ?? getNow();
    return { ...reference, epochMs: reference.epochMs + dayShift * DAY_MS };
  }

  return {
    chosen,
    pickTimeOfDay: (timeOfDay) =>
      setChosen(resolveTimeOfDay(timeOfDay, getReference(), getUtcOffsetMinutes)),
    subtractMinutes(minutes) {
      const deltaMs = minutes * MINUTE_MS;
      setChosen(
        chosen.selected
          ? createChosenTime(
              createTimestamp(chosen.selected.epochMs - deltaMs, getUtcOffsetMinutes),
            )
          : resolveWallClock(chosen.wallClockMs - deltaMs, getReference(), getUtcOffsetMinutes),
      );
    },
    addDays(days) {
      setDayShift(dayShift + days);
      setChosen(
        resolveWallClock(chosen.wallClockMs + days * DAY_MS, getReference(), getUtcOffsetMinutes),
      );
    },
    selectOccurrence: (selected) => setChosen({ ...chosen, selected }),
  };
}
