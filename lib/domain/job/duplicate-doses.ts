import { getSecondsBetween } from '../time/timestamp';
import type { Entry } from './entry';
import type { Job } from './job';
import { getEventsByCode } from './job-index';

const DUPLICATE_WINDOW_SECONDS = 30;

/** True if the other device logged the same drug within 30 seconds. Such doses are never merged. */
export function isPossibleDuplicate(job: Job, entry: Entry): boolean {
  if (entry.kind !== 'event' || entry.category !== 'drug' || !entry.time) return false;
  const { time, source } = entry;
  return getEventsByCode(job, entry.code).some(
    (other) =>
      other.source !== source &&
      other.time !== null &&
      Math.abs(getSecondsBetween(other.time, time)) <= DUPLICATE_WINDOW_SECONDS,
  );
}
