import type { Services } from '@/lib/services/services';

import { createOutboxStore, type OutboxServices, type OutboxStore } from './outbox-store';
import { createWatchAlerts } from './watch-alerts';

export type WatchServices = OutboxServices & Pick<Services, 'haptics' | 'alerts'>;

/** The part of the Wear OS app that runs with or without a screen. */
export interface Wrist {
  services: WatchServices;
  store: OutboxStore;
  /** Synchronises with the phone and keeps the alerts scheduled. Returns the function that stops it. */
  start: () => () => void;
  requestAlertPermission: () => Promise<void>;
  /** Resolves once storage and the scheduled alerts reflect `messages` and every earlier message. */
  receiveMessages: (messages: string[]) => Promise<void>;
}

export function createWrist(services: WatchServices): Wrist {
  const store = createOutboxStore(services);
  const alerts = createWatchAlerts(store.outbox, services);
  return {
    services,
    store,
    requestAlertPermission: alerts.requestPermission,

    start() {
      const stopFunctions = [
        store.outbox.subscribe(() => void alerts.updateNotifications()),
        store.start(),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },

    async receiveMessages(messages) {
      for (const message of messages) await store.receiveMessage(message);
      await store.outbox.flush();
      await alerts.updateNotifications();
    },
  };
}
