import type { JobEvent } from '../job/entry';
import type { Job } from '../job/job';
import { getEventsByCode } from '../job/job-index';
import { formatCount, joinParts } from '../text/text-format';
import { formatTimestamp } from '../time/time-format';
import { type EventType, isSameEventType } from './catalogue';
import { formatDoseTotal } from './dose-totals';

/** What one line of a sheet's subtitle holds on the smallest phone. */
const MAX_USAGE_LENGTH = 39;

/** Returns the events recorded with the code and label of `eventType`, in time order. */
export function getEventsOfType(job: Job, eventType: EventType): JobEvent[] {
  return getEventsByCode(job, eventType.code).filter((event) => isSameEventType(event, eventType));
}

/** Returns what As last copies: the latest timed event with a dose, or else the last with no time. */
export function findLastDose(job: Job, eventType: EventType): JobEvent | undefined {
  const events = getEventsOfType(job, eventType).filter(({ dose }) => dose);
  return events.findLast(({ time }) => time) ?? events.at(-1);
}

/** Returns, for example, `3 doses · 120 mg IV so far · last 14:59`. A long total replaces the count. */
export function formatUsage(job: Job, eventType: EventType): string {
  const events = getEventsOfType(job, eventType);
  if (events.length === 0) return 'None logged yet';
  const total = formatDoseTotal(events);
  const lastTime = events.findLast(({ time }) => time)?.time;
  const count =
    eventType.category === 'drug' ? formatCount(events.length, 'dose') : `${events.length} logged`;
  const details = joinParts([
    total && `${total} so far`,
    lastTime && `last ${formatTimestamp(lastTime, 'HH:mm')}`,
  ]);
  const usage = joinParts([count, details]);
  return usage.length <= MAX_USAGE_LENGTH ? usage : details;
}
