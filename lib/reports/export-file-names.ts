import type { JobSummary } from '@/lib/domain/job/job-summary';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatIsoParts } from '@/lib/domain/time/time-format';

const SIMULATION_MARK = 'SIMULATION';
const EXPORT_ID_LENGTH = 8;

export type NamedJob = Pick<JobSummary, 'id' | 'startedAt' | 'isSimulation'>;

/** Returns, for example, `2027-01-10_1000_SIMULATION_<job id>`. The id makes it unique. */
export function getJobFileStem({ id, startedAt, isSimulation }: NamedJob): string {
  const { date, time } = formatIsoParts(startedAt);
  const hourAndMinute = time.slice(0, 5).replace(':', '');
  return joinParts([date, hourAndMinute, isSimulation && SIMULATION_MARK, id], '_');
}

function getSimulationMark(jobs: NamedJob[]): string | null {
  if (jobs.every((job) => job.isSimulation)) return SIMULATION_MARK;
  return jobs.some((job) => job.isSimulation) ? `includes-${SIMULATION_MARK}` : null;
}

/** Returns, for example, `2027-01-03_to_2027-01-10_jobs_1a2b3c4d`. `jobs` are oldest first. */
export function getCombinedFileStem(
  jobs: NamedJob[],
  subject: 'jobs' | 'audit',
  exportId: string,
): string {
  const endJobs = [...jobs.slice(0, 1), ...jobs.slice(-1)];
  const dates = new Set(endJobs.map(({ startedAt }) => formatIsoParts(startedAt).date));
  return joinParts(
    [
      [...dates].join('_to_'),
      getSimulationMark(jobs),
      subject,
      exportId.slice(0, EXPORT_ID_LENGTH),
    ],
    '_',
  );
}
