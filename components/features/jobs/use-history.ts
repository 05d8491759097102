import { useEffect } from 'react';

import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { HistoryState } from '@/lib/stores/history-store';

/** Returns the summaries of completed jobs, and starts to read them if nothing has yet. */
export function useHistory(): Pick<HistoryState, 'status' | 'summaries'> {
  const { history } = useStores();
  useEffect(() => void history.getState().loadSummaries(), [history]);
  return useStoreSelector(history, ({ status, summaries }) => ({ status, summaries }));
}
