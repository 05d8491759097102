import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { NOT_RECORDED, type ReportLine, type ReportSection } from '@/lib/reports/report-model';

import { HandoverLine } from './HandoverLine';
import { SignsTable } from './SignsTable';

const CLOCK_TIME_LENGTH = 'HH:mm'.length;

export function HandoverSection({ section }: { section: ReportSection }): ReactElement {
  const { letter, title, lines, columns = [] } = section;
  const { hasLargeText } = useWindowLayout();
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
    <View testID={`handover-${title}`} className="flex-row gap-2 border-t border-border py-1">
      <Text
        role="heading"
        aria-label={title}
        color="primary-foreground"
        maxFontSizeMultiplier={1}
        className="h-[22px] w-[22px] overflow-hidden rounded-md bg-primary text-center text-sm font-bold leading-[22px]"
      >
        {letter}
      </Text>
      <View className="flex-1">
        {showsTitle && (
          <Text aria-hidden color="muted" className="text-xs leading-3">
            {title}
          </Text>
        )}
        {hasTable && <SignsTable columns={columns} lines={tableLines} />}
        {lines.map((line, index) => !(hasTable && line.tableRow) && renderLine(line, index))}
      </View>
    </View>
  );
}
