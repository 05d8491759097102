import { hasArrestRecord } from '@/lib/domain/arrest/arrest-times';
import { ARREST_EVENTS, type EventType } from '@/lib/domain/catalogue/catalogue';
import type { JobEvent, Timing } from '@/lib/domain/job/entry';
import type { CompletedJob, Job } from '@/lib/domain/job/job';
import { getEventsByCode, getJobIndex } from '@/lib/domain/job/job-index';
import { getDerivedTimes, getDurationSeconds } from '@/lib/domain/time/derived-times';
import { measureSeconds } from '@/lib/domain/time/durations';
import { isTimed, type TimedEntry } from '@/lib/domain/time/time-order';

import { groupEvents } from './event-groups';

export const PHEA_INDUCTION_CODE = 'phea-induction';
export const TXA_CODE = 'txa';

export const AUDIT_DURATION_LABELS = {
  activationToScene: 'Activation to on scene',
  scene: 'Scene time',
  patientToPhea: 'At patient to PHEA induction',
  callToPhea: '999 call to PHEA induction',
  incidentToTxa: 'Incident to TXA',
  callToFirstShock: '999 call to first shock',
};

export type AuditDurationKey = keyof typeof AUDIT_DURATION_LABELS;

/**
 * Seconds: null if a time is missing, negative if the times are out of order, and undefined if the
 * job did not have the treatment that ends the duration.
 */
type AuditDurations = Record<AuditDurationKey, number | null | undefined>;

/** What the audit needs from one job. */
export interface AuditFacts {
  durations: AuditDurations;
  hasArrest: boolean;
  hasRosc: boolean;
  eventCounts: (EventType & { count: number })[];
}

/** `events` are in time order. A no-time event could have been first, which makes the result null. */
export function getFirstEvent(events: JobEvent[]): (JobEvent & TimedEntry) | null {
  const [first] = events;
  return first && isTimed(first) && events.every(isTimed) ? first : null;
}

export function isValidDuration(seconds: number | null | undefined): seconds is number {
  return typeof seconds === 'number' && seconds >= 0;
}

function measureFromTiming(job: Job, timing: Timing, end?: TimedEntry | null): number | null {
  const start = getJobIndex(job).phases[timing];
  return start && end ? measureSeconds(job, start, end) : null;
}

function measureToTreatment(job: Job, timing: Timing, code: string): number | null | undefined {
  const events = getEventsByCode(job, code);
  return events.length > 0 ? measureFromTiming(job, timing, getFirstEvent(events)) : undefined;
}

export function getAuditDurations(job: CompletedJob): AuditDurations {
  return {
    activationToScene: measureFromTiming(job, 'activation', getJobIndex(job).phases.onScene),
    scene: getDurationSeconds(getDerivedTimes(job).scene, job.endedAt),
    patientToPhea: measureToTreatment(job, 'atPatient', PHEA_INDUCTION_CODE),
    callToPhea: measureToTreatment(job, 'emergencyCall', PHEA_INDUCTION_CODE),
    incidentToTxa: measureToTreatment(job, 'incident', TXA_CODE),
    callToFirstShock: measureToTreatment(job, 'emergencyCall', ARREST_EVENTS.shock.code),
  };
}

export function getAuditFacts(job: CompletedJob): AuditFacts {
  return {
    durations: getAuditDurations(job),
    hasArrest: hasArrestRecord(job),
    hasRosc: getEventsByCode(job, ARREST_EVENTS.rosc.code).length > 0,
    eventCounts: groupEvents(getJobIndex(job).events).map((events) => {
      const { category, code, label } = events[0];
      return { category, code, label, count: events.length };
    }),
  };
}
