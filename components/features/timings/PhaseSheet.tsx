import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useJob } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import type { PhaseContent, PhaseStamp, Timing } from '@/lib/domain/job/entry';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getPhaseOrderWarning } from '@/lib/domain/job/phases';
import { formatClockTime } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import { PHASE_ICONS } from '../job/appearance';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';

interface PhaseSheetProps {
  jobId: string;
  phase: Timing;
}

export function PhaseSheet({ jobId, phase }: PhaseSheetProps): ReactElement {
  const job = useJob(jobId);
  const stamp = getJobIndex(job).phases[phase];
  const { addEntry, editEntry, removeEntry } = useJobActions(jobId);
  const { openSheet, closeSheet } = useSheet();
  const confirmations = useSettings((settings) => settings.confirmations);

  function saveTime(time: Timestamp): void {
    const content: PhaseContent = { kind: 'phase', phase, timeMode: 'chosen', time };
    closeSheet();
    if (!stamp) addEntry(content);
    else if (time.epochMs !== stamp.time.epochMs) editEntry(stamp.id, content);
  }

  function clearStamp({ id, time }: PhaseStamp): void {
    if (!confirmations) {
      closeSheet();
      removeEntry(id);
      return;
    }
    openSheet(
      <ConfirmSheet
        title={`Clear ${PHASE_LABELS[phase].toLowerCase()}?`}
        message={`The time ${formatClockTime(time)} is taken off the job and kept as a correction.`}
        icon="eraser"
        confirmLabel="Clear time"
        isDestructive
        onConfirm={() => removeEntry(id)}
      />,
    );
  }

  return (
    <ChooseTimeSheet
      jobId={jobId}
      title={PHASE_LABELS[phase]}
      subtitle={stamp ? `Stamped ${formatClockTime(stamp.time)}` : 'Not stamped yet'}
      icon={PHASE_ICONS[phase]}
      tone="success"
      initialTime={stamp?.time ?? null}
      getWarning={(time) => getPhaseOrderWarning(job, { phase, timeMode: 'chosen', time })}
      onConfirm={saveTime}
      secondaryActions={
        stamp && (
          <Button
            label="Clear"
            icon="eraser"
            variant="destructiveOutline"
            onPress={() => clearStamp(stamp)}
          />
        )
      }
    />
  );
}
