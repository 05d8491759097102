import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VisibilityScope } from '@/components/primitives/layout/VisibilityScope';

/** Wraps every route: applies the safe areas, and pauses store subscriptions while it is hidden. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <VisibilityScope isShown={useIsFocused()}>
      <View className="flex-1" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {children}
      </View>
    </VisibilityScope>
  );
}
