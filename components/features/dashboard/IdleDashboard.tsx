import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { ClockText } from '@/components/primitives/display/ClockText';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatTimestamp } from '@/lib/domain/time/time-format';

import { AlertStatusRow } from '../alerts/AlertStatusRow';
import { JobRow } from '../jobs/JobRow';
import { PrinterStatusRow } from '../printers/PrinterStatusRow';
import { StorageNotice } from '../storage/StorageNotice';
import { WatchReviewNotice } from '../watch/WatchReviewNotice';
import { WatchStatusRow } from '../watch/WatchStatusRow';
import { StartJobControls } from './StartJobControls';

export function IdleDashboard(): ReactElement {
  const lastJob = useStoreSelector(useStores().jobs, ({ data }) => data.lastJobSummary);
  const navigator = useNavigator();
  return (
    <>
      <ScrollColumn className="pb-0">
        <View className="px-1">
          <Text role="heading" maxFontSizeMultiplier={1.3} className="text-3xl font-bold">
            SceneStamp
          </Text>
          <ClockText
            isTabular={false}
            color="muted"
            className="text-sm"
            getText={(now) => `${formatTimestamp(now, 'EEEE d MMMM')} · no job running`}
          />
        </View>
        <StorageNotice />
        <WatchReviewNotice />
        <SectionLabel>Start of shift</SectionLabel>
        <Card>
          <PrinterStatusRow />
          <WatchStatusRow />
          <AlertStatusRow />
        </Card>
        {lastJob && (
          <>
            <SectionLabel>Last job</SectionLabel>
            <JobRow
              summary={lastJob}
              onPress={() => navigator.navigate('Report', { jobId: lastJob.id, view: 'report' })}
            />
          </>
        )}
      </ScrollColumn>
      <StartJobControls />
    </>
  );
}
