import type { Job } from '../job/job';
import { getPhaseTimes, type PhaseTimes } from '../job/phases';
import { getSecondsBetween, type Timestamp } from './timestamp';

export const DERIVED_TIME_KEYS = ['sinceCall', 'scene', 'patientContact', 'total'] as const;
export type DerivedTimeKey = (typeof DERIVED_TIME_KEYS)[number];

export const DERIVED_TIME_LABELS: Record<DerivedTimeKey, string> = {
  sinceCall: 'Time since call',
  scene: 'Scene time',
  patientContact: 'Patient contact',
  total: 'Total job time',
};

export interface DerivedTime {
  start: Timestamp | null;
  end: Timestamp | null;
  /** True while the duration is measured to the current time. */
  isRunning: boolean;
  /** The first absent input in the user's words, or null if the duration is known. */
  missingInput: string | null;
}

export interface Stopwatch extends DerivedTime {
  label: 'on scene' | 'since call';
}

type NamedInput = [time: Timestamp | null | undefined, name: string];

function createFixedTime([start, startName]: NamedInput, [end, endName]: NamedInput): DerivedTime {
  const missingEnd = end ? null : endName;
  return {
    start: start ?? null,
    end: end ?? null,
    isRunning: false,
    missingInput: start ? missingEnd : startName,
  };
}

function createRunningTime([start, startName]: NamedInput, end: Timestamp | null): DerivedTime {
  return {
    start: start ?? null,
    end,
    isRunning: Boolean(start && !end),
    missingInput: start ? null : startName,
  };
}

function getTimeSinceCall(times: PhaseTimes, endedAt: Timestamp | null): DerivedTime {
  return createRunningTime([times.activation, 'activation'], times.hospitalArrival ?? endedAt);
}

export function getDerivedTimes(job: Job): Record<DerivedTimeKey, DerivedTime> {
  const times = getPhaseTimes(job);
  return {
    sinceCall: getTimeSinceCall(times, job.endedAt),
    scene: createFixedTime([times.onScene, 'on scene'], [times.leavingScene, 'leaving scene']),
    patientContact: createFixedTime(
      [times.atPatient, 'at patient'],
      [times.hospitalArrival ?? job.endedAt, 'hospital or end'],
    ),
    total: createFixedTime([times.activation, 'activation'], [job.endedAt, 'job end']),
  };
}

/** Returns the on-scene stopwatch or, before on scene, the time since call. */
export function getStopwatch(times: PhaseTimes, endedAt: Timestamp | null): Stopwatch {
  if (!times.onScene) return { label: 'since call', ...getTimeSinceCall(times, endedAt) };
  const end = times.leavingScene ?? endedAt;
  return { label: 'on scene', ...createRunningTime([times.onScene, 'on scene'], end) };
}

/** Returns null if an input is missing, and a negative number if the times are out of order. */
export function getDurationSeconds(time: DerivedTime, now: Timestamp): number | null {
  const end = time.isRunning ? now : time.end;
  return time.start && end ? getSecondsBetween(time.start, end) : null;
}
