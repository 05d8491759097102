import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import type { ReportLine, ReportSection } from '@/lib/reports/report-model';

import { News2Chip } from '../vitals/News2Chip';

interface ReportLineViewProps {
  line: ReportLine;
  layout: ReportSection['layout'];
  /** Uses type large enough to read aloud at arm's length. */
  isLarge: boolean;
}

export function ReportLineView({ line, layout, isLarge }: ReportLineViewProps): ReactElement {
  const { label, text, remark, news2 } = line;
  const remarkText = remark ? (
    <Text color="muted" className="text-sm">{` (${remark})`}</Text>
  ) : null;
  return (
    <View accessible testID="report-line" className="gap-1">
      {isLarge ? (
        <Text className="text-xl">
          {label ? <Text isTabular className="text-xl font-semibold">{`${label} `}</Text> : null}
          {text}
          {remarkText}
        </Text>
      ) : (
        <View className="flex-row gap-3">
          {label ? (
            <Text
              isTabular={layout === 'times'}
              color="muted"
              className={layout === 'times' ? 'w-[26%]' : 'w-[40%]'}
            >
              {label}
            </Text>
          ) : null}
          <Text className="flex-1 font-medium">
            {text}
            {remarkText}
          </Text>
        </View>
      )}
      {news2 && <News2Chip {...news2} />}
    </View>
  );
}
