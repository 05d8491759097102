import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { joinReadingsWithNoBreakSpace } from '@/lib/domain/text/line-breaks';
import type { ReportLine, ReportNews2 } from '@/lib/reports/report-model';
import { formatReportLine } from '@/lib/reports/report-text';

import { News2Chip } from '../vitals/News2Chip';
import { SPOKEN_TEXT_CLASSES } from './LineText';

interface SignsTableProps {
  columns: string[];
  /** The first and latest sets, or the only one. Each has a `tableRow`. */
  lines: ReportLine[];
}

interface ColumnProps {
  title: string;
  cells: (string | undefined)[];
}

function Column({ title, cells }: ColumnProps): ReactElement {
  return (
    <View cssInterop={false} style={styles.column}>
      <Text color="muted" className="text-xs leading-[14px]">
        {title}
      </Text>
      {cells.map((cell, index) => (
        <Text
          key={index}
          className={`${SPOKEN_TEXT_CLASSES} ${index === cells.length - 1 ? 'font-bold' : ''}`}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

function News2Row({ score, band, qualifiers }: ReportNews2): ReactElement {
  return (
    <View className="flex-row items-center gap-2 py-0.5">
      {score && <News2Chip text={score} band={band} />}
      {qualifiers ? (
        <Text color="muted" className="flex-1 text-xs leading-[14px]">
          {qualifiers}
        </Text>
      ) : null}
    </View>
  );
}

/** The first and latest vitals side by side, then the rest of the latest set and its score. */
export function SignsTable({ columns, lines }: SignsTableProps): ReactElement {
  const latest = lines.at(-1);
  const otherText = latest?.tableRow?.otherText;
  return (
    <View accessible aria-label={lines.map((line) => formatReportLine(line, 'times')).join('. ')}>
      <View className="flex-row items-end justify-between">
        <Text isTabular color="muted" className="text-sm leading-[22px]">
          {lines.map(({ label }) => label).join('\n')}
        </Text>
        {columns.map((title, index) => (
          <Column
            key={title}
            title={title}
            cells={lines.map(({ tableRow }) => tableRow?.cells[index])}
          />
        ))}
      </View>
      {otherText ? (
        <Text className={SPOKEN_TEXT_CLASSES}>{joinReadingsWithNoBreakSpace(otherText)}</Text>
      ) : null}
      {latest?.news2 && <News2Row {...latest.news2} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
});
