import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EndJobSheet } from '@/components/features/end-job/EndJobSheet';
import { LastActionBar } from '@/components/features/entries/LastActionBar';
import { CompactStopwatch } from '@/components/features/job/CompactStopwatch';
import { Button } from '@/components/primitives/form/Button';
import { HeroSurface } from '@/components/primitives/layout/HeroSurface';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { MARKER } from '@/lib/domain/catalogue/catalogue';

function JobButtons({ jobId, isOutlined }: { jobId: string; isOutlined: boolean }): ReactElement {
  const { logEventNow } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const navigator = useNavigator();
  const buttonProps = {
    size: 'compact',
    className: isOutlined ? '' : 'border-transparent',
  } as const;
  return (
    <>
      <Button label="Mark" icon="flag" onPress={() => logEventNow(MARKER)} {...buttonProps} />
      <Button
        label="Report"
        icon="text-box-outline"
        onPress={() => navigator.navigate('Report', { jobId, view: 'report' })}
        {...buttonProps}
      />
      <Button
        label="End job"
        icon="stop-circle-outline"
        variant="destructiveOutline"
        onPress={() => openSheet(<EndJobSheet jobId={jobId} />)}
        {...buttonProps}
      />
    </>
  );
}

export function ActiveJobHeader({ jobId }: { jobId: string }): ReactElement {
  const isSimulation = useJobSelector(jobId, (job) => job.isSimulation);
  const { isTablet } = useWindowLayout();

  // The dashboard beside the panes has the stopwatch.
  if (isTablet) {
    return (
      <View className="flex-row gap-2 px-3 pt-2">
        <View className="flex-1">
          <LastActionBar jobId={jobId} />
        </View>
        <JobButtons jobId={jobId} isOutlined />
      </View>
    );
  }
  return (
    <HeroSurface tone={isSimulation ? 'simulation' : 'dark'}>
      <View className="h-16 flex-row">
        <CompactStopwatch jobId={jobId} isSimulation={isSimulation} />
        <JobButtons jobId={jobId} isOutlined={false} />
      </View>
      <LastActionBar jobId={jobId} variant="strip" />
    </HeroSurface>
  );
}
