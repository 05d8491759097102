import { Keyboard } from 'react-native';

import { useHaptics } from './use-haptics';

/** Returns the handler for a rejected form. It closes the keyboard, so that the errors are in view. */
export function useInvalidInputHandler(): () => void {
  const haptics = useHaptics();
  return () => {
    haptics.playHaptic('error');
    Keyboard.dismiss();
  };
}
