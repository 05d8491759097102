import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import type { KnownTime } from '@/lib/domain/job/entry';
import type { Vitals } from '@/lib/domain/vitals/vitals';
import { hasObservation } from '@/lib/domain/vitals/vitals-input';
import { createVitalsDraft, needsTimeConfirmation } from '@/lib/domain/vitals/vitals-snapshots';

import { useNewDraftTime, useVitalsDraft } from './use-vitals-draft';
import { VitalsFormHeader } from './VitalsFormHeader';
import { VitalsFormView } from './VitalsFormView';
import { VitalsTimeSheet } from './VitalsTimeSheet';

interface NewVitalsFormProps {
  jobId: string;
  onClose: () => void;
}

function DiscardButton({
  jobId,
  onPress,
}: {
  jobId: string;
  onPress: () => void;
}): ReactElement | null {
  if (!useNewDraftTime(jobId)) return null;
  return (
    <Button
      label="Discard"
      icon="trash-can-outline"
      size="compact"
      variant="ghost"
      onPress={onPress}
    />
  );
}

/** Every change is copied to the job's draft, so closing the form loses nothing. */
export function NewVitalsForm({ jobId, onClose }: NewVitalsFormProps): ReactElement {
  const job = useJob(jobId);
  const { addEntry } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const getNow = useGetNow();
  const { defaultInput, entryTime, getDraft, setInput, setEntryTime, clearDraft } = useVitalsDraft(
    () => createVitalsDraft(job, getNow()),
    ({ input }) => hasObservation(input),
  );

  function clearDraftAndClose(): void {
    clearDraft();
    onClose();
  }

  function saveSnapshot(vitals: Vitals, time: KnownTime): void {
    // If the store refuses the entry, the draft is the only copy.
    if (addEntry({ kind: 'vitals', ...vitals, ...time, isInHandover: true })) clearDraftAndClose();
  }

  function handleSubmit(vitals: Vitals): void {
    if (!needsTimeConfirmation(getDraft(), getNow())) return saveSnapshot(vitals, entryTime);
    openSheet(
      <VitalsTimeSheet
        jobId={jobId}
        entryTime={entryTime}
        confirmVerb="Save"
        onConfirm={(time) => saveSnapshot(vitals, time)}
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
        entryTime={entryTime}
        onChangeTime={setEntryTime}
        onClose={onClose}
      >
        <DiscardButton jobId={jobId} onPress={confirmDiscard} />
      </VitalsFormHeader>
      <VitalsFormView
        jobId={jobId}
        defaultInput={defaultInput}
        onChange={setInput}
        onSubmit={handleSubmit}
      />
    </>
  );
}
