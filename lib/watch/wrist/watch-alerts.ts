import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import {
  type AlertSchedule,
  getAlertSchedule,
  getUpcomingAlerts,
} from '@/lib/domain/time/alert-schedule';
import type { Services } from '@/lib/services/services';
import type { PersistentState } from '@/lib/stores/persistent-store';
import { getDisplayedJob, getDisplayedPhaseTimes, type Outbox } from './outbox';

const SCHEDULED_ALERT_COUNT = 30;

function getOutboxSchedule(outbox: Outbox): AlertSchedule | null {
  const job = getDisplayedJob(outbox);
  const intervalMinutes = outbox.snapshot?.alertMinutes ?? 0;
  return job && getAlertSchedule(getDisplayedPhaseTimes(job), null, intervalMinutes);
}

/**
 * Schedules the watch's own on-scene alerts as notifications, because its display is usually off
 * and the phone may be out of range. Returns the function that stops following `outbox`.
 */
export function startWatchAlerts(
  outbox: StoreApi<PersistentState<Outbox>>,
  { alerts: service, clock }: Pick<Services, 'alerts' | 'clock'>,
): () => void {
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

  function runTask(task: () => Promise<void>): void {
    // After a failure the display still shows each alert, and the next change tries again.
    mutex.runExclusive(task).catch(() => undefined);
  }

  runTask(requestPermission);
  runTask(updateNotifications);
  return outbox.subscribe(() => runTask(updateNotifications));
}
