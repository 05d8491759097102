import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';
import { SETTINGS_KEY } from '@/lib/storage/keys';
import { SETTINGS_RECORD } from '@/lib/storage/record-types';

import {
  createPersistentStore,
  type PersistenceDependencies,
  type PersistentStore,
} from './persistent-store';

export type SettingsStore = PersistentStore<Settings>;

export function createSettingsStore(dependencies: PersistenceDependencies): SettingsStore {
  return createPersistentStore(
    {
      key: SETTINGS_KEY,
      type: SETTINGS_RECORD,
      defaultData: DEFAULT_SETTINGS,
      // The unreadable settings may have had the app lock on.
      fallbackData: { ...DEFAULT_SETTINGS, isAppLockOn: true },
    },
    dependencies,
  );
}
