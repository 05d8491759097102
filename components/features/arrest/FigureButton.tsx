import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useClockSelector } from '@/hooks/use-clock';
import { useSheet } from '@/hooks/use-sheet';
import type { ColorToken } from '@/lib/design/tokens';
import type { ArrestFigureKey } from '@/lib/domain/arrest/arrest-intervals';
import { ARREST_FIGURE_LABELS, type ArrestFigure } from '@/lib/domain/arrest/arrest-times';
import { isArrestEvent, isBystanderCpr, isCprClosing } from '@/lib/domain/arrest/cpr-periods';
import type { Job } from '@/lib/domain/job/job';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatDuration } from '@/lib/domain/time/time-format';

import { SEGMENT_APPEARANCE } from './ArrestBar';
import { FigureWorkingSheet } from './FigureWorkingSheet';
import { useArrestFigure } from './use-arrest-figure';
import type { ArrestLayout } from './use-arrest-layout';

const LEGEND_COLORS: Partial<Record<ArrestFigureKey, ColorToken>> = {
  noFlow: SEGMENT_APPEARANCE.noFlow.color,
  lowFlow: SEGMENT_APPEARANCE.cpr.color,
};

/** By how much room a value lacks: one step for four figures, and one for a value with hours. */
const VALUE_CLASSES: Record<ArrestLayout, [string, string, string]> = {
  short: ['text-2xl', 'text-lg', 'text-sm leading-[24px]'],
  tall: ['text-3xl', 'text-2xl', 'text-lg leading-[30px]'],
  tablet: ['text-7xl tracking-[-2px]', 'text-4xl', 'text-4xl'],
  largeText: ['text-2xl', 'text-2xl', 'text-2xl'],
};

interface FigureButtonProps {
  job: Job;
  figureKey: ArrestFigureKey;
  layout: ArrestLayout;
  /** Puts the value beside the label, in a row of its own. */
  isStacked: boolean;
  /** True if four figures share the card. */
  isNarrow: boolean;
  /** True if a note under the figures leaves room for no caption but “running”. */
  hasNote: boolean;
}

/** Returns the figure's qualifiers or, if it has none, the event that it was measured to. */
function formatCaption({ qualifiers, intervals }: ArrestFigure): string {
  const end = intervals.at(-1)?.end;
  if (qualifiers.length > 0 || !end) return qualifiers.join(', ');
  if (isCprClosing(end)) return isArrestEvent(end, 'rosc') ? 'to ROSC' : 'to TOR';
  return isBystanderCpr(end) ? 'to bystander CPR' : 'to crew CPR';
}

function getVisibleCaption(figure: ArrestFigure, layout: ArrestLayout, hasNote: boolean): string {
  if (hasNote) return figure.isRunning ? 'running' : '';
  return layout === 'short' ? figure.qualifiers.join(', ') : formatCaption(figure);
}

export function FigureButton({
  job,
  figureKey,
  layout,
  isStacked,
  isNarrow,
  hasNote,
}: FigureButtonProps): ReactElement {
  const { openSheet } = useSheet();
  const { figure, isNegative, formatValue } = useArrestFigure(job, figureKey);
  const hasHours = useClockSelector((now) => formatValue(now).length > '00:00'.length);
  const label = ARREST_FIGURE_LABELS[figureKey];
  const legendColor = !(layout === 'short' && isNarrow) && LEGEND_COLORS[figureKey];
  const isTablet = layout === 'tablet';
  const isKnown = figure.seconds !== null && !isNegative;
  const knownClasses = VALUE_CLASSES[layout][Number(isNarrow && !isStacked) + Number(hasHours)];
  const unknownClasses = isTablet ? 'py-2 text-2xl' : 'text-sm leading-[16px]';
  const smallTextClasses = isTablet ? 'text-base' : 'text-xs leading-[14px] tracking-[-0.2px]';

  const heading = (
    <View cssInterop={false} style={styles.heading}>
      {legendColor && <Dot color={legendColor} />}
      <Text color="muted" className={`shrink ${smallTextClasses}`}>
        {figureKey === 'totalInArrest' && !isStacked && !isTablet ? 'In arrest' : label}
      </Text>
    </View>
  );
  const value = (
    <ClockText
      testID={`arrest-figure-${figureKey}`}
      maxFontSizeMultiplier={1.5}
      color={isNegative ? 'warning' : 'foreground'}
      className={`font-bold ${isKnown ? knownClasses : unknownClasses}`}
      getText={formatValue}
    />
  );
  // What a figure needs would otherwise run into its neighbour's value, which is on the same line.
  const hasCaptionMargin = layout === 'tall' && !isKnown && !isNarrow;
  const captionText = (
    <Text
      color="muted"
      className={smallTextClasses}
      style={hasCaptionMargin && styles.captionMargin}
    >
      {getVisibleCaption(figure, layout, hasNote)}
    </Text>
  );

  // A running value would go stale in the label. The working sheet gives it to screen readers.
  return (
    <PressTarget
      label={joinParts(
        [label, !figure.isRunning && formatDuration(figure.seconds), formatCaption(figure)],
        ', ',
      )}
      cssInterop={false}
      style={isStacked ? styles.row : [styles.column, !isNarrow && styles.wideColumn]}
      onPress={() => openSheet(<FigureWorkingSheet jobId={job.id} figureKey={figureKey} />)}
    >
      {isStacked ? (
        <>
          <View className="flex-1">
            {heading}
            {captionText}
          </View>
          {value}
        </>
      ) : (
        <>
          {heading}
          {value}
          {captionText}
        </>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { flex: 1, paddingTop: 4 },
  wideColumn: { paddingRight: 4 },
  captionMargin: { marginRight: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
