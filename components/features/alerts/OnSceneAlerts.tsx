import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import { useStores } from '@/hooks/use-app';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useHaptics } from '@/hooks/use-haptics';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { formatAlertTitle } from '@/lib/domain/time/alert-schedule';
import type { AlertState } from '@/lib/stores/alert-store';

function useForegroundTracking(): void {
  const { alerts } = useStores();
  useEffect(() => {
    // `inactive` is still on screen, such as under Control Centre.
    const handleChange = (status: AppStateStatus): void =>
      alerts.setIsForeground(status !== 'background');
    handleChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleChange);
    return () => {
      subscription.remove();
      // While the recovery screen replaces this component, notifications give every alert.
      alerts.setIsForeground(false);
    };
  }, [alerts]);
}

function hasSchedulingFailed({ schedule, notificationStatus }: AlertState): boolean {
  return schedule !== null && notificationStatus === 'failed';
}

function useAlertFeedback(): void {
  const { alerts } = useStores();
  const haptics = useHaptics();
  const showError = useErrorToast();
  useEffect(
    () =>
      alerts.subscribe((state, previous) => {
        if (state.lastAlert && state.lastAlert !== previous.lastAlert) {
          haptics.playHaptic('warning');
          AccessibilityInfo.announceForAccessibility(formatAlertTitle(state.lastAlert));
        }
        if (hasSchedulingFailed(state) && !hasSchedulingFailed(previous))
          showError('The alert may not sound when locked', 'Keep SceneStamp on screen.');
      }),
    [alerts, haptics, showError],
  );
}

function KeepAwake(): null {
  // Deactivation rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Mounted once. Gives each alert its haptic and announcement, and keeps the screen on in a job. */
export function OnSceneAlerts(): ReactElement | null {
  useForegroundTracking();
  useAlertFeedback();
  const isJobActive = useActiveJobId() !== null;
  const isKeepAwakeOn = useSettings(({ keepAwake }) => keepAwake);
  return isJobActive && isKeepAwakeOn ? <KeepAwake /> : null;
}
