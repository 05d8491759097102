import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EditJobEndSheet } from '@/components/features/end-job/EditJobEndSheet';
import { LastEntryBar } from '@/components/features/entries/LastEntryBar';
import { Button } from '@/components/primitives/form/Button';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useJob } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { getJobStartTime } from '@/lib/domain/job/job-index';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatTimestamp } from '@/lib/domain/time/time-format';

export function CompletedJobHeader({ jobId }: { jobId: string }): ReactElement | null {
  const job = useJob(jobId);
  const { openSheet } = useSheet();
  const navigator = useNavigator();
  if (job.status !== 'completed') return null;
  return (
    <>
      <ScreenHeader
        title="Correct job"
        subtitle={`${formatTimestamp(getJobStartTime(job), 'd MMM HH:mm')} · ${OUTCOME_LABELS[job.outcome]}`}
        onBack={navigator.goBack}
      >
        <Button
          label="Job end"
          icon="stop-circle-outline"
          size="compact"
          onPress={() => openSheet(<EditJobEndSheet job={job} />)}
        />
      </ScreenHeader>
      <View className="px-3 pb-2">
        <LastEntryBar jobId={jobId} />
      </View>
    </>
  );
}
