import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { TextField } from '@/components/primitives/form/TextField';
import { ROUTES } from '@/lib/domain/catalogue/event-details';

import { UnitOptions } from './UnitOptions';
import type { EventForm } from './use-event-form';

const ROUTE_OPTIONS = ROUTES.map((route) => ({
  value: route,
  label: route === 'other' ? 'Other' : route,
}));

export function DoseFields({ form: { control } }: { form: EventForm }): ReactElement {
  const { field: dose, fieldState } = useController({ control, name: 'dose' });
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: route } = useController({ control, name: 'route' });
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);

  function selectUnit(value: string): void {
    unit.onChange(value);
    setIsChoosingUnit(false);
  }

  return (
    <>
      <TextField
        label="Dose (optional)"
        keyboardType="decimal-pad"
        className="text-2xl font-semibold"
        value={dose.value}
        onChangeText={dose.onChange}
        error={fieldState.error?.message}
        trailing={
          <PressTarget
            label={`Unit, ${unit.value}`}
            className="flex-row items-center justify-end gap-1 px-3"
            onPress={() => setIsChoosingUnit(!isChoosingUnit)}
          >
            <Text maxFontSizeMultiplier={1.3} className="text-xl font-semibold">
              {unit.value}
            </Text>
            <Icon name={isChoosingUnit ? 'chevron-up' : 'chevron-down'} color="muted" />
          </PressTarget>
        }
      />
      {isChoosingUnit ? (
        <UnitOptions value={unit.value} onSelect={selectUnit} />
      ) : (
        <OptionGroup
          label="Route"
          options={ROUTE_OPTIONS}
          columnCount={5}
          value={route.value}
          onSelect={(value) => route.onChange(value === route.value ? null : value)}
        />
      )}
    </>
  );
}
