import { useCallback } from 'react';

import type { Settings } from '@/lib/domain/settings/settings';

import { useStores } from './use-app';
import { useErrorToast } from './use-error-toast';

/** Returns false if the stored settings are unreadable. Tells the user of that, and of a failed write. */
export type UpdateSettings = (getNextSettings: (settings: Settings) => Settings) => boolean;

export function useUpdateSettings(): UpdateSettings {
  const { settings } = useStores();
  const showError = useErrorToast();
  return useCallback(
    (getNextSettings) => {
      if (!settings.update(getNextSettings)) {
        showError(
          'Not changed',
          'Your saved settings cannot be read. See the notice at the top of Settings.',
        );
        return false;
      }
      void settings.flush().then((isSaved) => {
        if (!isSaved) showError('Not saved', 'Keep the app open, and it will try again.');
      });
      return true;
    },
    [settings, showError],
  );
}
