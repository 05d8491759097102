import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { joinParts } from '@/lib/domain/text/text-format';

import { useHaptics } from './use-haptics';

const TOAST_DURATION_MS = 5000;

export type ToastType = 'success' | 'warning' | 'error';
export type ShowToast = (type: ToastType, title: string, message?: string) => void;

export function useToast(): ShowToast {
  const haptics = useHaptics();
  return useCallback(
    (type, title, message) => {
      haptics.playHaptic(type);
      AccessibilityInfo.announceForAccessibility(joinParts([title, message], '. '));
      Toast.show({ type, text1: title, text2: message, visibilityTime: TOAST_DURATION_MS });
    },
    [haptics],
  );
}
