import { useServices, useStores } from '@/hooks/use-app';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { NotificationStatus } from '@/lib/stores/alert-store';

interface NotificationStatusControls {
  status: NotificationStatus | null;
  /** Asks for permission, opens system settings or retries, as `status` requires. */
  resolveStatus: () => Promise<void>;
}

export function useNotificationStatus(): NotificationStatusControls {
  const service = useServices().alerts;
  const store = useStores().alerts;
  const showError = useErrorToast();
  const status = useStoreSelector(store, ({ notificationStatus }) => notificationStatus);

  async function resolveStatus(): Promise<void> {
    try {
      if (status === 'notAsked') await service.requestPermission();
      else if (status !== null && status !== 'failed') await service.openSystemSettings(status);
    } catch {
      showError('That did not open', 'Allow SceneStamp’s notifications in system settings.');
    }
    await store.syncNotifications();
  }

  return { status, resolveStatus };
}
