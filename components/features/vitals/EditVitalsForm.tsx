import { type ReactElement, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import type { KnownTime, VitalSnapshot } from '@/lib/domain/job/entry';
import type { Vitals } from '@/lib/domain/vitals/vitals';
import { createVitalsInput } from '@/lib/domain/vitals/vitals-input';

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
  const showToast = useToast();
  const { id, timeMode, time, isInHandover } = snapshot;
  const savedInput = createVitalsInput(snapshot);
  const [input, setInput] = useState(savedInput);
  const [entryTime, setEntryTime] = useState<KnownTime>({ timeMode, time });
  const hasChanges = !shallow(input, savedInput) || entryTime.time.epochMs !== time.epochMs;

  function requestClose(): void {
    if (!hasChanges) return onClose();
    openSheet(
      <ConfirmSheet
        title="Discard your changes?"
        message="These vitals will stay as they were saved."
        icon="pencil-off-outline"
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={onClose}
      />,
    );
  }

  function saveChanges(vitals: Vitals): void {
    if (editEntry(id, { kind: 'vitals', ...vitals, ...entryTime, isInHandover })) onClose();
  }

  function removeSnapshot(): void {
    if (!removeEntry(id)) return;
    onClose();
    showToast('success', 'Vitals removed', 'You can restore them from the event log.');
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
        defaultInput={savedInput}
        onChange={setInput}
        onSubmit={saveChanges}
      />
    </>
  );
}
