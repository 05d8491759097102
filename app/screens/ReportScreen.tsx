import type { ReactElement } from 'react';

import { JobLoader } from '@/components/features/job/JobLoader';
import { ReportPanel } from '@/components/features/report/ReportPanel';
import { WatchJobNotice } from '@/components/features/watch/WatchReviewNotice';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';

import type { ScreenProps } from './screen-props';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { jobId, view } = route.params;
  return (
    <JobLoader key={jobId} jobId={jobId} onBack={navigation.goBack}>
      <ReadingColumn>
        <ReportPanel
          jobId={jobId}
          view={view}
          onChangeView={(nextView) => navigation.setParams({ view: nextView })}
          onBack={navigation.goBack}
          notices={<WatchJobNotice jobId={jobId} />}
        />
      </ReadingColumn>
    </JobLoader>
  );
}
