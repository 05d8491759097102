import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { ClockText } from '@/components/primitives/display/ClockText';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSubset } from '@/hooks/use-job';
import { useSheet } from '@/hooks/use-sheet';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ColorToken } from '@/lib/design/tokens';
import type { ArrestFigureKey } from '@/lib/domain/arrest/arrest-intervals';
import {
  affectsArrestFigures,
  ARREST_FIGURE_LABELS,
  type ArrestFigure,
  getArrestFigureKeys,
} from '@/lib/domain/arrest/arrest-times';
import { isArrestEvent, isBystanderCpr, isCprClosing } from '@/lib/domain/arrest/cpr-periods';
import type { Job } from '@/lib/domain/job/job';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatDuration } from '@/lib/domain/time/time-format';

import { ArrestBar, SEGMENT_APPEARANCE } from './ArrestBar';
import { ArrestNotes } from './ArrestNotes';
import { FigureWorkingSheet } from './FigureWorkingSheet';
import { useArrestFigure } from './use-arrest-figure';

const LARGE_FIGURES_MIN_WIDTH = 1080;
const STACKED_FIGURES_MIN_HEIGHT = 1000;
const LEGEND_COLORS: Partial<Record<ArrestFigureKey, ColorToken>> = {
  noFlow: SEGMENT_APPEARANCE.noFlow.color,
  lowFlow: SEGMENT_APPEARANCE.cpr.color,
};

interface FigureButtonProps {
  job: Job;
  figureKey: ArrestFigureKey;
  valueClasses: string;
  className: string;
}

/** Returns the figure's qualifiers or, if it has none, the event that it was measured to. */
function formatCaption({ qualifiers, intervals }: ArrestFigure): string {
  const end = intervals.at(-1)?.end;
  if (qualifiers.length > 0 || !end) return qualifiers.join(', ');
  if (isCprClosing(end)) return isArrestEvent(end, 'rosc') ? 'to ROSC' : 'to TOR';
  return isBystanderCpr(end) ? 'to bystander CPR' : 'to crew CPR';
}

function FigureButton({
  job,
  figureKey,
  valueClasses,
  className,
}: FigureButtonProps): ReactElement {
  const { openSheet } = useSheet();
  const { figure, isNegative, formatValue } = useArrestFigure(job, figureKey);
  const label = ARREST_FIGURE_LABELS[figureKey];
  const caption = formatCaption(figure);
  const legendColor = LEGEND_COLORS[figureKey];

  // A running value would go stale in the label. The working sheet gives it to screen readers.
  return (
    <PressTarget
      label={joinParts([label, !figure.isRunning && formatDuration(figure.seconds), caption], ', ')}
      className={className}
      onPress={() => openSheet(<FigureWorkingSheet jobId={job.id} figureKey={figureKey} />)}
    >
      <View className="flex-row items-center gap-1">
        {legendColor && <Dot color={legendColor} />}
        <Text color="muted" className="shrink text-xs tracking-[-0.2px]">
          {label}
        </Text>
      </View>
      <ClockText
        testID={`arrest-figure-${figureKey}`}
        maxFontSizeMultiplier={1.5}
        color={isNegative ? 'warning' : 'foreground'}
        className={`font-bold ${isNegative ? 'py-1 text-sm' : valueClasses}`}
        getText={formatValue}
      />
      <Text color="muted" className="text-xs tracking-[-0.2px]">
        {caption}
      </Text>
    </PressTarget>
  );
}

export function ArrestFigures({ jobId }: { jobId: string }): ReactElement {
  const job = useJobSubset(jobId, affectsArrestFigures);
  const { hasLargeText, isNarrow, isTablet } = useWindowLayout();
  const { width, height } = useWindowDimensions();
  const figureKeys = getArrestFigureKeys(job);
  const isWrapped = hasLargeText || isNarrow;
  const hasFourFigures = figureKeys.length > 3;
  const isFourAcross = hasFourFigures && !isWrapped;
  const isWide = width >= LARGE_FIGURES_MIN_WIDTH;
  const isStacked = isTablet && height >= STACKED_FIGURES_MIN_HEIGHT && !hasLargeText;

  function getValueClasses(): string {
    if (isStacked) return hasFourFigures ? 'text-4xl' : 'text-7xl';
    if (isWide) return isFourAcross ? 'text-3xl' : 'text-4xl';
    return isFourAcross ? 'text-lg leading-[30px]' : 'text-2xl';
  }

  function getColumnClasses(key: ArrestFigureKey): string {
    if (isStacked) return 'grow items-center justify-center';
    if (hasLargeText) return 'w-1/2 pb-2 pr-2';
    if (key === 'totalInArrest') return isNarrow ? 'w-full' : 'flex-[1.5]';
    return isFourAcross ? 'flex-1 pr-1' : 'w-[33%] pr-2';
  }

  return (
    <>
      <Card className="grow justify-center gap-1 px-2.5 pb-2.5 pt-1.5">
        <View className={isStacked ? 'grow' : `flex-row ${isWrapped ? 'flex-wrap' : ''}`}>
          {figureKeys.map((key) => (
            <FigureButton
              key={key}
              job={job}
              figureKey={key}
              valueClasses={getValueClasses()}
              className={getColumnClasses(key)}
            />
          ))}
        </View>
        <ArrestBar job={job} />
      </Card>
      <ArrestNotes job={job} />
    </>
  );
}
