import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

import { getUpcomingAlerts } from '@/lib/domain/time/alert-schedule';
import { createDeviceAlertService } from '@/lib/services/device-alerts';
import type { IntervalNotification } from '@/modules/interval-notifications';

import { createFakeNotifeeModule } from '../fakes/fake-notifee-module';
import { parseTime } from '../support/job-builder';

// Only the native modules are replaced: the library's JavaScript validates every call.
let mockNativeModule = createFakeNotifeeModule();
jest.mock('react-native-notify-kit/dist/NotifeeNativeModule', () => ({
  __esModule: true,
  default: class {
    emitter = { addListener: jest.fn() };
    get native() {
      return mockNativeModule;
    }
  },
}));
// On iOS both modules use the system's one list of pending notifications.
const scheduleNotification = jest.fn(async (notification: IntervalNotification) => {
  mockNativeModule.pending.set(notification.id, { notification });
});
if (Platform.OS === 'ios')
  Object.assign(globalThis.expo.modules, { IntervalNotifications: { scheduleNotification } });
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), seekTo: jest.fn() })),
}));

const onSceneEpochMs = parseTime('10:00').epochMs;
const [firstAlert, secondAlert, thirdAlert] = getUpcomingAlerts(
  { onSceneEpochMs, intervalMinutes: 5 },
  onSceneEpochMs,
  3,
);

function buildPlan(...alerts: (typeof firstAlert)[]) {
  return { alerts, stopwatchStartEpochMs: onSceneEpochMs };
}

function getPendingTitles() {
  return [...mockNativeModule.pending.values()].map(({ notification }) => notification.title);
}

function getNativeScheduleFunction() {
  return Platform.OS === 'ios' ? scheduleNotification : mockNativeModule.createTriggerNotification;
}

async function scheduleFirstAlert() {
  await createDeviceAlertService().setNotifications(buildPlan(firstAlert));
  return [...mockNativeModule.pending.values()][0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: onSceneEpochMs });
  jest.clearAllMocks();
  mockNativeModule = createFakeNotifeeModule();
});

test('an alert shows only the minutes on scene', async () => {
  const { notification } = await scheduleFirstAlert();
  expect(notification).toMatchObject({ title: '5 minutes on scene', body: 'On-scene alert' });
});

test('a new plan cancels and creates only what differs', async () => {
  const service = createDeviceAlertService();
  await service.setNotifications(buildPlan(firstAlert, secondAlert));
  await service.setNotifications(buildPlan(secondAlert, thirdAlert));
  expect(getPendingTitles()).toEqual(['10 minutes on scene', '15 minutes on scene']);
  expect(getNativeScheduleFunction()).toHaveBeenCalledTimes(3);
});

test('an alert whose time moves is scheduled again', async () => {
  const service = createDeviceAlertService();
  await service.setNotifications(
    buildPlan({ ...firstAlert, epochMs: firstAlert.epochMs + 12_000 }),
  );
  await service.setNotifications(buildPlan(firstAlert));
  expect(getPendingTitles()).toEqual(['5 minutes on scene']);
  expect(getNativeScheduleFunction()).toHaveBeenCalledTimes(2);
});

test('after a clock change, an alert that is still planned is scheduled again', async () => {
  const service = createDeviceAlertService();
  await service.setNotifications(buildPlan(thirdAlert));
  jest.setSystemTime(onSceneEpochMs - 3_600_000);
  await service.setNotifications(buildPlan(thirdAlert));
  expect(getNativeScheduleFunction()).toHaveBeenCalledTimes(2);
});

test('of two overlapping plans the later applies', async () => {
  const service = createDeviceAlertService();
  await Promise.all(
    [firstAlert, secondAlert].map((alert) => service.setNotifications(buildPlan(alert))),
  );
  expect(getPendingTitles()).toEqual(['10 minutes on scene']);
});

test('an empty plan removes every notification', async () => {
  const service = createDeviceAlertService();
  await service.setNotifications(buildPlan(firstAlert));
  await service.setNotifications({ alerts: [], stopwatchStartEpochMs: null });
  expect(mockNativeModule.pending.size + mockNativeModule.displayed.size).toBe(0);
});

test('the first plan after a launch replaces the notifications of the previous run', async () => {
  await createDeviceAlertService().setNotifications(buildPlan(firstAlert));
  await createDeviceAlertService().setNotifications(buildPlan(secondAlert));
  expect(getPendingTitles()).toEqual(['10 minutes on scene']);
});

test('an alert that is already past does not stop the later ones', async () => {
  jest.setSystemTime(firstAlert.epochMs);
  await createDeviceAlertService().setNotifications(buildPlan(firstAlert, secondAlert));
  expect(getPendingTitles()).toEqual(['10 minutes on scene']);
});

