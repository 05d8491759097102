import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler, Dimensions, Platform } from 'react-native';

import { App } from '@/app/App';
import { PRESS_DEBOUNCE_MS } from '@/components/primitives/form/double-tap';
import { SystemTimePicker } from '@/components/primitives/form/SystemTimePicker';

import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { createMemoryStorage } from '../fakes/memory-storage';

type Name = string | RegExp;

const appStateListeners = new Set<(status: AppStateStatus) => void>();
let backListeners: (() => boolean | null | undefined)[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T10:00:00Z') });
  setWindowSize(390, 844);
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

export function setWindowSize(width: number, height: number, fontScale = 1) {
  const size = { width, height, scale: 3, fontScale };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Runs timers and pending promises. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jumps the clock, as a locked phone does, to `HH:mm[:ss]` on 10 January 2027 or to an ISO time. */
export function setClock(time: string) {
  jest.setSystemTime(new Date(time.includes('T') ? time : `2027-01-10T${time}`));
}

export async function launchApp(services = createFakeServices()) {
  render(<App services={{ ...services, TimePicker: SystemTimePicker }} />);
  await advanceTime(0);
  await advanceTime(PRESS_DEBOUNCE_MS);
  return services;
}

/** Kills the app, and launches it on a copy of what is in storage at that moment. */
export function relaunchApp({ storage, database }: FakeServices) {
  const storedValues = new Map(storage.values);
  const storedDatabase = database.copyCommitted();
  screen.unmount();
  return launchApp(createFakeServices(createMemoryStorage(storedValues), storedDatabase));
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTime(0);
}

/** Returns false if nothing handled the press, in which case Android leaves the app. */
export async function pressAndroidBack() {
  let isHandled = false;
  act(() => {
    isHandled = [...backListeners].reverse().some((listener) => listener());
  });
  await advanceTime(PRESS_DEBOUNCE_MS);
  return isHandled;
}

/** Presses the control whose screen-reader label is `name`, and waits out the debounce. */
export async function press(name: Name) {
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
  await advanceTime(PRESS_DEBOUNCE_MS);
}

/** Taps `firstName`, then taps `secondName`, which has taken its position, 350 ms later. */
export async function doubleTap(firstName: Name, secondName: Name) {
  for (const name of [firstName, secondName]) {
    await act(async () =>
      fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX: 200, pageY: 700 } }),
    );
    await advanceTime(350);
  }
  await advanceTime(PRESS_DEBOUNCE_MS);
}

export async function longPress(name: Name) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await advanceTime(PRESS_DEBOUNCE_MS);
}

export async function typeText(label: Name, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Picks `HH:mm` through the real time-picker adapter of the current platform. */
export async function pickTime(timeOfDay: string) {
  const date = new Date(`2021-07-14T${timeOfDay}`);
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('time-picker'), 'change', { nativeEvent });
    return;
  }
  const dialog = jest.requireMock(
    '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  );
  dialog.default.open.mockResolvedValueOnce({ action: 'timeSetAction', ...nativeEvent });
  await press('Pick hour and minute');
}

export async function startJob(services?: FakeServices) {
  const launchedServices = await launchApp(services);
  await press('Start Job');
  return launchedServices;
}

export async function openPane(name: string) {
  await press('Job');
  await press(name);
}

export async function endJob(outcome: 'Hospital handover' | 'Stand down' | 'Life extinct') {
  await press('Job');
  await press('End job');
  await press(outcome);
  await press(/^End job( anyway)?$/);
}

/** Presses Share text, and returns what the share sheet received. */
export async function getSharedText({ textSharing }: FakeServices) {
  await press('Share text');
  return textSharing.shareText.mock.lastCall?.[1] ?? '';
}
