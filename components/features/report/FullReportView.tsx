import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { useJob } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { buildFullReport } from '@/lib/reports/full-report';
import type { ReportLine, ReportSection } from '@/lib/reports/report-model';

import { News2Chip } from '../vitals/News2Chip';
import { LineText } from './LineText';
import { useDocumentTime } from './use-document-time';

const LABEL_WIDTHS: Record<ReportSection['layout'], string> = {
  times: 'w-[26%] shrink-0',
  fields: 'w-[42%] shrink-0',
};

interface ReportRow {
  section: ReportSection;
  line: ReportLine;
  isFirstInSection: boolean;
}

interface FullReportViewProps {
  jobId: string;
  notices: ReactNode;
}

function ReportRowView({ section, line, isFirstInSection }: ReportRow): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const { label, remark, news2 } = line;
  return (
    <View className={`mx-3 gap-1 ${isFirstInSection ? 'mt-3 border-t border-border' : 'pt-1.5'}`}>
      {isFirstInSection && <SectionLabel className="px-0 pt-3">{section.title}</SectionLabel>}
      <View accessible testID="report-line" className={hasLargeText ? undefined : 'flex-row gap-2'}>
        {label ? (
          <Text
            isTabular={section.layout === 'times'}
            color="muted"
            className={hasLargeText ? undefined : LABEL_WIDTHS[section.layout]}
          >
            {label}
          </Text>
        ) : null}
        <LineText line={{ ...line, remark: remark && `(${remark})` }} />
      </View>
      {news2 && <News2Chip text={news2.text} band={news2.band} />}
    </View>
  );
}

export function FullReportView({ jobId, notices }: FullReportViewProps): ReactElement {
  const job = useJob(jobId);
  const { headerLines, sections } = buildFullReport(job, useDocumentTime(job));
  const rows = sections.flatMap((section) =>
    section.lines.map((line, index): ReportRow => ({
      section,
      line,
      isFirstInSection: index === 0,
    })),
  );
  return (
    <Card testID="report-document" className="mx-3 flex-1">
      <FlashList
        data={rows}
        renderScrollComponent={ScrollArea}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ReportRowView {...item} />}
        ListHeaderComponent={
          <View className="gap-1.5 px-3 pt-3">
            {notices}
            <Text role="heading" className="text-lg font-bold">
              {headerLines[0]}
            </Text>
            <Text color="muted" className="text-sm">
              {headerLines.slice(1).join('\n')}
            </Text>
          </View>
        }
        ListFooterComponent={<View className="h-3" />}
      />
    </Card>
  );
}
