import type { EventSubscription } from 'react-native';
import BleManager from 'react-native-ble-manager';

import { splitIntoChunks } from '../bytes';
import { pollForValue, waitForDelay } from '../timers';
import type { BluetoothAdapter } from './bluetooth';

const ZEBRA_SERVICE_UUID = '38EB4A80-C570-11E3-9507-0002A5D5C51B';
const ZEBRA_READ_UUID = '38EB4A81-C570-11E3-9507-0002A5D5C51B';
const ZEBRA_WRITE_UUID = '38EB4A82-C570-11E3-9507-0002A5D5C51B';
const DEFAULT_WRITE_SIZE = 20;
const SCAN_DURATION_MS = 10_000;
const DISCONNECTION_TIMEOUT_MS = 1500;

/** Zebra's printing service over Bluetooth Low Energy, on iOS. `BleManager` must be started. */
export function createBleAdapter(): BluetoothAdapter {
  let discoverySubscription: EventSubscription | undefined;
  let replySubscription: EventSubscription | undefined;
  let disconnectionSubscription: EventSubscription | undefined;
  let hasDisconnected = false;
  let receivedBytes: number[] = [];
  let maxWriteSize = DEFAULT_WRITE_SIZE;
  return {
    transport: 'ble',

    async scanDevices(onDevice) {
      discoverySubscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
        const deviceName = advertising.localName || name;
        if (deviceName) onDevice({ transport: 'ble', address: id, deviceName });
      });
      // The printer does not advertise its service, so the scan has no filter.
      await BleManager.scan();
      await waitForDelay(SCAN_DURATION_MS);
    },

    async stopScan() {
      discoverySubscription?.remove();
      await BleManager.stopScan();
    },

    async connectDevice(address) {
      receivedBytes = [];
      hasDisconnected = false;
      disconnectionSubscription = BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === address) hasDisconnected = true;
      });
      replySubscription = BleManager.onDidUpdateValueForCharacteristic(
        ({ peripheral, characteristic, value }) => {
          if (peripheral === address && characteristic.toUpperCase() === ZEBRA_READ_UUID)
            receivedBytes.push(...value);
        },
      );
      await BleManager.connect(address);
      await BleManager.retrieveServices(address, [ZEBRA_SERVICE_UUID]);
      await BleManager.startNotification(address, ZEBRA_SERVICE_UUID, ZEBRA_READ_UUID);
      // This is MTU - 3. The "with response" length is larger, and would need long writes.
      maxWriteSize = await BleManager.getMaximumWriteValueLengthForWithoutResponse(address);
    },

    // The library can split a write, but it sends an interrupted one's remainder on the next connection.
    async writeBytes(address, bytes) {
      for (const data of splitIntoChunks(Array.from(bytes), maxWriteSize)) {
        await BleManager.write(address, ZEBRA_SERVICE_UUID, ZEBRA_WRITE_UUID, data, maxWriteSize);
      }
    },

    async readBytes() {
      return Uint8Array.from(receivedBytes.splice(0));
    },

    // This also cancels a pending connection, which iOS would otherwise never time out.
    async disconnectDevice(address) {
      replySubscription?.remove();
      try {
        await BleManager.disconnect(address);
        // When iOS reports the disconnection, the library rejects any connection started since.
        await pollForValue(async () => hasDisconnected || null, DISCONNECTION_TIMEOUT_MS);
      } finally {
        disconnectionSubscription?.remove();
      }
    },
  };
}
