import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { ACTIVE_STATE_KEY } from '@/lib/storage/keys';
import { selectJob, selectSavedJob } from '@/lib/stores/job-store';

export type SaveState = 'saved' | 'saving' | 'failed';

/** True while the job has a change that a failed write left unsaved. */
export function useHasSaveFailed(jobId: string): boolean {
  const { jobs, storageStatus } = useStores();
  const hasWriteFailed = useStoreSelector(storageStatus, ({ failedKeys }) =>
    failedKeys.includes(ACTIVE_STATE_KEY),
  );
  return useStoreSelector(
    jobs,
    (state) => hasWriteFailed && selectJob(state, jobId) !== selectSavedJob(state, jobId),
  );
}

/** `saved` only once a write that contains the job's current `field` has succeeded. */
export function useSaveState(jobId: string, field: 'actions' | 'notes'): SaveState {
  const hasFailed = useHasSaveFailed(jobId);
  const isSaved = useStoreSelector(
    useStores().jobs,
    (state) => selectJob(state, jobId)?.[field] === selectSavedJob(state, jobId)?.[field],
  );
  if (hasFailed) return 'failed';
  return isSaved ? 'saved' : 'saving';
}
