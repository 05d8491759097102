import { type ActiveState, activeStateSchema } from '@/lib/storage/active-state';
import { ACTIVE_STATE_KEY } from '@/lib/storage/keys';

import {
  createPersistentStore,
  type PersistenceDependencies,
  type PersistentStore,
} from './persistent-store';

const EMPTY_STATE: ActiveState = { activeJob: null, pendingJobs: [], lastJobSummary: null };

export function createActiveStateStore(
  dependencies: PersistenceDependencies,
): PersistentStore<ActiveState> {
  return createPersistentStore(
    { key: ACTIVE_STATE_KEY, schema: activeStateSchema, defaultData: EMPTY_STATE },
    dependencies,
  );
}
