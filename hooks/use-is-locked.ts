import { useStores } from './use-app';
import { useSettings } from './use-settings';
import { useStoreSelector } from './use-store-selector';

/** True while the app lock hides completed jobs, the audit, exports and the recovery key. */
export function useIsLocked(): boolean {
  const isAppLockOn = useSettings((settings) => settings.isAppLockOn);
  const isAuthenticated = useStoreSelector(useStores().appLock, (state) => state.isAuthenticated);
  return isAppLockOn && !isAuthenticated;
}
