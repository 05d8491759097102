import { getArrestNotes, hasArrestRecord } from '@/lib/domain/arrest/arrest-times';
import { getRhythmEvents } from '@/lib/domain/arrest/cpr-periods';
import { ARREST_EVENTS, getRhythmName } from '@/lib/domain/catalogue/catalogue';
import type { JobEvent } from '@/lib/domain/job/entry';
import type { CompletedJob } from '@/lib/domain/job/job';
import { getEventsByCode, getJobIndex, getPhaseTime } from '@/lib/domain/job/job-index';
import { type JobSummary, summarizeJob } from '@/lib/domain/job/job-summary';
import { NOT_CONVEYED_REASON_LABELS } from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';
import { CHECK_TIMES_LABEL, formatIsoParts } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import type { AuditColumn, AuditRow, AuditTimeName } from './audit-columns';
import {
  AUDIT_DURATION_LABELS,
  type AuditDurationKey,
  getAuditDurations,
  getFirstEvent,
  isValidDuration,
  PHEA_INDUCTION_CODE,
  TXA_CODE,
} from './audit-facts';
import { buildAuditVitalsCells } from './audit-vitals-cells';
import { escapeUserText } from './csv';
import { buildJobCells, UNREADABLE_JOB_REMARK } from './csv-cells';
import { getArrestFigures, getDerivedFigures, type JobFigure } from './job-figures';

type AuditFigure = Pick<JobFigure, 'label' | 'seconds' | 'remarks'> & { column: AuditColumn };

const DURATION_COLUMNS: [AuditDurationKey, AuditColumn][] = [
  ['activationToScene', 'activation_to_on_scene_seconds'],
  ['patientToPhea', 'at_patient_to_phea_seconds'],
  ['callToPhea', 'call_to_phea_seconds'],
  ['incidentToTxa', 'incident_to_txa_seconds'],
  ['callToFirstShock', 'call_to_first_shock_seconds'],
];

const FIGURE_COLUMNS: Record<JobFigure['key'], AuditColumn | null> = {
  sinceEmergencyCall: null,
  sinceCall: 'time_since_call_seconds',
  scene: 'scene_seconds',
  patientContact: 'patient_contact_seconds',
  total: 'total_seconds',
  tourniquet: 'tourniquet_seconds',
  noFlow: 'no_flow_seconds',
  lowFlow: 'low_flow_seconds',
  downTime: 'down_time_seconds',
  totalInArrest: 'total_in_arrest_seconds',
};

const ADRENALINE_CODES = [
  'adrenaline-arrest',
  'adrenaline-bolus',
  'adrenaline-im',
  'adrenaline-infusion',
];
const BLOOD_PRODUCT_CODES = ['red-cells', 'plasma', 'whole-blood'];

function getEvents(job: CompletedJob, codes: string[]): JobEvent[] {
  return getJobIndex(job).events.filter(({ code }) => codes.includes(code));
}

function buildTimeCells(name: AuditTimeName, timestamp?: Timestamp | null): AuditRow {
  if (!timestamp) return {};
  const { date, time } = formatIsoParts(timestamp);
  return {
    [`${name}_time`]: `${date} ${time}`,
    [`${name}_utc_offset_minutes`]: timestamp.utcOffsetMinutes,
  };
}

function buildPhaseCells(job: CompletedJob): AuditRow {
  return {
    ...buildTimeCells('incident', getPhaseTime(job, 'incident')),
    ...buildTimeCells('emergency_call', getPhaseTime(job, 'emergencyCall')),
    ...buildTimeCells('activation', getPhaseTime(job, 'activation')),
    ...buildTimeCells('mobile', getPhaseTime(job, 'mobile')),
    ...buildTimeCells('on_scene', getPhaseTime(job, 'onScene')),
    ...buildTimeCells('at_patient', getPhaseTime(job, 'atPatient')),
    ...buildTimeCells('leaving_scene', getPhaseTime(job, 'leavingScene')),
    ...buildTimeCells('hospital_arrival', getPhaseTime(job, 'hospitalArrival')),
    ...buildTimeCells('job_end', job.endedAt),
  };
}

