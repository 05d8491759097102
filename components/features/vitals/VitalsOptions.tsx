import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Option, OptionGroup } from '@/components/primitives/form/OptionGroup';
import { OptionTile } from '@/components/primitives/form/OptionTile';
import type { Acvpu } from '@/lib/domain/vitals/vitals';
import type { VitalsInput } from '@/lib/domain/vitals/vitals-input';

const OXYGEN_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'Air' },
  { value: true, label: 'Oxygen' },
];

const ACVPU_OPTIONS: Option<Acvpu>[] = [
  { value: 'A', label: 'A', accessibilityLabel: 'A, alert' },
  { value: 'C', label: 'C', accessibilityLabel: 'C, new confusion' },
  { value: 'V', label: 'V', accessibilityLabel: 'V, responds to voice' },
  { value: 'P', label: 'P', accessibilityLabel: 'P, responds to pain' },
  { value: 'U', label: 'U', accessibilityLabel: 'U, unresponsive' },
];

interface VitalsOptionsProps {
  input: VitalsInput;
  onChange: (changes: Partial<VitalsInput>) => void;
}

/** Pressing the selected option clears it, so a mis-tap need not be saved as an observation. */
export function VitalsOptions({ input, onChange }: VitalsOptionsProps): ReactElement {
  const { onOxygen, scale2, acvpu } = input;
  return (
    <>
      <View className="flex-row gap-2">
        <View className="grow-[2] basis-2">
          <OptionGroup
            label="Air or oxygen"
            options={OXYGEN_OPTIONS}
            value={onOxygen}
            onSelect={(value) => onChange({ onOxygen: value === onOxygen ? null : value })}
          />
        </View>
        <View className="flex-1 flex-row">
          <OptionTile
            role="checkbox"
            label="Scale 2"
            accessibilityLabel="SpO₂ Scale 2"
            icon={scale2 ? 'checkbox-marked' : 'checkbox-blank-outline'}
            isSelected={scale2}
            className="flex-row gap-1"
            onPress={() => onChange({ scale2: !scale2 })}
          />
        </View>
      </View>
      <OptionGroup
        label="Consciousness"
        options={ACVPU_OPTIONS}
        value={acvpu}
        onSelect={(value) => onChange({ acvpu: value === acvpu ? null : value })}
      />
    </>
  );
}
