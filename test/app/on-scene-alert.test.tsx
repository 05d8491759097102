import { act, screen } from '@testing-library/react-native';

import { formatTimestamp } from '@/lib/domain/time/time-format';

import type { FakeServices } from '../fakes/fake-services';
import {
  advanceTime,
  endJob,
  launchApp,
  longPress,
  openPane,
  pickTime,
  press,
  relaunchApp,
  setAppState,
  setClock,
  startJob,
} from '../support/app-driver';
import { buildJob, buildPhase, parseTime } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

const EMPTY_PLAN = { alerts: [], stopwatchStartEpochMs: null };

/** The job is on scene from 10:00:00, which is also the current time. */
function launchOnScene(alertMinutes = 5) {
  const activeJob = buildJob([buildPhase('onScene', '10:00')]);
  return launchApp(createStoredServices({ activeJob, settings: { alertMinutes } }));
}

/** Runs every clock tick up to `time` in one batch, so the app renders once. */
async function advanceTo(time: string) {
  act(() => jest.advanceTimersByTime(parseTime(time).epochMs - Date.now()));
  await advanceTime(0);
}

function getNotificationTimes({ alerts }: FakeServices, count: number) {
  return alerts.system.plan.alerts
    .slice(0, count)
    .map(({ epochMs }) => formatTimestamp({ epochMs, utcOffsetMinutes: 0 }, 'HH:mm:ss'));
}

describe('in the foreground', () => {
  test('with an interval of 5 minutes, a sound plays at 5:00', async () => {
    const { alerts } = await launchApp();
    await press('Settings');
    await press(/^On-scene alert/);
    await press('5 min');
    await press('Back');
    await press('Dashboard');
    await press('Start Job');
    await openPane('Timings');
    setClock('10:12:00');
    await press(/^On scene/);
    await press('Dashboard');

    await advanceTo('10:16:59.999');
    expect(alerts.playSound).not.toHaveBeenCalled();
    await advanceTo('10:17:00');
    expect(alerts.playSound).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('stopwatch')).toHaveTextContent('05:00');
  });

  test('an alert has a haptic and a visible cue, even if audio fails', async () => {
    const { alerts, haptics } = await launchOnScene();
    alerts.playSound.mockRejectedValue(new Error('Audio session is busy'));
    await advanceTo('10:05:00');
    expect(haptics.playHaptic).toHaveBeenCalledWith('warning');
    expect(screen.getByText('5 minutes on scene')).toBeOnTheScreen();
  });

  test('it sounds once at each multiple of the interval', async () => {
    const { alerts } = await launchOnScene();
    await advanceTo('10:15:30');
    expect(alerts.playSound).toHaveBeenCalledTimes(3);
  });

  test('the Dashboard counts down to the next alert', async () => {
    await launchOnScene();
    await advanceTo('10:04:08');
    expect(screen.getByText('Next alert in 0:52')).toBeOnTheScreen();
  });

  test('an interval of 0 gives no sound and no countdown', async () => {
    const { alerts } = await launchOnScene(0);
    await advanceTo('10:10:30');
    expect(alerts.playSound).not.toHaveBeenCalled();
    expect(screen.queryByText(/^Next alert/)).toBeNull();
  });

  test('it sounds while a system overlay makes the app inactive', async () => {
    const { alerts } = await launchOnScene();
    await setAppState('inactive');
    await advanceTo('10:05:00');
    expect(alerts.playSound).toHaveBeenCalledTimes(1);
  });

  test('the next alert has a delayed notification, which sounds if the app crashes', async () => {
    const services = await launchOnScene();
    expect(getNotificationTimes(services, 2)).toEqual(['10:05:12', '10:10:00']);
  });

  test('sounding an alert cancels its notification', async () => {
    const services = await launchOnScene();
    await advanceTo('10:05:00');
    expect(getNotificationTimes(services, 1)).toEqual(['10:10:12']);
  });
});

