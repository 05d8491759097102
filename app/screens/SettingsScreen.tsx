import { type ReactElement, useState } from 'react';

import { SplitView } from '@/components/primitives/layout/SplitView';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { SettingsPageName } from '@/lib/navigation/routes';

import type { ScreenProps } from './screen-props';
import { SettingsList } from './settings/SettingsList';
import { SettingsPageView } from './settings/SettingsPageView';

const DEFAULT_DETAIL_PAGE = 'requiredTimings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { isTablet } = useWindowLayout();
  const [selectedPage, setSelectedPage] = useState<SettingsPageName | null>(null);
  const detailPage = selectedPage ?? DEFAULT_DETAIL_PAGE;
  // A page opened beside the list stays mounted, with its input, if the window becomes narrow.
  const isDetailOnly = !isTablet && selectedPage !== null;

  function openPage(page: SettingsPageName): void {
    if (isTablet) setSelectedPage(page);
    else navigation.navigate('SettingsPage', { page });
  }

  function closeDetail(): void {
    setSelectedPage(null);
  }

  useBackHandler(isDetailOnly, closeDetail);

  return (
    <SplitView
      phoneSide={isDetailOnly ? 'secondary' : 'primary'}
      primary={<SettingsList selectedPage={isTablet ? detailPage : null} onOpen={openPage} />}
      secondary={
        <SettingsPageView page={detailPage} onBack={isDetailOnly ? closeDetail : undefined} />
      }
    />
  );
}
