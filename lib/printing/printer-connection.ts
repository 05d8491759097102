import pTimeout from 'p-timeout';

import type { BluetoothAdapter } from './bluetooth/bluetooth';
import { pollForValue } from './timers';

const TRANSFER_TIMEOUT_MS = 10_000;
const REPLY_TIMEOUT_MS = 1500;

/** Both methods reject if the connection is lost or a transfer times out. */
export interface PrinterConnection {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /**
   * Sends `request`, and passes all bytes received since to `parseReply` until that returns a
   * value. Resolves to null if no complete reply arrives within `timeoutMs`.
   */
  sendQuery<T>(
    request: Uint8Array,
    parseReply: (reply: Uint8Array) => T | null,
    timeoutMs?: number,
  ): Promise<T | null>;
}

/** `adapter` must already be connected to `address`. */
export function createPrinterConnection(
  adapter: BluetoothAdapter,
  address: string,
): PrinterConnection {
  function readBytes(): Promise<Uint8Array> {
    return pTimeout(adapter.readBytes(address), { milliseconds: TRANSFER_TIMEOUT_MS });
  }

  function writeBytes(bytes: Uint8Array): Promise<void> {
    return pTimeout(adapter.writeBytes(address, bytes), { milliseconds: TRANSFER_TIMEOUT_MS });
  }

  return {
    writeBytes,
    async sendQuery(request, parseReply, timeoutMs = REPLY_TIMEOUT_MS) {
      // Discards a late reply to an earlier query.
      await readBytes();
      await writeBytes(request);
      const reply: number[] = [];
      return pollForValue(async () => {
        reply.push(...(await readBytes()));
        return parseReply(Uint8Array.from(reply));
      }, timeoutMs);
    },
  };
}
