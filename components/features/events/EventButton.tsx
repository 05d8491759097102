import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { ClockText } from '@/components/primitives/display/ClockText';
import { CountBadge } from '@/components/primitives/display/CountBadge';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import { joinParts } from '@/lib/domain/text/text-format';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { useEventUsage } from './use-event-usage';

interface EventButtonProps {
  jobId: string;
  eventType: EventType;
  onPress: () => void;
  onLongPress?: () => void;
  className?: string;
}

/** A grid button that shows, once used, its count and the time since its last timed entry. */
export function EventButton({
  jobId,
  eventType,
  onPress,
  onLongPress,
  className,
}: EventButtonProps): ReactElement {
  const { count, getLastTimeText } = useEventUsage(jobId, eventType.code);
  const { tone } = CATEGORY_APPEARANCE[eventType.category];
  const isUsed = count > 0;

  // The count has its own line, and the minimum height has room for it, so no button moves.
  return (
    <PressTarget
      label={joinParts([eventType.label, isUsed && `×${count}`], ', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      className={twMerge(
        'min-h-[76px] flex-1 justify-center rounded-xl border px-3 py-1',
        isUsed ? `bg-${tone}-fill border-${tone}-border` : 'border-border bg-card',
        className,
      )}
    >
      <Text color={isUsed ? tone : 'foreground'} className="font-semibold leading-[20px]">
        {eventType.label}
      </Text>
      {isUsed && (
        <View className="flex-row flex-wrap items-center justify-between">
          <ClockText color={tone} className="text-xs font-medium" getText={getLastTimeText} />
          <CountBadge count={count} fill={tone} />
        </View>
      )}
    </PressTarget>
  );
}
