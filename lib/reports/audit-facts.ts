import type { JobEvent } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getEventsByCode, getJobIndex, getPhaseTime } from '@/lib/domain/job/job-index';
import { getSecondsBetween, type Timestamp } from '@/lib/domain/time/timestamp';

export const PHEA_INDUCTION_CODE = 'phea-induction';

type EventCount = Pick<JobEvent, 'category' | 'code' | 'label'> & { count: number };

/** A duration is null if an input is missing, and negative if its times are out of order. */
interface AuditDurations {
  activationToSceneSeconds: number | null;
  sceneSeconds: number | null;
  patientToPheaSeconds: number | null;
}

/** What the audit needs from one job. */
export interface AuditFacts extends AuditDurations {
  hasPhea: boolean;
  eventCounts: EventCount[];
}

/** `events` are in time order. A no-time event could have been first, which makes the result null. */
export function getFirstEvent(events: JobEvent[]): JobEvent | null {
  return events.every((event) => event.time) ? (events[0] ?? null) : null;
}

export function isValidDuration(seconds: number | null | undefined): seconds is number {
  return typeof seconds === 'number' && seconds >= 0;
}

function measureSeconds(start: Timestamp | null, end: Timestamp | null): number | null {
  return start && end && getSecondsBetween(start, end);
}

export function getAuditDurations(job: Job): AuditDurations {
  const onScene = getPhaseTime(job, 'onScene');
  const firstInduction = getFirstEvent(getEventsByCode(job, PHEA_INDUCTION_CODE));
  return {
    activationToSceneSeconds: measureSeconds(getPhaseTime(job, 'activation'), onScene),
    sceneSeconds: measureSeconds(onScene, getPhaseTime(job, 'leavingScene')),
    patientToPheaSeconds: measureSeconds(
      getPhaseTime(job, 'atPatient'),
      firstInduction?.time ?? null,
    ),
  };
}

function countEvents(job: Job): EventCount[] {
  const counts: EventCount[] = [];
  for (const [code, events] of getJobIndex(job).eventsByCode) {
    const [event] = events;
    if (event)
      counts.push({ category: event.category, code, label: event.label, count: events.length });
  }
  return counts;
}

export function getAuditFacts(job: Job): AuditFacts {
  return {
    ...getAuditDurations(job),
    hasPhea: getEventsByCode(job, PHEA_INDUCTION_CODE).length > 0,
    eventCounts: countEvents(job),
  };
}
