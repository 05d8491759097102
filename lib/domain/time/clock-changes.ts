import type { Entry } from '../job/entry';
import type { Job } from '../job/job';
import { joinParts } from '../text/text-format';
import type { ClockChange } from './clock-change';
import { formatClockTime, formatDuration, type TimeStyle } from './time-format';
import { getSecondsBetween, MINUTE_MS, type Timestamp } from './timestamp';

/** The active job and the clock, as last seen together. */
export interface ClockObservation {
  job: Job;
  time: Timestamp;
}

export function isClockSetBack(previousEpochMs: number, epochMs: number): boolean {
  return previousEpochMs - epochMs > MINUTE_MS;
}

/** Returns when this device last added an entry, if that was after the last recorded change. */
function getLastEntryTime({ entries, clockChanges }: Job): Timestamp | null {
  const entry = entries.findLast(({ source }) => source === 'phone');
  const isStale = !entry || clockChanges.at(-1)?.precedingEntryIds.includes(entry.id);
  return isStale ? null : entry.enteredAt;
}

function getAddedEntries(previousJob: Job, job: Job): Entry[] {
  // A restored entry comes with a correction, and its `enteredAt` says nothing about the clock now.
  if (job.corrections.length > previousJob.corrections.length) return [];
  return job.entries.slice(previousJob.entries.length).filter(({ source }) => source === 'phone');
}

/** Returns the change, if the clock was set back between the two observations of one job. */
export function findClockChange(
  previous: ClockObservation,
  current: ClockObservation,
): ClockChange | null {
  const addedEntries = getAddedEntries(previous.job, current.job);
  // The last entry's time reveals a change that was made while the app was not running.
  const lastEntryTime = addedEntries.length > 0 ? getLastEntryTime(previous.job) : null;
  const [from] = [previous.time, lastEntryTime, ...addedEntries.map((entry) => entry.enteredAt)]
    .filter((time) => time !== null)
    .sort((first, second) => second.epochMs - first.epochMs);
  if (!from || !isClockSetBack(from.epochMs, current.time.epochMs)) return null;
  const precedingEntries = current.job.entries.filter(
    (entry) =>
      !addedEntries.includes(entry) ||
      isClockSetBack(entry.enteredAt.epochMs, current.time.epochMs),
  );
  if (precedingEntries.length === 0) return null;
  return {
    from,
    to: current.time,
    precedingEntryIds: precedingEntries.map(({ id }) => id),
    correctionCount: previous.job.corrections.length,
    confirmedAt: null,
  };
}

export function addClockChange<T extends Job>(job: T, change: ClockChange): T {
  return { ...job, clockChanges: [...job.clockChanges, change] };
}

export function getUnconfirmedClockChanges(job: Job): ClockChange[] {
  return job.clockChanges.filter(({ confirmedAt }) => !confirmedAt);
}

export function confirmClockChanges<T extends Job>(job: T, now: Timestamp): T {
  const clockChanges = job.clockChanges.map((change) => ({
    ...change,
    confirmedAt: change.confirmedAt ?? now,
  }));
  return { ...job, clockChanges };
}

/** Returns, for example, `The clock went back 10:00, from 10:30:00 to 10:20:00.` */
export function formatClockChange(
  { from, to, confirmedAt }: ClockChange,
  style?: TimeStyle,
): string {
  const amount = formatDuration(getSecondsBetween(to, from));
  return joinParts(
    [
      `The clock went back ${amount}, from ${formatClockTime(from, style)} to ${formatClockTime(to, style)}.`,
      confirmedAt && `Times confirmed at ${formatClockTime(confirmedAt, style)}.`,
    ],
    ' ',
  );
}
