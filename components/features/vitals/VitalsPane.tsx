import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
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
import { formatClockTime } from '@/lib/domain/time/time-format';
import { calculateNews2 } from '@/lib/domain/vitals/news2';

import { News2Summary } from './News2Summary';
import { TrendCharts } from './TrendCharts';
import { useNews2Patient } from './use-news2-patient';
import { useNewDraftTime } from './use-vitals-draft';
import { VitalsTable } from './VitalsTable';

function formatMinute(snapshot: Pick<VitalSnapshot, 'time'> | undefined): string {
  return formatClockTime(snapshot?.time ?? null, undefined, 'HH:mm');
}

function NewVitalsButton({ jobId }: { jobId: string }): ReactElement {
  const navigator = useNavigator();
  const draftTime = useNewDraftTime(jobId);
  return (
    <Button
      label={draftTime ? 'Continue vitals' : 'New vitals'}
      caption={draftTime && `Not saved yet · ${formatMinute(draftTime)}`}
      icon={draftTime ? 'pencil-outline' : 'plus'}
      variant="primary"
      className="flex-1"
      onPress={() => navigator.navigate('VitalsForm', { jobId })}
    />
  );
}

/** Offers an edit that was interrupted, as by the app being killed. */
function ContinueEditButton({
  jobId,
  snapshots,
}: {
  jobId: string;
  snapshots: VitalSnapshot[];
}): ReactElement | null {
  const navigator = useNavigator();
  const snapshot = useStoreSelector(useStores().vitalsDraft.persistence, ({ data }) =>
    snapshots.find(({ id }) => data.some(({ snapshotId }) => snapshotId === id)),
  );
  if (!snapshot) return null;
  return (
    <Button
      label={`Continue editing ${formatMinute(snapshot)}`}
      caption="Changes not saved yet"
      icon="pencil-outline"
      className="border-warning-border bg-warning-fill"
      onPress={() => navigator.navigate('VitalsForm', { jobId, snapshotId: snapshot.id })}
    />
  );
}

export function VitalsPane({ jobId }: { jobId: string }): ReactElement {
  const snapshots = useJobSelector(jobId, (job) => getJobIndex(job).vitals);
  const patient = useNews2Patient(jobId);
  const [trendsLatestId, setTrendsLatestId] = useState<string | null>(null);
  const latest = snapshots.at(-1);
  // Saving a new set returns to the table, where it can be checked.
  const showsTrends = snapshots.length > 1 && trendsLatestId === latest?.id;
  return (
    <>
      <ScrollColumn key={String(showsTrends)} className="pb-0">
        <ContinueEditButton jobId={jobId} snapshots={snapshots} />
        {!latest && (
          <EmptyState
            icon="pulse"
            title="No vitals yet"
            message="Save as many readings as you have. Each set becomes a column here."
          />
        )}
        {showsTrends && (
          <>
            <SectionLabel className="pt-0">{`Trends · ${formatMinute(snapshots[0])} to ${formatMinute(latest)}`}</SectionLabel>
            <TrendCharts snapshots={snapshots} patient={patient} />
          </>
        )}
        {latest && !showsTrends && (
          <>
            <News2Summary
              result={calculateNews2(latest, patient)}
              caption={`Latest, ${formatMinute(latest)}`}
            />
            <VitalsTable jobId={jobId} snapshots={snapshots} patient={patient} />
          </>
        )}
      </ScrollColumn>
      <ActionBar>
        <View className="flex-row gap-2">
          <Button
            label={showsTrends ? 'Table' : 'Trends'}
            icon={showsTrends ? 'table' : 'chart-line'}
            size="stacked"
            isDisabled={snapshots.length < 2}
            className="w-[84px]"
            onPress={() => setTrendsLatestId(showsTrends ? null : (latest?.id ?? null))}
          />
          <NewVitalsButton jobId={jobId} />
        </View>
      </ActionBar>
    </>
  );
}
