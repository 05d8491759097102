import type { ReactElement } from 'react';

import type { ScreenProps } from './screen-props';
import { SettingsPageView } from './settings/SettingsPageView';

export function SettingsPageScreen({
  route,
  navigation,
}: ScreenProps<'SettingsPage'>): ReactElement {
  return <SettingsPageView page={route.params.page} onBack={navigation.goBack} />;
}
