import { useCallback } from 'react';

import { joinParts } from '@/lib/domain/text/text-format';

import { useConfirmation } from './use-confirmation';
import { useErrorToast } from './use-error-toast';

export function useToast(): (
  type: 'success' | 'warning' | 'error',
  title: string,
  message?: string,
) => void {
  const showError = useErrorToast();
  const showConfirmation = useConfirmation();
  return useCallback(
    (type, title, message) => {
      if (type === 'success') showConfirmation(joinParts([title, message], '. '));
      else showError(title, message);
    },
    [showError, showConfirmation],
  );
}
