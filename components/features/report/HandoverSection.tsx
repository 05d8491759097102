import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { usePalette } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { NOT_RECORDED, type ReportLine, type ReportSection } from '@/lib/reports/report-model';

import { HandoverLine } from './HandoverLine';
import { SignsTable } from './SignsTable';

const CLOCK_TIME_LENGTH = 'HH:mm'.length;

export function HandoverSection({ section }: { section: ReportSection }): ReactElement {
  const { letter, title, lines, columns = [] } = section;
  const { hasLargeText } = useWindowLayout();
  const palette = usePalette();
  const tableLines = lines.filter(({ tableRow }) => tableRow);
  // Large text, or a date beside each time, leaves too little width for the columns.
  const hasTable =
    columns.length > 0 &&
    !hasLargeText &&
    tableLines.every(({ label }) => label?.length === CLOCK_TIME_LENGTH);
  // The letter is enough, unless it is one of the two Ts or has nothing beside it.
  const showsTitle = letter === 'T' || lines[0]?.text === NOT_RECORDED;
  const liveFigureLines = lines.filter(({ getLiveFigure }) => getLiveFigure);

  // The arrest's figures are short, and share rows so that the handover fits one screen.
  function renderLine(line: ReportLine, index: number): ReactElement | null {
    if (!line.getLiveFigure)
      return <HandoverLine key={index} line={line} isStacked={hasLargeText} />;
    if (line !== liveFigureLines[0]) return null;
    return (
      <View key={index} className="flex-row flex-wrap gap-x-4">
        {liveFigureLines.map((figureLine) => (
          <HandoverLine key={figureLine.text} line={figureLine} isStacked={hasLargeText} />
        ))}
      </View>
    );
  }

  return (
    <View
      testID={`handover-${title}`}
      cssInterop={false}
      style={[styles.section, { borderColor: palette.border }]}
    >
      <Text
        role="heading"
        aria-label={title}
        color="primary-foreground"
        maxFontSizeMultiplier={1}
        className="text-center text-sm font-bold leading-[22px]"
        style={[styles.letter, { backgroundColor: palette.primary }]}
      >
        {letter}
      </Text>
      <View cssInterop={false} style={styles.lines}>
        {showsTitle && (
          <Text aria-hidden color="muted" className="text-xs leading-[12px]">
            {title}
          </Text>
        )}
        {hasTable && <SignsTable columns={columns} lines={tableLines} />}
        {lines.map((line, index) => !(hasTable && line.tableRow) && renderLine(line, index))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: 8, borderTopWidth: 1, paddingVertical: 4 },
  letter: { width: 22, height: 22, overflow: 'hidden', borderRadius: 6 },
  lines: { flex: 1 },
});
