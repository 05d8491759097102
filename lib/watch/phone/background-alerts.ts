import type { Job } from '@/lib/domain/job/job';
import { getPhaseTimes } from '@/lib/domain/job/phases';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import {
  getAlertSchedule,
  getRunningOnSceneEpochMs,
  getUpcomingAlerts,
  SCHEDULED_ALERT_COUNT,
} from '@/lib/domain/time/alert-schedule';
import { getNow } from '@/lib/services/clock';
import type { Services } from '@/lib/services/services';
import { ACTIVE_STATE_KEY, SETTINGS_KEY } from '@/lib/storage/keys';
import { readRecord } from '@/lib/storage/record';
import { ACTIVE_STATE_RECORD, SETTINGS_RECORD } from '@/lib/storage/record-types';

import { parseWatchMessage } from '../protocol/protocol';
import { findReviewReason, mergeEntryEvent, mergeUndoEvent } from './merge';

export type BackgroundServices = Pick<Services, 'storage' | 'clock' | 'alerts'>;

/**
 * Makes the phone's alerts follow stamps in `messages` while the app's stores are not running. It
 * writes and acknowledges nothing, so it cannot conflict with a launch.
 */
export async function updateAlertsFromMessages(
  messages: string[],
  { storage, clock, alerts }: BackgroundServices,
): Promise<void> {
  const activeState = await readRecord(storage, ACTIVE_STATE_KEY, ACTIVE_STATE_RECORD);
  const settings = await readRecord(storage, SETTINGS_KEY, SETTINGS_RECORD);
  const activeJob = activeState.status === 'valid' && activeState.data.activeJob;
  if (!activeJob) return;

  const now = getNow(clock);
  const job = messages
    .flatMap((message) => parseWatchMessage(message)?.events ?? [])
    .filter(({ jobId }) => jobId === activeJob.id)
    .reduce<Job>((current, event) => {
      if (event.type === 'undo') return mergeUndoEvent(current, event);
      return findReviewReason(current, event, now) ? current : mergeEntryEvent(current, event, now);
    }, activeJob);

  const phaseTimes = getPhaseTimes(job);
  const { alertMinutes } = settings.status === 'valid' ? settings.data : DEFAULT_SETTINGS;
  const schedule = getAlertSchedule(phaseTimes, null, alertMinutes);
  await alerts.setNotifications({
    alerts: schedule ? getUpcomingAlerts(schedule, now.epochMs, SCHEDULED_ALERT_COUNT) : [],
    stopwatchStartEpochMs: getRunningOnSceneEpochMs(phaseTimes, null),
  });
}
