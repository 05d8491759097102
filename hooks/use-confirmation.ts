import { createContext, useCallback, useContext } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hideErrorToast } from './use-error-toast';
import { useHaptics } from './use-haptics';

export const ConfirmationTextContext = createContext<string | null>(null);
export const SetConfirmationContext = createContext<(text: string) => void>(() => undefined);

/** Returns a function that confirms success for a few seconds, in the screen header's subtitle. */
export function useConfirmation(): (text: string) => void {
  const haptics = useHaptics();
  const setConfirmation = useContext(SetConfirmationContext);
  return useCallback(
    (text) => {
      haptics.playHaptic('success');
      AccessibilityInfo.announceForAccessibility(text);
      hideErrorToast();
      setConfirmation(text);
    },
    [haptics, setConfirmation],
  );
}
