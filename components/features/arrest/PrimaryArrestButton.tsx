import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Icon, type IconName } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useClockSelector } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { usePalette } from '@/hooks/use-theme';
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
  fill: ColorToken;
  border: ColorToken;
  /** The button's share of a single row. */
  compactFlex: number;
}

const APPEARANCES: Record<ArrestButtonVariant, Appearance> = {
  shock: {
    icon: 'flash',
    color: 'white',
    fill: 'danger-solid',
    border: 'danger-solid',
    compactFlex: 1.15,
  },
  rosc: {
    icon: 'heart-pulse',
    color: 'success',
    fill: 'success-fill',
    border: 'success-border',
    compactFlex: 1,
  },
  drug: {
    icon: 'needle',
    color: 'drug',
    fill: 'drug-fill',
    border: 'drug-border',
    compactFlex: 1.5,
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
    <View cssInterop={false} style={styles.lastTime}>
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
  const palette = usePalette();
  const { icon, color, fill, border, compactFlex } = APPEARANCES[variant];
  const name = eventType.label.replace(' (arrest)', '');
  const countText = count > 0 && `×${count}`;
  const isNameProminent = count === 0 && !isCompact && name.length <= LONG_NAME_LENGTH;
  const smallNameClasses = name.length > LONG_NAME_LENGTH ? 'text-xs' : 'text-base';

  return (
    <PressTarget
      {...handlers}
      label={joinParts([eventType.label, countText], ', ')}
      cssInterop={false}
      style={[
        styles.button,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        isCompact ? { flex: compactFlex } : styles.halfWidth,
        (isCompact || count === 0) && styles.centered,
      ]}
    >
      <View cssInterop={false} style={styles.heading}>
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

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: 12, borderWidth: 1 },
  halfWidth: { flex: 1, paddingHorizontal: 10 },
  centered: { alignItems: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  lastTime: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
});
