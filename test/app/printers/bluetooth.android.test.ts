import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';

import { SIMULATED_PRINTERS } from '@/dev/fakes/simulated-printer';
import { waitForDelay } from '@/lib/printing/timers';

import { classicModule } from '../../fakes/native-bluetooth';
import {
  createDeviceService,
  getDeviceStatus,
  LINES,
  printOnDevice,
  scanOnDevice,
} from '../../support/device-printer';
import { runToCompletion } from '../../support/run-timers';

const { 'SPP-R310': bixolon, ZQ220Plus: zebra } = SIMULATED_PRINTERS;

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function setPermissionResult(result: string) {
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(
      async (permissions) => Object.fromEntries(permissions.map((name) => [name, result])) as never,
    );
}

beforeEach(() => {
  jest.useFakeTimers();
  setApiLevel(34);
  setPermissionResult('granted');
});

describe('access', () => {
  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('API level %d requests %j', async (apiLevel, expected) => {
    setApiLevel(apiLevel);
    await getDeviceStatus(zebra);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(expected);
  });

  test.each(['denied', 'never_ask_again'])('%s is reported as denied', async (result) => {
    setPermissionResult(result);
    expect(await getDeviceStatus(zebra)).toMatchObject({ problem: 'bluetoothDenied' });
  });

  test('an unanswered prompt is reported as denied', async () => {
    jest.mocked(PermissionsAndroid.requestMultiple).mockReturnValue(new Promise(() => undefined));
    expect(await getDeviceStatus(zebra)).toMatchObject({ problem: 'bluetoothDenied' });
  });

  test('Bluetooth turned off during an operation is reported as off', async () => {
    classicModule.isBluetoothEnabled.mockResolvedValueOnce(true).mockResolvedValue(false);
    classicModule.writeToDevice.mockRejectedValue(new Error('BLUETOOTH_NOT_ENABLED'));
    expect(await getDeviceStatus(zebra)).toMatchObject({ problem: 'bluetoothOff' });
  });

  test('reports that Bluetooth is off', async () => {
    classicModule.isBluetoothEnabled.mockResolvedValue(false);
    expect(await getDeviceStatus(zebra)).toMatchObject({ problem: 'bluetoothOff' });
  });
});

describe('scan', () => {
  test('lists paired and discovered devices, except those with only BLE', async () => {
    classicModule.startDiscovery.mockImplementation(async () => {
      await waitForDelay(1000);
      const device = { address: 'A', name: 'XXZSV1', type: 'DUAL' };
      DeviceEventEmitter.emit('DEVICE_DISCOVERED', { device });
      return [{ address: 'B', name: 'Heart rate strap', type: 'LOW_ENERGY' }];
    });
    expect(await scanOnDevice()).toEqual([
      { transport: 'spp', address: bixolon.address, deviceName: bixolon.deviceName },
      { transport: 'spp', address: 'A', deviceName: 'XXZSV1' },
    ]);
  });

  test('cancels a discovery that never finishes', async () => {
    classicModule.startDiscovery.mockReturnValue(new Promise(() => undefined));
    await scanOnDevice();
    expect(classicModule.cancelDiscovery).toHaveBeenCalledTimes(1);
  });
});

test.each([bixolon, zebra])('prints to the $model over SPP', async (printer) => {
  expect(await printOnDevice(printer)).toMatchObject({
    result: { isOk: true, value: { isConfirmed: true } },
    printedLines: LINES,
  });
});

test('opens the connection type whose buffer has a lock, with every byte kept', async () => {
  await getDeviceStatus(zebra);
  expect(classicModule.connectToDevice).toHaveBeenCalledWith(zebra.address, {
    connectionType: 'delimited',
    delimiter: '',
    charset: 'ISO-8859-1',
  });
});

test('adds no read listener, which crashes the app if the connection has dropped', async () => {
  await getDeviceStatus(zebra);
  expect(classicModule.addListener).not.toHaveBeenCalled();
});

describe('while a timed-out connection attempt is still running', () => {
  async function getStatusAfterTimeout(nextPrinter: typeof zebra, attemptDurationMs: number) {
    const connectToDevice = classicModule.connectToDevice.getMockImplementation();
    let isConnecting = true;
    classicModule.connectToDevice
      .mockImplementationOnce(async () => {
        await waitForDelay(attemptDurationMs);
        isConnecting = false;
        throw new Error('Connection failed');
      })
      .mockImplementationOnce(async (address, options) => {
        if (isConnecting && address === zebra.address) throw new Error('ALREADY_CONNECTING');
        return connectToDevice!(address, options);
      });
    const service = createDeviceService();
    void service.getStatus(zebra);
    return runToCompletion(service.getStatus(nextPrinter));
  }

  test.each([20_000, 40_000])('a retry waits %d ms for it to end', async (durationMs) => {
    expect(await getStatusAfterTimeout(zebra, durationMs)).toMatchObject({ isOk: true });
  });

  test('another printer does not wait', async () => {
    expect(await getStatusAfterTimeout(bixolon, 60_000)).toMatchObject({ isOk: true });
  });
});

test('closes a connection that succeeds after its timeout', async () => {
  let isConnected = false;
  classicModule.connectToDevice.mockImplementation(async (address) => {
    await waitForDelay(30_000);
    isConnected = true;
    return { address };
  });
  classicModule.disconnectFromDevice.mockImplementation(async () => (isConnected = false));

  expect(await getDeviceStatus(zebra)).toMatchObject({ problem: 'notFound' });
  expect(isConnected).toBe(false);
});
