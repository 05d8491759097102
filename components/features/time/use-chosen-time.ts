import { useState } from 'react';

import { useServices } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { getJobMidpoint } from '@/lib/domain/job/job-index';
import {
  type ChosenTime,
  createChosenTime,
  replaceTimeOfDay,
  resolveTimeOfDay,
  resolveWallClock,
  type TimeOfDay,
} from '@/lib/domain/time/chosen-time';
import { createTimestamp, DAY_MS, MINUTE_MS, type Timestamp } from '@/lib/domain/time/timestamp';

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
  const [hasChosenDay, setHasChosenDay] = useState(false);

  function getReference(): Timestamp {
    return jobMidpoint ?? getNow();
  }

  function selectWallClock(wallClockMs: number): void {
    setChosen(resolveWallClock(wallClockMs, getReference(), getUtcOffsetMinutes));
  }

  return {
    chosen,
    pickTimeOfDay(timeOfDay) {
      // Once the user has chosen a day, picking an hour stays on the displayed day.
      if (hasChosenDay) selectWallClock(replaceTimeOfDay(chosen.wallClockMs, timeOfDay));
      else setChosen(resolveTimeOfDay(timeOfDay, getReference(), getUtcOffsetMinutes));
    },
    subtractMinutes(minutes) {
      const deltaMs = minutes * MINUTE_MS;
      if (!chosen.selected) return selectWallClock(chosen.wallClockMs - deltaMs);
      setChosen(
        createChosenTime(createTimestamp(chosen.selected.epochMs - deltaMs, getUtcOffsetMinutes)),
      );
    },
    addDays(days) {
      setHasChosenDay(true);
      selectWallClock(chosen.wallClockMs + days * DAY_MS);
    },
    selectOccurrence: (selected) => setChosen({ ...chosen, selected }),
  };
}
