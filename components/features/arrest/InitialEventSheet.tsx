import { type ReactElement, useState } from 'react';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useSheet } from '@/hooks/use-sheet';
import type { InitialEventCode } from '@/lib/domain/job/entry';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { InitialEventChoices } from './InitialEventChoices';
import { InitialEventTimeSheet } from './InitialEventTimeSheet';
import { useInitialEvent } from './use-initial-event';

interface InitialEventSheetProps {
  jobId: string;
  code: InitialEventCode;
}

/** Edits or removes one recorded initial event. */
export function InitialEventSheet({ jobId, code }: InitialEventSheetProps): ReactElement {
  const { removeEntry } = useInitialEvent(jobId, code);
  const { closeSheet } = useSheet();
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  function handleRemove(): void {
    closeSheet();
    removeEntry();
  }

  if (code === 'arrestTime' || isChoosingTime) {
    return (
      <InitialEventTimeSheet
        jobId={jobId}
        code={code}
        onDone={closeSheet}
        onBack={isChoosingTime ? () => setIsChoosingTime(false) : undefined}
      />
    );
  }
  return (
    <SheetLayout
      {...CATEGORY_APPEARANCE.arrest}
      title="Initial event"
      subtitle="Changes are kept as corrections"
    >
      <InitialEventChoices
        jobId={jobId}
        code={code}
        onChooseTime={() => setIsChoosingTime(true)}
        onSaved={closeSheet}
      />
      <Button
        label="Remove"
        icon="trash-can-outline"
        variant="destructiveOutline"
        onPress={handleRemove}
      />
    </SheetLayout>
  );
}
