import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The enabled handlers, latest last, for the iOS edge swipe. Null where there is no such gesture. */
export const BackHandlersContext = createContext<Set<() => void> | null>(null);

/** While enabled, calls `onBack` in place of the default for Android's back button and the edge swipe. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const swipeHandlers = useContext(BackHandlersContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    function handleBackEvent(): boolean {
      handleBack();
      return true;
    }
    if (Platform.OS === 'android')
      return BackHandler.addEventListener('hardwareBackPress', handleBackEvent).remove;
    swipeHandlers?.add(handleBackEvent);
    return () => void swipeHandlers?.delete(handleBackEvent);
  }, [isEnabled, swipeHandlers]);
}
