import * as ExpoHaptics from 'expo-haptics';

export type HapticType = 'light' | 'selection' | 'medium' | 'success' | 'warning' | 'error';

export interface Haptics {
  playHaptic(type: HapticType): void;
}

const HAPTIC_CALLS: Record<HapticType, () => Promise<void>> = {
  light: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  selection: () => ExpoHaptics.selectionAsync(),
  medium: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playHaptic(type) {
    // A missing or busy vibrator must not interrupt the action that the haptic accompanies.
    HAPTIC_CALLS[type]().catch(() => undefined);
  },
};
