import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import type { VitalSnapshot } from '@/lib/domain/job/entry';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { formatClockTime } from '@/lib/domain/time/time-format';
import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { formatNews2Flag, formatNews2Result } from '@/lib/domain/vitals/vitals-format';
import { setSnapshotInHandover } from '@/lib/domain/vitals/vitals-snapshots';

import { useEditEntry } from '../entries/use-edit-entry';
import { News2Chip } from './News2Chip';
import { ParameterPoints } from './ParameterPoints';
import { useNews2Patient } from './use-news2-patient';

interface SnapshotCardProps {
  jobId: string;
  snapshot: VitalSnapshot;
}

export const SnapshotCard = memo(function SnapshotCard({
  jobId,
  snapshot,
}: SnapshotCardProps): ReactElement {
  const { updateJob } = useJobActions(jobId);
  const openEditor = useEditEntry(jobId);
  const clockTime = useJobSelector(jobId, (job) =>
    formatClockTime(snapshot.time, getJobIndex(job).timeStyle, 'HH:mm'),
  );
  const result = calculateNews2(snapshot, useNews2Patient(jobId));
  const scoreText = formatNews2Result(result);
  const flagText = formatNews2Flag(result);
  return (
    <Card testID="vitals-snapshot">
      <PressTarget
        label={`Edit vitals, ${clockTime}, ${scoreText}`}
        className="flex-row items-center gap-3 px-3 py-2"
        onPress={() => openEditor(snapshot)}
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text isTabular className="text-2xl font-bold">
            {clockTime}
          </Text>
          <View className="max-w-full">
            <News2Chip text={scoreText} band={result.band} />
          </View>
        </View>
        <Icon name="pencil-outline" color="muted" />
      </PressTarget>
      <View className="gap-2 px-3 pb-3">
        <ParameterPoints vitals={snapshot} points={result.points} />
        {flagText ? (
          <View className="flex-row items-center gap-1.5">
            <Icon name="alert" color="danger" size={16} />
            <Text color="danger" className="flex-1 text-sm font-medium">
              {flagText}
            </Text>
          </View>
        ) : null}
      </View>
      <SwitchRow
        title="Include in handover"
        className="border-t border-border px-3"
        isOn={snapshot.isInHandover}
        onChange={(isOn) => updateJob((job) => setSnapshotInHandover(job, snapshot.id, isOn))}
      />
    </Card>
  );
});
