import { createStore, type StoreApi } from 'zustand';

import type { AlertService } from '@/lib/services/alerts';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import type {
  LinkStatus,
  TransportListener,
  WatchTransport,
} from '@/lib/watch/protocol/watch-transport';
import type { WatchServices } from '@/lib/watch/wrist/wrist';

interface SimulatedLink {
  isPaired: boolean;
  isOutOfRange: boolean;
}

/** The phone's end of an in-memory link, with the watch's end and the watch's storage. */
export interface SimulatedWatchTransport extends WatchTransport {
  link: StoreApi<SimulatedLink>;
  watchEnd: WatchTransport;
  watchStorage: KeyValueStorage;
}

function getLinkStatus({ isPaired, isOutOfRange }: SimulatedLink): LinkStatus {
  if (!isPaired) return 'notPaired';
  return isOutOfRange ? 'unreachable' : 'connected';
}

function createLinkEnd(
  link: StoreApi<SimulatedLink>,
  ownListeners: Set<TransportListener>,
  peerListeners: Set<TransportListener>,
): WatchTransport {
  return {
    sendMessage(message) {
      if (getLinkStatus(link.getState()) !== 'connected') return;
      void Promise.resolve().then(() =>
        peerListeners.forEach(({ onMessage }) => onMessage(message)),
      );
    },
    subscribe(listener) {
      ownListeners.add(listener);
      listener.onStatus(getLinkStatus(link.getState()));
      const unsubscribe = link.subscribe((state) => listener.onStatus(getLinkStatus(state)));
      return () => {
        ownListeners.delete(listener);
        unsubscribe();
      };
    },
  };
}

function createWatchStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createSimulatedWatchTransport(): SimulatedWatchTransport {
  const link = createStore<SimulatedLink>()(() => ({ isPaired: false, isOutOfRange: false }));
  const phoneListeners = new Set<TransportListener>();
  const watchListeners = new Set<TransportListener>();
  return {
    ...createLinkEnd(link, phoneListeners, watchListeners),
    link,
    watchEnd: createLinkEnd(link, watchListeners, phoneListeners),
    watchStorage: createWatchStorage(),
  };
}

// The simulated watch has no notification system. Its display still shows each alert.
const silentAlerts: AlertService = {
  playSound: async () => undefined,
  getPermission: async () => 'granted',
  requestPermission: async () => undefined,
  openSystemSettings: async () => undefined,
  setNotifications: async () => undefined,
};

/** Returns the services of the watch that is at the other end of the phone's `watchTransport`. */
export function createSimulatedWatchServices({
  watchTransport,
  clock,
  createId,
  haptics,
}: Pick<WatchServices, 'clock' | 'createId' | 'haptics'> & {
  watchTransport: SimulatedWatchTransport;
}): WatchServices {
  return {
    watchTransport: watchTransport.watchEnd,
    storage: watchTransport.watchStorage,
    alerts: silentAlerts,
    clock,
    createId,
    haptics,
  };
}
