import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { joinParts } from '@/lib/domain/text/text-format';

import { useHaptics } from './use-haptics';

/** A toast is only for an error. Success is shown by the last-action bar or `useConfirmation`. */
export function useErrorToast(): (title: string, message?: string) => void {
  const haptics = useHaptics();
  return useCallback(
    (title, message) => {
      haptics.playHaptic('error');
      AccessibilityInfo.announceForAccessibility(joinParts([title, message], '. '));
      Toast.show({ type: 'error', text1: title, text2: message });
    },
    [haptics],
  );
}

/** For when the error no longer holds. */
export function hideErrorToast(): void {
  Toast.hide();
}
