import { getAccessoryLink } from '@/modules/accessory-link';

import { waitForDelay } from '../timers';
import type { BluetoothAdapter } from './bluetooth';

const WRITE_RETRY_DELAY_MS = 10;
const ACCESSORY_POLL_INTERVAL_MS = 250;

/** ExternalAccessory, on iOS. It lists only accessories already connected in the system's settings. */
export function createAccessoryAdapter(): BluetoothAdapter {
  const link = getAccessoryLink();
  let sessionController = new AbortController();
  return {
    transport: 'accessory',
    stopScan: () => Promise.resolve(),

    async scanDevices(onDevice) {
      for (const { serialNumber, name } of await link.getAccessories())
        onDevice({
          transport: 'accessory',
          address: serialNumber,
          deviceName: name || serialNumber,
        });
    },

    // iOS takes a few seconds to reconnect a paired accessory that has just been switched on.
    async connectDevice(address) {
      sessionController = new AbortController();
      const { signal } = sessionController;
      while (!signal.aborted) {
        const accessories = await link.getAccessories();
        const isListed = accessories.some(({ serialNumber }) => serialNumber === address);
        if (isListed && !signal.aborted) return link.openSession(address);
        await waitForDelay(ACCESSORY_POLL_INTERVAL_MS);
      }
      throw new Error(`No connected accessory has address ${address}`);
    },

    // The stream takes only as many bytes as it has space for.
    async writeBytes(address, bytes) {
      const { signal } = sessionController;
      let unsentBytes = Array.from(bytes);
      // A write that has timed out must not continue into the next session.
      while (!signal.aborted) {
        unsentBytes = unsentBytes.slice(await link.writeBytes(unsentBytes));
        if (unsentBytes.length === 0) return;
        await waitForDelay(WRITE_RETRY_DELAY_MS);
      }
      throw new Error(`Session with address ${address} closed, ${unsentBytes.length} bytes unsent`);
    },

    readBytes: async () => Uint8Array.from(await link.takeReceivedBytes()),

    disconnectDevice() {
      sessionController.abort();
      return link.closeSession();
    },
  };
}
