import type { ReactElement } from 'react';

import { JobLoader } from '@/components/features/job/JobLoader';
import { VitalsForm } from '@/components/features/vitals/VitalsForm';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';

import type { ScreenProps } from './screen-props';

export function VitalsFormScreen({ route, navigation }: ScreenProps<'VitalsForm'>): ReactElement {
  const { jobId, snapshotId } = route.params;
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