function buildTreatmentCells(job: CompletedJob): AuditRow {
  const adrenalineDoses = getEvents(job, ADRENALINE_CODES);
  const firstAdrenaline = getFirstEvent(adrenalineDoses);
  const inductions = getEventsByCode(job, PHEA_INDUCTION_CODE);
  const txaDoses = getEventsByCode(job, TXA_CODE);
  const bloodProducts = getEvents(job, BLOOD_PRODUCT_CODES);
  return {
    ...buildTimeCells('first_adrenaline', firstAdrenaline?.time),
    ...buildTimeCells('phea_induction', getFirstEvent(inductions)?.time),
    ...buildTimeCells('first_txa', getFirstEvent(txaDoses)?.time),
    ...buildTimeCells('first_blood_product', getFirstEvent(bloodProducts)?.time),
    first_adrenaline_type: firstAdrenaline && escapeUserText(firstAdrenaline.label),
    adrenaline_count: adrenalineDoses.length,
    phea_induction_count: inductions.length,
    txa_count: txaDoses.length,
    blood_product_count: bloodProducts.length,
    intubation_attempt_count: getEventsByCode(job, 'intubation-attempt').length,
  };
}

function buildArrestCells(job: CompletedJob): AuditRow {
  if (!hasArrestRecord(job)) return {};
  const { witnessed, bystanderCpr } = getJobIndex(job).initialEvents;
  const shocks = getEventsByCode(job, ARREST_EVENTS.shock.code);
  const firstRosc = getFirstEvent(getEventsByCode(job, ARREST_EVENTS.rosc.code));
  const rhythms = getRhythmEvents(job);
  // The order of no-time rhythms does not matter if they are all the same.
  const hasOneRhythm = new Set(rhythms.map(({ code }) => code)).size === 1;
  const initialRhythm = hasOneRhythm ? rhythms[0] : getFirstEvent(rhythms);
  return {
    initial_rhythm: initialRhythm && getRhythmName(initialRhythm.code),
    shock_count: shocks.length,
    arrest_witnessed: witnessed?.answer,
    bystander_cpr: bystanderCpr?.answer,
    ...buildTimeCells('first_shock', getFirstEvent(shocks)?.time),
    ...buildTimeCells('first_rosc', firstRosc?.time),
  };
}

function getDurationFigures(job: CompletedJob): AuditFigure[] {
  const durations = getAuditDurations(job);
  return DURATION_COLUMNS.map(([key, column]) => {
    const seconds = durations[key] ?? null;
    const label = AUDIT_DURATION_LABELS[key];
    if (isValidDuration(seconds)) return { column, label, seconds, remarks: '' };
    return { column, label, seconds: null, remarks: seconds === null ? '' : CHECK_TIMES_LABEL };
  });
}

function getAuditFigures(job: CompletedJob): AuditFigure[] {
  const jobFigures = [
    ...getDerivedFigures(job, job.endedAt),
    ...getArrestFigures(job, job.endedAt),
  ].flatMap((figure) => {
    const column = FIGURE_COLUMNS[figure.key];
    // A tourniquet remark would change the `remarks` of jobs that users have already exported.
    const remarks = figure.key === 'tourniquet' ? '' : figure.remarks;
    return column ? { ...figure, column, remarks } : [];
  });
  return [...getDurationFigures(job), ...jobFigures];
}

export function buildAuditRow(job: CompletedJob): AuditRow {
  const figures = getAuditFigures(job);
  const figureRemarks = figures.map(({ label, remarks }) => remarks && `${label}: ${remarks}`);
  const vitals = buildAuditVitalsCells(job);
  return {
    ...buildJobCells(summarizeJob(job)),
    ...buildPhaseCells(job),
    ...buildTreatmentCells(job),
    ...buildArrestCells(job),
    ...Object.fromEntries(figures.map(({ column, seconds }) => [column, seconds])),
    ...vitals.cells,
    not_conveyed_reason: job.notConveyedReason && NOT_CONVEYED_REASON_LABELS[job.notConveyedReason],
    correction_count: job.corrections.length,
    remarks: joinParts([...figureRemarks, ...getArrestNotes(job), ...vitals.remarks], '. '),
  };
}

export function buildUnreadableAuditRow(summary: JobSummary): AuditRow {
  return { ...buildJobCells(summary), remarks: UNREADABLE_JOB_REMARK };
}
