import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Text } from '@/components/primitives/display/Text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { keepUnitsTogether } from '@/lib/domain/text/line-breaks';
import type { ReportLine, ReportSection } from '@/lib/reports/report-model';

import { News2Chip } from '../vitals/News2Chip';

interface ReportLineViewProps {
  line: ReportLine;
  layout: ReportSection['layout'];
  /** Uses type large enough to read aloud at arm's length. */
  isLarge: boolean;
}

export function ReportLineView({ line, layout, isLarge }: ReportLineViewProps): ReactElement {
  const { label, remark, news2, getLiveText } = line;
  const text = getLiveText ? (
    <ClockText className={isLarge ? 'text-xl' : 'font-medium'} getText={getLiveText} />
  ) : (
    keepUnitsTogether(line.text)
  );
  const { hasLargeText } = useWindowLayout();
  const labelWidth = layout === 'times' ? 'w-[28%] shrink-0' : 'w-[40%] shrink-0';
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
        <View className={hasLargeText ? undefined : 'flex-row gap-2'}>
          {label ? (
            <Text
              isTabular={layout === 'times'}
              color="muted"
              className={hasLargeText ? undefined : labelWidth}
            >
              {label}
            </Text>
          ) : null}
          <Text className="shrink font-medium">
            {text}
            {remarkText}
          </Text>
        </View>
      )}
      {news2 && <News2Chip {...news2} />}
    </View>
  );
}
