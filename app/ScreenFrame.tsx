import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isInHistory, isTabName, type TabState } from '@/lib/navigation/route-history';

import { EdgeSwipeBack } from './EdgeSwipeBack';

interface ScreenFrameProps {
  route: { key: string; name: string };
  children: ReactNode;
}

/**
 * Wraps every route, and applies the safe areas. A screen that can be returned to keeps its state
 * while hidden, with its effects and store subscriptions stopped. A closed sub-screen unmounts.
 */
export function ScreenFrame({ route, children }: ScreenFrameProps): ReactElement | null {
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = isTabName(route.name);
  const isOpen = useNavigationState((state) => isTab || isInHistory(state as TabState, route.key));
  if (!isOpen && !isFocused) return null;
  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <View
        cssInterop={false}
        testID="screen"
        style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {isTab ? children : <EdgeSwipeBack>{children}</EdgeSwipeBack>}
      </View>
    </Activity>
  );
}
