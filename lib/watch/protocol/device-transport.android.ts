import { AppState } from 'react-native';

import { wearLink, type WearNode } from '@/modules/wear-link';

import type { LinkStatus, WatchTransport } from './watch-transport';

/** A message to a node that is not nearby would be relayed through Google's servers. */
function isDirectPeer({ hasApp, isNearby }: WearNode): boolean {
  return hasApp && isNearby;
}

function getLinkStatus(nodes: WearNode[]): LinkStatus {
  if (nodes.some(isDirectPeer)) return 'connected';
  if (nodes.some(({ hasApp }) => hasApp)) return 'unreachable';
  return nodes.length > 0 ? 'notInstalled' : 'notPaired';
}

function getNodes(): Promise<WearNode[]> {
  // The Wearable API rejects on a device that has never been set up with a watch.
  return wearLink.getNodes().catch(() => []);
}

async function sendToDirectPeers(message: string): Promise<void> {
  const peers = (await getNodes()).filter(isDirectPeer);
  await Promise.allSettled(peers.map(({ id }) => wearLink.sendMessage(id, message)));
}

/** Either end of the Wear OS data layer: the phone app and the watch app both use it. */
export function createDeviceWatchTransport(): WatchTransport {
  return {
    sendMessage: (message) => void sendToDirectPeers(message),

    subscribe({ onMessage, onStatus }) {
      let lastStatus: LinkStatus | undefined;

      async function refreshLink(): Promise<void> {
        // An unread message is not acknowledged, so its sender repeats it.
        const messages = await wearLink.takeMessages().catch(() => []);
        messages.forEach((message) => onMessage(message));
        const status = getLinkStatus(await getNodes());
        // Each side answers a status report with a message, so repeating one would loop.
        if (status === lastStatus) return;
        lastStatus = status;
        onStatus(status);
      }

      const subscriptions = [
        wearLink.addListener('onChange', () => void refreshLink()),
        AppState.addEventListener('change', () => void refreshLink()),
      ];
      void refreshLink();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
