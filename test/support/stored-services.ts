import type { ActiveJob, CompletedJob } from '@/lib/domain/job/job';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';
import { EMPTY_ACTIVE_STATE } from '@/lib/storage/active-state';
import { ACTIVE_STATE_KEY, SETTINGS_KEY } from '@/lib/storage/keys';
import { serializeRecord } from '@/lib/storage/record';
import { ACTIVE_STATE_RECORD, SETTINGS_RECORD } from '@/lib/storage/record-types';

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
      serializeRecord(ACTIVE_STATE_RECORD, { ...EMPTY_ACTIVE_STATE, activeJob }),
    );
  if (settings)
    values.set(
      SETTINGS_KEY,
      serializeRecord(SETTINGS_RECORD, { ...DEFAULT_SETTINGS, ...settings }),
    );
  services.database.storeJobs(completedJobs);
  return services;
}
