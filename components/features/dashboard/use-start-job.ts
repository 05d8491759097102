import { useServices, useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useNavigator } from '@/hooks/use-navigator';
import type { ActiveJob } from '@/lib/domain/job/job';
import { addEntries, createEntry, createJob } from '@/lib/domain/job/job-updates';

interface StartJobActions {
  startJob: () => void;
  /** Also stamps At patient and opens the Arrest pane. */
  startArrestJob: () => void;
}

export function useStartJob(): StartJobActions {
  const { createId } = useServices();
  const { jobs, settings, nextJob } = useStores();
  const getNow = useGetNow();
  const navigator = useNavigator();

  function createNextJob(): ActiveJob {
    const { headings, callSign } = settings.getState().data;
    const { isSimulation } = nextJob.getState();
    return createJob({ id: createId(), createdAt: getNow(), isSimulation, headings, callSign });
  }

  /** Returns false, after opening the explanation, if the stored state is unreadable. */
  function activateJob(job: ActiveJob): boolean {
    if (!jobs.getState().isLoaded) {
      navigator.navigate('StorageProblems');
      return false;
    }
    nextJob.getState().setIsSimulation(false);
    return jobs.startJob(job);
  }

  return {
    startJob: () => activateJob(createNextJob()),
    startArrestJob() {
      const job = createNextJob();
      const time = job.createdAt;
      const stamp = createEntry(
        { kind: 'phase', phase: 'atPatient', timeMode: 'now', time },
        createId(),
        time,
      );
      if (activateJob(addEntries(job, [stamp], time)))
        navigator.navigate('Job', { arrestJobId: job.id });
    },
  };
}
