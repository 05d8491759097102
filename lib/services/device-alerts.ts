import { Mutex } from 'async-mutex';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  IOSNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit';

import { type Alert, formatAlertTitle, getAlertId } from '@/lib/domain/time/alert-schedule';
import { MINUTE_MS, SECOND_MS } from '@/lib/domain/time/timestamp';
import { getIntervalNotifications } from '@/modules/interval-notifications';

import { playAlertSound } from './alert-sound';
import type { AlertPermission, AlertService } from './alerts';

// Native resources that app.config.ts adds to the build.
const SOUND_NAME = 'on_scene_alert';
const ICON_NAME = 'notification_icon';

const STOPWATCH_NOTIFICATION_ID = 'on-scene-stopwatch';
// Android drops an app's new notifications once 50 are displayed.
const ALERT_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_CLOCK_DRIFT_MS = 5 * SECOND_MS;

// Android fixes a channel's sound and importance at creation: changing either needs a new id.
const ALERT_CHANNEL: AndroidChannel = {
  id: 'on-scene-alert',
  name: 'On-scene alert',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
  sound: SOUND_NAME,
  vibration: true,
};

const STOPWATCH_CHANNEL: AndroidChannel = {
  id: 'on-scene-stopwatch',
  name: 'On-scene stopwatch',
  // Silent, but above LOW, which the lock screen may hide.
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
  badge: false,
};

async function isAlertChannelMuted(): Promise<boolean> {
  const channel = await notifee.getChannel(ALERT_CHANNEL.id);
  if (!channel) return false;
  const importance = channel.importance ?? AndroidImportance.NONE;
  return importance < AndroidImportance.DEFAULT || !channel.soundURI;
}

async function getPermission(): Promise<AlertPermission> {
  const { authorizationStatus, android, ios } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'notAsked';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  if (Platform.OS === 'ios')
    return ios.sound === IOSNotificationSetting.ENABLED ? 'granted' : 'muted';
  if (await isAlertChannelMuted()) return 'muted';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'exactAlarmsOff' : 'granted';
}

function openSystemSettings(permission: AlertPermission): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  if (permission === 'exactAlarmsOff') return notifee.openAlarmPermissionSettings();
  return notifee.openNotificationSettings(permission === 'muted' ? ALERT_CHANNEL.id : undefined);
}

function getAlertContent(alert: Alert): { id: string; title: string; body: string } {
  return { id: getAlertId(alert), title: formatAlertTitle(alert), body: 'On-scene alert' };
}

/**
 * On iOS the library turns a timestamp into a local date and time, which names another instant once
 * the UTC offset changes. It still cancels these notifications, by their ids.
 */
function createIosNotification(alert: Alert): Promise<void> {
  return getIntervalNotifications().scheduleNotification({
    ...getAlertContent(alert),
    soundFileName: `${SOUND_NAME}.wav`,
    epochMs: alert.epochMs,
  });
}

async function createAndroidNotification(alert: Alert): Promise<void> {
  await notifee.createTriggerNotification(
    {
      ...getAlertContent(alert),
      android: {
        channelId: ALERT_CHANNEL.id,
        category: AndroidCategory.ALARM,
        smallIcon: ICON_NAME,
        visibility: AndroidVisibility.PUBLIC,
        // Without exact alarms, the notification can appear later than this.
        timestamp: alert.epochMs,
        showTimestamp: true,
        timeoutAfter: ALERT_TIMEOUT_MS,
        // Android 7 has no channels.
        importance: AndroidImportance.HIGH,
        sound: SOUND_NAME,
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: alert.epochMs,
      // Doze limits every other alarm type to one in nine minutes.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
}

async function setStopwatchNotification(startEpochMs: number | null): Promise<void> {
  if (startEpochMs === null) return notifee.cancelNotification(STOPWATCH_NOTIFICATION_ID);
  await notifee.displayNotification({
    id: STOPWATCH_NOTIFICATION_ID,
    title: 'On scene',
    body: 'Tap to open the job',
    android: {
      channelId: STOPWATCH_CHANNEL.id,
      smallIcon: ICON_NAME,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      timestamp: startEpochMs,
      showTimestamp: true,
      showChronometer: true,
    },
  });
}

/** Changes when the user or the network sets the clock. */
function getClockOffsetMs(): number {
  return Date.now() - performance.now();
}

export function createDeviceAlertService(): AlertService {
  // The library requires a handler. A press only opens the app, which the system does itself.
  notifee.onBackgroundEvent(() => Promise.resolve());

  const mutex = new Mutex();
  const scheduledAlerts = new Map<string, Alert>();
  /** The offset under which `scheduledAlerts` were scheduled, or null before the first plan. */
  let clockOffsetMs: number | null = null;

  /**
   * After a force stop, Android has dropped the alarms that the library still lists as pending.
   * After a clock change, the delay of each iOS notification no longer ends at its alert's time.
   */
  async function resetStaleNotifications(): Promise<void> {
    const offsetMs = getClockOffsetMs();
    if (clockOffsetMs !== null && Math.abs(offsetMs - clockOffsetMs) <= MAX_CLOCK_DRIFT_MS) return;
    await notifee.cancelAllNotifications();
    scheduledAlerts.clear();
    await notifee.createChannels([ALERT_CHANNEL, STOPWATCH_CHANNEL]);
    clockOffsetMs = offsetMs;
  }

  /** Sends only the difference, because iOS suspends the app soon after it leaves the screen. */
  async function setAlertNotifications(alerts: Alert[]): Promise<void> {
    const obsoleteIds = [...scheduledAlerts]
      .filter(
        ([id, { epochMs }]) =>
          !alerts.some((alert) => getAlertId(alert) === id && alert.epochMs === epochMs),
      )
      .map(([id]) => id);
    if (obsoleteIds.length > 0) await notifee.cancelAllNotifications(obsoleteIds);
    obsoleteIds.forEach((id) => scheduledAlerts.delete(id));

    for (const alert of alerts) {
      const id = getAlertId(alert);
      // The library rejects a past trigger, and time has passed since `alerts` was computed.
      if (scheduledAlerts.has(id) || alert.epochMs <= Date.now()) continue;
      await (Platform.OS === 'ios'
        ? createIosNotification(alert)
        : createAndroidNotification(alert));
      scheduledAlerts.set(id, alert);
    }
  }

  return {
    playSound: playAlertSound,
    getPermission,
    openSystemSettings,
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    setNotifications: ({ alerts, stopwatchStartEpochMs }) =>
      mutex.runExclusive(async () => {
        await resetStaleNotifications();
        await setAlertNotifications(alerts);
        if (Platform.OS === 'android') await setStopwatchNotification(stopwatchStartEpochMs);
      }),
  };
}
