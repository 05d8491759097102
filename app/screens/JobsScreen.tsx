import type { ReactElement } from 'react';

import { JobHistory } from '@/components/features/jobs/JobHistory';

import type { ScreenProps } from './screen-props';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactElement {
  return (
    <JobHistory onOpen={(jobId) => navigation.navigate('Report', { jobId, view: 'report' })} />
  );
}
