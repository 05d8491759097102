import type { ReactElement } from 'react';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useServices } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { formatClockTime } from '@/lib/domain/time/time-format';
import { createTimestamp, MINUTE_MS, type Timestamp } from '@/lib/domain/time/timestamp';

const ETA_MINUTES = [2, 5, 8, 10, 12, 15, 20, 25, 30, 40, 50, 60];

export function EtaSheet({ jobId }: { jobId: string }): ReactElement {
  const eta = useJobSelector(jobId, (job) => job.eta);
  const { updateJob } = useJobActions(jobId);
  const { closeSheet } = useSheet();
  const { clock } = useServices();
  const getNow = useGetNow();

  function saveEta(nextEta: Timestamp | null): void {
    if (updateJob((job) => ({ ...job, eta: nextEta }))) closeSheet();
  }

  function saveMinutes(minutes: number): void {
    saveEta(createTimestamp(getNow().epochMs + minutes * MINUTE_MS, clock.getUtcOffsetMinutes));
  }

  return (
    <SheetLayout
      title="Arriving in"
      subtitle={
        eta ? `ETA now ${formatClockTime(eta, undefined, 'HH:mm')}` : 'Goes on the handover'
      }
      icon="clock-fast"
      footer={eta && <Button label="Clear ETA" icon="close" onPress={() => saveEta(null)} />}
    >
      <TileGrid columnCount={4}>
        {ETA_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={`${minutes} min`}
            className="flex-1 px-1"
            onPress={() => saveMinutes(minutes)}
          />
        ))}
      </TileGrid>
    </SheetLayout>
  );
}
