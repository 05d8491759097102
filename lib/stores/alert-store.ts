import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { getPhaseTimes, type PhaseTimes } from '@/lib/domain/job/phases';
import {
  type Alert,
  type AlertSchedule,
  getAlertSchedule,
  getNextAlert,
  getRunningOnSceneEpochMs,
  getUpcomingAlerts,
  SCHEDULED_ALERT_COUNT,
} from '@/lib/domain/time/alert-schedule';
import { isClockSetBack } from '@/lib/domain/time/clock-changes';
import { SECOND_MS } from '@/lib/domain/time/timestamp';
import type { AlertPermission, NotificationPlan } from '@/lib/services/alerts';
import type { Services } from '@/lib/services/services';

import type { CoreStores, FeatureStore } from './core-stores';

// An older alert is dropped: it would announce a time that the stopwatch no longer shows.
const MAX_ALERT_DELAY_MS = 10 * SECOND_MS;
// Longer than MAX_ALERT_DELAY_MS, so that the app and the notification never both sound an alert.
const BACKUP_DELAY_MS = 12 * SECOND_MS;
const EMPTY_PLAN: NotificationPlan = { alerts: [], stopwatchStartEpochMs: null };

/** `failed` means that the last call to the notification system was rejected. */
export type NotificationStatus = AlertPermission | 'failed';

export interface AlertState {
  /** Null until first read. */
  notificationStatus: NotificationStatus | null;
  /** The active job's schedule. */
  schedule: AlertSchedule | null;
  /** The latest alert that sounded in the foreground. */
  lastAlert: Alert | null;
}

export interface AlertStore extends StoreApi<AlertState>, FeatureStore {
  setIsForeground(isForeground: boolean): void;
  /** Reads the permission and updates the notifications. Never rejects. */
  syncNotifications(): Promise<void>;
}

/**
 * Every alert is scheduled as a notification. In the foreground the app sounds the next one itself
 * and then cancels its notification, which is delayed so that it sounds only after a crash.
 */
export function createAlertStore(
  { clock: clockStore, activeState, settings }: CoreStores,
  { alerts: service, clock }: Pick<Services, 'alerts' | 'clock'>,
): AlertStore {
  const store = createStore<AlertState>()(() => ({
    notificationStatus: null,
    schedule: null,
    lastAlert: null,
  }));
  const mutex = new Mutex();
  let isForeground = false;
  let stopwatchStartEpochMs: number | null = null;
  /** Alerts up to this instant have sounded or been dropped. */
  let handledEpochMs = 0;
  let lastSeenEpochMs = 0;

  function getNotificationPlan(): NotificationPlan {
    const { schedule } = store.getState();
    const afterEpochMs = Math.max(handledEpochMs, clock.getEpochMs());
    const alerts = schedule ? getUpcomingAlerts(schedule, afterEpochMs, SCHEDULED_ALERT_COUNT) : [];
    const [nextAlert, ...laterAlerts] = alerts;
    if (!isForeground || !nextAlert) return { alerts, stopwatchStartEpochMs };
    const backupAlert = { ...nextAlert, epochMs: nextAlert.epochMs + BACKUP_DELAY_MS };
    return { alerts: [backupAlert, ...laterAlerts], stopwatchStartEpochMs };
  }

  function syncNotifications(): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        const permission = await service.getPermission();
        const canNotify = permission !== 'notAsked' && permission !== 'denied';
        await service.setNotifications(canNotify ? getNotificationPlan() : EMPTY_PLAN);
        store.setState({ notificationStatus: permission });
      } catch {
        store.setState({ notificationStatus: 'failed' });
      }
    });
  }

  /** Alerts that were handled or skipped while the clock was ahead are due again. */
  function handleClockChange(): void {
    const nowEpochMs = clock.getEpochMs();
    if (isClockSetBack(Math.max(lastSeenEpochMs, handledEpochMs), nowEpochMs)) {
      handledEpochMs = nowEpochMs;
      store.setState({ lastAlert: null });
      void syncNotifications();
    }
    lastSeenEpochMs = nowEpochMs;
  }

  function playDueAlert(): void {
    handleClockChange();
    const { schedule } = store.getState();
    if (!isForeground || !schedule) return;
    const nowEpochMs = clock.getEpochMs();
    const alert = getNextAlert(schedule, Math.max(handledEpochMs, nowEpochMs - MAX_ALERT_DELAY_MS));
    if (alert.epochMs > nowEpochMs) return;
    handledEpochMs = alert.epochMs;
    store.setState({ lastAlert: alert });
    // If audio is unavailable, such as during a call, the haptic and the visible cue remain.
    service.playSound().catch(() => undefined);
    void syncNotifications();
  }

  function updateSchedule(): void {
    const { activeJob } = activeState.getState().data;
    const phaseTimes: PhaseTimes = activeJob ? getPhaseTimes(activeJob) : {};
    const startEpochMs = getRunningOnSceneEpochMs(phaseTimes, null);
    const schedule = getAlertSchedule(phaseTimes, null, settings.getState().data.alertMinutes);
    if (startEpochMs === stopwatchStartEpochMs && shallow(schedule, store.getState().schedule))
      return;
    stopwatchStartEpochMs = startEpochMs;
    handledEpochMs = clock.getEpochMs();
    store.setState({ schedule });
    void syncNotifications();
  }

  return {
    ...store,
    syncNotifications,

    setIsForeground(nextIsForeground) {
      // An alert that became due since the last tick would be left out of the next plan.
      playDueAlert();
      isForeground = nextIsForeground;
      handledEpochMs = Math.max(handledEpochMs, clock.getEpochMs());
      void syncNotifications();
    },

    start() {
      const unsubscribeFunctions = [
        clockStore.subscribe(playDueAlert),
        activeState.subscribe(updateSchedule),
        settings.subscribe(updateSchedule),
      ];
      updateSchedule();
      void syncNotifications();
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
