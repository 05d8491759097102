import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ReportSection } from '@/lib/reports/report-model';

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
  // A letter is enough, except for the two that are both T.
  const showsTitle = !letter || letter === 'T';
  return (
    <View testID={`handover-${title}`} className="flex-row gap-2.5 border-t border-border py-1.5">
      {letter && (
        <Text
          role="heading"
          aria-label={title}
          color="primary-foreground"
          maxFontSizeMultiplier={1}
          className="h-6 w-6 overflow-hidden rounded-lg bg-primary text-center text-sm font-bold leading-6"
        >
          {letter}
        </Text>
      )}
      <View className="flex-1">
        {showsTitle && (
          <Text aria-hidden={letter !== undefined} color="muted" className="text-xs leading-3">
            {title}
          </Text>
        )}
        {hasTable && <SignsTable columns={columns} lines={tableLines} />}
        {lines.map(
          (line, index) => !(hasTable && line.tableRow) && <HandoverLine key={index} line={line} />,
        )}
      </View>
    </View>
  );
}
