import { type ReactElement, useState } from 'react';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useSheet } from '@/hooks/use-sheet';
import { INITIAL_EVENT_CODES, type InitialEventCode } from '@/lib/domain/job/entry';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { InitialEventChoices } from './InitialEventChoices';
import { InitialEventTimeSheet } from './InitialEventTimeSheet';

export function InitialEventsSheet({ jobId }: { jobId: string }): ReactElement {
  const { closeSheet } = useSheet();
  const [codeAwaitingTime, setCodeAwaitingTime] = useState<InitialEventCode | null>(null);

  function showChoices(): void {
    setCodeAwaitingTime(null);
  }

  if (codeAwaitingTime) {
    return (
      <InitialEventTimeSheet
        jobId={jobId}
        code={codeAwaitingTime}
        onDone={showChoices}
        onBack={showChoices}
      />
    );
  }
  return (
    <SheetLayout
      {...CATEGORY_APPEARANCE.arrest}
      title="Initial events"
      subtitle="Each tap is recorded at once"
      footer={<Button label="Done" variant="primary" onPress={closeSheet} />}
    >
      {INITIAL_EVENT_CODES.map((code) => (
        <InitialEventChoices
          key={code}
          jobId={jobId}
          code={code}
          onChooseTime={() => setCodeAwaitingTime(code)}
        />
      ))}
    </SheetLayout>
  );
}
