import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Icon, type IconName } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useClockSelector } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ColorToken } from '@/lib/design/tokens';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import { getEventsOfType } from '@/lib/domain/catalogue/event-usage';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatClockTime, formatDuration } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import {
  type EventUsage,
  getSecondsSinceLast,
  summarizeUsage,
} from '@/lib/domain/time/usage-summary';

import { useArrestLogging } from './use-arrest-logging';

export type ArrestButtonVariant = 'shock' | 'rosc' | 'drug';

interface Appearance {
  icon: IconName;
  color: ColorToken;
  classes: string;
  /** The button's share of a single row. */
  compactClasses: string;
}

const APPEARANCES: Record<ArrestButtonVariant, Appearance> = {
  shock: {
    icon: 'flash',
    color: 'white',
    classes: 'border-danger-solid bg-danger-solid',
    compactClasses: 'flex-[1.15]',
  },
  rosc: {
    icon: 'heart-pulse',
    color: 'success',
    classes: 'border-success-border bg-success-fill',
    compactClasses: 'flex-1',
  },
  drug: {
    icon: 'needle',
    color: 'drug',
    classes: 'border-drug-border bg-drug-fill',
    compactClasses: 'flex-[1.5]',
  },
};
const MAX_FONT_SCALE = 1.15;
const LONG_NAME_LENGTH = 12;

interface LastTimeProps {
  usage: EventUsage;
  color: ColorToken;
  isCompact: boolean;
  /** True in the narrowest button of a compact row, which `00:00 ago` would overflow. */
  isNarrow: boolean;
}

/** The time since the last timed entry or, in a completed job, its clock time. */
function LastTime({ usage, color, isCompact, isNarrow }: LastTimeProps): ReactElement {
  function getText(now: Timestamp): string {
    const seconds = getSecondsSinceLast(usage, now);
    return seconds === null
      ? formatClockTime(usage.lastTime, undefined, 'HH:mm')
      : formatDuration(seconds);
  }

  const { isActiveJob } = usage;
  const isNumber = useClockSelector((now) => /^\d/.test(getText(now)));
  const hasHours = useClockSelector((now) => getText(now).length > '00:00'.length);
  const { hasLargeText } = useWindowLayout();
  const textProps = { color, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const compactClass = hasHours || hasLargeText || isNarrow ? 'text-xl' : 'text-2xl';
  const numberClass = isCompact ? compactClass : 'text-3xl';
  return (
    <View className="flex-row items-baseline gap-1">
      {isNumber && !isActiveJob && (
        <Text {...textProps} className="text-xs">
          at
        </Text>
      )}
      <ClockText
        {...textProps}
        className={`font-bold ${isNumber ? numberClass : 'text-sm'}`}
        getText={getText}
      />
      {isNumber && isActiveJob && !hasHours && (
        <Text {...textProps} className="text-xs">
          ago
        </Text>
      )}
    </View>
  );
}

interface PrimaryArrestButtonProps {
  jobId: string;
  eventType: EventType;
  variant: ArrestButtonVariant;
  /** For a row of three. */
  isCompact: boolean;
}

export function PrimaryArrestButton({
  jobId,
  eventType,
  variant,
  isCompact,
}: PrimaryArrestButtonProps): ReactElement {
  const usage = useJobSelector(jobId, (job) =>
    summarizeUsage(job, getEventsOfType(job, eventType)),
  );
  const { count } = usage;
  const handlers = useArrestLogging(jobId, eventType);
  const { icon, color, classes, compactClasses } = APPEARANCES[variant];
  const name = eventType.label.replace(' (arrest)', '');
  const countText = count > 0 && `×${count}`;
  const isNameProminent = count === 0 && !isCompact && name.length <= LONG_NAME_LENGTH;
  const smallNameClasses = name.length > LONG_NAME_LENGTH ? 'text-xs' : 'text-base';
  const alignmentClasses = isCompact || count === 0 ? 'items-center' : '';

  return (
    <PressTarget
      {...handlers}
      label={joinParts([eventType.label, countText], ', ')}
      className={`justify-center rounded-xl border ${classes} ${isCompact ? compactClasses : 'flex-1 px-2.5'} ${alignmentClasses}`}
    >
      <View className="flex-row items-center gap-1">
        {!isCompact && <Icon name={icon} color={color} size={isNameProminent ? 24 : 18} />}
        <Text
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={
            isNameProminent ? 'text-xl font-bold' : `shrink font-semibold ${smallNameClasses}`
          }
        >
          {name}
        </Text>
        {countText && (
          <Text
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={`font-bold ${isCompact ? '' : 'ml-auto'}`}
          >
            {countText}
          </Text>
        )}
      </View>
      {count > 0 && (
        <LastTime usage={usage} color={color} isCompact={isCompact} isNarrow={variant === 'rosc'} />
      )}
    </PressTarget>
  );
}
