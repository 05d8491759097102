import { getArrestNotes } from '@/lib/domain/arrest/arrest-times';
import { describeCorrection } from '@/lib/domain/job/correction-format';
import type { Entry } from '@/lib/domain/job/entry';
import { getEntryCode, getEntryLabel } from '@/lib/domain/job/entry-format';
import { getEntryTagLabels } from '@/lib/domain/job/entry-tags';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex, getJobStartTime, isPatientReached } from '@/lib/domain/job/job-index';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { NOT_CONVEYED_REASON_LABELS, PHASE_LABELS } from '@/lib/domain/job/labels';
import { hasNoteText } from '@/lib/domain/job/notes';
import { getPhaseOrderWarning } from '@/lib/domain/job/phases';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockChange } from '@/lib/domain/time/clock-changes';
import { formatIsoParts, formatUtcOffset, NO_TIME_LABEL } from '@/lib/domain/time/time-format';
import { getSecondsBetween, type Timestamp } from '@/lib/domain/time/timestamp';

import { type CsvRow, escapeUserText } from './csv';
import { buildJobCells, JOB_COLUMNS, JOB_NAME_COLUMNS, UNREADABLE_JOB_REMARK } from './csv-cells';
import { getArrestFigures, getDerivedFigures } from './job-figures';
import { getReportedTimings, hasTimeLabel, LIFE_EXTINCT_LABEL } from './report-lines';
import { NOT_RECORDED } from './report-model';
import { buildVitalsCells, READING_COLUMNS } from './vitals-cells';

/** Users build their own sheets on these names and this order. See docs/exports.md. */
const ORDERED_COLUMNS = [
  ...JOB_COLUMNS,
  'row_type',
  'category',
  'code',
  'label',
  'date',
  'time',
  'utc_offset_minutes',
  'seconds_from_activation',
  'duration_seconds',
  'dose',
  'unit',
  'route',
  'text',
  'respiratory_rate',
  'spo2',
  'on_oxygen',
  'systolic',
  'diastolic',
  'pulse',
  'temperature_c',
  'acvpu',
  'news2_score',
  'news2_band',
  'news2_scale',
  'news2_missing',
  'old_value',
  'new_value',
  'remarks',
  'time_mode',
  'entered_at',
  'gcs_eyes',
  'gcs_verbal',
  'gcs_motor',
  'gcs_total',
  'etco2_kpa',
  'glucose_mmol_l',
  'pain_score',
  'pupil_left',
  'pupil_right',
  'unrecordable',
  ...JOB_NAME_COLUMNS,
] as const;

/** A reading whose column is not listed above is appended. */
export const SPREADSHEET_COLUMNS = [...new Set([...ORDERED_COLUMNS, ...READING_COLUMNS])];

type SpreadsheetRow = CsvRow<(typeof SPREADSHEET_COLUMNS)[number]>;

function buildTimeCells(job: Job, time: Timestamp | null): SpreadsheetRow {
  if (!time) return {};
  const activation = getJobIndex(job).phases.activation;
  return {
    ...formatIsoParts(time),
    // A number, because Excel reads `+01:00` as a formula or a time of day.
    utc_offset_minutes: time.utcOffsetMinutes,
    seconds_from_activation: activation && getSecondsBetween(activation.time, time),
  };
}

function buildContentCells(job: Job, entry: Entry): SpreadsheetRow {
  switch (entry.kind) {
    case 'phase':
      return { row_type: 'phase' };
    case 'vitals':
      return { row_type: 'snapshot', ...buildVitalsCells(entry, job) };
    case 'initialEvent':
      return { row_type: 'event', category: 'arrest', text: entry.answer };
    case 'event':
      return {
        row_type: 'event',
        category: entry.category,
        dose: entry.dose,
        unit: entry.dose && entry.unit && escapeUserText(entry.unit),
        route: entry.route,
        text: entry.detail && escapeUserText(entry.detail),
      };
  }
}

