import type { WatchTransport } from './watch-transport';

/** Implemented by the `.ios.ts` and `.android.ts` files. */
export function createDeviceWatchTransport(): WatchTransport;
