import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { ACTIVE_STATE_KEY } from '@/lib/storage/keys';
import { selectJob, selectSavedJob } from '@/lib/stores/job-store';

export type SaveState = 'saved' | 'saving' | 'failed';

/** `saved` only once a write that contains the job's current `field` has succeeded. */
export function useSaveState(jobId: string, field: 'actions' | 'notes'): SaveState {
  const { jobs, storageStatus } = useStores();
  const hasWriteFailed = useStoreSelector(storageStatus, ({ failedKeys }) =>
    failedKeys.includes(ACTIVE_STATE_KEY),
  );
  return useStoreSelector(jobs, (state) => {
    const job = selectJob(state, jobId);
    const savedJob = selectSavedJob(state, jobId);
    if (hasWriteFailed && job !== savedJob) return 'failed';
    return job?.[field] === savedJob?.[field] ? 'saved' : 'saving';
  });
}
