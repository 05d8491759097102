import type { ReactElement } from 'react';

import { ListRow } from '@/components/primitives/display/ListRow';
import { useNavigator } from '@/hooks/use-navigator';
import { useSettings } from '@/hooks/use-settings';
import type { NotificationStatus } from '@/lib/stores/alert-store';

import { NOTIFICATION_STATUS_TEXT } from './notification-status-text';

/** Warns that the alert may not sound when the phone is locked. */
export function AlertStatusRow({ status }: { status: NotificationStatus }): ReactElement {
  const intervalMinutes = useSettings(({ alertMinutes }) => alertMinutes);
  const navigator = useNavigator();
  return (
    <ListRow
      title="On-scene alert"
      subtitle={`Every ${intervalMinutes} min · ${NOTIFICATION_STATUS_TEXT[status].summary.toLowerCase()}`}
      icon="bell-alert"
      tone="warning"
      onPress={() => navigator.navigate('SettingsPage', { page: 'alert' })}
    />
  );
}
