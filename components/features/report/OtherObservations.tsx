import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { bindReadingsToNames } from '@/lib/domain/text/line-breaks';
import { joinParts } from '@/lib/domain/text/text-format';
import type { ReportSection } from '@/lib/reports/report-model';

/** The sets between the first and the latest. They are there to be looked up, not read aloud. */
export function OtherObservations({ section }: { section: ReportSection }): ReactElement {
  return (
    <View testID="handover-other-observations" className="gap-2 border-t border-border px-1 pb-3">
      <SectionLabel className="px-0">{section.title}</SectionLabel>
      {section.lines.map(({ label, text = '', news2 }, index) => (
        <Text key={index}>
          <Text className="font-bold">{`${label} `}</Text>
          {bindReadingsToNames(text)}
          <Text color="muted" className="text-sm">
            {`\n${joinParts([news2?.score, news2?.qualifiers])}`}
          </Text>
        </Text>
      ))}
    </View>
  );
}
