import type { BluetoothDevice, Transport } from '../printer';
import type { BluetoothProblem } from '../printer-service';

/** One way of exchanging bytes with a device. Any call may reject, or never settle. */
export interface BluetoothAdapter {
  transport: Transport;
  /** Resolves when the scan ends by itself. `stopScan` follows every call. */
  scanDevices(onDevice: (device: BluetoothDevice) => void): Promise<void>;
  stopScan(): Promise<void>;
  /** Resolves when an earlier attempt that cannot be cancelled has ended. */
  waitUntilIdle?(address: string): Promise<void>;
  /** `disconnectDevice` follows every call, also one that failed or is still pending. */
  connectDevice(address: string): Promise<void>;
  writeBytes(address: string, bytes: Uint8Array): Promise<void>;
  /** Resolves at once to the bytes received since the previous call. */
  readBytes(address: string): Promise<Uint8Array>;
  disconnectDevice(address: string): Promise<void>;
}

export interface Bluetooth {
  adapters: BluetoothAdapter[];
  /** Asks for permission if needed. Resolves to null if Bluetooth is ready for use. */
  requestAccess(): Promise<BluetoothProblem | null>;
  openSettings(): Promise<void>;
}