function buildEntryRow(job: Job, entry: Entry): SpreadsheetRow {
  const enteredAt = formatIsoParts(entry.enteredAt);
  const orderWarning = entry.kind === 'phase' && getPhaseOrderWarning(job, entry);
  return {
    ...buildContentCells(job, entry),
    ...buildTimeCells(job, entry.time),
    code: escapeUserText(getEntryCode(entry)),
    label: escapeUserText(getEntryLabel(entry)),
    remarks: joinParts(
      [
        !entry.time && hasTimeLabel(entry) && NO_TIME_LABEL,
        orderWarning,
        ...getEntryTagLabels(job, entry),
      ],
      ', ',
    ),
    time_mode: entry.timeMode,
    entered_at: `${enteredAt.date}T${enteredAt.time}${formatUtcOffset(entry.enteredAt.utcOffsetMinutes)}`,
  };
}

function buildPhaseRows(job: Job): SpreadsheetRow[] {
  return getReportedTimings(job).map((phase): SpreadsheetRow => {
    const stamp = getJobIndex(job).phases[phase];
    if (stamp) return buildEntryRow(job, stamp);
    return { row_type: 'phase', code: phase, label: PHASE_LABELS[phase], remarks: NOT_RECORDED };
  });
}

function buildEndRows(job: Job): SpreadsheetRow[] {
  const { endedAt, lifeExtinctAt, notConveyedReason } = job;
  const rows: (SpreadsheetRow | null)[] = [
    lifeExtinctAt && {
      row_type: 'phase',
      code: 'lifeExtinct',
      label: LIFE_EXTINCT_LABEL,
      ...buildTimeCells(job, lifeExtinctAt),
    },
    endedAt && {
      row_type: 'phase',
      code: 'jobEnd',
      label: 'Job ended',
      text: notConveyedReason && NOT_CONVEYED_REASON_LABELS[notConveyedReason],
      ...buildTimeCells(job, endedAt),
    },
  ];
  return rows.filter((row) => row !== null);
}

function buildClockChangeRows(job: Job): SpreadsheetRow[] {
  return job.clockChanges.map((change) => ({
    row_type: 'clockChange',
    label: 'Clock set back',
    ...buildTimeCells(job, change.to),
    duration_seconds: getSecondsBetween(change.to, change.from),
    text: formatClockChange(change, getJobIndex(job).timeStyle),
  }));
}

function buildFigureRows(job: Job, now: Timestamp): SpreadsheetRow[] {
  return [...getDerivedFigures(job, now), ...getArrestFigures(job, now)].map((figure) => ({
    row_type: 'figure',
    code: figure.key,
    label: figure.label,
    duration_seconds: figure.seconds,
    text: figure.key === 'lowFlow' ? getArrestNotes(job).join('. ') : null,
    remarks: figure.remarks,
  }));
}

function buildNoteRows(job: Job): SpreadsheetRow[] {
  return job.notes.filter(hasNoteText).map((note) => ({
    row_type: 'note',
    category: note.atmistSection,
    code: escapeUserText(note.headingId),
    label: escapeUserText(note.title),
    text: escapeUserText(note.text),
  }));
}

function buildCorrectionRows(job: Job): SpreadsheetRow[] {
  return job.corrections.map((correction) => {
    const { code, action, oldValue, newValue } = describeCorrection(
      correction,
      getJobIndex(job).timeStyle,
    );
    return {
      row_type: 'correction',
      code,
      label: action,
      ...buildTimeCells(job, correction.correctedAt),
      old_value: oldValue && escapeUserText(oldValue),
      new_value: newValue && escapeUserText(newValue),
    };
  });
}

/** `now` ends the figures that are still running in an active job. */
export function buildSpreadsheetRows(job: Job, now: Timestamp): SpreadsheetRow[] {
  const jobCells = buildJobCells({
    ...job,
    startedAt: getJobStartTime(job),
    isPatientReached: isPatientReached(job),
  });
  const entries = getJobIndex(job).entries.filter(({ kind }) => kind !== 'phase');
  return [
    ...buildPhaseRows(job),
    ...buildEndRows(job),
    ...entries.map((entry) => buildEntryRow(job, entry)),
    ...buildFigureRows(job, now),
    ...buildNoteRows(job),
    ...buildCorrectionRows(job),
    ...buildClockChangeRows(job),
  ].map((row) => ({ ...jobCells, ...row }));
}

export function buildUnreadableRow(summary: JobSummary): SpreadsheetRow {
  return { ...buildJobCells(summary), row_type: 'unreadable', remarks: UNREADABLE_JOB_REMARK };
}
