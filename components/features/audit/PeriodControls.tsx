import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { type Option, OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useGetNow } from '@/hooks/use-clock';
import { useSheet } from '@/hooks/use-sheet';
import {
  type AuditPeriod,
  changePeriodUnit,
  formatPeriod,
  isInPeriod,
  type PeriodUnit,
  shiftPeriod,
} from '@/lib/domain/time/audit-period';

const UNIT_OPTIONS: Option<PeriodUnit>[] = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All time' },
];

interface PeriodControlsProps {
  period: AuditPeriod;
  onChange: (period: AuditPeriod) => void;
}

export function PeriodControls({ period, onChange }: PeriodControlsProps): ReactElement {
  const { openSheet, closeSheet } = useSheet();
  const getNow = useGetNow();

  function selectUnit(unit: PeriodUnit): void {
    closeSheet();
    onChange(changePeriodUnit(period, unit, getNow()));
  }

  function openUnitSheet(): void {
    openSheet(
      <SheetLayout
        title="Audit period"
        subtitle="The arrows step by this much"
        icon="calendar-range"
      >
        <OptionGroup
          label="Audit period"
          options={UNIT_OPTIONS}
          value={period.unit}
          columnCount={2}
          onSelect={selectUnit}
        />
      </SheetLayout>,
    );
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label="Earlier period"
        icon="chevron-left"
        isIconOnly
        isDebounced={false}
        isDisabled={period.unit === 'all'}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Button
        label={formatPeriod(period)}
        caption="Change period"
        className="flex-1"
        onPress={openUnitSheet}
      />
      <Button
        label="Later period"
        icon="chevron-right"
        isIconOnly
        isDebounced={false}
        isDisabled={isInPeriod(period, getNow())}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}
