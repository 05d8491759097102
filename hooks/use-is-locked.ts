import { useStores } from './use-app';
import { useActiveJobId } from './use-job';
import { useSettings } from './use-settings';
import { useStoreSelector } from './use-store-selector';

/** True while the app lock hides completed jobs, the audit, exports and the recovery key. */
export function useIsLocked(): boolean {
  const isAppLockOn = useSettings((settings) => settings.isAppLockOn);
  const isAuthenticated = useStoreSelector(useStores().appLock, (state) => state.isAuthenticated);
  return isAppLockOn && !isAuthenticated;
}

/** As `useIsLocked`, but false for the active job, which never needs unlocking. */
export function useIsJobLocked(jobId: string | undefined): boolean {
  const activeJobId = useActiveJobId();
  return useIsLocked() && jobId !== activeJobId;
}
