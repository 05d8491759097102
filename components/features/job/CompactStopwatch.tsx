import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Dot } from '@/components/primitives/display/Dot';
import { Text } from '@/components/primitives/display/Text';
import { useClockSelector } from '@/hooks/use-clock';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { useStopwatch } from './use-stopwatch';

function getSizeClass(characterCount: number, isNarrow: boolean): string {
  if (characterCount <= '00:00'.length) return isNarrow ? 'text-3xl' : 'text-4xl';
  if (characterCount > '0:00:00'.length) return 'text-xl';
  return isNarrow ? 'text-2xl' : 'text-3xl';
}

export function CompactStopwatch({ jobId }: { jobId: string }): ReactElement {
  const { caption, isRunning, getText } = useStopwatch(jobId);
  const { isNarrow } = useWindowLayout();
  const sizeClass = useClockSelector((now) => getSizeClass(getText(now).length, isNarrow));
  return (
    <View accessible className="flex-1 justify-center pl-1">
      <View className="flex-row items-center gap-1.5">
        <Dot color={isRunning ? 'stripe' : 'outline'} />
        <Text color="muted" maxFontSizeMultiplier={1.15} className="shrink text-xs">
          {caption}
        </Text>
      </View>
      <ClockText
        testID="stopwatch"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={`font-bold ${sizeClass}`}
        getText={getText}
      />
    </View>
  );
}
