import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import type { InitialEventCode } from '@/lib/domain/job/entry';
import { INITIAL_EVENT_LABELS } from '@/lib/domain/job/labels';
import { formatClockTime } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { ChooseTimeSheet } from '../time/ChooseTimeSheet';
import { useInitialEvent } from './use-initial-event';

interface InitialEventTimeSheetProps {
  jobId: string;
  code: InitialEventCode;
  onDone: () => void;
  onBack?: () => void;
}

export function InitialEventTimeSheet({
  jobId,
  code,
  onDone,
  onBack,
}: InitialEventTimeSheetProps): ReactElement {
  const { entry, saveEntry, removeEntry } = useInitialEvent(jobId, code);

  function saveTime(time: Timestamp): void {
    onDone();
    if (time.epochMs === entry?.time?.epochMs) return;
    saveEntry(code === 'arrestTime' ? null : 'yes', { timeMode: 'chosen', time });
  }

  function handleRemove(): void {
    onDone();
    removeEntry();
  }

  return (
    <ChooseTimeSheet
      {...CATEGORY_APPEARANCE.arrest}
      jobId={jobId}
      title={INITIAL_EVENT_LABELS[code]}
      subtitle={entry?.time ? `Recorded as ${formatClockTime(entry.time)}` : 'Choose time'}
      initialTime={entry?.time ?? null}
      onConfirm={saveTime}
      secondaryActions={
        <>
          {onBack && <Button label="Back" icon="chevron-left" isIconOnly onPress={onBack} />}
          {entry && <Button label="Remove" variant="destructiveOutline" onPress={handleRemove} />}
        </>
      }
    />
  );
}
