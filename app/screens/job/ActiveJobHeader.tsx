import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EndJobSheet } from '@/components/features/end-job/EndJobSheet';
import { LastEntryBar } from '@/components/features/entries/LastEntryBar';
import { CompactStopwatch } from '@/components/features/job/CompactStopwatch';
import { Button } from '@/components/primitives/form/Button';
import { useJobActions } from '@/hooks/use-job-actions';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { MARKER } from '@/lib/domain/catalogue/catalogue';

export function ActiveJobHeader({ jobId }: { jobId: string }): ReactElement {
  const { logEventNow } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const navigator = useNavigator();
  const { isTablet } = useWindowLayout();

  // On a tablet the dashboard beside the panes already has the stopwatch, Mark and Undo.
  return (
    <View className="gap-2 px-3 py-2">
      <View className="flex-row gap-2">
        {!isTablet && <CompactStopwatch jobId={jobId} />}
        {!isTablet && (
          <Button label="Mark" icon="flag" size="compact" onPress={() => logEventNow(MARKER)} />
        )}
        <Button
          label="Report"
          icon="text-box-outline"
          size={isTablet ? 'regular' : 'compact'}
          className={isTablet ? 'flex-1' : undefined}
          onPress={() => navigator.navigate('Report', { jobId, view: 'report' })}
        />
        <Button
          label="End job"
          icon="stop-circle-outline"
          size={isTablet ? 'regular' : 'compact'}
          className={isTablet ? 'flex-1' : undefined}
          variant="destructiveOutline"
          onPress={() => openSheet(<EndJobSheet jobId={jobId} />)}
        />
      </View>
      {!isTablet && <LastEntryBar jobId={jobId} />}
    </View>
  );
}
