import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useJobSelector } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { VitalSnapshot } from '@/lib/domain/job/entry';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { formatClockTime, formatTimestamp } from '@/lib/domain/time/time-format';
import { NEWS2_LIMITS } from '@/lib/domain/vitals/vitals-format';

import { SnapshotCard } from './SnapshotCard';
import { TrendCharts } from './TrendCharts';
import { useNews2Patient } from './use-news2-patient';

function formatTimeRange(snapshots: VitalSnapshot[]): string {
  return [snapshots[0], snapshots.at(-1)]
    .map((snapshot) => formatClockTime(snapshot?.time ?? null, undefined, 'HH:mm'))
    .join(' to ');
}

/** The latest snapshot comes first, then the trends, then the earlier snapshots, newest first. */
function SnapshotList({ jobId }: { jobId: string }): ReactElement {
  const snapshots = useJobSelector(jobId, (job) => getJobIndex(job).vitals);
  const patient = useNews2Patient(jobId);
  const [latest, ...earlier] = [...snapshots].reverse();
  if (!latest) {
    return (
      <ScrollColumn>
        <EmptyState
          icon="pulse"
          title="No vitals yet"
          message="Save as many readings as you have. A full set of seven gives a NEWS2 score."
        />
      </ScrollColumn>
    );
  }
  return (
    <FlashList
      // A new latest snapshot resets the scroll position, so that it is seen after saving.
      key={latest.id}
      data={earlier}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-2 px-3 pb-2">
          <View className="flex-row flex-wrap items-baseline justify-between">
            <SectionLabel className="pt-0">Latest</SectionLabel>
            <Text color="muted" className="px-1 text-xs">
              {NEWS2_LIMITS}
            </Text>
          </View>
          <SnapshotCard jobId={jobId} snapshot={latest} />
          {earlier.length > 0 && (
            <>
              <SectionLabel>{`Trends · ${formatTimeRange(snapshots)}`}</SectionLabel>
              <TrendCharts snapshots={snapshots} patient={patient} />
              <SectionLabel>Earlier</SectionLabel>
            </>
          )}
        </View>
      }
      renderItem={({ item }) => (
        <View className="px-3 pb-2">
          <SnapshotCard jobId={jobId} snapshot={item} />
        </View>
      )}
    />
  );
}

export function VitalsPane({ jobId }: { jobId: string }): ReactElement {
  const navigator = useNavigator();
  const draftTime = useStoreSelector(
    useStores().vitalsDraft,
    ({ draftsByJobId }) => draftsByJobId[jobId]?.entryTime.time,
  );
  return (
    <>
      <View className="flex-1">
        <SnapshotList jobId={jobId} />
      </View>
      <ActionBar>
        <Button
          label={draftTime ? 'Continue vitals' : 'New vitals'}
          caption={draftTime && `Not saved yet · ${formatTimestamp(draftTime, 'HH:mm')}`}
          icon={draftTime ? 'pencil-outline' : 'plus'}
          variant="primary"
          onPress={() => navigator.navigate('VitalsForm', { jobId })}
        />
      </ActionBar>
    </>
  );
}
