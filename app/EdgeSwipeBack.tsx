import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BackHandlersContext } from '@/hooks/use-back-handler';
import { useNavigator } from '@/hooks/use-navigator';

const EDGE_WIDTH = 24;
const ACTIVATION_DISTANCE = 24;
const COMPLETION_DISTANCE = 80;

/** On iOS, a swipe from the left edge does what Android's back button does. */
export function EdgeSwipeBack({ children }: { children: ReactNode }): ReactElement {
  const navigator = useNavigator();
  const [handlers] = useState(() => new Set<() => void>());

  const swipe = Gesture.Pan()
    .withTestId('edge-swipe')
    .enabled(Platform.OS === 'ios')
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || translationX < COMPLETION_DISTANCE) return;
      const goBack = [...handlers].at(-1) ?? navigator.goBack;
      goBack();
    });

  return (
    <BackHandlersContext value={handlers}>
      <GestureDetector gesture={swipe} touchAction="auto" userSelect="auto">
        <View collapsable={false} className="flex-1">
          {children}
        </View>
      </GestureDetector>
    </BackHandlersContext>
  );
}
