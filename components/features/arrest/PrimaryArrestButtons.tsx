import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { CountBadge } from '@/components/primitives/display/CountBadge';
import { Icon, type IconName } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useSettings } from '@/hooks/use-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ColorToken } from '@/lib/design/tokens';
import { getArrestDrugs } from '@/lib/domain/arrest/arrest-controls';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import { joinParts } from '@/lib/domain/text/text-format';

import { useEventUsage } from '../events/use-event-usage';
import { ArrestDrugButton } from './ArrestDrugButton';
import { useArrestLogging } from './use-arrest-logging';

interface Appearance {
  icon: IconName;
  color: ColorToken;
  fill: ColorToken;
  border: ColorToken;
}

const APPEARANCES = {
  shock: { icon: 'flash', color: 'white', fill: 'danger-solid', border: 'danger-solid' },
  rosc: { icon: 'heart-pulse', color: 'success', fill: 'success-fill', border: 'success-border' },
} satisfies Record<string, Appearance>;

interface LargeEventButtonProps {
  jobId: string;
  name: keyof typeof APPEARANCES;
  /** Puts the icon above the label, for a row of three. */
  isCompact: boolean;
}

function LargeEventButton({ jobId, name, isCompact }: LargeEventButtonProps): ReactElement {
  const eventType = ARREST_EVENTS[name];
  const { icon, color, fill, border } = APPEARANCES[name];
  const { count, getLastTimeText } = useEventUsage(jobId, eventType.code);
  const handlers = useArrestLogging(jobId, eventType);
  const { hasLargeText } = useWindowLayout();
  const countText = count > 0 && `×${count}`;
  return (
    <PressTarget
      {...handlers}
      label={joinParts([eventType.label, countText], ', ')}
      className={`min-h-[76px] flex-1 items-center justify-center rounded-xl border bg-${fill} border-${border}`}
    >
      <View className={isCompact ? 'self-stretch' : 'flex-row items-center gap-1.5 pt-2'}>
        {!hasLargeText && (
          <View className={isCompact ? 'pl-2' : ''}>
            <Icon name={icon} color={color} />
          </View>
        )}
        <Text color={color} maxFontSizeMultiplier={1.2} className="text-center text-xl font-bold">
          {joinParts([eventType.label, hasLargeText && countText], ' ')}
        </Text>
      </View>
      <View className="min-h-4">
        {count > 0 && (
          <ClockText
            color={color}
            maxFontSizeMultiplier={1}
            className="text-xs font-medium"
            getText={getLastTimeText}
          />
        )}
      </View>
      {count > 0 && !hasLargeText && (
        <View className="absolute right-1 top-1">
          <CountBadge count={count} fill={color} color={fill} />
        </View>
      )}
    </PressTarget>
  );
}

/** Shock, ROSC and the leading arrest drugs. A short screen or large text has room for one drug. */
export function PrimaryArrestButtons({ jobId }: { jobId: string }): ReactElement {
  const [firstDrug, secondDrug] = useSettings((settings) => getArrestDrugs(settings.drugs));
  const { isShort, hasLargeText } = useWindowLayout();
  const isCompact = isShort && !hasLargeText;
  const roscButton = <LargeEventButton jobId={jobId} name="rosc" isCompact={isCompact} />;
  const shockButton = <LargeEventButton jobId={jobId} name="shock" isCompact={isCompact} />;

  if (hasLargeText) {
    return (
      <>
        {firstDrug && (
          <View className="flex-row">
            <ArrestDrugButton jobId={jobId} drug={firstDrug} className="min-h-24" />
          </View>
        )}
        <TileGrid columnCount={2}>
          {roscButton}
          {shockButton}
        </TileGrid>
      </>
    );
  }
  if (isCompact) {
    return (
      <View className="flex-row gap-1">
        {roscButton}
        {firstDrug && (
          <View className="w-[45%] flex-row">
            <ArrestDrugButton jobId={jobId} drug={firstDrug} className="px-2" />
          </View>
        )}
        {shockButton}
      </View>
    );
  }
  return (
    <>
      <TileGrid columnCount={secondDrug ? 2 : 1}>
        {secondDrug && <ArrestDrugButton jobId={jobId} drug={secondDrug} />}
        {roscButton}
      </TileGrid>
      <TileGrid columnCount={firstDrug ? 2 : 1}>
        {firstDrug && <ArrestDrugButton jobId={jobId} drug={firstDrug} />}
        {shockButton}
      </TileGrid>
    </>
  );
}
