import type { PhaseTimes } from '../job/phases';
import { getStopwatch } from './derived-times';
import { MINUTE_MS, type Timestamp } from './timestamp';

/** iOS and watchOS keep only 64 pending notifications. */
export const SCHEDULED_ALERT_COUNT = 60;

export interface AlertSchedule {
  onSceneEpochMs: number;
  intervalMinutes: number;
}

export interface Alert {
  epochMs: number;
  minutesOnScene: number;
}

/** Returns null unless the on-scene stopwatch is running and `intervalMinutes` is positive. */
export function getAlertSchedule(
  phaseTimes: PhaseTimes,
  endedAt: Timestamp | null,
  intervalMinutes: number,
): AlertSchedule | null {
  const onSceneEpochMs = getRunningOnSceneEpochMs(phaseTimes, endedAt);
  return onSceneEpochMs !== null && intervalMinutes > 0
    ? { onSceneEpochMs, intervalMinutes }
    : null;
}

/** Returns the instant that the on-scene stopwatch counts from, or null unless it is running. */
export function getRunningOnSceneEpochMs(
  phaseTimes: PhaseTimes,
  endedAt: Timestamp | null,
): number | null {
  return phaseTimes.onScene && getStopwatch(phaseTimes, endedAt).isRunning
    ? phaseTimes.onScene.epochMs
    : null;
}

function getAlert({ onSceneEpochMs, intervalMinutes }: AlertSchedule, ordinal: number): Alert {
  const minutesOnScene = ordinal * intervalMinutes;
  return { epochMs: onSceneEpochMs + minutesOnScene * MINUTE_MS, minutesOnScene };
}

function countAlertsUpTo(schedule: AlertSchedule, epochMs: number): number {
  const elapsedMs = Math.max(0, epochMs - schedule.onSceneEpochMs);
  return Math.floor(elapsedMs / (schedule.intervalMinutes * MINUTE_MS));
}

/** Returns the first alert strictly after `epochMs`. */
export function getNextAlert(schedule: AlertSchedule, epochMs: number): Alert {
  return getAlert(schedule, countAlertsUpTo(schedule, epochMs) + 1);
}

/** Returns the first `count` alerts strictly after `epochMs`. */
export function getUpcomingAlerts(
  schedule: AlertSchedule,
  epochMs: number,
  count: number,
): Alert[] {
  const firstOrdinal = countAlertsUpTo(schedule, epochMs) + 1;
  return Array.from({ length: count }, (_, index) => getAlert(schedule, firstOrdinal + index));
}

/** Apple presents only one of the phone's and the watch's notifications if their ids are equal. */
export function getAlertId({ minutesOnScene }: Alert): string {
  return `alert-${minutesOnScene}`;
}

export function formatAlertTitle({ minutesOnScene }: Alert): string {
  return `${minutesOnScene} minutes on scene`;
}
