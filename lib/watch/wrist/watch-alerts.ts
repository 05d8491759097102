import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import {
  type AlertSchedule,
  getAlertSchedule,
  getUpcomingAlerts,
  SCHEDULED_ALERT_COUNT,
} from '@/lib/domain/time/alert-schedule';
import type { Services } from '@/lib/services/services';
import type { PersistentState } from '@/lib/stores/persistent-store';

import { getDisplayedJob, getDisplayedPhaseTimes, type Outbox } from './outbox';

interface WatchAlerts {
  /** Brings the notifications up to date with the outbox. Never rejects. */
  updateNotifications: () => Promise<void>;
  /** Shows the system's prompt if it has never been shown. Never rejects. */
  requestPermission: () => Promise<void>;
}

function getOutboxSchedule(outbox: Outbox): AlertSchedule | null {
  const job = getDisplayedJob(outbox);
  const intervalMinutes = outbox.snapshot?.alertMinutes ?? 0;
  return job && getAlertSchedule(getDisplayedPhaseTimes(job), null, intervalMinutes);
}

/**
 * Schedules the watch's own on-scene alerts as notifications, because its display is usually off
 * and the phone may be out of range.
 */
export function createWatchAlerts(
  outbox: StoreApi<PersistentState<Outbox>>,
  { alerts: service, clock }: Pick<Services, 'alerts' | 'clock'>,
): WatchAlerts {
  const mutex = new Mutex();
  let appliedSchedule: AlertSchedule | null | undefined;

  async function updateNotifications(): Promise<void> {
    const { data, isLoaded } = outbox.getState();
    const schedule = getOutboxSchedule(data);
    if (!isLoaded || shallow(schedule, appliedSchedule)) return;
    const alerts = schedule
      ? getUpcomingAlerts(schedule, clock.getEpochMs(), SCHEDULED_ALERT_COUNT)
      : [];
    await service.setNotifications({ alerts, stopwatchStartEpochMs: null });
    appliedSchedule = schedule;
  }

  async function requestPermission(): Promise<void> {
    if ((await service.getPermission()) === 'notAsked') await service.requestPermission();
  }

  return {
    // After a failure the display still shows each alert, and the next change tries again.
    updateNotifications: () => mutex.runExclusive(updateNotifications).catch(() => undefined),
    // Outside the mutex, so that an unanswered prompt does not delay the notifications.
    requestPermission: () => requestPermission().catch(() => undefined),
  };
}
