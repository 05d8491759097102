import { useState } from 'react';

import { useServices } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { getJobMidpoint } from '@/lib/domain/job/job-index';
import {
  type ChosenTime,
  createChosenTime,
  createTimeReference,
  replaceTimeOfDay,
  resolveTimeOfDay,
  resolveWallClock,
  type TimeOfDay,
  type TimeReference,
} from '@/lib/domain/time/chosen-time';
import { createTimestamp, DAY_MS, MINUTE_MS, type Timestamp } from '@/lib/domain/time/timestamp';

interface ChosenTimeControls {
  chosen: ChosenTime;
  /** The time that the sheet opened with. */
  startTime: Timestamp;
  pickTimeOfDay: (timeOfDay: TimeOfDay) => void;
  subtractMinutes: (minutes: number) => void;
  addDays: (days: number) => void;
  selectOccurrence: (occurrence: Timestamp) => void;
}

/**
 * A picked time is resolved against `editedTime` or, without one, against now in an active job and
 * mid-job in a completed one.
 */
export function useChosenTime(
  jobId: string,
  editedTime: Timestamp | null,
  defaultTime?: Timestamp,
): ChosenTimeControls {
  const { clock } = useServices();
  const getNow = useGetNow();
  const jobMidpoint = useJobSelector(jobId, (job) => (job.endedAt ? getJobMidpoint(job) : null));
  const [startTime] = useState(() => editedTime ?? jobMidpoint ?? defaultTime ?? getNow());
  const [chosen, setChosen] = useState(() => createChosenTime(startTime));
  const [hasChosenDay, setHasChosenDay] = useState(false);

  function getReference(): TimeReference {
    const time = editedTime ?? jobMidpoint ?? getNow();
    return createTimeReference(time, editedTime !== null, clock.getUtcOffsetMinutes);
  }

  function selectWallClock(wallClockMs: number): void {
    setChosen(resolveWallClock(wallClockMs, getReference()));
  }

  return {
    chosen,
    startTime,
    pickTimeOfDay(timeOfDay) {
      // Once the user has chosen a day, picking an hour stays on the displayed day.
      if (hasChosenDay) selectWallClock(replaceTimeOfDay(chosen.wallClockMs, timeOfDay));
      else setChosen(resolveTimeOfDay(timeOfDay, getReference()));
    },
    subtractMinutes(minutes) {
      const deltaMs = minutes * MINUTE_MS;
      if (!chosen.selected) return selectWallClock(chosen.wallClockMs - deltaMs);
      const { getUtcOffsetMinutes } = getReference();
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