describe('in the background', () => {
  test('every coming alert is a notification, within the iOS limit of 64', async () => {
    const services = await launchOnScene();
    await setAppState('background');
    expect(getNotificationTimes(services, 2)).toEqual(['10:05:00', '10:10:00']);
    expect(services.alerts.system.plan.alerts).toHaveLength(60);
  });

  test('the app itself plays nothing', async () => {
    const { alerts } = await launchOnScene();
    await setAppState('background');
    await advanceTo('10:05:30');
    expect(alerts.playSound).not.toHaveBeenCalled();
  });

  test('returning just after a notification plays no backlog', async () => {
    const { alerts } = await launchOnScene();
    await setAppState('background');
    setClock('10:15:01');
    await setAppState('active');
    await advanceTo('10:19:59');
    expect(alerts.playSound).not.toHaveBeenCalled();
  });

  test('an alert that has sounded is not scheduled again', async () => {
    const services = await launchOnScene();
    await advanceTo('10:05:00');
    await setAppState('background');
    expect(getNotificationTimes(services, 1)).toEqual(['10:10:00']);
  });

  test('the ongoing stopwatch counts from on scene, even with the alert off', async () => {
    const { alerts } = await launchOnScene(0);
    expect(alerts.system.plan).toEqual({
      alerts: [],
      stopwatchStartEpochMs: parseTime('10:00').epochMs,
    });
  });

  test('the user is told if notifications cannot be scheduled', async () => {
    const { alerts } = await launchOnScene();
    alerts.setNotifications.mockRejectedValueOnce(new Error('Native failure'));
    await setAppState('active');
    expect(screen.getByText('The alert may not sound when locked')).toBeOnTheScreen();
  });
});

describe('changes during a job', () => {
  async function backDateOnScene(timeOfDay: string) {
    await openPane('Timings');
    await longPress(/^On scene/);
    await pickTime(timeOfDay);
    await press(`Save ${timeOfDay}:00`);
  }

  test('a back-dated on scene skips past alerts and sounds at the next multiple', async () => {
    const { alerts } = await launchOnScene();
    await backDateOnScene('09:48');
    await advanceTo('10:02:59');
    expect(alerts.playSound).not.toHaveBeenCalled();
    await advanceTo('10:03:00');
    expect(screen.getByText('15 minutes on scene')).toBeOnTheScreen();
  });

  test('a back-dated on scene moves the notifications', async () => {
    const services = await launchOnScene();
    await backDateOnScene('09:48');
    expect(getNotificationTimes(services, 2)).toEqual(['10:03:12', '10:08:00']);
  });

  test('a changed interval counts from on scene, not from the change', async () => {
    const services = await launchOnScene(30);
    setClock('10:07:00');
    await press('Settings');
    await press(/^On-scene alert/);
    await press('5 min');
    expect(getNotificationTimes(services, 1)).toEqual(['10:10:12']);
    await press('Back');
    await press('Dashboard');
    await advanceTo('10:10:00');
    expect(services.alerts.playSound).toHaveBeenCalledTimes(1);
    expect(screen.getByText('10 minutes on scene')).toBeOnTheScreen();
  });

  test('a restart repeats no alert and keeps the later ones', async () => {
    const services = await launchOnScene();
    await advanceTo('10:05:00');
    const { alerts } = await relaunchApp(services);
    await advanceTo('10:09:59');
    expect(alerts.playSound).not.toHaveBeenCalled();
    await advanceTo('10:10:00');
    expect(alerts.playSound).toHaveBeenCalledTimes(1);
  });

  test.each<[string, () => Promise<void>]>([
    ['leaving scene', () => openPane('Timings').then(() => press(/^Leaving scene/))],
    ['ending the job without leaving scene', () => endJob('Stand down')],
    [
      'discarding the job',
      async () => {
        await press('Job');
        await press('End job');
        await press(/^Discard/);
        await press('Discard job');
      },
    ],
  ])('%s stops the alert and cancels every notification', async (_name, stopStopwatch) => {
    const { alerts } = await launchOnScene();
    await stopStopwatch();
    await advanceTo('10:05:30');
    expect(alerts.system.plan).toEqual(EMPTY_PLAN);
    expect(alerts.playSound).not.toHaveBeenCalled();
  });

  test('a launch with no job cancels notifications left by an earlier run', async () => {
    const { alerts } = await launchApp();
    expect(alerts.setNotifications).toHaveBeenLastCalledWith(EMPTY_PLAN);
  });

  test('an entry that does not affect the schedule makes no notification call', async () => {
    const { alerts } = await startJob();
    alerts.setNotifications.mockClear();
    await press('Mark');
    expect(alerts.setNotifications).not.toHaveBeenCalled();
  });
});
