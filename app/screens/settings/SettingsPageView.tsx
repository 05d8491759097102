import type { ReactElement } from 'react';

import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import type { SettingsPageName } from '@/lib/navigation/routes';

import { SETTINGS_PAGES } from './settings-pages';

interface SettingsPageViewProps {
  page: SettingsPageName;
  /** Absent while the settings list is displayed beside the page. */
  onBack?: () => void;
}

export function SettingsPageView({ page, onBack }: SettingsPageViewProps): ReactElement {
  const { title, Content } = SETTINGS_PAGES[page];
  return (
    <ReadingColumn>
      <ScreenHeader title={title} onBack={onBack} />
      <Content />
    </ReadingColumn>
  );
}
