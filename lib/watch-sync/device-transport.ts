import type { WatchTransport } from './watch-transport';

export function createDeviceWatchTransport(): WatchTransport {
  return { sendMessage: () => undefined, subscribe: () => () => undefined };
}
