import type { FakeServices } from '../fakes/fake-services';
import { launchApp, press } from './app-driver';
import { parseCsv } from './export-files';
import { buildCompletedJob, buildEvent, buildPhase } from './job-builder';
import { createStoredServices } from './stored-services';

export const HANDOVER_JOB = buildCompletedJob(
  [buildPhase('onScene', '08:00'), buildEvent('txa', '08:05'), buildPhase('leavingScene', '08:20')],
  '09:00',
);
export const STAND_DOWN_JOB = buildCompletedJob(
  [buildPhase('activation', '07:00')],
  '07:10',
  'standDown',
);
const SIMULATION_JOB = buildCompletedJob(
  [buildEvent('ketamine', '06:00')],
  '06:30',
  'lifeExtinct',
  {
    isSimulation: true,
  },
);
export const LAST_YEAR_JOB = buildCompletedJob(
  [buildPhase('activation', '2026-12-31T23:00')],
  '2026-12-31T23:10',
  'standDown',
);

export async function openJobs(
  completedJobs = [HANDOVER_JOB, STAND_DOWN_JOB, SIMULATION_JOB, LAST_YEAR_JOB],
) {
  const services = await launchApp(createStoredServices({ completedJobs }));
  await press('Jobs');
  return services;
}

export async function pressInOrder(...names: (string | RegExp)[]) {
  for (const name of names) await press(name);
}

export function getSharedJobIds({ fileSharing }: FakeServices) {
  const rows = fileSharing.sharedFiles.flatMap(({ bytes }) => parseCsv(bytes));
  return [...new Set(rows.map((row) => row.job_id))];
}
