import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { joinParts } from '@/lib/domain/text/text-format';
import type { ReportLine } from '@/lib/reports/report-model';

import { LineText } from './LineText';

interface HandoverLineProps {
  line: ReportLine;
  /** Puts the time under the text, which then has the whole width. */
  isStacked: boolean;
}

export function HandoverLine({ line, isStacked }: HandoverLineProps): ReactElement {
  const { label, text, remark, news2, time } = line;
  const spokenLine = {
    ...line,
    text: joinParts([label, text], ' '),
    remark: joinParts([remark, news2?.text]),
  };
  if (!time) return <LineText line={spokenLine} isSpoken />;
  return (
    <View accessible cssInterop={false} style={!isStacked && styles.row}>
      <LineText line={spokenLine} isSpoken />
      <Text
        isTabular
        color="muted"
        className={`text-sm leading-[22px] ${isStacked ? '' : 'max-w-[40%] shrink-0 text-right'}`}
      >
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
});
