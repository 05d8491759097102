import { getArrestNotes, hasArrestRecord } from '@/lib/domain/arrest/arrest-times';
import { getRhythmEvents } from '@/lib/domain/arrest/cpr-periods';
import { ARREST_EVENTS, getRhythmName } from '@/lib/domain/catalogue/catalogue';
import type { JobEvent, VitalSnapshot } from '@/lib/domain/job/entry';
import type { CompletedJob } from '@/lib/domain/job/job';
import { getEventsByCode, getJobIndex, getPhaseTime } from '@/lib/domain/job/job-index';
import { type JobSummary, summarizeJob } from '@/lib/domain/job/job-summary';
import { CHECK_TIMES_LABEL, formatIsoParts } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { formatSpo2Scale } from '@/lib/domain/vitals/vitals-format';

import {
  getAuditDurations,
  getFirstEvent,
  isValidDuration,
  PHEA_INDUCTION_CODE,
} from './audit-facts';
import type { CsvRow } from './csv';
import { buildJobCells, JOB_COLUMNS, UNREADABLE_JOB_REMARK } from './csv-cells';
import { getArrestFigures, getDerivedFigures, type JobFigure } from './job-figures';

const TIME_NAMES = [
  'activation',
  'mobile',
  'on_scene',
  'at_patient',
  'leaving_scene',
  'hospital_arrival',
  'job_end',
  'first_adrenaline',
  'phea_induction',
  'first_txa',
  'first_blood_product',
] as const;

/** Users build their own sheets on these names and this order. See docs/exports.md. */
export const AUDIT_COLUMNS = [
  ...JOB_COLUMNS,
  ...TIME_NAMES.map((name) => `${name}_time` as const),
  'activation_to_on_scene_seconds',
  'at_patient_to_phea_seconds',
  'time_since_call_seconds',
  'scene_seconds',
  'patient_contact_seconds',
  'total_seconds',
  'no_flow_seconds',
  'low_flow_seconds',
  'down_time_seconds',
  'total_in_arrest_seconds',
  'initial_rhythm',
  'shock_count',
  'first_adrenaline_type',
  'adrenaline_count',
  'phea_induction_count',
  'txa_count',
  'blood_product_count',
  'first_news2_score',
  'first_news2_band',
  'first_news2_scale',
  'last_news2_score',
  'last_news2_band',
  'last_news2_scale',
  'correction_count',
  'remarks',
  ...TIME_NAMES.map((name) => `${name}_utc_offset_minutes` as const),
] as const;

type AuditColumn = (typeof AUDIT_COLUMNS)[number];
type AuditRow = CsvRow<AuditColumn>;
type AuditFigure = Pick<JobFigure, 'label' | 'seconds' | 'remarks'> & { column: AuditColumn };

const FIGURE_COLUMNS: Partial<Record<JobFigure['key'], AuditColumn>> = {
  sinceCall: 'time_since_call_seconds',
  scene: 'scene_seconds',
  patientContact: 'patient_contact_seconds',
  total: 'total_seconds',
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

function buildTimeCells(name: (typeof TIME_NAMES)[number], timestamp?: Timestamp | null): AuditRow {
  if (!timestamp) return {};
  const { date, time } = formatIsoParts(timestamp);
  return {
    [`${name}_time`]: `${date} ${time}`,
    [`${name}_utc_offset_minutes`]: timestamp.utcOffsetMinutes,
  };
}

function buildPhaseCells(job: CompletedJob): AuditRow {
  return {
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
  const inductions = getEventsByCode(job, PHEA_INDUCTION_CODE);
  const txaDoses = getEventsByCode(job, 'txa');
  const bloodProducts = getEvents(job, BLOOD_PRODUCT_CODES);
  return {
    ...buildTimeCells('first_adrenaline', getFirstEvent(adrenalineDoses)?.time),
    ...buildTimeCells('phea_induction', getFirstEvent(inductions)?.time),
    ...buildTimeCells('first_txa', getFirstEvent(txaDoses)?.time),
    ...buildTimeCells('first_blood_product', getFirstEvent(bloodProducts)?.time),
    first_adrenaline_type: getFirstEvent(adrenalineDoses)?.label,
    adrenaline_count: adrenalineDoses.length,
    phea_induction_count: inductions.length,
    txa_count: txaDoses.length,
    blood_product_count: bloodProducts.length,
  };
}

function buildArrestCells(job: CompletedJob): AuditRow {
  if (!hasArrestRecord(job)) return {};
  const rhythms = getRhythmEvents(job);
  // The order of no-time rhythms does not matter if they are all the same.
  const hasOneRhythm = new Set(rhythms.map(({ code }) => code)).size === 1;
  const initialRhythm = hasOneRhythm ? rhythms[0] : getFirstEvent(rhythms);
  return {
    initial_rhythm: initialRhythm && getRhythmName(initialRhythm.code),
    shock_count: getEventsByCode(job, ARREST_EVENTS.shock.code).length,
  };
}

function createAuditFigure(
  column: AuditColumn,
  label: string,
  seconds: number | null,
): AuditFigure {
  if (isValidDuration(seconds)) return { column, label, seconds, remarks: '' };
  return { column, label, seconds: null, remarks: seconds === null ? '' : CHECK_TIMES_LABEL };
}

function getAuditFigures(job: CompletedJob): AuditFigure[] {
  const { activationToSceneSeconds, patientToPheaSeconds } = getAuditDurations(job);
  const jobFigures = [
    ...getDerivedFigures(job, job.endedAt),
    ...getArrestFigures(job, job.endedAt),
  ];
  return [
    createAuditFigure(
      'activation_to_on_scene_seconds',
      'Activation to on scene',
      activationToSceneSeconds,
    ),
    createAuditFigure(
      'at_patient_to_phea_seconds',
      'At patient to PHEA induction',
      patientToPheaSeconds,
    ),
    ...jobFigures.flatMap((figure) => {
      const column = FIGURE_COLUMNS[figure.key];
      return column ? { ...figure, column } : [];
    }),
  ];
}

function buildFigureCells(job: CompletedJob): AuditRow {
  const figures = getAuditFigures(job);
  const remarks = figures.flatMap(({ label, remarks }) => (remarks ? `${label}: ${remarks}` : []));
  return {
    ...Object.fromEntries(figures.map(({ column, seconds }) => [column, seconds])),
    remarks: [...remarks, ...getArrestNotes(job)].join('. '),
  };
}

function buildNews2Cells(
  job: CompletedJob,
  position: 'first' | 'last',
  snapshot?: VitalSnapshot,
): AuditRow {
  if (!snapshot) return {};
  const { score, band } = calculateNews2(snapshot, job);
  return {
    [`${position}_news2_score`]: score,
    [`${position}_news2_band`]: band,
    [`${position}_news2_scale`]: formatSpo2Scale(snapshot),
  };
}

export function buildAuditRow(job: CompletedJob): AuditRow {
  const scoredSnapshots = getJobIndex(job).vitals.filter(
    (snapshot) => calculateNews2(snapshot, job).isComplete,
  );
  return {
    ...buildJobCells(summarizeJob(job)),
    ...buildPhaseCells(job),
    ...buildTreatmentCells(job),
    ...buildArrestCells(job),
    ...buildFigureCells(job),
    ...buildNews2Cells(job, 'first', scoredSnapshots[0]),
    ...buildNews2Cells(job, 'last', scoredSnapshots.at(-1)),
    correction_count: job.corrections.length,
  };
}

export function buildUnreadableAuditRow(summary: JobSummary): AuditRow {
  return { ...buildJobCells(summary), remarks: UNREADABLE_JOB_REMARK };
}
