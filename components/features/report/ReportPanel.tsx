import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { type Segment, SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import type { ReportView } from '@/lib/navigation/routes';

import { StorageNotice } from '../storage/StorageNotice';
import { Timeline } from '../timeline/Timeline';
import { FullReportView } from './FullReportView';
import { HandoverView } from './HandoverView';
import { ReportActions } from './ReportActions';

const SEGMENTS: Segment<ReportView>[] = [
  { value: 'handover', label: 'Handover' },
  { value: 'report', label: 'Report' },
  { value: 'timeline', label: 'Timeline' },
];

interface ReportPanelProps {
  jobId: string;
  view: ReportView;
  onChangeView: (view: ReportView) => void;
  onBack?: () => void;
  /** Other reasons why the record may be incomplete. They lead the handover and the report. */
  notices?: ReactNode;
}

export function ReportPanel({
  jobId,
  view,
  onChangeView,
  onBack,
  notices,
}: ReportPanelProps): ReactElement {
  const allNotices = (
    <>
      <StorageNotice />
      {notices}
    </>
  );
  return (
    <>
      <View className={`flex-row pb-1.5 pr-3 ${onBack ? '' : 'pl-3 pt-2'}`}>
        {onBack && (
          <Button label="Back" icon="chevron-left" variant="ghost" isIconOnly onPress={onBack} />
        )}
        <SegmentedControl
          label="View"
          segments={SEGMENTS}
          value={view}
          onChange={onChangeView}
          className="shrink grow"
        />
      </View>
      {view === 'handover' && <HandoverView jobId={jobId} notices={allNotices} />}
      {view === 'report' && <FullReportView jobId={jobId} notices={allNotices} />}
      {view === 'timeline' && <Timeline jobId={jobId} />}
      <ActionBar>
        <ReportActions jobId={jobId} view={view} />
      </ActionBar>
    </>
  );
}
