import { useEffect } from 'react';

import { useStores } from '@/hooks/use-app';
import { hideErrorToast, useErrorToast } from '@/hooks/use-error-toast';
import { hasUnsavedChange } from '@/lib/stores/storage-status-store';

export function useWriteFailureToast(): void {
  const { storageStatus } = useStores();
  const showError = useErrorToast();
  useEffect(
    () =>
      storageStatus.subscribe((state, previous) => {
        if (hasUnsavedChange(state) === hasUnsavedChange(previous)) return;
        if (hasUnsavedChange(state))
          showError('Not saved', 'Storage may be full. Keep the app open: it will try again.');
        else hideErrorToast();
      }),
    [storageStatus, showError],
  );
}
