import type { Outcome } from '@/lib/domain/job/job';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatIsoParts } from '@/lib/domain/time/time-format';

import { type CsvRow, escapeUserText } from './csv';

/** The columns that begin every row of both the spreadsheet and the audit sheet. */
export const JOB_COLUMNS = [
  'job_id',
  'simulation',
  'job_date',
  'outcome',
  'patient_reached',
] as const;

/** Also in every row of both, after the released columns. */
export const JOB_NAME_COLUMNS = ['call_sign', 'reference'] as const;

export const UNREADABLE_JOB_REMARK = 'This job could not be read, so its entries are missing.';

type JobFields = Pick<
  JobSummary,
  'id' | 'isSimulation' | 'startedAt' | 'isPatientReached' | 'callSign' | 'reference'
> & {
  outcome: Outcome | null;
};

export function formatYesNo(value: boolean): string {
  return value ? 'yes' : 'no';
}

export function buildJobCells(
  job: JobFields,
): CsvRow<(typeof JOB_COLUMNS | typeof JOB_NAME_COLUMNS)[number]> {
  return {
    job_id: job.id,
    simulation: formatYesNo(job.isSimulation),
    job_date: formatIsoParts(job.startedAt).date,
    outcome: job.outcome ? OUTCOME_LABELS[job.outcome] : 'Job running',
    patient_reached: formatYesNo(job.isPatientReached),
    call_sign: job.callSign && escapeUserText(job.callSign),
    reference: job.reference && escapeUserText(job.reference),
  };
}
