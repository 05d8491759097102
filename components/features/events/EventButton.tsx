import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { CountBadge } from '@/components/primitives/display/CountBadge';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { usePalette } from '@/hooks/use-theme';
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
}

/** A grid button that shows, once used, its count and the time since its last timed entry. */
export function EventButton({
  jobId,
  eventType,
  onPress,
  onLongPress,
  isLarge = false,
}: EventButtonProps): ReactElement {
  const { category, code, label, color = null } = eventType;
  const isOther = needsName(eventType);
  const usage = useJobSelector(jobId, (job) =>
    summarizeUsage(job, isOther ? getEventsByCode(job, code) : getEventsOfType(job, eventType)),
  );
  const { count } = usage;
  const { hasLargeText, isNarrow } = useWindowLayout();
  const palette = usePalette();
  const { tone } = CATEGORY_APPEARANCE[category];
  const text = isOther ? `+ ${category === 'drug' ? label : 'Other'}` : label;
  const isWide = WIDE_LABEL_PATTERNS[isNarrow ? 'narrow' : 'regular'].test(text);
  const phoneTextClasses = isWide
    ? 'text-sm font-semibold leading-[16px] tracking-[-0.5px]'
    : 'font-semibold leading-[20px]';
  const isUsed = count > 0;
  const colors = {
    backgroundColor: palette[isUsed ? (`${tone}-fill` as const) : 'card'],
    borderColor: palette[isUsed ? (`${tone}-border` as const) : 'border'],
  };
  // Where the minimum height has no room for the count, its line is reserved, so no button moves.
  const isCountLineReserved = hasLargeText || label.length > MAX_FITTING_LABEL_LENGTH;
  const countLineStyle = [styles.countLine, hasLargeText && styles.largeCountLine];

  return (
    <PressTarget
      label={joinParts([label, isUsed && `×${count}`], ', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      cssInterop={false}
      style={[styles.button, color && styles.besideStripe, colors]}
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
        <View cssInterop={false} style={countLineStyle}>
          <ClockText
            color={tone}
            maxFontSizeMultiplier={1.5}
            className={isLarge ? 'px-1 text-sm font-medium' : 'text-xs font-medium'}
            getText={(now) => formatLastTime(usage, now)}
          />
          <CountBadge count={count} fill={tone} />
        </View>
      ) : (
        isCountLineReserved && <View cssInterop={false} style={countLineStyle} />
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 74,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1,
    paddingLeft: 8,
    paddingRight: 2,
  },
  besideStripe: { paddingLeft: 14 },
  countLine: {
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 4,
  },
  largeCountLine: { height: 32 },
});
