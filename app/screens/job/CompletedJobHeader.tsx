import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EditJobEndSheet } from '@/components/features/end-job/EditJobEndSheet';
import { LastActionBar } from '@/components/features/entries/LastActionBar';
import { JobDetailsButton } from '@/components/features/job/JobDetailsButton';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { useJob } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getJobStartTime } from '@/lib/domain/job/job-index';
import { formatTimestamp } from '@/lib/domain/time/time-format';

/** As high as the active job's header, and in the page's colours, so it is not taken for that one. */
export function CompletedJobHeader({ jobId }: { jobId: string }): ReactElement | null {
  const job = useJob(jobId);
  // Undo reaches only what was done since this screen was opened.
  const [firstCorrectionIndex] = useState(job.corrections.length);
  const { openSheet } = useSheet();
  const navigator = useNavigator();
  const { isTablet } = useWindowLayout();
  if (job.status !== 'completed') return null;
  return (
    <>
      <View className="h-16 flex-row items-center">
        <Button
          label="Back"
          icon="chevron-left"
          variant="ghost"
          isIconOnly
          onPress={navigator.goBack}
        />
        <View className="flex-1">
          <Text role="heading" maxFontSizeMultiplier={1.2} className="text-xl font-semibold">
            Correct job
          </Text>
          <Text color="muted" maxFontSizeMultiplier={1.2} className="text-sm">
            {formatTimestamp(getJobStartTime(job), 'EEE d MMM HH:mm')}
          </Text>
        </View>
        <JobDetailsButton jobId={jobId} />
        <Button
          label="Job end"
          icon="stop-circle-outline"
          variant="ghost"
          size="compact"
          onPress={() => openSheet(<EditJobEndSheet job={job} />)}
        />
      </View>
      <View className={isTablet ? 'px-3' : undefined}>
        <LastActionBar
          jobId={jobId}
          variant={isTablet ? 'card' : 'strip'}
          firstCorrectionIndex={firstCorrectionIndex}
        />
      </View>
    </>
  );
}
