import type { Tone } from '@/lib/design/tokens';
import type { ArrestFigureKey } from '@/lib/domain/arrest/arrest-intervals';
import { calculateArrestFigure, getArrestFigureKeys } from '@/lib/domain/arrest/arrest-times';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import {
  getDurationSeconds,
  getTimeSinceEmergencyCall,
  SINCE_EMERGENCY_CALL_LABEL,
} from '@/lib/domain/time/derived-times';
import { createCurrentPoint, measureSeconds } from '@/lib/domain/time/durations';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { calculateTourniquetTime } from '@/lib/domain/time/tourniquet-time';

export interface RunningClock {
  label: string;
  tone?: Tone;
  getSeconds: (now: Timestamp) => number | null;
}

/** In order of preference. Low-flow is the only one that needs no time of arrest. */
const ARREST_CLOCKS: { key: ArrestFigureKey; label: string }[] = [
  { key: 'totalInArrest', label: 'Total in arrest' },
  { key: 'downTime', label: 'Down time' },
  { key: 'lowFlow', label: 'Low-flow' },
];

function getEmergencyCallClock(job: Job): RunningClock | null {
  const time = getTimeSinceEmergencyCall(job);
  return (
    time && {
      label: SINCE_EMERGENCY_CALL_LABEL,
      getSeconds: (now) => getDurationSeconds(time, now),
    }
  );
}

function getArrestClock(job: Job, currentTime: Timestamp): RunningClock | null {
  const figureKeys = getArrestFigureKeys(job);
  const clock = ARREST_CLOCKS.find(
    ({ key }) => figureKeys.includes(key) && calculateArrestFigure(job, key, currentTime).isRunning,
  );
  if (!clock) return null;
  return {
    label: clock.label,
    tone: 'danger',
    getSeconds: (now) => calculateArrestFigure(job, clock.key, now).seconds,
  };
}

function getTourniquetClock(job: Job, currentTime: Timestamp): RunningClock | null {
  if (!calculateTourniquetTime(job, currentTime)?.isOn) return null;
  return {
    label: 'Tourniquet on',
    tone: 'intervention',
    getSeconds: (now) => calculateTourniquetTime(job, now)?.seconds ?? null,
  };
}

function getVitalsClock(job: Job): RunningClock | null {
  const snapshot = getJobIndex(job).vitals.at(-1);
  if (!snapshot) return null;
  return {
    label: 'Since vitals',
    getSeconds: (now) => measureSeconds(job, snapshot, createCurrentPoint(now)),
  };
}

export function getRunningClocks(job: Job, now: Timestamp): RunningClock[] {
  return [
    getEmergencyCallClock(job),
    getArrestClock(job, now),
    getTourniquetClock(job, now),
    getVitalsClock(job),
  ].filter((clock) => clock !== null);
}
