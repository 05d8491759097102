import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Text } from '@/components/primitives/display/Text';
import { useClockSelector } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';
import {
  DERIVED_TIME_KEYS,
  type DerivedTimeKey,
  getDerivedTimeLabel,
  getDerivedTimes,
  getDurationSeconds,
} from '@/lib/domain/time/derived-times';
import { formatDuration, MISSING_VALUE } from '@/lib/domain/time/time-format';

interface ShortColumn {
  label: string;
  /** Names the end that a started figure waits for. */
  pendingEnd: string;
  /** In proportion to `pendingEnd`, so that neighbouring texts do not touch. */
  widthClass: string;
}

/** The columns that must fit a quarter of the row. */
const SHORT_COLUMNS: Partial<Record<DerivedTimeKey, ShortColumn>> = {
  scene: { label: 'Scene', pendingEnd: 'on leaving', widthClass: 'flex-[1.1]' },
  patientContact: { label: 'Contact', pendingEnd: 'on arrival', widthClass: 'flex-1' },
  total: { label: 'Total', pendingEnd: 'at end', widthClass: 'flex-[0.8]' },
};

interface DerivedTimeCellProps {
  jobId: string;
  timeKey: DerivedTimeKey;
  isFullWidth: boolean;
}

function DerivedTimeCell({ jobId, timeKey, isFullWidth }: DerivedTimeCellProps): ReactElement {
  const time = useJobSelector(jobId, (job) => getDerivedTimes(job)[timeKey]);
  const label = useJobSelector(jobId, (job) => getDerivedTimeLabel(job, timeKey));
  const isNegative = useClockSelector((now) => (getDurationSeconds(time, now) ?? 0) < 0);
  const shortColumn = isFullWidth ? undefined : SHORT_COLUMNS[timeKey];
  const waitingText = (time.start && shortColumn?.pendingEnd) || `needs ${time.missingInput}`;
  const columnClasses = shortColumn?.widthClass ?? 'min-w-[104px] flex-1';
  return (
    <View
      accessible
      testID={`figure-${label}`}
      className={
        isFullWidth ? 'flex-row flex-wrap items-center justify-between gap-x-3' : columnClasses
      }
    >
      <Text color="muted" maxFontSizeMultiplier={isFullWidth ? 2 : 1} className="text-xs">
        {shortColumn?.label ?? label}
      </Text>
      {time.missingInput ? (
        <Text
          color="muted"
          maxFontSizeMultiplier={isFullWidth ? 2 : 1}
          className="py-1 pr-1 text-xs tracking-[-0.2px]"
        >
          {`${MISSING_VALUE} ${waitingText}`}
        </Text>
      ) : (
        <ClockText
          color={isNegative ? 'warning' : 'foreground'}
          maxFontSizeMultiplier={isFullWidth ? 2 : 1}
          className={`font-semibold ${isNegative ? 'py-1 text-xs' : 'text-lg'}`}
          getText={(now) => formatDuration(getDurationSeconds(time, now))}
        />
      )}
    </View>
  );
}

/** One row in the stopwatch panel or, with large text, a card with a line for each time. */
export function DerivedTimes({ jobId }: { jobId: string }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View
      className={
        hasLargeText
          ? 'gap-1 rounded-2xl border border-border bg-card px-3 py-2'
          : 'flex-row pt-2.5'
      }
    >
      {DERIVED_TIME_KEYS.map((timeKey) => (
        <DerivedTimeCell key={timeKey} jobId={jobId} timeKey={timeKey} isFullWidth={hasLargeText} />
      ))}
    </View>
  );
}
