import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getDeviceInsets } from './device-insets';

/** Provides the system bar insets of a device of the window's size, since a browser has none. */
export function BrowserSafeArea({ children }: { children: ReactNode }): ReactElement {
  const navigationBar = new URLSearchParams(location.search).get('navigationBar');
  const insets = getDeviceInsets(useWindowDimensions(), navigationBar);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
