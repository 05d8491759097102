import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '@/hooks/use-app';

/** Runs the clock and the features' background work, and retries writes when the app state changes. */
export function useAppLifecycle(): void {
  const { clock, appLock, startStores, retryWrites } = useStores();

  useEffect(() => startStores(), [startStores]);

  useEffect(() => {
    const { startTicking } = clock.getState();
    let stopTicking = startTicking();
    const subscription = AppState.addEventListener('change', (status) => {
      appLock.setInBackground(status === 'background');
      retryWrites();
      // Restarting ticks at once, so no clock shows a stale time after the phone is unlocked.
      stopTicking();
      stopTicking = startTicking();
    });
    return () => {
      subscription.remove();
      stopTicking();
    };
  }, [clock, appLock, retryWrites]);
}
