import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { CountBadge } from '@/components/primitives/display/CountBadge';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Drug, type EventType, needsName } from '@/lib/domain/catalogue/catalogue';
import { getEventsOfType } from '@/lib/domain/catalogue/event-usage';
import { getEventsByCode } from '@/lib/domain/job/job-index';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatLastTime, summarizeUsage } from '@/lib/domain/time/usage-summary';

import { CATEGORY_APPEARANCE } from '../job/appearance';
import { SyringeStripe } from './SyringeStripe';

/** A label that matches is set smaller on a phone, where it would otherwise break or overflow. */
const WIDE_LABEL_PATTERNS = { narrow: /[^\s-]{11}|.{20}/, regular: /[^\s-]{14}|.{20}/ };
const MAX_FITTING_LABEL_LENGTH = 24;

interface EventButtonProps {
  jobId: string;
  eventType: EventType & Partial<Pick<Drug, 'color'>>;
  onPress: () => void;
  onLongPress?: () => void;
  /** For the taller buttons of a wide tablet. */
  isLarge?: boolean;
  className?: string;
}

/** A grid button that shows, once used, its count and the time since its last timed entry. */
export function EventButton({
  jobId,
  eventType,
  onPress,
  onLongPress,
  isLarge = false,
  className = '',
}: EventButtonProps): ReactElement {
  const { category, code, label, color = null } = eventType;
  const isOther = needsName(eventType);
  const usage = useJobSelector(jobId, (job) =>
    summarizeUsage(job, isOther ? getEventsByCode(job, code) : getEventsOfType(job, eventType)),
  );
  const { count } = usage;
  const { hasLargeText, isNarrow } = useWindowLayout();
  const { tone } = CATEGORY_APPEARANCE[category];
  const text = isOther ? `+ ${category === 'drug' ? label : 'Other'}` : label;
  const isWide = WIDE_LABEL_PATTERNS[isNarrow ? 'narrow' : 'regular'].test(text);
  const phoneTextClasses = isWide
    ? 'text-sm font-semibold leading-[16px] tracking-[-0.5px]'
    : 'font-semibold leading-[20px]';
  const isUsed = count > 0;
  const colorClasses = isUsed ? `bg-${tone}-fill border-${tone}-border` : 'border-border bg-card';
  // Where the minimum height has no room for the count, its line is reserved, so no button moves.
  const isCountLineReserved = hasLargeText || label.length > MAX_FITTING_LABEL_LENGTH;
  const countLineClass = hasLargeText ? 'h-8' : 'h-6';

  return (
    <PressTarget
      label={joinParts([label, isUsed && `×${count}`], ', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      className={`min-h-[74px] flex-1 justify-center overflow-hidden rounded-xl border pr-0.5 ${color ? 'pl-3.5' : 'pl-2'} ${colorClasses} ${className}`}
    >
      <SyringeStripe color={color} />
      <Text
        color={isUsed ? tone : 'foreground'}
        maxFontSizeMultiplier={1.7}
        className={isLarge ? 'px-1 text-xl font-semibold' : phoneTextClasses}
      >
        {text}
      </Text>
      {isUsed ? (
        <View className={`flex-row items-center justify-between pr-1 ${countLineClass}`}>
          <ClockText
            color={tone}
            maxFontSizeMultiplier={1.5}
            className={isLarge ? 'px-1 text-sm font-medium' : 'text-xs font-medium'}
            getText={(now) => formatLastTime(usage, now)}
          />
          <CountBadge count={count} fill={tone} />
        </View>
      ) : (
        isCountLineReserved && <View className={countLineClass} />
      )}
    </PressTarget>
  );
}
