import type { ReactElement } from 'react';

import { useClockSelector } from '@/hooks/use-clock';
import type { Timestamp } from '@/lib/domain/time/timestamp';

import { Text, type TextProps } from './Text';

interface ClockTextProps extends Omit<TextProps, 'children'> {
  getText: (now: Timestamp) => string;
}

/** Text that depends on the current time. A tick re-renders this component and no parent. */
export function ClockText({ getText, ...props }: ClockTextProps): ReactElement {
  return (
    <Text isTabular {...props}>
      {useClockSelector(getText)}
    </Text>
  );
}
