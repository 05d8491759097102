import { useCallback } from 'react';

import type { Settings } from '@/lib/domain/settings/settings';

import { useStores } from './use-app';
import { useToast } from './use-toast';

/** Returns false, after telling the user, if the stored settings are unreadable. */
export type UpdateSettings = (getNextSettings: (settings: Settings) => Settings) => boolean;

export function useUpdateSettings(): UpdateSettings {
  const { settings } = useStores();
  const showToast = useToast();
  return useCallback(
    (getNextSettings) => {
      const isUpdated = settings.update(getNextSettings);
      if (!isUpdated) {
        showToast(
          'error',
          'Not changed',
          'Your saved settings cannot be read. See the notice at the top of Settings.',
        );
      }
      return isUpdated;
    },
    [settings, showToast],
  );
}
