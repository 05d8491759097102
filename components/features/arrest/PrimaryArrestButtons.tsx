import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { CountBadge } from '@/components/primitives/display/CountBadge';
import { Icon, type IconName } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useJobSelector } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import type { ColorToken } from '@/lib/design/tokens';
import { getArrestDrugs } from '@/lib/domain/arrest-controls';
import { ARREST_EVENTS } from '@/lib/domain/catalogue';
import { getEventsByCode, getLastEventTime } from '@/lib/domain/job-index';
import { joinParts } from '@/lib/domain/labels';
import { formatClockTime, formatRelativeTime } from '@/lib/domain/time-format';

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

interface PrimaryArrestButtonsProps {
  jobId: string;
  isSingleRow: boolean;
}

interface LargeEventButtonProps extends PrimaryArrestButtonsProps {
  name: keyof typeof APPEARANCES;
}

function LargeEventButton({ jobId, name, isSingleRow }: LargeEventButtonProps): ReactElement {
  const eventType = ARREST_EVENTS[name];
  const { icon, color, fill, border } = APPEARANCES[name];
  const { count, lastTime, isActiveJob } = useJobSelector(jobId, (job) => ({
    count: getEventsByCode(job, eventType.code).length,
    lastTime: getLastEventTime(job, eventType.code),
    isActiveJob: job.status === 'active',
  }));
  const handlers = useArrestLogging(jobId, eventType);
  return (
    <PressTarget
      {...handlers}
      label={joinParts([eventType.label, count > 0 && `×${count}`], ', ')}
      className={`min-h-[76px] flex-1 items-center justify-center rounded-xl border bg-${fill} border-${border}`}
    >
      <View className={isSingleRow ? 'self-stretch' : 'flex-row items-center gap-1.5 pt-2'}>
        <View className={isSingleRow ? 'pl-2' : ''}>
          <Icon name={icon} color={color} />
        </View>
        <Text color={color} maxFontSizeMultiplier={1.2} className="text-center text-xl font-bold">
          {eventType.label}
        </Text>
      </View>
      <View className="min-h-4">
        {count > 0 && (
          <ClockText
            color={color}
            maxFontSizeMultiplier={1}
            className="text-xs font-medium"
            getText={(now) =>
              lastTime && isActiveJob
                ? formatRelativeTime(lastTime, now)
                : formatClockTime(lastTime)
            }
          />
        )}
      </View>
      {count > 0 && (
        <View className="absolute right-1 top-1">
          <CountBadge count={count} fill={color} color={fill} />
        </View>
      )}
    </PressTarget>
  );
}

/** Shock, ROSC and the leading arrest drugs. A single row has room for one drug. */
export function PrimaryArrestButtons(props: PrimaryArrestButtonsProps): ReactElement {
  const { jobId, isSingleRow } = props;
  const [firstDrug, secondDrug] = useSettings((settings) => getArrestDrugs(settings.drugs));
  if (isSingleRow) {
    return (
      <View className="flex-row gap-1">
        <LargeEventButton {...props} name="rosc" />
        {firstDrug && (
          <View className="w-[45%] flex-row">
            <ArrestDrugButton jobId={jobId} drug={firstDrug} className="px-2" />
          </View>
        )}
        <LargeEventButton {...props} name="shock" />
      </View>
    );
  }
  return (
    <>
      <TileGrid columnCount={secondDrug ? 2 : 1}>
        {secondDrug && <ArrestDrugButton jobId={jobId} drug={secondDrug} />}
        <LargeEventButton {...props} name="rosc" />
      </TileGrid>
      <TileGrid columnCount={firstDrug ? 2 : 1}>
        {firstDrug && <ArrestDrugButton jobId={jobId} drug={firstDrug} />}
        <LargeEventButton {...props} name="shock" />
      </TileGrid>
    </>
  );
}
