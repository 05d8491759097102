import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';
import type { Services } from '@/lib/services/services';
import { EMPTY_ACTIVE_STATE } from '@/lib/storage/active-state';
import { createDatabase, runStatements, type SqlStatement } from '@/lib/storage/database';
import {
  createListStatement,
  createRecordStatement,
  createSaveStatements,
  SETUP_SQL,
} from '@/lib/storage/job-tables';
import { ACTIVE_STATE_KEY, SETTINGS_KEY } from '@/lib/storage/keys';
import { serializeRecord } from '@/lib/storage/record';
import { ACTIVE_STATE_RECORD, JOB_RECORD, SETTINGS_RECORD } from '@/lib/storage/record-types';

import {
  createPastJob,
  createRunningJob,
  type HistoryOptions,
  type RunningJobOptions,
  type SampleServices,
} from './sample-jobs';
import { createTeamSimulations } from './sample-teams';

type StorageServices = SampleServices & Pick<Services, 'storage' | 'database'>;

function writeToDatabase(services: StorageServices, statements: SqlStatement[]): Promise<void> {
  return createDatabase(services.database, SETUP_SQL).runTransaction((transaction) =>
    runStatements(transaction, statements),
  );
}

/** Replaces the active job. */
export async function storeRunningJob(
  services: StorageServices,
  options: RunningJobOptions,
): Promise<void> {
  const state = { ...EMPTY_ACTIVE_STATE, activeJob: createRunningJob(services, options) };
  await services.storage.setItem(ACTIVE_STATE_KEY, serializeRecord(ACTIVE_STATE_RECORD, state));
}

export async function storeSampleHistory(
  services: StorageServices,
  { jobCount, eventCount }: HistoryOptions,
): Promise<void> {
  const statements = Array.from({ length: jobCount }, (_, index) =>
    createSaveStatements(createPastJob(services, index, eventCount)),
  );
  await writeToDatabase(services, statements.flat());
}

export function storeTeamSimulations(services: StorageServices): Promise<void> {
  return writeToDatabase(services, createTeamSimulations(services).flatMap(createSaveStatements));
}

/** Puts a drug, an intervention and a note heading with long names first in their lists. */
export async function storeLongLabels({ storage }: StorageServices): Promise<void> {
  const { drugs, interventions, headings } = DEFAULT_SETTINGS;
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    drugs: [
      {
        category: 'drug',
        code: 'long-drug',
        label: 'Prothrombin complex concentrate (4F)',
        unit: 'micrograms',
        group: 'Trauma',
        isPinned: true,
        color: null,
        isArrestDrug: true,
        isHidden: false,
      },
      ...drugs,
    ],
    interventions: [
      {
        category: 'intervention',
        code: 'long-intervention',
        label: 'Endovascular balloon occlusion, zone 1',
        group: 'Airway and PHEA',
        isHidden: false,
      },
      ...interventions,
    ],
    headings: [
      {
        id: 'long-heading',
        title: 'Safeguarding concerns and who was told',
        atmistSection: 'I',
        isRequired: true,
      },
      ...headings,
    ],
  };
  await storage.setItem(SETTINGS_KEY, serializeRecord(SETTINGS_RECORD, settings));
}

/** A listed job's damage is found when it is opened, and an unlisted one's when Jobs is. */
export async function storeDamagedJob(
  services: StorageServices,
  { isListed }: { isListed: boolean },
): Promise<void> {
  const job = { ...createPastJob(services, 0), isSimulation: false };
  await writeToDatabase(services, [
    createRecordStatement(job.id, serializeRecord(JOB_RECORD, job).slice(0, 400)),
    ...(isListed ? [createListStatement(job)] : []),
  ]);
}

export async function eraseStorage(services: StorageServices): Promise<void> {
  await services.storage.multiRemove(await services.storage.getAllKeys());
  await writeToDatabase(services, [
    { sql: 'DELETE FROM jobs', parameters: [] },
    { sql: 'DELETE FROM job_list', parameters: [] },
    { sql: 'DELETE FROM job_versions', parameters: [] },
  ]);
}
