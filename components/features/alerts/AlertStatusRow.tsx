import type { ReactElement } from 'react';

import { ListRow } from '@/components/primitives/display/ListRow';
import { useNavigator } from '@/hooks/use-navigator';
import { useSettings } from '@/hooks/use-settings';
import { joinParts } from '@/lib/domain/text/text-format';

import { NOTIFICATION_STATUS_TEXT } from './notification-status-text';
import { useNotificationStatus } from './use-notification-status';

const TITLE = 'On-scene alert';

export function AlertStatusRow(): ReactElement {
  const intervalMinutes = useSettings(({ alertMinutes }) => alertMinutes);
  const { status } = useNotificationStatus();
  const navigator = useNavigator();

  function openAlertSettings(): void {
    navigator.navigate('SettingsPage', { page: 'alert' });
  }

  if (intervalMinutes === 0)
    return <ListRow title={TITLE} subtitle="Off" icon="bell-off" onPress={openAlertSettings} />;

  const summary = status && NOTIFICATION_STATUS_TEXT[status].summary.toLowerCase();
  const hasProblem = status !== null && status !== 'granted';
  return (
    <ListRow
      title={TITLE}
      subtitle={joinParts([`Every ${intervalMinutes} min`, summary], ' · ')}
      icon={hasProblem ? 'bell-alert' : 'bell-ring'}
      tone={hasProblem ? 'warning' : 'success'}
      onPress={openAlertSettings}
    />
  );
}
