import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';
import type { Services } from '@/lib/services/services';
import type { ActiveState } from '@/lib/storage/active-state';
import { createJobRepository } from '@/lib/storage/job-repository';
import { ACTIVE_STATE_KEY, getJobKey, SETTINGS_KEY } from '@/lib/storage/keys';
import { serializeRecord } from '@/lib/storage/record';
import { ACTIVE_STATE_RECORD, JOB_RECORD, SETTINGS_RECORD } from '@/lib/storage/record-types';

import {
  createPastJob,
  createRunningJob,
  type HistoryOptions,
  type RunningJobOptions,
  type SampleServices,
} from './sample-jobs';

type StorageServices = SampleServices & Pick<Services, 'storage'>;

/** Replaces the active job. */
export async function storeRunningJob(
  services: StorageServices,
  options: RunningJobOptions,
): Promise<void> {
  const state: ActiveState = {
    activeJob: createRunningJob(services, options),
    pendingJobs: [],
    lastJobSummary: null,
  };
  await services.storage.setItem(ACTIVE_STATE_KEY, serializeRecord(ACTIVE_STATE_RECORD, state));
}

export async function storeSampleHistory(
  services: StorageServices,
  { jobCount, eventCount }: HistoryOptions,
): Promise<void> {
  for (let index = 0; index < jobCount; index += 1) {
    const job = createPastJob(services, index, eventCount);
    await services.storage.setItem(getJobKey(job.id), serializeRecord(JOB_RECORD, job));
  }
  // Listing builds the summary shards for the new job keys.
  await createJobRepository(services.storage).listJobs(async () => undefined);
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

export async function damageStoredJob(services: StorageServices): Promise<void> {
  const job = createPastJob(services, 0);
  await services.storage.setItem(getJobKey(job.id), serializeRecord(JOB_RECORD, job).slice(0, 400));
}

export async function eraseStorage({ storage }: StorageServices): Promise<void> {
  await storage.multiRemove(await storage.getAllKeys());
}
