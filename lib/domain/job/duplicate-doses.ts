import { ARREST_EVENTS } from '../catalogue/catalogue';
import { getSecondsBetween } from '../time/timestamp';
import type { Entry } from './entry';
import type { Job } from './job';
import { getEventsByCode } from './job-index';

const DUPLICATE_WINDOW_SECONDS = 30;

/** True if the other device logged the same drug, or a shock, within 30 seconds. Both are kept. */
export function isPossibleDuplicate(job: Job, entry: Entry): boolean {
  if (entry.kind !== 'event' || !entry.time) return false;
  if (entry.category !== 'drug' && entry.code !== ARREST_EVENTS.shock.code) return false;
  const { time, source } = entry;
  return getEventsByCode(job, entry.code).some(
    (other) =>
      other.source !== source &&
      other.time !== null &&
      Math.abs(getSecondsBetween(other.time, time)) <= DUPLICATE_WINDOW_SECONDS,
  );
}
