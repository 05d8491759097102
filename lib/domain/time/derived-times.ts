import type { Entry } from '../job/entry';
import type { Job } from '../job/job';
import { getJobIndex } from '../job/job-index';
import { PHASE_LABELS } from '../job/labels';
import { getAlignedStamps, type PhaseTimes } from '../job/phases';
import {
  createCurrentPoint,
  getJobEndPoint,
  INVALID_SECONDS,
  spansClockChange,
  type TimePoint,
} from './durations';
import { alignTime, isTimed } from './time-order';
import { getSecondsBetween, type Timestamp } from './timestamp';

export const DERIVED_TIME_KEYS = ['sinceCall', 'scene', 'patientContact', 'total'] as const;
export type DerivedTimeKey = (typeof DERIVED_TIME_KEYS)[number];

/** `sinceCall` has another label once a 999 call is recorded: see `getDerivedTimeLabel`. */
export const DERIVED_TIME_LABELS: Record<DerivedTimeKey, string> = {
  sinceCall: 'Time since call',
  scene: 'Scene time',
  patientContact: 'Patient contact',
  total: 'Total job time',
};
export const SINCE_EMERGENCY_CALL_LABEL = 'Since 999 call';

export interface DerivedTime {
  start: Timestamp | null;
  end: Timestamp | null;
  /** True while the duration is measured to the current time. */
  isRunning: boolean;
  /** The first absent input in the user's words, or null if the duration is known. */
  missingInput: string | null;
  spansClockChange: boolean;
}

export interface Stopwatch extends DerivedTime {
  /** What is measured, such as `on scene` or `since activation`. */
  label: string;
}

type NamedInput = [point: TimePoint | null | undefined, name: string];

/** Runs until `end` is recorded. */
function createRunningTime(
  job: Job,
  [start, startName]: NamedInput,
  end: TimePoint | null | undefined,
): DerivedTime {
  if (!start) {
    return {
      start: null,
      end: null,
      isRunning: false,
      missingInput: startName,
      spansClockChange: false,
    };
  }
  return {
    start: start.time,
    end: end ? alignTime(start, end).time : null,
    isRunning: !end,
    missingInput: null,
    // The current time follows every recorded change, whatever its value is.
    spansClockChange: spansClockChange(job, start, end ?? createCurrentPoint(start.time)),
  };
}

function createFixedTime(job: Job, start: NamedInput, [end, endName]: NamedInput): DerivedTime {
  const time = createRunningTime(job, start, end);
  return time.isRunning
    ? { ...time, isRunning: false, missingInput: endName, spansClockChange: false }
    : time;
}

/** Returns hospital arrival or, failing that, job end. */
function getCareEndPoint(job: Job): TimePoint | null {
  return getAlignedStamps(job).hospitalArrival ?? getJobEndPoint(job);
}

export function getDerivedTimes(job: Job): Record<DerivedTimeKey, DerivedTime> {
  const { activation, onScene, atPatient, leavingScene } = getAlignedStamps(job);
  const careEnd = getCareEndPoint(job);
  const contactEnd = (job.outcome === 'notConveyed' && leavingScene) || careEnd;
  return {
    sinceCall: createRunningTime(job, [activation, 'activation'], careEnd),
    scene: createFixedTime(job, [onScene, 'on scene'], [leavingScene, 'leaving scene']),
    patientContact: createFixedTime(
      job,
      [atPatient, 'at patient'],
      [contactEnd, 'hospital or end'],
    ),
    total: createFixedTime(job, [activation, 'activation'], [getJobEndPoint(job), 'job end']),
  };
}

export function getDerivedTimeLabel(job: Job, key: DerivedTimeKey): string {
  const isRenamed = key === 'sinceCall' && getJobIndex(job).phases.emergencyCall;
  return isRenamed ? 'Since activation' : DERIVED_TIME_LABELS[key];
}

/** Returns null unless the 999 call is recorded. Stops where time since call does. */
export function getTimeSinceEmergencyCall(job: Job): DerivedTime | null {
  const { emergencyCall } = getJobIndex(job).phases;
  return emergencyCall ? createRunningTime(job, [emergencyCall, ''], getCareEndPoint(job)) : null;
}

/** Returns the on-scene stopwatch or, before on scene, the time since activation. */
export function getStopwatch(times: PhaseTimes, endedAt: Timestamp | null): Stopwatch {
  const start = times.onScene ?? times.activation ?? null;
  const end = (times.onScene && times.leavingScene) ?? times.hospitalArrival ?? endedAt;
  return {
    label: times.onScene ? 'on scene' : 'since activation',
    start,
    end,
    isRunning: start !== null && end === null,
    missingInput: start ? null : 'activation',
    spansClockChange: false,
  };
}

/** A treatment's own label can be too long for the stopwatch's caption. */
function getStartName(entry: Entry): string {
  if (entry.kind === 'phase') return PHASE_LABELS[entry.phase].toLowerCase();
  return entry.kind === 'initialEvent' && entry.code === 'arrestTime' ? 'arrest' : 'first entry';
}

/** As `getStopwatch`. With neither phase stamped, it counts from the first timed entry. */
export function getJobStopwatch(job: Job): Stopwatch {
  const { onScene, activation, leavingScene } = getAlignedStamps(job);
  const careEnd = getCareEndPoint(job);
  if (onScene)
    return { label: 'on scene', ...createRunningTime(job, [onScene, ''], leavingScene ?? careEnd) };
  const start = activation ?? getJobIndex(job).entries.find(isTimed);
  const startName = start && start !== activation ? getStartName(start) : 'activation';
  return { label: `since ${startName}`, ...createRunningTime(job, [start, 'activation'], careEnd) };
}

/** Returns null if an input is missing, and a negative number if the times need checking. */
export function getDurationSeconds(time: DerivedTime, now: Timestamp): number | null {
  const end = time.isRunning ? now : time.end;
  if (!time.start || !end) return null;
  return time.spansClockChange ? INVALID_SECONDS : getSecondsBetween(time.start, end);
}