test('a rejected notification is created by the next plan', async () => {
  const service = createDeviceAlertService();
  getNativeScheduleFunction().mockRejectedValueOnce(new Error('Native failure'));
  await expect(service.setNotifications(buildPlan(firstAlert))).rejects.toThrow('Native failure');
  await service.setNotifications(buildPlan(firstAlert));
  expect(getPendingTitles()).toEqual(['5 minutes on scene']);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'notAsked'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('authorization status %d is %s', async (authorizationStatus, expectedPermission) => {
  mockNativeModule.settings.authorizationStatus = authorizationStatus;
  expect(await createDeviceAlertService().getPermission()).toBe(expectedPermission);
});

// One test, because the module keeps its player for the rest of the run.
test('the sound plays in silent mode, from its start and at full volume each time', async () => {
  const service = createDeviceAlertService();
  await service.playSound();
  const player = jest.mocked(createAudioPlayer).mock.results[0].value;
  player.volume = 0.5;
  await service.playSound();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.volume).toBe(1);
  expect(player.play).toHaveBeenCalledTimes(2);
});

if (Platform.OS === 'ios') {
  test('an alert has the bundled sound', async () => {
    const { notification } = await scheduleFirstAlert();
    expect(notification).toMatchObject({ soundFileName: 'on_scene_alert.wav' });
  });

  test('alerts at the same local time, either side of a clock change, keep their instants', async () => {
    const startEpochMs = Date.parse('2026-10-25T00:30:00+01:00');
    jest.setSystemTime(startEpochMs);
    const schedule = { onSceneEpochMs: startEpochMs, intervalMinutes: 60 };
    await createDeviceAlertService().setNotifications(
      buildPlan(...getUpcomingAlerts(schedule, startEpochMs, 2)),
    );
    expect(scheduleNotification.mock.calls.map(([{ epochMs }]) => epochMs)).toEqual([
      Date.parse('2026-10-25T01:30:00+01:00'),
      Date.parse('2026-10-25T01:30:00+00:00'),
    ]);
  });

  test("the library's trigger, which follows the local clock, is not used", async () => {
    await scheduleFirstAlert();
    expect(mockNativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('there is no stopwatch notification', async () => {
    await scheduleFirstAlert();
    expect(mockNativeModule.displayed.size).toBe(0);
  });

  test('the prompt asks for alerts and sound', async () => {
    await createDeviceAlertService().requestPermission();
    expect(mockNativeModule.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({ alert: true, sound: true, provisional: false }),
    );
  });

  test('notifications without sound are muted', async () => {
    mockNativeModule.settings.ios.sound = 0;
    expect(await createDeviceAlertService().getPermission()).toBe('muted');
  });

  test("a denied permission opens the app's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await createDeviceAlertService().openSystemSettings('denied');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'android') {
  test('an alert uses an alarm-clock trigger', async () => {
    const { trigger } = await scheduleFirstAlert();
    expect(trigger).toMatchObject({
      type: TriggerType.TIMESTAMP,
      timestamp: firstAlert.epochMs,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  test('an alert shows the time at which it was due', async () => {
    const { notification } = await scheduleFirstAlert();
    expect(notification.android).toMatchObject({
      timestamp: firstAlert.epochMs,
      showTimestamp: true,
    });
  });

  test("an alert's channel has high importance and the bundled sound", async () => {
    const { notification } = await scheduleFirstAlert();
    expect(mockNativeModule.channels.get(notification.android?.channelId)).toMatchObject({
      importance: AndroidImportance.HIGH,
      sound: 'on_scene_alert',
    });
  });

  test('a silent, ongoing notification counts up from on scene', async () => {
    await scheduleFirstAlert();
    const [{ android }] = mockNativeModule.displayed.values();
    expect(android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'up',
      timestamp: onSceneEpochMs,
    });
    expect(mockNativeModule.channels.get(android?.channelId)).not.toHaveProperty('sound');
  });

  test('disabled exact alarms are reported', async () => {
    mockNativeModule.settings.android.alarm = 0;
    expect(await createDeviceAlertService().getPermission()).toBe('exactAlarmsOff');
  });

  test.each([
    ['unchanged', {}, 'granted'],
    ['blocked', { importance: AndroidImportance.NONE }, 'muted'],
    ['set to silent', { importance: AndroidImportance.LOW }, 'muted'],
    ['without a sound', { soundURI: undefined }, 'muted'],
  ])('an alert channel that is %s is reported correctly', async (_name, change, expected) => {
    const { notification } = await scheduleFirstAlert();
    Object.assign(mockNativeModule.channels.get(notification.android?.channelId) ?? {}, change);
    expect(await createDeviceAlertService().getPermission()).toBe(expected);
  });

  test.each([
    ['denied', 'openNotificationSettings', [null]],
    ['muted', 'openNotificationSettings', ['on-scene-alert']],
    ['exactAlarmsOff', 'openAlarmPermissionSettings', []],
  ] as const)('permission %s calls %s', async (permission, methodName, expectedArguments) => {
    await createDeviceAlertService().openSystemSettings(permission);
    expect(mockNativeModule[methodName]).toHaveBeenCalledWith(...expectedArguments);
  });
}
