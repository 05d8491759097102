import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import type { KnownTime } from '@/lib/domain/job/entry';
import type { Vitals } from '@/lib/domain/vitals/vitals';
import { hasObservation } from '@/lib/domain/vitals/vitals-input';
import {
  createVitalsDraft,
  needsTimeConfirmation,
  type VitalsDraft,
} from '@/lib/domain/vitals/vitals-snapshots';

import { VitalsFormHeader } from './VitalsFormHeader';
import { VitalsFormView } from './VitalsFormView';
import { VitalsTimeSheet } from './VitalsTimeSheet';

interface NewVitalsFormProps {
  jobId: string;
  onClose: () => void;
}

/** Every change is copied to the job's draft, so closing the form loses nothing. */
export function NewVitalsForm({ jobId, onClose }: NewVitalsFormProps): ReactElement {
  const { vitalsDraft } = useStores();
  const job = useJob(jobId);
  const { addEntry } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const getNow = useGetNow();
  const [draft, setDraft] = useState(
    () => vitalsDraft.getState().draftsByJobId[jobId] ?? createVitalsDraft(job, getNow()),
  );

  function updateDraft(changes: Partial<VitalsDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    vitalsDraft.getState().setDraft(jobId, nextDraft);
  }

  function clearDraftAndClose(): void {
    vitalsDraft.getState().clearDraft(jobId);
    onClose();
  }

  function saveSnapshot(vitals: Vitals, entryTime: KnownTime): void {
    // If the store refuses the entry, the draft is the only copy.
    if (addEntry({ kind: 'vitals', ...vitals, ...entryTime, isInHandover: true }))
      clearDraftAndClose();
  }

  function handleSubmit(vitals: Vitals): void {
    if (!needsTimeConfirmation(draft, getNow())) return saveSnapshot(vitals, draft.entryTime);
    openSheet(
      <VitalsTimeSheet
        jobId={jobId}
        entryTime={draft.entryTime}
        confirmVerb="Save"
        onConfirm={(entryTime) => saveSnapshot(vitals, entryTime)}
      />,
    );
  }

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        title="Discard these vitals?"
        message="They have not been saved, and will not be in the job."
        icon="trash-can-outline"
        confirmLabel="Discard vitals"
        isDestructive
        onConfirm={clearDraftAndClose}
      />,
    );
  }

  return (
    <>
      <VitalsFormHeader
        jobId={jobId}
        title="New vitals"
        entryTime={draft.entryTime}
        onChangeTime={(entryTime) => updateDraft({ entryTime, isTimeConfirmed: true })}
        onClose={onClose}
      >
        <Button
          label="Discard"
          icon="trash-can-outline"
          size="compact"
          isDisabled={!hasObservation(draft.input)}
          onPress={confirmDiscard}
        />
      </VitalsFormHeader>
      <VitalsFormView
        jobId={jobId}
        defaultInput={draft.input}
        onChange={(input) => updateDraft({ input })}
        onSubmit={handleSubmit}
      />
    </>
  );
}
