import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { JobLoader } from '@/components/features/job/JobLoader';
import { VitalsForm } from '@/components/features/vitals/VitalsForm';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';

import type { ScreenProps } from './screen-props';

export function VitalsFormScreen({
  route,
  navigation,
}: ScreenProps<'VitalsForm'>): ReactElement | null {
  const { jobId, snapshotId } = route.params;
  // Unmounted while hidden, so each visit starts from the stored snapshot or draft.
  if (!useIsFocused()) return null;
  return (
    <JobLoader key={jobId} jobId={jobId} onBack={navigation.goBack}>
      <ReadingColumn>
        <VitalsForm
          key={snapshotId}
          jobId={jobId}
          snapshotId={snapshotId}
          onClose={navigation.goBack}
        />
      </ReadingColumn>
    </JobLoader>
  );
}
