import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import type { ReportView } from '@/lib/navigation/routes';
import type { ReportLine, ReportSection } from '@/lib/reports/report-model';

import { ReportLineView } from './ReportLineView';
import { buildViewDocument } from './view-document';

interface ReportRow {
  section: ReportSection;
  line: ReportLine;
  isFirstInSection: boolean;
}

interface ReportDocumentViewProps {
  jobId: string;
  view: ReportView;
}

function LetterTile({ letter }: { letter: string }): ReactElement {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-lg bg-primary">
      <Text color="primary-foreground" maxFontSizeMultiplier={1.3} className="font-bold">
        {letter}
      </Text>
    </View>
  );
}

function ReportRowView({ section, line, isFirstInSection }: ReportRow): ReactElement {
  const { letter, title, layout } = section;
  return (
    <View className={`flex-row gap-3 px-4 ${isFirstInSection ? 'pt-4' : 'pt-1.5'}`}>
      {letter && <View className="w-8">{isFirstInSection && <LetterTile letter={letter} />}</View>}
      <View className={`flex-1 ${letter ? '' : 'gap-1.5'}`}>
        {isFirstInSection && <SectionLabel className="p-0">{title}</SectionLabel>}
        <ReportLineView line={line} layout={layout} isLarge={letter !== undefined} />
      </View>
    </View>
  );
}

export function ReportDocumentView({ jobId, view }: ReportDocumentViewProps): ReactElement {
  const job = useJob(jobId);
  const getNow = useGetNow();
  const rows = buildViewDocument(view, job, getNow()).sections.flatMap((section) =>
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
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ReportRowView {...item} />}
        ListFooterComponent={
          <Text color="muted" className="px-4 pb-2 pt-4 text-xs">
            {`Job ID ${jobId}`}
          </Text>
        }
      />
    </Card>
  );
}
