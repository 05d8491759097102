import type { DeviceLock } from '@/lib/services/device-lock';

/** The browser's own dialog stands in for the device's prompt. */
export const browserDeviceLock: DeviceLock = {
  authenticate: async (prompt) => (window.confirm(prompt) ? 'succeeded' : 'failed'),
  setHiddenInAppSwitcher: async () => undefined,
};
