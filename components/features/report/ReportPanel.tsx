import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { type Segment, SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useShareText } from '@/hooks/use-share-text';
import { getJobStartTime } from '@/lib/domain/job-index';
import { joinParts, OUTCOME_LABELS } from '@/lib/domain/labels';
import { formatTimestamp } from '@/lib/domain/time-format';
import type { ReportView } from '@/lib/navigation/routes';
import { buildFullReport } from '@/lib/reports/full-report';
import { buildHandover } from '@/lib/reports/handover';
import type { ReportDocument } from '@/lib/reports/report-model';
import { formatReportText } from '@/lib/reports/report-text';

import { ExportSpreadsheetButton } from '../exports/ExportSpreadsheetButton';
import { PrintButton } from '../printers/PrintButton';
import { Timeline } from '../timeline/Timeline';
import { ReportDocumentView } from './ReportDocumentView';

const VIEW_LABELS: Record<ReportView, string> = {
  handover: 'Handover',
  report: 'Report',
  timeline: 'Timeline',
};
const SEGMENTS: Segment<ReportView>[] = (['handover', 'report', 'timeline'] as const).map(
  (value) => ({
    value,
    label: VIEW_LABELS[value],
  }),
);

interface ReportPanelProps {
  jobId: string;
  view: ReportView;
  onChangeView: (view: ReportView) => void;
  onBack?: () => void;
}

export function ReportPanel({ jobId, view, onChangeView, onBack }: ReportPanelProps): ReactElement {
  const job = useJob(jobId);
  const getNow = useGetNow();
  const shareText = useShareText();
  const navigator = useNavigator();
  const status = job.outcome ? OUTCOME_LABELS[job.outcome] : 'job running';

  // Called again by each action, so that running figures are current when they leave the app.
  function buildDocument(): ReportDocument {
    return view === 'handover' ? buildHandover(job, getNow()) : buildFullReport(job, getNow());
  }

  function shareDocument(): void {
    const document = buildDocument();
    shareText(document.title, formatReportText(document));
  }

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
      {view === 'timeline' ? (
        <Timeline jobId={jobId} />
      ) : (
        <ReportDocumentView key={view} document={buildDocument()} footer={`Job ID ${jobId}`} />
      )}
      <ActionBar>
        <SegmentedControl label="View" segments={SEGMENTS} value={view} onChange={onChangeView} />
        <View className="flex-row gap-2">
          <Button
            label="Share text"
            icon="share-variant"
            size="stacked"
            className="flex-1"
            onPress={shareDocument}
          />
          <ExportSpreadsheetButton jobId={jobId} />
          <PrintButton buildDocument={buildDocument} />
        </View>
      </ActionBar>
    </>
  );
}
