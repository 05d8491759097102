import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { systemDeviceLock } from '@/lib/services/system-device-lock';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

test.each([
  ['user_cancel', 'failed'],
  ['lockout', 'failed'],
  ['passcode_not_set', isIos ? 'noPasscode' : 'failed'],
  ['not_enrolled', isIos ? 'failed' : 'noPasscode'],
] as const)('the error %s gives %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  expect(await systemDeviceLock.authenticate('Unlock')).toBe(expected);
});

test('the app is hidden by the call that the platform supports', async () => {
  await systemDeviceLock.setHiddenInAppSwitcher(true);
  expect(isIos ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
});
