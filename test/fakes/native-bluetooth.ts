import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import {
  createSimulatedSession,
  type SimulatedSession,
} from '@/dev/fakes/printer/simulated-session';
import { createSimulatorStore } from '@/dev/fakes/printer/simulator-state';
import { SIMULATED_PRINTERS } from '@/dev/fakes/simulated-printer';

// Stand-ins for the two libraries' native modules, written from their Swift and Java sources.
// The libraries' own JavaScript runs unchanged above them.

type Callback = (...values: unknown[]) => void;

export const ZEBRA_UUIDS = {
  service: '38EB4A80-C570-11E3-9507-0002A5D5C51B',
  read: '38EB4A81-C570-11E3-9507-0002A5D5C51B',
  write: '38EB4A82-C570-11E3-9507-0002A5D5C51B',
};

export const simulator = createSimulatorStore();
export const classicModule = {} as ReturnType<typeof createClassicModule>;
export const bleModule = {} as ReturnType<typeof createBleModule>;

function openSession(address: string) {
  const printer = Object.values(SIMULATED_PRINTERS).find((other) => other.address === address);
  if (!printer) throw new Error(`No device has address ${address}`);
  return createSimulatedSession(printer, simulator);
}

function createClassicModule() {
  const { address, deviceName } = SIMULATED_PRINTERS['SPP-R310'];
  let session: SimulatedSession;
  return {
    addListener: jest.fn(),
    removeListener: jest.fn(),
    isBluetoothEnabled: jest.fn(async () => true),
    getBondedDevices: jest.fn(async () => [{ address, name: deviceName, type: 'CLASSIC' }]),
    startDiscovery: jest.fn(async (): Promise<object[]> => []),
    cancelDiscovery: jest.fn(async () => true),
    connectToDevice: jest.fn(async (deviceAddress: string, _options: object) => {
      session = openSession(deviceAddress);
      return { address: deviceAddress };
    }),
    writeToDevice: jest.fn(async (_address: string, base64: string) => {
      session.receiveBytes(Buffer.from(base64, 'base64'));
      return true;
    }),
    readFromDevice: jest.fn(async (_address: string) => {
      const reply = Buffer.from(session.takeReplyBytes());
      if (Platform.OS === 'ios') return reply.toString('latin1');
      return reply.length > 0 ? `${reply.toString('base64')}\n` : '';
    }),
    disconnectFromDevice: jest.fn(async (_address: string) => {
      session.closeSession();
      return true;
    }),
  };
}

function createBleModule() {
  let session: SimulatedSession | undefined;
  let isStarted = false;
  const respond = (...values: unknown[]) =>
    jest.fn((...args: unknown[]) => (args.at(-1) as Callback)(...values));
  return {
    isStarted: jest.fn((callback: Callback) => callback(null, isStarted)),
    start: jest.fn((_options: object, callback: Callback) => {
      isStarted = true;
      callback();
    }),
    checkState: respond('on'),
    scan: respond(),
    stopScan: respond(),
    retrieveServices: respond(null, {}),
    startNotification: respond(),
    getMaximumWriteValueLengthForWithoutResponse: respond(null, 182),
    connect: jest.fn((id: string, _options: object, callback: Callback) => {
      session = openSession(id);
      callback();
    }),
    write: jest.fn(
      (
        id: string,
        service: string,
        _uuid: string,
        data: number[],
        _size: number,
        done: Callback,
      ) => {
        session?.receiveBytes(Uint8Array.from(data));
        const value = Array.from(session?.takeReplyBytes() ?? []);
        const characteristic = ZEBRA_UUIDS.read.toLowerCase();
        DeviceEventEmitter.emit('bleValue', { peripheral: id, service, characteristic, value });
        done();
      },
    ),
    disconnect: jest.fn((_id: string, _force: boolean, callback: Callback) => {
      session?.closeSession();
      callback();
    }),
    onDiscoverPeripheral: jest.fn((listener: Callback) =>
      DeviceEventEmitter.addListener('bleDiscovery', listener),
    ),
    onDidUpdateValueForCharacteristic: jest.fn((listener: Callback) =>
      DeviceEventEmitter.addListener('bleValue', listener),
    ),
  };
}

export function resetNativeBluetooth() {
  simulator.setState(simulator.getInitialState());
  Object.assign(classicModule, createClassicModule());
  Object.assign(bleModule, createBleModule());
}

export function getCalledNativeMethods() {
  return [...Object.entries(classicModule), ...Object.entries(bleModule)]
    .filter(([, method]) => method.mock.calls.length > 0)
    .map(([name]) => name);
}

resetNativeBluetooth();
Object.assign(NativeModules, { RNBluetoothClassic: classicModule, BleManager: bleModule });
