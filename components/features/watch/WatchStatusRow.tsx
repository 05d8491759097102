import type { ReactElement } from 'react';

import { ListRow } from '@/components/primitives/display/ListRow';
import { useStores } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';

import { LINK_STATUS_TEXT } from './link-status-text';

export function WatchStatusRow(): ReactElement {
  const status = useStoreSelector(useStores().watch.link, (state) => state.status);
  const navigator = useNavigator();
  const { summary, icon, tone } = LINK_STATUS_TEXT[status];
  return (
    <ListRow
      title="Watch"
      subtitle={summary}
      icon={icon}
      tone={tone}
      onPress={() => navigator.navigate('SettingsPage', { page: 'watch' })}
    />
  );
}
