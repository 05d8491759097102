import type { ReactElement } from 'react';

import { JobSubset } from '@/components/features/jobs/JobSubset';
import { LockGate } from '@/components/features/lock/LockGate';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';

import type { ScreenProps } from './screen-props';

export function JobSubsetScreen({ route, navigation }: ScreenProps<'JobSubset'>): ReactElement {
  return (
    <LockGate title="Jobs" onBack={navigation.goBack}>
      <ReadingColumn>
        <JobSubset
          {...route.params}
          onOpen={(jobId) => navigation.navigate('Report', { jobId, view: 'report' })}
          onBack={navigation.goBack}
        />
      </ReadingColumn>
    </LockGate>
  );
}
