import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { formatClockTime } from '@/lib/domain/time/time-format';
import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { setSnapshotInHandover } from '@/lib/domain/vitals/vitals-snapshots';

import { useEditEntry } from '../entries/use-edit-entry';
import { News2Summary } from './News2Summary';
import { ParameterPoints } from './ParameterPoints';
import { useNews2Patient } from './use-news2-patient';

interface SnapshotSheetProps {
  jobId: string;
  snapshotId: string;
}

export function SnapshotSheet({ jobId, snapshotId }: SnapshotSheetProps): ReactElement {
  const { updateJob } = useJobActions(jobId);
  const { closeSheet } = useSheet();
  const openEditor = useEditEntry(jobId);
  const patient = useNews2Patient(jobId);
  const timeStyle = useJobSelector(jobId, (job) => getJobIndex(job).timeStyle);
  const snapshot = useJobSelector(jobId, (job) =>
    getJobIndex(job).vitals.find(({ id }) => id === snapshotId),
  );
  if (!snapshot) return <SheetLayout title="These vitals have been removed" icon="pulse" />;

  const result = calculateNews2(snapshot, patient);
  return (
    <SheetLayout
      title={`Vitals at ${formatClockTime(snapshot.time, timeStyle, 'HH:mm')}`}
      icon="pulse"
      footer={
        <>
          <SwitchRow
            title="Include in handover"
            className="rounded-xl border border-border px-3"
            isOn={snapshot.isInHandover}
            onChange={(isOn) => updateJob((job) => setSnapshotInHandover(job, snapshotId, isOn))}
          />
          <Button
            label="Edit vitals"
            icon="pencil-outline"
            variant="primary"
            onPress={() => {
              closeSheet();
              openEditor(snapshot);
            }}
          />
        </>
      }
    >
      <View className="gap-3 px-1">
        <News2Summary result={result} />
        <ParameterPoints vitals={snapshot} points={result.points} />
      </View>
    </SheetLayout>
  );
}
