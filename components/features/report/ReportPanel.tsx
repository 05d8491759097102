import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { type Segment, SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useJob } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { getJobStartTime } from '@/lib/domain/job/job-index';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { ReportView } from '@/lib/navigation/routes';

import { Timeline } from '../timeline/Timeline';
import { ReportActions } from './ReportActions';
import { ReportDocumentView } from './ReportDocumentView';

const VIEW_LABELS: Record<ReportView, string> = {
  handover: 'Handover',
  report: 'Report',
  timeline: 'Timeline',
};
const VIEWS: ReportView[] = ['handover', 'report', 'timeline'];
const SEGMENTS: Segment<ReportView>[] = VIEWS.map((value) => ({
  value,
  label: VIEW_LABELS[value],
}));

interface ReportPanelProps {
  jobId: string;
  view: ReportView;
  onChangeView: (view: ReportView) => void;
  onBack?: () => void;
}

export function ReportPanel({ jobId, view, onChangeView, onBack }: ReportPanelProps): ReactElement {
  const job = useJob(jobId);
  const navigator = useNavigator();
  const status = job.outcome ? OUTCOME_LABELS[job.outcome] : 'job running';

  return (
    <>
      <ScreenHeader
        title={VIEW_LABELS[view]}
        subtitle={joinParts([formatTimestamp(getJobStartTime(job), 'EEE d MMM'), status])}
        onBack={onBack}
      >
        {job.status === 'completed' && (
          <Button
            label="Correct"
            icon="pencil-outline"
            size="compact"
            onPress={() => navigator.navigate('CompletedJob', { jobId })}
          />
        )}
      </ScreenHeader>
      <View className="flex-1">
        {view === 'timeline' ? (
          <Timeline jobId={jobId} />
        ) : (
          <ReportDocumentView key={view} jobId={jobId} view={view} />
        )}
      </View>
      <ActionBar>
        <SegmentedControl label="View" segments={SEGMENTS} value={view} onChange={onChangeView} />
        <ReportActions jobId={jobId} view={view} />
      </ActionBar>
    </>
  );
}
