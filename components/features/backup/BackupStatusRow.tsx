import type { ReactElement } from 'react';

import { ListRow } from '@/components/primitives/display/ListRow';
import { useNavigator } from '@/hooks/use-navigator';

import { formatUnbackedCount } from './backup-text';

export function BackupStatusRow({ unbackedCount }: { unbackedCount: number }): ReactElement {
  const navigator = useNavigator();
  return (
    <ListRow
      icon="shield-alert-outline"
      tone="warning"
      title="Backup"
      subtitle={formatUnbackedCount(unbackedCount)}
      onPress={() => navigator.navigate('SettingsPage', { page: 'backup' })}
    />
  );
}
