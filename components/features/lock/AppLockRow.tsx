import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { useStores } from '@/hooks/use-app';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useSettings } from '@/hooks/use-settings';
import { useUpdateSettings } from '@/hooks/use-update-settings';

export function AppLockRow(): ReactElement {
  const { appLock } = useStores();
  const isOn = useSettings((settings) => settings.isAppLockOn);
  const updateSettings = useUpdateSettings();
  const showError = useErrorToast();

  async function setAppLock(isAppLockOn: boolean): Promise<void> {
    const result = await appLock.authenticate(`Turn the app lock ${isAppLockOn ? 'on' : 'off'}`);
    if (result === 'noPasscode' && isAppLockOn) {
      showError('This device has no passcode', 'Set one in the device’s settings first.');
    } else if (result !== 'failed') {
      updateSettings((settings) => ({ ...settings, isAppLockOn }));
    }
  }

  return (
    <SwitchRow
      title="App lock"
      subtitle="For completed jobs, audit and exports"
      icon="lock-outline"
      isOn={isOn}
      onChange={(isAppLockOn) => void setAppLock(isAppLockOn)}
    />
  );
}
