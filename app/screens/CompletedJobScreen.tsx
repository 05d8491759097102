import type { ReactElement } from 'react';

import { JobLoader } from '@/components/features/job/JobLoader';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { CompletedJobHeader } from './job/CompletedJobHeader';
import { JobPanes } from './job/JobPanes';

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
