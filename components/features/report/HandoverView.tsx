import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { useJob } from '@/hooks/use-job';
import { buildHandover } from '@/lib/reports/handover/handover';

import { HandoverSection } from './HandoverSection';
import { OtherObservations } from './OtherObservations';
import { useDocumentTime } from './use-document-time';

interface HandoverViewProps {
  jobId: string;
  notices: ReactNode;
}

export function HandoverView({ jobId, notices }: HandoverViewProps): ReactElement {
  const job = useJob(jobId);
  const { caption, sections } = buildHandover(job, useDocumentTime(job));
  return (
    <Card testID="report-document" className="mx-3 flex-1">
      <ScrollArea contentContainerClassName="px-2">
        <View className="gap-1.5 py-1">
          {notices}
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text className="shrink text-lg font-bold">{caption.name}</Text>
            <Text isTabular color="muted" className="shrink text-sm">
              {caption.status}
              {caption.eta && ' · '}
              {caption.eta && <Text className="text-lg font-bold">{caption.eta}</Text>}
            </Text>
          </View>
        </View>
        {sections.map(
          (section) => section.letter && <HandoverSection key={section.title} section={section} />,
        )}
        <OtherObservations sections={sections} />
      </ScrollArea>
    </Card>
  );
}
