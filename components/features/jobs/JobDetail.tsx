import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { useJobCount } from '@/hooks/use-history';
import type { ReportView } from '@/lib/navigation/routes';

import { JobLoader } from '../job/JobLoader';
import { ReportPanel } from '../report/ReportPanel';

interface JobDetailProps {
  jobId: string | null;
  notices: ReactNode;
}

/** The report beside the job list, on a tablet. */
export function JobDetail({ jobId, notices }: JobDetailProps): ReactElement {
  const [view, setView] = useState<ReportView>('report');
  const isListed = useJobCount({ jobIds: jobId ? [jobId] : [] }).data !== 0;
  return (
    <View className="flex-1 border-l border-border">
      {jobId && isListed ? (
        <JobLoader key={jobId} jobId={jobId}>
          <ReportPanel jobId={jobId} view={view} onChangeView={setView} notices={notices} />
        </JobLoader>
      ) : (
        <EmptyState
          icon="file-document-outline"
          title="No job open"
          message="Choose a job from the list to see its report, handover and timeline here."
        />
      )}
    </View>
  );
}
