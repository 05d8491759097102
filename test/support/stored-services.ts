import type { ActiveJob, CompletedJob } from '@/lib/domain/job/job';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';
import { ACTIVE_STATE_KEY, getJobKey, SETTINGS_KEY } from '@/lib/storage/keys';
import { serializeRecord } from '@/lib/storage/record';

import { createFakeServices } from '../fakes/fake-services';

interface StoredState {
  activeJob?: ActiveJob;
  completedJobs?: CompletedJob[];
  settings?: Partial<Settings>;
}

/** Returns fake services whose storage already holds the given state. */
export function createStoredServices({ activeJob, completedJobs = [], settings }: StoredState) {
  const services = createFakeServices();
  const { values } = services.storage;
  if (activeJob)
    values.set(
      ACTIVE_STATE_KEY,
      serializeRecord({ activeJob, pendingJobs: [], lastJobSummary: null }),
    );
  if (settings) values.set(SETTINGS_KEY, serializeRecord({ ...DEFAULT_SETTINGS, ...settings }));
  for (const job of completedJobs) values.set(getJobKey(job.id), serializeRecord(job));
  return services;
}
