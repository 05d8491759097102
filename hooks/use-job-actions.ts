import { useMemo } from 'react';

import { createEventDetails, type EventType } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent, KnownTime, Phase } from '@/lib/domain/job/entry';
import type { Job, JobFacts } from '@/lib/domain/job/job';
import { correctJobFacts } from '@/lib/domain/job/job-facts';
import {
  addEntries,
  addEntry,
  createEntry,
  editEntry,
  removeEntry,
  restoreEntry,
} from '@/lib/domain/job/job-updates';
import { getPhaseOrderWarning } from '@/lib/domain/job/phases';
import { selectJob } from '@/lib/stores/job-store';

import { useServices, useStores } from './use-app';
import { useGetNow } from './use-clock';
import { useErrorToast } from './use-error-toast';
import { useHaptics } from './use-haptics';

/** Each returns false, after showing the reason, if the store refused the change. */
export interface JobActions {
  updateJob: (getNextJob: (job: Job) => Job) => boolean;
  addEntry: (content: EntryContent) => boolean;
  /** Adds `contents` as one action, which one Undo reverses. The bar names the first. */
  addEntries: (contents: EntryContent[]) => boolean;
  correctFacts: (facts: Partial<JobFacts>) => boolean;
  editEntry: (entryId: string, content: EntryContent) => boolean;
  removeEntry: (entryId: string) => boolean;
  restoreEntry: (entryId: string) => boolean;
  stampPhaseNow: (phase: Phase) => boolean;
  logEventNow: (eventType: EventType) => boolean;
}

/** Binds the job updates to the clock, the id generator and the job store. */
export function useJobActions(jobId: string): JobActions {
  const { createId } = useServices();
  const { jobs } = useStores();
  const getNow = useGetNow();
  const showError = useErrorToast();
  const haptics = useHaptics();

  return useMemo(() => {
    function updateJob(getNextJob: (job: Job) => Job): boolean {
      if (jobs.updateJob(jobId, getNextJob)) return true;
      showError('Not recorded', 'This job cannot be changed until its saved data can be read.');
      return false;
    }

    /** A phase out of order is saved. The last-action bar says why it vibrates. */
    function saveContent(content: EntryContent, getNextJob: (job: Job) => Job): boolean {
      if (!updateJob(getNextJob)) return false;
      const job = content.kind === 'phase' && selectJob(jobs.getState(), jobId);
      if (job && getPhaseOrderWarning(job, content)) haptics.playHaptic('warning');
      return true;
    }

    function addContents(contents: EntryContent[]): boolean {
      const now = getNow();
      const entries = contents.map((content) => createEntry(content, createId(), now));
      return updateJob((job) => addEntries(job, entries, now));
    }

    function addContent(content: EntryContent): boolean {
      return saveContent(content, (job) =>
        addEntry(job, createEntry(content, createId(), getNow())),
      );
    }

    function getCurrentTime(): KnownTime {
      return { timeMode: 'now', time: getNow() };
    }

    return {
      updateJob,
      addEntry: addContent,
      addEntries: addContents,
      correctFacts: (facts) => updateJob((job) => correctJobFacts(job, facts, getNow())),
      editEntry: (entryId, content) =>
        saveContent(content, (job) => editEntry(job, entryId, content, getNow())),
      removeEntry: (entryId) => updateJob((job) => removeEntry(job, entryId, 'removed', getNow())),
      restoreEntry: (entryId) => updateJob((job) => restoreEntry(job, entryId, getNow())),
      stampPhaseNow: (phase) => addContent({ kind: 'phase', phase, ...getCurrentTime() }),
      logEventNow: (eventType) =>
        addContent({ kind: 'event', ...createEventDetails(eventType), ...getCurrentTime() }),
    };
  }, [jobId, jobs, createId, getNow, showError, haptics]);
}
