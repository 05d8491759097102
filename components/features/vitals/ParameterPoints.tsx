import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Tone } from '@/lib/design/tokens';
import { formatCount, joinParts } from '@/lib/domain/text/text-format';
import { MISSING_VALUE } from '@/lib/domain/time/time-format';
import type { News2Points } from '@/lib/domain/vitals/news2';
import { formatReading } from '@/lib/domain/vitals/readings';
import type { Vitals } from '@/lib/domain/vitals/vitals';
import { formatSpo2Scale } from '@/lib/domain/vitals/vitals-format';

interface ParameterCellProps {
  label: string;
  /** Empty if the parameter was not recorded. */
  value: string;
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
        [label, value || 'not recorded', points !== null && formatCount(points, 'point')],
        ', ',
      )}
      className="flex-1"
    >
      <View className="min-h-[18px] flex-row flex-wrap items-center gap-x-1">
        <Text color="muted" className="text-xs">
          {label}
        </Text>
        {points !== null && (
          <View className={`rounded-md border px-1 bg-${tone}-fill border-${tone}-border`}>
            <Text color={points === 0 ? 'muted' : tone} className="text-xs font-bold">
              {points === 0 ? '0' : `+${points}`}
            </Text>
          </View>
        )}
      </View>
      <Text
        color={value ? 'foreground' : 'muted'}
        className="text-lg font-semibold tracking-[-0.5px]"
      >
        {value || MISSING_VALUE}
      </Text>
    </View>
  );
}

function formatPressures({ sbp, dbp }: Vitals): string {
  return dbp === null ? String(sbp ?? '') : `${sbp ?? '–'}/${dbp}`;
}

function formatOxygen({ onOxygen }: Vitals): string {
  if (onOxygen === null) return '';
  return onOxygen ? 'Oxygen' : 'Air';
}

interface ParameterPointsProps {
  vitals: Vitals;
  points: News2Points;
}

/** Each reading with the NEWS2 points that it scores. */
export function ParameterPoints({ vitals, points }: ParameterPointsProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const { spo2, tempC, acvpu } = vitals;
  const cells: ParameterCellProps[] = [
    { label: 'RR', value: formatReading('rr', vitals) ?? '', points: points.rr },
    { label: 'SpO₂', value: spo2 === null ? '' : `${spo2}%`, points: points.spo2 },
    { label: 'Air/O₂', value: formatOxygen(vitals), points: points.onOxygen },
    { label: 'SpO₂ scale', value: formatSpo2Scale(vitals), points: null },
    { label: 'Pulse', value: formatReading('pulse', vitals) ?? '', points: points.pulse },
    { label: 'BP', value: formatPressures(vitals), points: points.sbp },
    {
      label: 'Temp',
      value: tempC === null ? '' : `${formatReading('tempC', vitals)} °C`,
      points: points.tempC,
    },
    { label: 'ACVPU', value: acvpu ?? '', points: points.acvpu },
  ];
  return (
    <TileGrid columnCount={hasLargeText ? 2 : 4}>
      {cells.map((cell) => (
        <ParameterCell key={cell.label} {...cell} />
      ))}
    </TileGrid>
  );
}
