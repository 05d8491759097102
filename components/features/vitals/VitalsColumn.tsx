import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/design/tokens';
import type { VitalSnapshot } from '@/lib/domain/job/entry';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime } from '@/lib/domain/time/time-format';
import { calculateNews2, type News2Patient } from '@/lib/domain/vitals/news2';
import { formatNews2Result, formatVitals } from '@/lib/domain/vitals/vitals-format';

import { getBandTextColor } from './News2Chip';
import { formatShortResult, type TableRow } from './vitals-table';

export const MAX_TABLE_FONT_SCALE = 1.5;
const MAX_FULL_SIZE_LENGTH = '120/100'.length;

interface TableCellProps extends TextProps {
  borderColor?: ColorToken;
}

/** One line height for every cell, scaled alike, is what aligns the rows across the columns. */
export function TableCell({
  borderColor = 'border',
  className,
  style,
  ...props
}: TableCellProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      className={`${className} leading-[33px]`}
      style={[styles.cell, { borderColor: palette[borderColor] }, style]}
      {...props}
    />
  );
}

interface VitalsColumnProps {
  snapshot: VitalSnapshot;
  rows: TableRow[];
  patient: News2Patient;
  isLatest: boolean;
  onPress: (snapshot: VitalSnapshot) => void;
}

export function VitalsColumn({
  snapshot,
  rows,
  patient,
  isLatest,
  onPress,
}: VitalsColumnProps): ReactElement {
  const clockTime = formatClockTime(snapshot.time, undefined, 'HH:mm');
  const result = calculateNews2(snapshot, patient);
  const borderColor = isLatest ? 'card' : 'border';
  const handoverText = !snapshot.isInHandover && 'Not in handover';
  return (
    <PressTarget
      label={joinParts(
        [`Vitals at ${clockTime}`, formatNews2Result(result), formatVitals(snapshot), handoverText],
        ', ',
      )}
      className={`flex-1 ${isLatest ? 'bg-border' : ''}`}
      onPress={() => onPress(snapshot)}
    >
      <TableCell isTabular borderColor={borderColor} className="text-center text-sm font-semibold">
        {clockTime}
      </TableCell>
      {rows.map(({ label, getCell }) => {
        // A space keeps the line's height.
        const cell = getCell(snapshot) || '\u00a0';
        const size =
          cell.length > MAX_FULL_SIZE_LENGTH || cell.startsWith('Unrec') ? 'text-xs' : 'text-base';
        return (
          <TableCell
            key={label}
            borderColor={borderColor}
            className={`text-center ${size} ${isLatest ? 'font-bold' : 'font-medium'}`}
          >
            {cell}
          </TableCell>
        );
      })}
      <View className="grow items-center justify-center py-1">
        {result.isApplicable && (
          <Text
            color={result.band ? getBandTextColor(result.band) : 'muted'}
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            className={`text-center text-xs ${result.band ? `overflow-hidden rounded-xl px-2 py-1 font-semibold bg-news2-${result.band}` : ''}`}
          >
            {formatShortResult(result)}
          </Text>
        )}
        {handoverText && (
          <Text
            color="warning"
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            className="text-center text-xs font-medium"
          >
            {handoverText}
          </Text>
        )}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  cell: { borderBottomWidth: 1 },
});
