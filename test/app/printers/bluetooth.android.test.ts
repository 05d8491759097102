import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';

import { SIMULATED_PRINTERS } from '@/dev/fakes/simulated-printer';
import { waitFor } from '@/lib/printing/timers';

import { classicModule } from '../../fakes/native-bluetooth';
import { getDeviceStatus, LINES, printOnDevice, scanOnDevice } from '../../support/device-printer';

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

  test('reports that Bluetooth is off', async () => {
    classicModule.isBluetoothEnabled.mockResolvedValue(false);
    expect(await getDeviceStatus(zebra)).toMatchObject({ problem: 'bluetoothOff' });
  });
});

describe('scan', () => {
  test('lists paired and discovered devices, except those with only BLE', async () => {
    classicModule.startDiscovery.mockImplementation(async () => {
      await waitFor(1000);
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

test('opens a binary connection', async () => {
  await getDeviceStatus(zebra);
  expect(classicModule.connectToDevice).toHaveBeenCalledWith(zebra.address, {
    connectionType: 'binary',
  });
});

test('closes a connection that succeeds after its timeout', async () => {
  let isConnected = false;
  classicModule.connectToDevice.mockImplementation(async (address) => {
    await waitFor(30_000);
    isConnected = true;
    return { address };
  });
  classicModule.disconnectFromDevice.mockImplementation(async () => (isConnected = false));

  expect(await getDeviceStatus(zebra)).toMatchObject({ problem: 'notFound' });
  expect(isConnected).toBe(false);
});
