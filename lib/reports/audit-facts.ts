import type { Job, JobEvent } from '@/lib/domain/job';
import { getEventsByCode, getJobIndex, getPhaseTime } from '@/lib/domain/job-index';
import { getSecondsBetween, type Timestamp } from '@/lib/domain/timestamp';

export const PHEA_INDUCTION_CODE = 'phea-induction';

type EventCount = Pick<JobEvent, 'category' | 'code' | 'label'> & { count: number };

/** What the audit needs from one job. A duration is null if it is unknown or negative. */
export interface AuditFacts {
  activationToSceneSeconds: number | null;
  sceneSeconds: number | null;
  hasPhea: boolean;
  patientToPheaSeconds: number | null;
  eventCounts: EventCount[];
}

/** `events` are in time order. A no-time event could have been first, which makes the result null. */
export function getFirstEvent(events: JobEvent[]): JobEvent | null {
  return events.every((event) => event.time) ? (events[0] ?? null) : null;
}

function measureSeconds(start: Timestamp | null, end: Timestamp | null): number | null {
  const seconds = start && end && getSecondsBetween(start, end);
  return seconds !== null && seconds >= 0 ? seconds : null;
}

function countEvents(job: Job): EventCount[] {
  return [...getJobIndex(job).eventsByCode.values()].flatMap((events) =>
    events
      .slice(0, 1)
      .map(({ category, code, label }) => ({ category, code, label, count: events.length })),
  );
}

export function getAuditFacts(job: Job): AuditFacts {
  const onScene = getPhaseTime(job, 'onScene');
  const inductions = getEventsByCode(job, PHEA_INDUCTION_CODE);
  return {
    activationToSceneSeconds: measureSeconds(getPhaseTime(job, 'activation'), onScene),
    sceneSeconds: measureSeconds(onScene, getPhaseTime(job, 'leavingScene')),
    hasPhea: inductions.length > 0,
    patientToPheaSeconds: measureSeconds(
      getPhaseTime(job, 'atPatient'),
      getFirstEvent(inductions)?.time ?? null,
    ),
    eventCounts: countEvents(job),
  };
}
