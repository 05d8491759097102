import type { ReactElement } from 'react';

import { CompletedJobHeader } from '@/components/features/job/CompletedJobHeader';
import { JobLoader } from '@/components/features/job/JobLoader';
import { JobPanes } from '@/components/features/job/JobPanes';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';

import type { ScreenProps } from './screen-props';

export function CompletedJobScreen({
  route,
  navigation,
}: ScreenProps<'CompletedJob'>): ReactElement {
  const { jobId } = route.params;
  return (
    <JobLoader key={jobId} jobId={jobId} onBack={navigation.goBack}>
      <ReadingColumn>
        <CompletedJobHeader jobId={jobId} />
        <JobPanes jobId={jobId} />
      </ReadingColumn>
    </JobLoader>
  );
}
