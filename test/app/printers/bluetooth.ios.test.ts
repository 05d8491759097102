import { DeviceEventEmitter } from 'react-native';

import { SIMULATED_PRINTERS } from '@/dev/fakes/simulated-printer';

import { bleModule, classicModule, ZEBRA_UUIDS } from '../../fakes/native-bluetooth';
import { getDeviceStatus, LINES, printOnDevice, scanOnDevice } from '../../support/device-printer';

const bixolon = { ...SIMULATED_PRINTERS['SPP-R310'], transport: 'accessory' } as const;
const zebra = { ...SIMULATED_PRINTERS.ZQ220Plus, transport: 'ble' } as const;
const anyCallback = expect.any(Function);

beforeEach(() => jest.useFakeTimers());

function setBluetoothStates(...states: string[]) {
  bleModule.checkState.mockImplementation((callback) =>
    (callback as (state?: string) => void)(states.length > 1 ? states.shift() : states[0]),
  );
}

describe('access', () => {
  test.each([
    ['unauthorized', 'bluetoothDenied'],
    ['off', 'bluetoothOff'],
    ['unknown', 'bluetoothOff'],
  ])('state %s is reported as %s', async (state, problem) => {
    setBluetoothStates(state);
    expect(await getDeviceStatus(zebra)).toMatchObject({ isOk: false, problem });
  });

  test('waits for the answer to the permission prompt', async () => {
    setBluetoothStates('unknown', 'unknown', 'on');
    expect(await getDeviceStatus(zebra)).toMatchObject({ isOk: true });
  });

  test('starts BleManager only once', async () => {
    await getDeviceStatus(zebra);
    await getDeviceStatus(zebra);
    expect(bleModule.start.mock.calls).toEqual([[{ showAlert: false }, anyCallback]]);
  });
});

describe('scan', () => {
  test('lists paired accessories and named peripherals', async () => {
    setTimeout(() => {
      DeviceEventEmitter.emit('bleDiscovery', { id: 'A', advertising: { localName: 'XXZSV1' } });
      DeviceEventEmitter.emit('bleDiscovery', { id: 'B', advertising: {} });
    }, 1000);
    expect(await scanOnDevice()).toEqual([
      { transport: 'accessory', address: bixolon.address, deviceName: bixolon.deviceName },
      { transport: 'ble', address: 'A', deviceName: 'XXZSV1' },
    ]);
  });

  test('has no service filter', async () => {
    await scanOnDevice();
    expect(bleModule.scan.mock.lastCall?.[0]).toMatchObject({ serviceUUIDs: [] });
  });

  test('stops, and removes its listener', async () => {
    await scanOnDevice();
    expect(bleModule.stopScan).toHaveBeenCalledTimes(1);
    expect(DeviceEventEmitter.listenerCount('bleDiscovery')).toBe(0);
  });
});

test.each([bixolon, zebra])('prints to the $model over $transport', async (printer) => {
  expect(await printOnDevice(printer)).toMatchObject({
    result: { isOk: true, value: { isConfirmed: true } },
    printedLines: LINES,
  });
});

describe('ExternalAccessory', () => {
  test('connects with a numeric charset and no read listener', async () => {
    await getDeviceStatus(bixolon);
    expect(classicModule.connectToDevice).toHaveBeenCalledWith(bixolon.address, {
      delimiter: '',
      charset: 0x0201,
    });
    expect(classicModule.addListener).not.toHaveBeenCalled();
  });

  test('waits out a first report that Bluetooth is off', async () => {
    classicModule.isBluetoothEnabled.mockResolvedValueOnce(false);
    await getDeviceStatus(bixolon);
    const [, secondCheckOrder] = classicModule.isBluetoothEnabled.mock.invocationCallOrder;
    expect(classicModule.connectToDevice.mock.invocationCallOrder[0]).toBeGreaterThan(
      secondCheckOrder,
    );
  });

  test('writes at most 64 bytes at a time', async () => {
    await printOnDevice(bixolon);
    const sizes = classicModule.writeToDevice.mock.calls.map(([, data]) => atob(data).length);
    expect(Math.max(...sizes)).toBe(64);
  });

  test('treats a write that returns false as a failure', async () => {
    classicModule.writeToDevice.mockResolvedValue(false);
    expect(await getDeviceStatus(bixolon)).toMatchObject({ isOk: false, problem: 'notFound' });
  });
});

describe('BLE', () => {
  test("uses Zebra's characteristics, writing with response in chunks of MTU - 3", async () => {
    const { service, read, write } = ZEBRA_UUIDS;
    await getDeviceStatus(zebra);
    expect(bleModule.startNotification).toHaveBeenCalledWith(
      zebra.address,
      service,
      read,
      anyCallback,
    );
    expect(bleModule.write).toHaveBeenCalledWith(
      zebra.address,
      service,
      write,
      [0x1b, 0x68],
      182,
      anyCallback,
    );
  });

  test('cancels a connection that never completes', async () => {
    bleModule.connect.mockImplementation(() => undefined);
    expect(await getDeviceStatus(zebra)).toMatchObject({ isOk: false, problem: 'notFound' });
    expect(bleModule.disconnect).toHaveBeenCalledWith(zebra.address, true, anyCallback);
  });

  test('removes its reply listener on disconnecting', async () => {
    await getDeviceStatus(zebra);
    expect(DeviceEventEmitter.listenerCount('bleValue')).toBe(0);
  });
});
