import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import type { VitalSnapshot } from '@/lib/domain/job/entry';
import type { Vitals } from '@/lib/domain/vitals/vitals';
import { createEditDraft, isEdited } from '@/lib/domain/vitals/vitals-snapshots';

import { useVitalsDraft } from './use-vitals-draft';
import { VitalsFormHeader } from './VitalsFormHeader';
import { VitalsFormView } from './VitalsFormView';

interface EditVitalsFormProps {
  jobId: string;
  snapshot: VitalSnapshot;
  onClose: () => void;
}

export function EditVitalsForm({ jobId, snapshot, onClose }: EditVitalsFormProps): ReactElement {
  const { editEntry, removeEntry } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const { id, isInHandover } = snapshot;
  const { defaultInput, entryTime, getDraft, setInput, setEntryTime, clearDraft } = useVitalsDraft(
    () => createEditDraft(jobId, snapshot),
    (draft) => isEdited(draft, snapshot),
  );

  function clearDraftAndClose(): void {
    clearDraft();
    onClose();
  }

  function requestClose(): void {
    if (!isEdited(getDraft(), snapshot)) return clearDraftAndClose();
    openSheet(
      <ConfirmSheet
        title="Discard your changes?"
        message="These vitals will stay as they were saved."
        icon="pencil-off-outline"
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={clearDraftAndClose}
      />,
    );
  }

  function saveChanges(vitals: Vitals): void {
    if (editEntry(id, { kind: 'vitals', ...vitals, ...entryTime, isInHandover }))
      clearDraftAndClose();
  }

  function removeSnapshot(): void {
    if (removeEntry(id)) clearDraftAndClose();
  }

  // Always enabled, so that it is registered before the handler of the form's second step.
  useBackHandler(true, requestClose);

  return (
    <>
      <VitalsFormHeader
        jobId={jobId}
        title="Edit vitals"
        entryTime={entryTime}
        onChangeTime={setEntryTime}
        onClose={requestClose}
      >
        <Button
          label="Remove"
          icon="trash-can-outline"
          size="compact"
          variant="destructiveOutline"
          onPress={removeSnapshot}
        />
      </VitalsFormHeader>
      <VitalsFormView
        jobId={jobId}
        defaultInput={defaultInput}
        onChange={setInput}
        onSubmit={saveChanges}
      />
    </>
  );
}
