import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useSheet } from '@/hooks/use-sheet';
import type { KnownTime } from '@/lib/domain/job/entry';
import { formatTimestamp } from '@/lib/domain/time/time-format';

import { useStopwatch } from '../job/use-stopwatch';
import { VitalsTimeSheet } from './VitalsTimeSheet';

const MAX_FONT_SCALE = 1.15;

interface VitalsFormHeaderProps {
  jobId: string;
  title: string;
  entryTime: KnownTime;
  onChangeTime: (entryTime: KnownTime) => void;
  onClose: () => void;
  /** A `compact` button, placed before the time. */
  children: ReactNode;
}

export function VitalsFormHeader({
  jobId,
  title,
  entryTime,
  onChangeTime,
  onClose,
  children,
}: VitalsFormHeaderProps): ReactElement {
  const { caption, hasWarning, getText } = useStopwatch(jobId);
  const isActive = useJobSelector(jobId, (job) => job.status === 'active');
  const { openSheet } = useSheet();
  const clockTime = formatTimestamp(entryTime.time, 'HH:mm');
  return (
    <View className="flex-row items-center gap-1 pr-3">
      <Button
        label="Close form"
        icon="close"
        variant="ghost"
        isIconOnly
        className="-mr-1"
        onPress={onClose}
      />
      <View className="flex-1">
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-xl font-semibold"
        >
          {title}
        </Text>
        <ClockText
          testID="vitals-stopwatch"
          color={hasWarning ? 'warning' : 'muted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-sm leading-[16px]"
          getText={(now) =>
            isActive ? `${getText(now)} ${caption}` : formatTimestamp(entryTime.time, 'EEE d MMM')
          }
        />
      </View>
      {children}
      <PressTarget
        label={`Change time, ${clockTime}`}
        className="items-center justify-center gap-0.5 rounded-xl border border-border bg-card px-2"
        onPress={() =>
          openSheet(
            <VitalsTimeSheet
              jobId={jobId}
              entryTime={entryTime}
              confirmVerb="Use"
              onConfirm={onChangeTime}
            />,
          )
        }
      >
        <Icon name="clock-edit-outline" size={20} />
        <Text isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} className="font-bold">
          {clockTime}
        </Text>
      </PressTarget>
    </View>
  );
}
