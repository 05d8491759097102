import { Mutex } from 'async-mutex';
import { fromByteArray } from 'base64-js';
import BluetoothClassic, { type BluetoothNativeDevice } from 'react-native-bluetooth-classic';

import { encodeLatin1 } from '../bytes';
import type { BluetoothAdapter } from './bluetooth';

/**
 * With no delimiter, a read takes the whole buffer under a lock, and Latin-1 keeps every byte.
 * The `binary` type has no lock, so it can lose a reply that arrives during a read. A read listener
 * is no alternative: adding one crashes the app if the connection has just dropped.
 */
const CONNECTION_OPTIONS = { connectionType: 'delimited', delimiter: '', charset: 'ISO-8859-1' };

/** The Serial Port Profile, on Android. */
export function createSppAdapter(): BluetoothAdapter {
  const mutexesByAddress = new Map<string, Mutex>();
  let discoverySubscription: { remove(): void } | undefined;

  /**
   * The library cannot cancel a connection attempt, and refuses a second to the same address. So an
   * attempt that has timed out must end, and be closed, before the next one starts.
   */
  async function runInOrder(address: string, operation: () => Promise<unknown>): Promise<void> {
    const mutex = mutexesByAddress.get(address) ?? new Mutex();
    mutexesByAddress.set(address, mutex);
    await mutex.runExclusive(operation);
  }

  return {
    transport: 'spp',

    async scanDevices(onDevice) {
      function reportDevice({ address, name, type }: BluetoothNativeDevice): void {
        if (type !== 'LOW_ENERGY')
          onDevice({ transport: 'spp', address, deviceName: name || address });
      }
      discoverySubscription = BluetoothClassic.onDeviceDiscovered(({ device }) =>
        reportDevice(device),
      );
      await Promise.all([
        BluetoothClassic.getBondedDevices().then((devices) => devices.forEach(reportDevice)),
        BluetoothClassic.startDiscovery().then((devices) => devices.forEach(reportDevice)),
      ]);
    },

    async stopScan() {
      discoverySubscription?.remove();
      await BluetoothClassic.cancelDiscovery();
    },

    waitUntilIdle: async (address) => mutexesByAddress.get(address)?.waitForUnlock(),

    connectDevice: (address) =>
      runInOrder(address, () => BluetoothClassic.connectToDevice(address, CONNECTION_OPTIONS)),

    async writeBytes(address, bytes) {
      await BluetoothClassic.writeToDevice(address, fromByteArray(bytes), 'base64');
    },

    readBytes: async (address) => encodeLatin1(await BluetoothClassic.readFromDevice(address)),

    disconnectDevice: (address) =>
      runInOrder(address, () => BluetoothClassic.disconnectFromDevice(address)),
  };
}
