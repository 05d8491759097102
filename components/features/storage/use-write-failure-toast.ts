import { useEffect } from 'react';

import { useStores } from '@/hooks/use-app';
import { useToast } from '@/hooks/use-toast';

export function useWriteFailureToast(): void {
  const { storageStatus } = useStores();
  const showToast = useToast();
  useEffect(
    () =>
      storageStatus.subscribe(({ failedKeys }, previous) => {
        if (failedKeys.length > 0 && previous.failedKeys.length === 0) {
          showToast(
            'error',
            'Not saved',
            'Storage may be full. Keep the app open: it will try again.',
          );
        }
      }),
    [storageStatus, showToast],
  );
}
