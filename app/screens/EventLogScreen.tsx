import type { ReactElement } from 'react';

import { EventLog } from '@/components/features/entries/EventLog';
import { JobLoader } from '@/components/features/job/JobLoader';
import { StorageNotice } from '@/components/features/storage/StorageNotice';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';

import type { ScreenProps } from './screen-props';

export function EventLogScreen({ route, navigation }: ScreenProps<'EventLog'>): ReactElement {
  const { jobId } = route.params;
  return (
    <JobLoader key={jobId} jobId={jobId} onBack={navigation.goBack}>
      <ReadingColumn>
        <ScreenHeader
          title="Event log"
          subtitle="Tap an entry to edit or remove it"
          onBack={navigation.goBack}
        />
        <StorageNotice className="mx-3 mb-2" />
        <EventLog jobId={jobId} />
      </ReadingColumn>
    </JobLoader>
  );
}
