import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/lib/domain/settings/settings';
import { SETTINGS_KEY } from '@/lib/storage/keys';

import {
  createPersistentStore,
  type PersistenceDependencies,
  type PersistentStore,
} from './persistent-store';

export type SettingsStore = PersistentStore<Settings>;

export function createSettingsStore(dependencies: PersistenceDependencies): SettingsStore {
  return createPersistentStore(
    { key: SETTINGS_KEY, schema: settingsSchema, defaultData: DEFAULT_SETTINGS },
    dependencies,
  );
}
