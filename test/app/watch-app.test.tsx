import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createSimulatedWatchServices } from '@/dev/fakes/simulated-watch';
import type { ActiveJob } from '@/lib/domain/job/job';
import type { Settings } from '@/lib/domain/settings/settings';
import { createStores } from '@/lib/stores/create-stores';
import { createWrist } from '@/lib/watch/wrist/wrist';
import { WatchApp } from '@/watch/wear-os/app/WatchApp';

import { createFakeAlertService } from '../fakes/fake-alerts';
import { createMemoryStorage } from '../fakes/memory-storage';
import { advanceTime, doubleTap, press, pressAndroidBack, setClock } from '../support/app-driver';
import { buildEvent, buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

/** Renders the watch app, linked to the stores of a phone. */
async function launchWatch(activeJob?: ActiveJob, settings?: Partial<Settings>) {
  const phoneServices = createStoredServices({ activeJob, settings });
  const { link } = phoneServices.watchTransport;
  link.setState({ isPaired: true });
  const phone = createStores(phoneServices);
  await phone.loadStores();
  phone.watch.start?.();
  const services = {
    ...createSimulatedWatchServices(phoneServices),
    storage: createMemoryStorage(),
    alerts: createFakeAlertService(),
    haptics: phoneServices.haptics,
  };
  let stopWrist: (() => void) | undefined;
  async function renderWatch() {
    stopWrist?.();
    const wrist = createWrist(services);
    stopWrist = wrist.start();
    render(<WatchApp wrist={wrist} screenSize={192} />);
    await advanceTime(0);
  }
  await renderWatch();
  return { ...services, link, renderWatch };
}

function expectText(text: string) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

test('with no job, it says to start one on the phone', async () => {
  await launchWatch();
  expectText('Start a job on your phone');
});

test('a simulation is marked', async () => {
  await launchWatch(buildJob([], { isSimulation: true }));
  expectText('Simulation');
});

test('Next phase starts the stopwatch out of range', async () => {
  const { link } = await launchWatch(buildJob([buildPhase('mobile', '09:50')]));
  link.setState({ isOutOfRange: true });
  await press('On scene, Next phase');
  await advanceTime(65_000);
  expect(screen.getByTestId('watch-stopwatch')).toHaveTextContent('01:05');
});

test('a stamped phase shows its time and cannot be stamped again', async () => {
  await launchWatch(buildJob([buildPhase('mobile', '09:50')]));
  await press('Phases');
  expect(screen.getByLabelText('Mobile, 09:50:00')).toBeDisabled();
});

test("a drug's count includes the phone's doses and the unsent ones", async () => {
  const { link } = await launchWatch(buildJob([buildEvent('fentanyl', '09:55')]));
  link.setState({ isOutOfRange: true });
  await press('Drug');
  await press('Fentanyl ×1');
  expectText('Fentanyl ×2');
});

test('a double tap on Drug logs nothing', async () => {
  await launchWatch(buildJob());
  await doubleTap('Drug', 'Adrenaline (arrest)');
  expect(screen.getByLabelText('Adrenaline (arrest)')).toBeOnTheScreen();
});

test('Undo works out of range on an entry that the phone already has', async () => {
  const { link } = await launchWatch(buildJob());
  await press('Shock');
  link.setState({ isOutOfRange: true });
  await press('Undo, Shock');
  expect(screen.getByLabelText('Shock')).toBeOnTheScreen();
});

test('Undo reaches only the last tap', async () => {
  await launchWatch(buildJob());
  await press('Activation, Next phase');
  await press('Shock');
  await press('Undo, Shock');
  expect(screen.getByLabelText('Undo, Nothing to undo')).toBeDisabled();
});

test('waiting entries survive a kill', async () => {
  const { link, renderWatch } = await launchWatch(buildJob());
  link.setState({ isOutOfRange: true });
  await press('Shock');
  screen.unmount();
  await renderWatch();
  expectText('1 waiting for phone');
});

test('a tap plays one haptic, after its event is stored', async () => {
  const { haptics, storage } = await launchWatch(buildJob());
  const storedValues: (string | undefined)[] = [];
  haptics.playHaptic.mockImplementation(() => storedValues.push(storage.values.get('outbox')));
  await press('Shock');
  expect(storedValues).toEqual([expect.stringContaining('"type":"shock"')]);
});

test('a failed write is felt and shown', async () => {
  const { link, haptics, storage } = await launchWatch(buildJob());
  link.setState({ isOutOfRange: true });
  storage.shouldFail = (operation) => operation === 'write';
  await press('Shock');
  expect(haptics.playHaptic.mock.calls).toEqual([['error']]);
  expectText('Not saved on watch');
});

test('an unreadable outbox is reported, and read again by itself', async () => {
  const { storage, renderWatch } = await launchWatch(buildJob());
  screen.unmount();
  storage.shouldFail = (operation) => operation === 'read';
  await renderWatch();
  expectText('Cannot read saved entries');
  storage.shouldFail = () => false;
  await advanceTime(2000);
  expectText('Job started');
});

describe('the on-scene alert', () => {
  const job = buildJob([buildPhase('onScene', '09:58')]);

  test('shows at the interval that the phone set', async () => {
    await launchWatch(job, { alertMinutes: 5 });
    setClock('10:02:59');
    await advanceTime(1000);
    expectText('5 minutes on scene');
  });

  test('is scheduled for a sleeping display, until leaving scene', async () => {
    const { alerts } = await launchWatch(job, { alertMinutes: 5 });
    expect(alerts.system.plan.alerts[0].epochMs).toBe(Date.parse('2027-01-10T10:03:00Z'));
    await press('At patient, Next phase');
    await press('Leaving scene, Next phase');
    expect(alerts.system.plan.alerts).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  test('the back gesture closes the drug list', async () => {
    await launchWatch(buildJob());
    await press('Drug');
    await pressAndroidBack();
    expect(screen.queryByLabelText('Fentanyl')).toBeNull();
  });
}
