import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { ClockText } from '@/components/primitives/display/ClockText';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { Notice } from '@/components/primitives/feedback/Notice';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useJob } from '@/hooks/use-job';
import { useSheet } from '@/hooks/use-sheet';
import type { ArrestFigureKey } from '@/lib/domain/arrest/arrest-intervals';
import {
  ARREST_FIGURE_DEFINITIONS,
  ARREST_FIGURE_LABELS,
  type ArrestFigure,
  getInputName,
} from '@/lib/domain/arrest/arrest-times';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { createCurrentPoint, type Interval, measureSeconds } from '@/lib/domain/time/durations';
import { formatClockTime, formatDuration, MISSING_VALUE } from '@/lib/domain/time/time-format';

import { ClockChangeNotice } from '../time/ClockChangeNotice';
import { ArrestBar, SEGMENT_APPEARANCE } from './ArrestBar';
import { ArrestNotes } from './ArrestNotes';
import { InitialEventsSheet } from './InitialEventsSheet';
import { useArrestFigure } from './use-arrest-figure';

interface FigureWorkingSheetProps {
  jobId: string;
  figureKey: ArrestFigureKey;
}

interface IntervalCardProps {
  job: Job;
  figure: ArrestFigure;
  interval: Interval;
}

function WorkingLine({ name, time }: { name: string; time: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text className="shrink">{name}</Text>
      <Text isTabular className="font-medium">
        {time}
      </Text>
    </View>
  );
}

function IntervalCard({ job, figure, interval: { start, end } }: IntervalCardProps): ReactElement {
  const { timeStyle } = getJobIndex(job);
  return (
    <Card className="gap-1 rounded-xl bg-background px-3 py-2">
      <WorkingLine name={getInputName(start)} time={formatClockTime(start.time, timeStyle)} />
      {end ? (
        <WorkingLine name={getInputName(end)} time={formatClockTime(end.time, timeStyle)} />
      ) : (
        <WorkingLine
          name={figure.missingInput}
          time={figure.isRunning ? 'not yet' : MISSING_VALUE}
        />
      )}
      {figure.intervals.length > 1 && (end || figure.isRunning) && (
        <ClockText
          className="text-right font-bold"
          getText={(now) =>
            formatDuration(measureSeconds(job, start, end ?? createCurrentPoint(now)))
          }
        />
      )}
    </Card>
  );
}

function BarLegend(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {Object.values(SEGMENT_APPEARANCE).map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <Dot color={color} />
          <Text color="muted" className="text-xs">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Shows the recorded times behind a figure, or the input that it lacks. */
export function FigureWorkingSheet({ jobId, figureKey }: FigureWorkingSheetProps): ReactElement {
  const job = useJob(jobId);
  const { figure, isNegative, formatValue } = useArrestFigure(job, figureKey);
  const { openSheet } = useSheet();
  const qualifiers = figure.qualifiers.join(', ');
  return (
    <SheetLayout
      title={ARREST_FIGURE_LABELS[figureKey]}
      subtitle="How it is worked out"
      icon="calculator-variant-outline"
      tone="danger"
      footer={
        figure.seconds === null && (
          <Button
            label="Open initial events"
            onPress={() => openSheet(<InitialEventsSheet jobId={jobId} />)}
          />
        )
      }
    >
      {figure.seconds === null ? (
        <Notice
          tone="warning"
          title={`No figure: ${qualifiers}`}
          message={
            figure.untimedEntries.length > 0
              ? 'If you know the time, add it in the event log.'
              : 'The figure appears once that is recorded.'
          }
        />
      ) : (
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2 px-1">
          <ClockText className="text-4xl font-bold" getText={formatValue} />
          <Text color="muted">{qualifiers}</Text>
        </View>
      )}
      {isNegative && (
        <Notice
          tone="warning"
          title="These times need checking"
          message="They are out of order, or the clock was changed between them. Correct the wrong one in the event log."
        />
      )}
      <ClockChangeNotice jobId={jobId} />
      {figure.intervals.map((interval) => (
        <IntervalCard key={interval.start.id} job={job} figure={figure} interval={interval} />
      ))}
      <ArrestNotes job={job} />
      <View className="gap-2 px-1 pb-1">
        <Text color="muted" className="pb-1 text-sm">
          {ARREST_FIGURE_DEFINITIONS[figureKey]}
        </Text>
        <ArrestBar job={job} />
        <BarLegend />
      </View>
    </SheetLayout>
  );
}
