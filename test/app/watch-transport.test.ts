import { DeviceEventEmitter, Platform } from 'react-native';

import { createDeviceWatchTransport } from '@/lib/watch/protocol/device-transport';
import { wearLink } from '@/modules/wear-link';

// Only the native modules are replaced. react-native-watch-connectivity's JavaScript runs unchanged.
const WATCH_CONNECTIVITY_PATH =
  '../../node_modules/react-native-watch-connectivity/lib/module/NativeWatchConnectivity';

jest.mock(
  '../../node_modules/react-native-watch-connectivity/lib/module/NativeWatchConnectivity',
  () => ({
    __esModule: true,
    default: {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      getIsPaired: jest.fn(),
      getIsWatchAppInstalled: jest.fn(),
      getReachability: jest.fn(),
      getQueuedUserInfo: jest.fn(async () => ({})),
      dequeueUserInfo: jest.fn(),
      sendMessage: jest.fn(async () => ({})),
      updateApplicationContext: jest.fn(),
    },
  }),
);

jest.mock('@/modules/wear-link', () => ({
  wearLink: {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    getNodes: jest.fn(async () => []),
    takeMessages: jest.fn(async () => []),
    sendMessage: jest.fn(async () => undefined),
  },
}));

let unsubscribe: (() => void) | undefined;

afterEach(() => {
  unsubscribe?.();
  unsubscribe = undefined;
  jest.clearAllMocks();
});

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function subscribeListener() {
  const listener = { onMessage: jest.fn(), onStatus: jest.fn() };
  unsubscribe = createDeviceWatchTransport().subscribe(listener);
  await flushPromises();
  return listener;
}

if (Platform.OS === 'ios') {
  const session = jest.requireMock(WATCH_CONNECTIVITY_PATH).default;

  test.each([
    [false, false, false, 'notPaired'],
    [true, false, false, 'notInstalled'],
    [true, true, false, 'unreachable'],
    [true, true, true, 'connected'],
  ])(
    'paired %s, installed %s, reachable %s is %s',
    async (paired, installed, reachable, status) => {
      session.getIsPaired.mockResolvedValue(paired);
      session.getIsWatchAppInstalled.mockResolvedValue(installed);
      session.getReachability.mockResolvedValue(reachable);
      expect((await subscribeListener()).onStatus).toHaveBeenLastCalledWith(status);
    },
  );

  test('a message to a sleeping watch is left as the application context', async () => {
    session.sendMessage.mockRejectedValueOnce(new Error('Watch is not reachable'));
    createDeviceWatchTransport().sendMessage('{}');
    await flushPromises();
    expect(session.updateApplicationContext).toHaveBeenCalledWith({ payload: '{}' });
  });

  test('a live message is delivered, and one without a payload is ignored', async () => {
    const { onMessage } = await subscribeListener();
    DeviceEventEmitter.emit('WatchReceiveMessage', { payload: 'live' });
    DeviceEventEmitter.emit('WatchReceiveMessage', {});
    expect(onMessage.mock.calls).toEqual([['live']]);
  });

  test('a message corrects a status that was read before the session activated', async () => {
    session.getIsPaired.mockResolvedValue(true).mockResolvedValueOnce(false);
    session.getIsWatchAppInstalled.mockResolvedValue(true);
    session.getReachability.mockResolvedValue(true);
    const { onStatus } = await subscribeListener();
    DeviceEventEmitter.emit('WatchReceiveMessage', { payload: 'live' });
    await flushPromises();
    expect(onStatus.mock.calls).toEqual([['notPaired'], ['connected']]);
  });

  test('a message does not repeat a correct status', async () => {
    session.getIsPaired.mockResolvedValue(true);
    session.getIsWatchAppInstalled.mockResolvedValue(true);
    const { onStatus } = await subscribeListener();
    DeviceEventEmitter.emit('WatchReceiveMessage', { payload: 'live' });
    await flushPromises();
    expect(onStatus).toHaveBeenCalledTimes(1);
  });

  test('a transfer that arrived before launch is delivered', async () => {
    session.getQueuedUserInfo.mockResolvedValueOnce({ 1: { payload: 'queued' } });
    expect((await subscribeListener()).onMessage.mock.calls).toEqual([['queued']]);
  });
} else {
  const native = jest.mocked(wearLink);
  const NEARBY_WATCH = { id: 'nearby', hasApp: true, isNearby: true };
  const CLOUD_WATCH = { id: 'cloud', hasApp: true, isNearby: false };
  const WATCH_WITHOUT_APP = { id: 'no-app', hasApp: false, isNearby: true };

  test.each([
    ['notPaired', []],
    ['notInstalled', [WATCH_WITHOUT_APP]],
    ['unreachable', [CLOUD_WATCH]],
    ['connected', [CLOUD_WATCH, NEARBY_WATCH]],
  ])('the status is %s for %j', async (status, nodes) => {
    native.getNodes.mockResolvedValue(nodes);
    expect((await subscribeListener()).onStatus.mock.calls).toEqual([[status]]);
  });

  test('a device without the Wearable API has no watch paired', async () => {
    native.getNodes.mockRejectedValue(new Error('API_UNAVAILABLE'));
    expect((await subscribeListener()).onStatus.mock.calls).toEqual([['notPaired']]);
  });

  test('a message never goes through the cloud', async () => {
    native.getNodes.mockResolvedValue([CLOUD_WATCH, NEARBY_WATCH, WATCH_WITHOUT_APP]);
    createDeviceWatchTransport().sendMessage('{}');
    await flushPromises();
    expect(native.sendMessage.mock.calls).toEqual([['nearby', '{}']]);
  });

  test('messages that arrived while the app was not running are delivered', async () => {
    native.takeMessages.mockResolvedValueOnce(['first', 'second']);
    expect((await subscribeListener()).onMessage.mock.calls).toEqual([['first'], ['second']]);
  });

  test('a new message is delivered without repeating the status', async () => {
    const { onMessage, onStatus } = await subscribeListener();
    native.takeMessages.mockResolvedValueOnce(['live']);
    native.addListener.mock.calls[0][1]();
    await flushPromises();
    expect(onMessage.mock.calls).toEqual([['live']]);
    expect(onStatus).toHaveBeenCalledTimes(1);
  });
}
