import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import {
  createSimulatedSession,
  type SimulatedSession,
} from '@/dev/fakes/printer/simulated-session';
import { createSimulatorStore } from '@/dev/fakes/printer/simulator-state';
import { SIMULATED_PRINTERS } from '@/dev/fakes/simulated-printer';
import { waitForDelay } from '@/lib/printing/timers';

// Stand-ins for the three native modules, written from their Swift and Java sources.
// The JavaScript above them runs unchanged.

const BLE_DISCONNECTION_DELAY_MS = 100;

type Callback = (...values: unknown[]) => void;

export const ZEBRA_UUIDS = {
  service: '38EB4A80-C570-11E3-9507-0002A5D5C51B',
  read: '38EB4A81-C570-11E3-9507-0002A5D5C51B',
  write: '38EB4A82-C570-11E3-9507-0002A5D5C51B',
};

/** `spaceCounts` is how many bytes each coming write accepts; `defaultSpaceCount` applies after. */
export const accessoryStream = { spaceCounts: [] as number[], defaultSpaceCount: Infinity };
export const simulator = createSimulatorStore();
export const classicModule = {} as ReturnType<typeof createClassicModule>;
export const accessoryModule = {} as ReturnType<typeof createAccessoryModule>;
export const bleModule = {} as ReturnType<typeof createBleModule>;

function openSession(address: string) {
  const printer = Object.values(SIMULATED_PRINTERS).find((other) => other.address === address);
  if (!printer) throw new Error(`No device has address ${address}`);
  return createSimulatedSession(printer, simulator);
}

function createClassicModule() {
  const { address, deviceName } = SIMULATED_PRINTERS['SPP-R310'];
  let session: SimulatedSession;
  let connectedAddress: string | undefined;
  return {
    addListener: jest.fn(),
    removeListener: jest.fn(),
    isBluetoothEnabled: jest.fn(async () => true),
    getBondedDevices: jest.fn(async () => [{ address, name: deviceName, type: 'CLASSIC' }]),
    startDiscovery: jest.fn(async (): Promise<object[]> => []),
    cancelDiscovery: jest.fn(async () => true),
    connectToDevice: jest.fn(async (deviceAddress: string, _options: object) => {
      session = openSession(deviceAddress);
      connectedAddress = deviceAddress;
      return { address: deviceAddress };
    }),
    writeToDevice: jest.fn(async (_address: string, base64: string) => {
      session.receiveBytes(Buffer.from(base64, 'base64'));
      return true;
    }),
    readFromDevice: jest.fn(async (_address: string) =>
      Buffer.from(session.takeReplyBytes()).toString('latin1'),
    ),
    disconnectFromDevice: jest.fn(async (deviceAddress: string) => {
      if (deviceAddress !== connectedAddress) throw new Error('NOT_CURRENTLY_CONNECTED');
      session.closeSession();
      return true;
    }),
  };
}

function createAccessoryModule() {
  const { address, deviceName } = SIMULATED_PRINTERS['SPP-R310'];
  let session: SimulatedSession | undefined;
  function getSession() {
    if (!session) throw new Error('No session is open');
    return session;
  }
  return {
    getAccessories: jest.fn(async () => [{ serialNumber: address, name: deviceName }]),
    openSession: jest.fn(async (serialNumber: string) => {
      session = openSession(serialNumber);
    }),
    writeBytes: jest.fn(async (bytes: number[]) => {
      const spaceCount = accessoryStream.spaceCounts.shift() ?? accessoryStream.defaultSpaceCount;
      const acceptedBytes = Uint8Array.from(bytes.slice(0, spaceCount));
      getSession().receiveBytes(acceptedBytes);
      return acceptedBytes.length;
    }),
    takeReceivedBytes: jest.fn(async () => Array.from(getSession().takeReplyBytes())),
    closeSession: jest.fn(async () => {
      session?.closeSession();
      session = undefined;
    }),
  };
}

function createBleModule() {
  let pendingDisconnection: Promise<void> | undefined;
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
      if (pendingDisconnection) {
        void pendingDisconnection.then(() => callback(`Peripheral did disconnect: ${id}`));
        return;
      }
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
    disconnect: jest.fn((id: string, _force: boolean, callback: Callback) => {
      session?.closeSession();
      pendingDisconnection = waitForDelay(BLE_DISCONNECTION_DELAY_MS).then(() => {
        pendingDisconnection = undefined;
        DeviceEventEmitter.emit('bleDisconnection', { peripheral: id });
      });
      callback();
    }),
    onDisconnectPeripheral: jest.fn((listener: Callback) =>
      DeviceEventEmitter.addListener('bleDisconnection', listener),
    ),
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
  Object.assign(accessoryStream, { spaceCounts: [], defaultSpaceCount: Infinity });
  Object.assign(accessoryModule, createAccessoryModule());
  Object.assign(bleModule, createBleModule());
}

export function getCalledNativeMethods() {
  return [classicModule, accessoryModule, bleModule]
    .flatMap((nativeModule) => Object.entries<jest.Mock>(nativeModule))
    .filter(([, method]) => method.mock.calls.length > 0)
    .map(([name]) => name);
}

resetNativeBluetooth();
Object.assign(NativeModules, { BleManager: bleModule });
if (Platform.OS === 'ios')
  Object.assign(globalThis.expo.modules, { AccessoryLink: accessoryModule });
else Object.assign(NativeModules, { RNBluetoothClassic: classicModule });
