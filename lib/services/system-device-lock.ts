import { authenticateAsync } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from './device-lock';

const FULL_BLUR_INTENSITY = 1;

// On iOS, `not_enrolled` means only that there is no face or fingerprint.
const NO_PASSCODE_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

export const systemDeviceLock: DeviceLock = {
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'succeeded';
    return result.error === NO_PASSCODE_ERROR ? 'noPasscode' : 'failed';
  },

  setHiddenInAppSwitcher(isHidden) {
    // Android hides a window from its app switcher only by also refusing screenshots.
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
