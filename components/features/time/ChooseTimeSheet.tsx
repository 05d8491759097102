import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/primitives/feedback/Notice';
import { SheetLayout, type SheetLayoutProps } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useServices } from '@/hooks/use-app';
import { useClockSelector } from '@/hooks/use-clock';
import { getTimeOfDay } from '@/lib/domain/time/chosen-time';
import { formatClockTime, formatTimestamp, formatUtcOffset } from '@/lib/domain/time/time-format';
import { getDayIndex, type Timestamp } from '@/lib/domain/time/timestamp';

import { ChosenTimeSummary } from './ChosenTimeSummary';
import { useChosenTime } from './use-chosen-time';

const MINUTE_STEPS = [1, 2, 5, 10];

interface ChooseTimeSheetProps extends Omit<SheetLayoutProps, 'children' | 'footer'> {
  jobId: string;
  /** The value being edited, or null for a new time. */
  initialTime: Timestamp | null;
  /** Where a new time starts in an active job, if not at now. */
  defaultTime?: Timestamp;
  /** The caller closes the sheet, or moves it to another step. */
  onConfirm: (time: Timestamp) => void;
  /** `Use` where a later step does the saving. */
  confirmVerb?: 'Save' | 'Use';
  getWarning?: (time: Timestamp) => string | null;
  /** Buttons placed before the confirm button, such as Back or Clear. */
  secondaryActions?: ReactNode;
}

function formatConfirmTime(time: Timestamp, startTime: Timestamp): string {
  const isSameDay = getDayIndex(time) === getDayIndex(startTime);
  return isSameDay ? formatClockTime(time) : formatTimestamp(time, 'EEE d MMM HH:mm:ss');
}

export function ChooseTimeSheet({
  jobId,
  initialTime,
  defaultTime,
  hasUnsavedInput,
  onConfirm,
  confirmVerb = 'Save',
  getWarning,
  secondaryActions,
  ...layoutProps
}: ChooseTimeSheetProps): ReactElement {
  const { TimePicker } = useServices();
  const { chosen, startTime, pickTimeOfDay, subtractMinutes, addDays, selectOccurrence } =
    useChosenTime(jobId, initialTime, defaultTime);
  const { selected, occurrences } = chosen;
  const isInFuture = useClockSelector((now) => selected !== null && selected.epochMs > now.epochMs);
  const warning = selected && getWarning?.(selected);

  return (
    <SheetLayout
      {...layoutProps}
      hasUnsavedInput={hasUnsavedInput || selected?.epochMs !== startTime.epochMs}
      footer={
        <>
          {!selected && (
            <Notice
              tone="danger"
              title="This time does not exist"
              message="The clocks went forward and skipped it."
            />
          )}
          {isInFuture && <Notice tone="warning" title="This time is in the future" />}
          {warning ? <Notice tone="warning" title={warning} /> : null}
          <View className="flex-row gap-2">
            {secondaryActions}
            <Button
              label={
                selected ? `${confirmVerb} ${formatConfirmTime(selected, startTime)}` : confirmVerb
              }
              variant="primary"
              className="flex-1"
              isDisabled={!selected}
              onPress={() => selected && onConfirm(selected)}
            />
          </View>
        </>
      }
    >
      <ChosenTimeSummary chosen={chosen} onAddDays={addDays} />
      {occurrences.length > 1 && (
        <OptionGroup
          label="This time occurred twice"
          options={occurrences.map((time, index) => ({
            value: time,
            label: `${index === 0 ? 'Before' : 'After'} clock change (UTC${formatUtcOffset(time.utcOffsetMinutes)})`,
          }))}
          value={selected}
          onSelect={selectOccurrence}
        />
      )}
      <TileGrid columnCount={MINUTE_STEPS.length}>
        {MINUTE_STEPS.map((minutes) => (
          <Button
            key={minutes}
            label={`${minutes} min`}
            caption="earlier"
            isDebounced={false}
            size="stacked"
            className="flex-1"
            onPress={() => subtractMinutes(minutes)}
          />
        ))}
      </TileGrid>
      <TimePicker value={getTimeOfDay(chosen)} onChange={pickTimeOfDay} />
    </SheetLayout>
  );
}
