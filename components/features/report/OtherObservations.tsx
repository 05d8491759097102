import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { joinReadingsWithNoBreakSpace } from '@/lib/domain/text/line-breaks';
import { joinParts } from '@/lib/domain/text/text-format';
import {
  OTHER_OBSERVATIONS_TITLE,
  type ReportLine,
  type ReportSection,
} from '@/lib/reports/report-model';

/** The Signs table gives the first of two sets only its columns, so the whole set is repeated here. */
function getAbridgedLines(sections: ReportSection[]): ReportLine[] {
  const tableLines = sections.flatMap(({ lines }) => lines).filter(({ tableRow }) => tableRow);
  return tableLines.slice(0, -1).filter(({ tableRow }) => tableRow?.otherText);
}

/** The sets before the latest. They are there to be looked up, not read aloud. */
export function OtherObservations({
  sections,
}: {
  sections: ReportSection[];
}): ReactElement | null {
  const section = sections.find(({ title }) => title === OTHER_OBSERVATIONS_TITLE);
  const lines = [...getAbridgedLines(sections), ...(section?.lines ?? [])];
  if (lines.length === 0) return null;
  return (
    <View testID="handover-other-observations" className="gap-2 border-t border-border px-1 pb-3">
      <SectionLabel className="px-0">{OTHER_OBSERVATIONS_TITLE}</SectionLabel>
      {lines.map(({ label, text = '', news2 }, index) => (
        <Text key={index}>
          <Text className="font-bold">{`${label} `}</Text>
          {joinReadingsWithNoBreakSpace(text)}
          <Text color="muted" className="text-sm">
            {`\n${joinParts([news2?.score, news2?.qualifiers])}`}
          </Text>
        </Text>
      ))}
    </View>
  );
}
