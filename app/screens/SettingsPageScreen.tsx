import type { ReactElement } from 'react';

import { SettingsPageView } from '@/components/features/settings/SettingsPageView';

import type { ScreenProps } from './screen-props';

export function SettingsPageScreen({
  route,
  navigation,
}: ScreenProps<'SettingsPage'>): ReactElement {
  return <SettingsPageView page={route.params.page} onBack={navigation.goBack} />;
}
