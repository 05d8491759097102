import type { WatchTransport } from '@/lib/watch-sync/watch-transport';

export function createSimulatedWatchTransport(): WatchTransport {
  return {};
}
