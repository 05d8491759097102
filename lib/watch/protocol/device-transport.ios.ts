import { AppState } from 'react-native';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';

import type { LinkStatus, WatchTransport } from './watch-transport';

async function getLinkStatus(): Promise<LinkStatus> {
  if (!(await getIsPaired())) return 'notPaired';
  if (!(await getIsWatchAppInstalled())) return 'notInstalled';
  return (await getReachability()) ? 'connected' : 'unreachable';
}

/** The iPhone's end of the link to an Apple Watch. An iPad always reports `notPaired`. */
export function createDeviceWatchTransport(): WatchTransport {
  return {
    sendMessage(message) {
      // The library overwrites a message's `id` key, so the JSON is nested under `payload`.
      const dictionary = { payload: message };
      // The context reaches a sleeping watch. The message is immediate, and fails if it is asleep.
      updateApplicationContext(dictionary);
      sendMessage(dictionary, undefined, () => undefined);
    },

    subscribe({ onMessage, onStatus }) {
      let hasWatchApp = false;

      function refreshStatus(): void {
        void getLinkStatus().then((status) => {
          hasWatchApp = status === 'connected' || status === 'unreachable';
          onStatus(status);
        });
      }

      function handleDictionary({ payload }: WatchPayload): void {
        if (typeof payload === 'string') onMessage(payload);
        // A status read before the session activated is wrong, and activation emits no event.
        if (!hasWatchApp) refreshStatus();
      }

      const appStateSubscription = AppState.addEventListener('change', refreshStatus);
      const unsubscribeFunctions = [
        // First, because the library replays its early events as soon as it has a listener.
        watchEvents.addListener('message', handleDictionary),
        watchEvents.addListener('user-info', (items) => items.forEach(handleDictionary)),
        watchEvents.addListener('paired', refreshStatus),
        watchEvents.addListener('installed', refreshStatus),
        watchEvents.addListener('reachability', refreshStatus),
        () => appStateSubscription.remove(),
      ];
      refreshStatus();
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
