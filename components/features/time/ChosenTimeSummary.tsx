import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Button } from '@/components/primitives/form/Button';
import { joinWordsWithNoBreakSpace } from '@/lib/domain/text/line-breaks';
import { joinParts } from '@/lib/domain/text/text-format';
import type { ChosenTime } from '@/lib/domain/time/chosen-time';
import {
  formatRelativeDay,
  formatRelativeTime,
  formatTimestamp,
} from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';

interface ChosenTimeSummaryProps {
  chosen: ChosenTime;
  onAddDays: (days: number) => void;
}

function formatChosenTime({ wallClockMs, selected }: ChosenTime, now: Timestamp): string {
  const time = selected ?? { epochMs: wallClockMs, utcOffsetMinutes: 0 };
  const dayAndTime = `${formatRelativeDay(time, now)} ${formatTimestamp(time, 'HH:mm')}`;
  return joinParts([
    dayAndTime,
    selected && joinWordsWithNoBreakSpace(formatRelativeTime(selected, now)),
  ]);
}

export function ChosenTimeSummary({ chosen, onAddDays }: ChosenTimeSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Button
        label="Day before"
        size="stacked"
        isDebounced={false}
        className="w-[68px]"
        onPress={() => onAddDays(-1)}
      />
      <ClockText
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center text-lg font-semibold"
        getText={(now) => formatChosenTime(chosen, now)}
      />
      <Button
        label="Day after"
        size="stacked"
        isDebounced={false}
        className="w-[68px]"
        onPress={() => onAddDays(1)}
      />
    </View>
  );
}
