import { type ActiveState, EMPTY_ACTIVE_STATE } from '@/lib/storage/active-state';
import { ACTIVE_STATE_KEY } from '@/lib/storage/keys';
import { ACTIVE_STATE_RECORD } from '@/lib/storage/record-types';

import {
  createPersistentStore,
  type PersistenceDependencies,
  type PersistentStore,
} from './persistent-store';

export function createActiveStateStore(
  dependencies: PersistenceDependencies,
): PersistentStore<ActiveState> {
  return createPersistentStore(
    { key: ACTIVE_STATE_KEY, type: ACTIVE_STATE_RECORD, defaultData: EMPTY_ACTIVE_STATE },
    dependencies,
  );
}
