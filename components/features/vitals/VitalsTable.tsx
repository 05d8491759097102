import { type ReactElement, useState } from 'react';
import { FlatList, useWindowDimensions, StyleSheet, View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { ScrollFrame } from '@/components/primitives/layout/ScrollFrame';
import { useJobSelector } from '@/hooks/use-job';
import { useSheet } from '@/hooks/use-sheet';
import type { VitalSnapshot } from '@/lib/domain/job/entry';
import { getJobIndex } from '@/lib/domain/job/job-index';
import type { News2Patient } from '@/lib/domain/vitals/news2';

import { SnapshotSheet } from './SnapshotSheet';
import { getTableRows } from './vitals-table';
import { MAX_TABLE_FONT_SCALE, TableCell, VitalsColumn } from './VitalsColumn';

const LABEL_WIDTH = 66;
const MIN_COLUMN_WIDTH = 74;
const SCREEN_PADDING = 24;
const CARD_BORDERS = 2;

interface VitalsTableProps {
  jobId: string;
  /** In time order. */
  snapshots: VitalSnapshot[];
  patient: News2Patient;
}

/** One column for each set. Only whole columns show, because part of a number reads as another. */
export function VitalsTable({ jobId, snapshots, patient }: VitalsTableProps): ReactElement {
  const { openSheet } = useSheet();
  const timeStyle = useJobSelector(jobId, (job) => getJobIndex(job).timeStyle);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_TABLE_FONT_SCALE);
  const labelWidth = Math.round(LABEL_WIDTH * scale);
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const listWidth = (measuredWidth ?? windowWidth - SCREEN_PADDING) - CARD_BORDERS - labelWidth;
  const maxColumnCount = Math.max(Math.floor(listWidth / (MIN_COLUMN_WIDTH * scale)), 1);
  const columnCount = Math.min(snapshots.length, maxColumnCount);
  const columnWidth = listWidth / columnCount;
  // As a key, it returns the list to the latest set whenever one is saved.
  const latestId = snapshots.at(-1)?.id;
  const rows = getTableRows(snapshots, timeStyle);

  function openSnapshot({ id }: VitalSnapshot): void {
    openSheet(<SnapshotSheet jobId={jobId} snapshotId={id} />);
  }

  return (
    <Card
      className="flex-row"
      onLayout={({ nativeEvent: { layout } }) => setMeasuredWidth(layout.width || null)}
    >
      <View aria-hidden style={{ width: labelWidth }}>
        <TableCell color="muted" className="text-xs font-semibold" style={styles.label}>
          {snapshots.length > columnCount ? `${snapshots.length} sets` : '\u00a0'}
        </TableCell>
        {rows.map(({ label }) => (
          <TableCell key={label} color="muted" className="text-xs font-medium" style={styles.label}>
            {label}
          </TableCell>
        ))}
        {!patient.isUnder16OrPregnant && (
          <TableCell
            color="muted"
            className="text-xs font-medium"
            style={[styles.label, styles.scoreLabel]}
          >
            NEWS2
          </TableCell>
        )}
      </View>
      {/* The frame starts inside the labels, so that its chevron covers no value. */}
      <ScrollFrame
        key={`${latestId} ${columnWidth}`}
        isHorizontal
        className="-ml-3.5 flex-1 pl-3.5"
      >
        {(handlers) => (
          <FlatList
            {...handlers}
            horizontal
            bounces={false}
            snapToInterval={columnWidth}
            decelerationRate="fast"
            initialScrollIndex={snapshots.length - columnCount}
            initialNumToRender={columnCount}
            windowSize={3}
            data={snapshots}
            keyExtractor={({ id }) => id}
            getItemLayout={(_, index) => ({
              index,
              length: columnWidth,
              offset: index * columnWidth,
            })}
            renderItem={({ item }) => (
              <View style={{ width: columnWidth }}>
                <VitalsColumn
                  snapshot={item}
                  rows={rows}
                  patient={patient}
                  isLatest={item.id === latestId}
                  onPress={openSnapshot}
                />
              </View>
            )}
          />
        )}
      </ScrollFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { paddingLeft: 8 },
  scoreLabel: { marginVertical: 'auto', borderBottomWidth: 0 },
});
