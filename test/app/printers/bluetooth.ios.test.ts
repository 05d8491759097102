import fc from 'fast-check';
import { DeviceEventEmitter } from 'react-native';

import { SIMULATED_PRINTERS } from '@/dev/fakes/simulated-printer';

import {
  accessoryModule,
  accessoryStream,
  bleModule,
  resetNativeBluetooth,
  ZEBRA_UUIDS,
} from '../../fakes/native-bluetooth';
import {
  createDeviceService,
  getDeviceStatus,
  getPrintedLines,
  LINES,
  printOnDevice,
  scanOnDevice,
} from '../../support/device-printer';
import { runToCompletion } from '../../support/run-timers';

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
    ['unknown', 'bluetoothDenied'],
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

test.each([bixolon, zebra])('runs two queued operations over $transport', async (printer) => {
  const service = createDeviceService();
  const results = Promise.all([service.getStatus(printer), service.getStatus(printer)]);
  expect(await runToCompletion(results)).toMatchObject([{ isOk: true }, { isOk: true }]);
});

describe('ExternalAccessory', () => {
  /** How many bytes the stream accepts in each of the three status queries before a document. */
  const STATUS_SPACE_COUNTS = [3, 3, 4];

  test('prints every line, however few bytes the stream accepts in each write', async () => {
    const spaceCountArbitrary = fc.oneof(fc.constant(0), fc.nat(4), fc.nat(300));
    await fc.assert(
      fc.asyncProperty(fc.array(spaceCountArbitrary, { minLength: 20 }), async (spaceCounts) => {
        resetNativeBluetooth();
        accessoryStream.spaceCounts = [...spaceCounts];
        expect(await printOnDevice(bixolon)).toMatchObject({
          result: { isOk: true, value: { isConfirmed: true } },
          printedLines: LINES,
        });
      }),
      { numRuns: 30 },
    );
  });

  test('reports a partial printout if the stream stays full', async () => {
    accessoryStream.spaceCounts = [...STATUS_SPACE_COUNTS, 100];
    accessoryStream.defaultSpaceCount = 0;
    expect(await printOnDevice(bixolon)).toEqual({
      result: { isOk: false, problem: 'notFound', isPartial: true },
      printedLines: LINES.slice(0, 4),
    });
  });

  test('sends none of a timed-out document in the next session', async () => {
    accessoryStream.spaceCounts = [...STATUS_SPACE_COUNTS];
    accessoryStream.defaultSpaceCount = 0;
    const service = createDeviceService();
    const print = service.printText(bixolon, LINES, jest.fn()).then(() => {
      accessoryStream.defaultSpaceCount = Infinity;
    });
    const nextPrint = service.printText(bixolon, ['Next'], jest.fn());
    await runToCompletion(Promise.all([print, nextPrint]));
    expect(getPrintedLines()).toEqual(['Next']);
  });

  test('treats a rejected write as a failure', async () => {
    accessoryModule.writeBytes.mockRejectedValue(new Error('The accessory disconnected'));
    expect(await getDeviceStatus(bixolon)).toMatchObject({ isOk: false, problem: 'notFound' });
  });

  test('waits for a printer that has just been switched on', async () => {
    for (let pollCount = 0; pollCount < 10; pollCount += 1)
      accessoryModule.getAccessories.mockResolvedValueOnce([]);
    expect(await getDeviceStatus(bixolon)).toMatchObject({ isOk: true });
  });

  test('opens no session with a printer that iOS never lists', async () => {
    accessoryModule.getAccessories.mockResolvedValue([]);
    expect(await getDeviceStatus(bixolon)).toMatchObject({ problem: 'notFound' });
    expect(accessoryModule.openSession).not.toHaveBeenCalled();
  });

  test('closes its session', async () => {
    await getDeviceStatus(bixolon);
    expect(accessoryModule.closeSession).toHaveBeenCalledTimes(1);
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

  test.each(['bleValue', 'bleDisconnection'])(
    'removes its %s listener on disconnecting',
    async (eventName) => {
      await getDeviceStatus(zebra);
      expect(DeviceEventEmitter.listenerCount(eventName)).toBe(0);
    },
  );
});
