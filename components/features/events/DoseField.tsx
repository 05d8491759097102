import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { OptionTile } from '@/components/primitives/form/OptionTile';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useSettings } from '@/hooks/use-settings';
import { usePalette } from '@/hooks/use-theme';
import { ENERGY_UNIT } from '@/lib/domain/catalogue/catalogue';

import { SyringeStripe } from './SyringeStripe';
import { type EventForm, setDoseValue } from './use-event-form';

const UNITS_WITHOUT_DEFAULT = ['g', 'mg'];

interface DoseFieldProps {
  form: EventForm;
  isChoosingUnit: boolean;
  onPressUnit: () => void;
}

function DoseText({ form, name }: { form: EventForm; name: string }): ReactElement {
  const dose = useWatch({ control: form.control, name: 'doses.0.dose' });
  const palette = usePalette();
  // A text input, so that a hardware keyboard and paste work. The system keyboard stays closed.
  return (
    <TextInput
      aria-label={`${name} (optional)`}
      inputMode="none"
      autoComplete="off"
      caretHidden
      maxFontSizeMultiplier={1.3}
      placeholder={name}
      placeholderTextColor={palette.muted}
      className={`min-h-16 min-w-16 flex-1 ml-2 py-0 pl-3 text-foreground ${dose ? 'text-3xl font-bold' : 'text-xl font-normal'}`}
      value={dose}
      onChangeText={(text) => setDoseValue(form, 0, 'dose', text)}
    />
  );
}

/** The number and unit of a single dose or shock. */
export function DoseField({ form, isChoosingUnit, onPressUnit }: DoseFieldProps): ReactElement {
  const [code, unit] = useWatch({ control: form.control, name: ['doses.0.code', 'doses.0.unit'] });
  const drug = useSettings(({ drugs }) => drugs.find((other) => other.code === code));
  const isEnergy = unit === ENERGY_UNIT;
  const hasUnitTiles = drug?.unit === 'g or mg' && (!unit || UNITS_WITHOUT_DEFAULT.includes(unit));

  return (
    <View className="flex-row gap-1">
      <View className="flex-1 flex-row items-center overflow-hidden rounded-xl">
        <DoseText form={form} name={isEnergy ? 'Energy' : 'Dose'} />
        {isEnergy && (
          <Text maxFontSizeMultiplier={1.3} className="px-5 text-2xl font-semibold">
            {unit}
          </Text>
        )}
        {!isEnergy && (
          <PressTarget
            label={hasUnitTiles ? 'Another unit' : `Unit, ${unit ?? 'not chosen'}`}
            isExpanded={isChoosingUnit}
            className="flex-row items-center justify-end gap-1 px-3"
            onPress={onPressUnit}
          >
            {!hasUnitTiles && (
              <Text maxFontSizeMultiplier={1.15} className="text-xl font-semibold">
                {unit ?? 'Unit'}
              </Text>
            )}
            <Icon name={isChoosingUnit ? 'chevron-up' : 'chevron-down'} />
          </PressTarget>
        )}
        <SyringeStripe color={drug?.color ?? null} />
        <View className="pointer-events-none absolute inset-0 rounded-xl border-2 border-primary" />
      </View>
      {hasUnitTiles &&
        UNITS_WITHOUT_DEFAULT.map((option) => (
          <OptionTile
            key={option}
            label={option}
            isSelected={option === unit}
            className="w-16 flex-none"
            onPress={() => setDoseValue(form, 0, 'unit', option)}
          />
        ))}
    </View>
  );
}
