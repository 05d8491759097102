import { createStore, type StoreApi } from 'zustand';

import { MINUTE_MS } from '@/lib/domain/time/timestamp';
import { getNow } from '@/lib/services/clock';
import type { AuthenticationResult } from '@/lib/services/device-lock';
import type { Services } from '@/lib/services/services';

import type { CoreStores, FeatureStore } from './core-stores';

/** Android puts the app in the background for a share sheet or a file picker, which must not lock it. */
const BACKGROUND_TIMEOUT_MS = MINUTE_MS;

interface AppLockState {
  /** True from a successful authentication until the app has been in the background too long. */
  isAuthenticated: boolean;
}

export interface AppLockStore extends StoreApi<AppLockState>, FeatureStore {
  /** Always prompts. */
  authenticate(prompt: string): Promise<AuthenticationResult>;
  /** Prompts only while locked. Resolves to whether protected content may be shown. */
  unlock(): Promise<boolean>;
  setInBackground(isInBackground: boolean): void;
}

export function createAppLockStore(
  { settings }: CoreStores,
  { deviceLock, clock }: Pick<Services, 'deviceLock' | 'clock'>,
): AppLockStore {
  const store = createStore<AppLockState>()(() => ({ isAuthenticated: false }));
  let backgroundStartMs: number | null = null;

  async function authenticate(prompt: string): Promise<AuthenticationResult> {
    const result = await deviceLock.authenticate(prompt).catch(() => 'failed' as const);
    // Removing a passcode needs that passcode, and without one the jobs could never be opened.
    if (result !== 'failed') {
      backgroundStartMs = null;
      store.setState({ isAuthenticated: true });
    }
    return result;
  }

  return {
    ...store,
    authenticate,

    async unlock() {
      if (!settings.getState().data.isAppLockOn || store.getState().isAuthenticated) return true;
      return (await authenticate('Unlock completed jobs')) !== 'failed';
    },

    setInBackground(isInBackground) {
      const nowMs = getNow(clock).epochMs;
      // A clock that was put back also locks.
      if (backgroundStartMs && Math.abs(nowMs - backgroundStartMs) >= BACKGROUND_TIMEOUT_MS) {
        store.setState({ isAuthenticated: false });
      }
      backgroundStartMs = isInBackground ? nowMs : null;
    },

    start() {
      if (settings.getState().data.isAppLockOn) void deviceLock.setHiddenInAppSwitcher(true);
      return settings.subscribe(({ data: { isAppLockOn } }, previous) => {
        if (isAppLockOn !== previous.data.isAppLockOn) {
          void deviceLock.setHiddenInAppSwitcher(isAppLockOn);
        }
      });
    },
  };
}
