import { useMemo } from 'react';

import { createEventDetails, type EventType } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent, KnownTime, Phase } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import {
  addEntry,
  createEntry,
  editEntry,
  removeEntry,
  restoreEntry,
} from '@/lib/domain/job/job-updates';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getPhaseOrderWarning } from '@/lib/domain/job/phases';
import { selectJob } from '@/lib/stores/job-store';

import { useServices, useStores } from './use-app';
import { useGetNow } from './use-clock';
import { useToast } from './use-toast';

/** Each returns false, after showing the reason, if the store refused the change. */
export interface JobActions {
  updateJob: (getNextJob: (job: Job) => Job) => boolean;
  addEntry: (content: EntryContent) => boolean;
  editEntry: (entryId: string, content: EntryContent) => boolean;
  removeEntry: (entryId: string) => boolean;
  undoEntry: (entryId: string) => boolean;
  restoreEntry: (entryId: string) => boolean;
  stampPhaseNow: (phase: Phase) => boolean;
  logEventNow: (eventType: EventType) => boolean;
}

/** Binds the job updates to the clock, the id generator and the job store. */
export function useJobActions(jobId: string): JobActions {
  const { createId } = useServices();
  const { jobs } = useStores();
  const getNow = useGetNow();
  const showToast = useToast();

  return useMemo(() => {
    function updateJob(getNextJob: (job: Job) => Job): boolean {
      if (jobs.updateJob(jobId, getNextJob)) return true;
      showToast(
        'error',
        'Not recorded',
        'This job cannot be changed until its saved data can be read.',
      );
      return false;
    }

    function warnOfPhaseOrder(content: EntryContent): void {
      const job = selectJob(jobs.getState(), jobId);
      if (!job || content.kind !== 'phase') return;
      const warning = getPhaseOrderWarning(job, content);
      if (!warning) return;
      showToast(
        'warning',
        'Check the order',
        `${PHASE_LABELS[content.phase]} is ${warning.toLowerCase()}.`,
      );
    }

    function addContent(content: EntryContent): boolean {
      warnOfPhaseOrder(content);
      return updateJob((job) => addEntry(job, createEntry(content, createId(), getNow())));
    }

    function getCurrentTime(): KnownTime {
      return { timeMode: 'now', time: getNow() };
    }

    return {
      updateJob,
      addEntry: addContent,
      editEntry(entryId, content) {
        warnOfPhaseOrder(content);
        return updateJob((job) => editEntry(job, entryId, content, getNow()));
      },
      removeEntry: (entryId) => updateJob((job) => removeEntry(job, entryId, 'removed', getNow())),
      undoEntry: (entryId) => updateJob((job) => removeEntry(job, entryId, 'undone', getNow())),
      restoreEntry: (entryId) => updateJob((job) => restoreEntry(job, entryId, getNow())),
      stampPhaseNow: (phase) => addContent({ kind: 'phase', phase, ...getCurrentTime() }),
      logEventNow: (eventType) =>
        addContent({ kind: 'event', ...createEventDetails(eventType), ...getCurrentTime() }),
    };
  }, [jobId, jobs, createId, getNow, showToast]);
}
