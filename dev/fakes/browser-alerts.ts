import { createStore, type StoreApi } from 'zustand';

import { playAlertSound } from '@/lib/services/alert-sound';
import type { AlertPermission, AlertService, NotificationPlan } from '@/lib/services/alerts';

interface SimulatedSystem {
  permission: AlertPermission;
  plan: NotificationPlan;
}

export interface BrowserAlertService extends AlertService {
  system: StoreApi<SimulatedSystem>;
  /** Acts as a user who changes the permission in system settings and returns to the app. */
  setPermission(permission: AlertPermission): void;
}

export function isBrowserAlertService(service: AlertService): service is BrowserAlertService {
  return 'system' in service;
}

/** Plays the real sound. Notifications are only listed in the dev panel, never delivered. */
export function createBrowserAlertService(): BrowserAlertService {
  const system = createStore<SimulatedSystem>()(() => ({
    permission: 'notAsked',
    plan: { alerts: [], stopwatchStartEpochMs: null },
  }));

  function setPermission(permission: AlertPermission): void {
    system.setState({ permission });
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    system,
    setPermission,
    async playSound() {
      // A browser refuses audio until the page has had a user gesture.
      if (navigator.userActivation.hasBeenActive) await playAlertSound();
    },
    getPermission: async () => system.getState().permission,
    requestPermission: async () => setPermission('granted'),
    openSystemSettings: async () => setPermission('granted'),
    setNotifications: async (plan) => system.setState({ plan }),
  };
}
