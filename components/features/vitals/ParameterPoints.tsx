import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Tone } from '@/lib/design/tokens';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';
import { MISSING_VALUE } from '@/lib/domain/time/time-format';
import { formatGcsComponents, GCS_TYPE } from '@/lib/domain/vitals/gcs';
import type { News2Parameter, News2Points } from '@/lib/domain/vitals/news2';
import {
  describeObservation,
  getObservationLabel,
  OBSERVATION_KEYS,
  type ObservationKey,
} from '@/lib/domain/vitals/observations';
import type { Vitals } from '@/lib/domain/vitals/vitals';
import { formatSpo2Scale } from '@/lib/domain/vitals/vitals-format';

const SCORED_PARAMETERS: Partial<Record<ObservationKey, News2Parameter>> = {
  rr: 'rr',
  spo2: 'spo2',
  oxygen: 'onOxygen',
  bloodPressure: 'sbp',
  pulse: 'pulse',
  tempC: 'tempC',
  acvpu: 'acvpu',
};

interface ParameterCellProps {
  label: string;
  /** Undefined if the observation was not taken. */
  value: string | undefined;
  points: number | null;
}

function getPointsTone(points: number): Tone {
  if (points === 0) return 'neutral';
  return points === 3 ? 'danger' : 'warning';
}

function ParameterCell({ label, value, points }: ParameterCellProps): ReactElement {
  const tone = getPointsTone(points ?? 0);
  return (
    <View
      accessible
      role="group"
      aria-label={joinParts(
        [label, value ?? 'not recorded', points !== null && formatCount(points, 'point')],
        ', ',
      )}
      className="flex-1"
    >
      <Text color="muted" className="text-xs">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text
          color={value ? 'foreground' : 'muted'}
          className="text-lg font-semibold tracking-[-0.5px]"
        >
          {value ?? MISSING_VALUE}
        </Text>
        {points !== null && (
          <View className={`rounded-md border px-1 bg-${tone}-fill border-${tone}-border`}>
            <Text color={tone} className="text-xs font-bold">
              {points === 0 ? '0' : `+${points}`}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

function getLabel(key: ObservationKey, vitals: Vitals): string {
  const label = getObservationLabel(key);
  if (key === 'spo2') return `${label} ${formatSpo2Scale(vitals)}`;
  if (key !== 'gcs' || !vitals.gcs) return label;
  return `${label} ${formatGcsComponents(GCS_TYPE.formatInput(vitals.gcs))}`;
}

interface ParameterPointsProps {
  vitals: Vitals;
  points: News2Points;
}

/** The seven scored observations with their points, then any others that were taken. */
export function ParameterPoints({ vitals, points }: ParameterPointsProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <TileGrid columnCount={hasLargeText ? 2 : 3}>
      {OBSERVATION_KEYS.flatMap((key) => {
        const parameter = SCORED_PARAMETERS[key];
        const value = describeObservation(key, vitals)?.cell;
        if (!parameter && !value) return [];
        return (
          <ParameterCell
            key={key}
            label={getLabel(key, vitals)}
            value={value}
            points={parameter ? points[parameter] : null}
          />
        );
      })}
    </TileGrid>
  );
}
