import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Text } from '@/components/primitives/display/Text';
import { useClockSelector } from '@/hooks/use-clock';

import { useStopwatch } from './use-stopwatch';

interface CompactStopwatchProps {
  jobId: string;
  isSimulation: boolean;
}

/** Fits one 64-point row, with the simulation mark too, so that the panes below keep their height. */
export function CompactStopwatch({ jobId, isSimulation }: CompactStopwatchProps): ReactElement {
  const { caption, isAlerting, getText } = useStopwatch(jobId);
  const isLong = useClockSelector((now) => getText(now).length > '0:00:00'.length);
  return (
    <View accessible className="flex-1 justify-center pl-4">
      {isSimulation && (
        <Text maxFontSizeMultiplier={1} className="text-xs font-bold leading-[14px] tracking-[1px]">
          SIMULATION
        </Text>
      )}
      <ClockText
        testID="stopwatch"
        color={isAlerting ? 'warning' : 'foreground'}
        maxFontSizeMultiplier={1}
        className={`font-bold ${isLong ? 'text-2xl' : 'text-3xl'} leading-[33px]`}
        getText={getText}
      />
      <Text
        color={isAlerting ? 'warning' : 'muted'}
        maxFontSizeMultiplier={isSimulation ? 1 : 1.1}
        className={`text-xs leading-[15px] ${isAlerting ? 'font-bold' : ''}`}
      >
        {caption}
      </Text>
    </View>
  );
}
