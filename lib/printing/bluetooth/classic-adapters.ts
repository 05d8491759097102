import { fromByteArray, toByteArray } from 'base64-js';
import BluetoothClassic, { type BluetoothNativeDevice } from 'react-native-bluetooth-classic';

import { encodeLatin1, splitIntoChunks } from '../bytes';
import type { BluetoothDevice, Transport } from '../printer';
import { pollForValue, waitFor } from '../timers';
import type { BluetoothAdapter } from './bluetooth';

/** `kCFStringEncodingISOLatin1`, which decodes every byte. A string `charset` crashes on iOS. */
const LATIN1_ENCODING = 0x0201;
const ACCESSORY_STATE_TIMEOUT_MS = 2000;
const ACCESSORY_OPEN_DELAY_MS = 1500;
const ACCESSORY_CHUNK_SIZE = 64;
const ACCESSORY_CHUNK_DELAY_MS = 30;

function convertDevice(
  { address, name }: BluetoothNativeDevice,
  transport: Transport,
): BluetoothDevice {
  return { transport, address, deviceName: name || address };
}

async function writeBytes(address: string, bytes: Uint8Array): Promise<void> {
  const isWritten = await BluetoothClassic.writeToDevice(address, fromByteArray(bytes), 'base64');
  if (!isWritten) throw new Error(`writeToDevice returned false for address ${address}`);
}

/** The Serial Port Profile, on Android. */
export function createSppAdapter(): BluetoothAdapter {
  let discoverySubscription: { remove(): void } | undefined;
  let pendingConnection: Promise<unknown> | undefined;
  return {
    transport: 'spp',
    writeBytes,

    async scanDevices(onDevice) {
      function reportDevice(device: BluetoothNativeDevice): void {
        if (device.type !== 'LOW_ENERGY') onDevice(convertDevice(device, 'spp'));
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

    async connectDevice(address) {
      pendingConnection = BluetoothClassic.connectToDevice(address, { connectionType: 'binary' });
      await pendingConnection;
    },

    async readBytes(address) {
      const base64 = await BluetoothClassic.readFromDevice(address);
      // Android's Base64.DEFAULT adds line breaks.
      return toByteArray(base64.replace(/\s/g, ''));
    },

    async disconnectDevice(address) {
      // The library cannot cancel a connection attempt, so a late one is closed when it succeeds.
      await pendingConnection;
      await BluetoothClassic.disconnectFromDevice(address);
    },
  };
}

/** The library creates its CBCentralManager on first use, and reports "off" until that is ready. */
async function waitUntilEnabled(): Promise<void> {
  await pollForValue(
    async () => (await BluetoothClassic.isBluetoothEnabled()) || null,
    ACCESSORY_STATE_TIMEOUT_MS,
  );
}

/** ExternalAccessory, on iOS. It lists only accessories already connected in the system's settings. */
export function createAccessoryAdapter(): BluetoothAdapter {
  return {
    transport: 'accessory',
    stopScan: () => Promise.resolve(),

    async scanDevices(onDevice) {
      await waitUntilEnabled();
      const devices = await BluetoothClassic.getBondedDevices();
      devices.forEach((device) => onDevice(convertDevice(device, 'accessory')));
    },

    async connectDevice(address) {
      await waitUntilEnabled();
      await BluetoothClassic.connectToDevice(address, { delimiter: '', charset: LATIN1_ENCODING });
      // The call resolves before the streams open, and bytes written until then are lost.
      await waitFor(ACCESSORY_OPEN_DELAY_MS);
    },

    // The library drops whatever the stream does not accept at once, so writes are small and paced.
    async writeBytes(address, bytes) {
      for (const chunk of splitIntoChunks(bytes, ACCESSORY_CHUNK_SIZE)) {
        await writeBytes(address, chunk);
        await waitFor(ACCESSORY_CHUNK_DELAY_MS);
      }
    },

    // With an empty delimiter, a read listener makes the library loop forever.
    async readBytes(address) {
      return encodeLatin1((await BluetoothClassic.readFromDevice(address)) ?? '');
    },

    async disconnectDevice(address) {
      await BluetoothClassic.disconnectFromDevice(address);
    },
  };
}
