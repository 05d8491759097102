import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TABLET_MIN_WIDTH } from '@/lib/design/tokens';

const SMALL_PHONE_MAX_HEIGHT = 700;

const INSETS = {
  phone: { top: 47, bottom: 34, left: 0, right: 0 },
  smallPhone: { top: 24, bottom: 24, left: 0, right: 0 },
  smallPhoneWithButtons: { top: 24, bottom: 48, left: 0, right: 0 },
  tablet: { top: 24, bottom: 20, left: 0, right: 0 },
};

function getInsets(width: number, height: number): EdgeInsets {
  if (width >= TABLET_MIN_WIDTH) return INSETS.tablet;
  if (height > SMALL_PHONE_MAX_HEIGHT) return INSETS.phone;
  const hasButtons = new URLSearchParams(location.search).get('navigationBar') === 'buttons';
  return hasButtons ? INSETS.smallPhoneWithButtons : INSETS.smallPhone;
}

/** Provides the system bar insets of a device of the window's size, since a browser has none. */
export function BrowserSafeArea({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  return <SafeAreaInsetsContext value={getInsets(width, height)}>{children}</SafeAreaInsetsContext>;
}
