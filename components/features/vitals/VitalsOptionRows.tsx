import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Option } from '@/components/primitives/form/OptionGroup';
import { OptionTile } from '@/components/primitives/form/OptionTile';
import { getReadingTitle } from '@/lib/domain/vitals/readings';
import {
  type Acvpu,
  PUPIL_REACTION_FIELDS,
  type PupilField,
  type VitalsOptions,
} from '@/lib/domain/vitals/vitals';

import type { VitalsFormControls } from './use-vitals-form';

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

type ChoiceName = Exclude<keyof VitalsOptions, 'scale2'>;

interface ChoiceTilesProps {
  form: VitalsFormControls;
  name: ChoiceName;
  options: Option<VitalsOptions[ChoiceName]>[];
}

/** Pressing the selected option clears it, so a mis-tap need not be saved as an observation. */
function ChoiceTiles({ form, name, options }: ChoiceTilesProps): ReactElement[] {
  const selectedValue = useWatch({ control: form.control, name, exact: true });
  return options.map(({ value, ...tileProps }) => (
    <OptionTile
      key={tileProps.label}
      isSelected={value === selectedValue}
      className={value === selectedValue ? 'px-[7px]' : 'px-2'}
      onPress={() => form.setOption(name, value === selectedValue ? null : value)}
      {...tileProps}
    />
  ));
}

export function PupilReactionOptions({
  form,
  field,
}: {
  form: VitalsFormControls;
  field: PupilField;
}): ReactElement {
  const title = getReadingTitle(field);
  return (
    <ChoiceTiles
      form={form}
      name={PUPIL_REACTION_FIELDS[field]}
      options={[
        { value: 'reactive', label: 'Reactive', accessibilityLabel: `${title} reactive` },
        { value: 'fixed', label: 'Fixed', accessibilityLabel: `${title} fixed` },
      ]}
    />
  );
}

export function VitalsOptionRows({ form }: { form: VitalsFormControls }): ReactElement {
  const scale2 = useWatch({ control: form.control, name: 'scale2', exact: true });
  return (
    <>
      <View role="group" aria-label="Air or oxygen" className="flex-row gap-1">
        <ChoiceTiles form={form} name="onOxygen" options={OXYGEN_OPTIONS} />
        <OptionTile
          role="checkbox"
          label="Scale 2"
          accessibilityLabel="SpO₂ Scale 2"
          icon={scale2 ? 'checkbox-marked' : 'checkbox-blank-outline'}
          isSelected={scale2}
          className={scale2 ? 'px-[7px]' : 'px-2'}
          onPress={() => form.setOption('scale2', !scale2)}
        />
      </View>
      <View role="radiogroup" aria-label="Consciousness" className="flex-row gap-1">
        <ChoiceTiles form={form} name="acvpu" options={ACVPU_OPTIONS} />
      </View>
    </>
  );
}
