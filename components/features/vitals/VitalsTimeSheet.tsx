import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useSheet } from '@/hooks/use-sheet';
import type { KnownTime } from '@/lib/domain/job/entry';

import { ChooseTimeSheet } from '../time/ChooseTimeSheet';

interface VitalsTimeSheetProps {
  jobId: string;
  entryTime: KnownTime;
  confirmVerb: 'Save' | 'Use';
  /** Receives `entryTime` itself if the user confirms it unchanged. */
  onConfirm: (entryTime: KnownTime) => void;
}

export function VitalsTimeSheet({
  jobId,
  entryTime,
  confirmVerb,
  onConfirm,
}: VitalsTimeSheetProps): ReactElement {
  const isActive = useJobSelector(jobId, (job) => job.status === 'active');
  const { closeSheet } = useSheet();
  const getNow = useGetNow();

  function confirmTime(nextTime: KnownTime): void {
    closeSheet();
    onConfirm(nextTime.time.epochMs === entryTime.time.epochMs ? entryTime : nextTime);
  }

  return (
    <ChooseTimeSheet
      jobId={jobId}
      title="Time of vitals"
      subtitle="When were they taken?"
      icon="pulse"
      initialTime={entryTime.time}
      confirmVerb={confirmVerb}
      onConfirm={(time) => confirmTime({ timeMode: 'chosen', time })}
      secondaryActions={
        isActive && (
          <Button
            label="Just now"
            className="flex-1"
            onPress={() => confirmTime({ timeMode: 'now', time: getNow() })}
          />
        )
      }
    />
  );
}
