import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { OptionTile } from '@/components/primitives/form/OptionTile';
import { MAIN_DRUG_ROUTES, MORE_DRUG_ROUTES } from '@/lib/domain/catalogue/event-details';

import type { EventForm } from './use-event-form';

/** `short` fits the fifth tile of the row of routes. */
const MORE_ROUTE_LABELS: Record<
  (typeof MORE_DRUG_ROUTES)[number],
  { full: string; short: string }
> = {
  oral: { full: 'Oral', short: 'Oral' },
  sublingual: { full: 'Sublingual', short: 'Subl.' },
  nebulised: { full: 'Nebulised', short: 'Neb.' },
  inhaled: { full: 'Inhaled', short: 'Inh.' },
  rectal: { full: 'Rectal', short: 'Rect.' },
  other: { full: 'Other', short: 'Other' },
};

const MORE_ROUTE_OPTIONS = MORE_DRUG_ROUTES.map((value) => ({
  value,
  label: MORE_ROUTE_LABELS[value].full,
}));

/** A tap on the selected route clears it. */
export function MainRoutes({
  form,
  onPressMore,
}: {
  form: EventForm;
  onPressMore: () => void;
}): ReactElement {
  const { field } = useController({ control: form.control, name: 'route' });
  const moreRoute = MORE_DRUG_ROUTES.find((route) => route === field.value);
  return (
    <View role="radiogroup" aria-label="Route" className="flex-row gap-1">
      {MAIN_DRUG_ROUTES.map((route) => (
        <OptionTile
          key={route}
          label={route}
          isSelected={route === field.value}
          onPress={() => field.onChange(route === field.value ? null : route)}
        />
      ))}
      <OptionTile
        label={moreRoute ? MORE_ROUTE_LABELS[moreRoute].short : 'More'}
        accessibilityLabel={`More routes and detail${moreRoute ? `, ${moreRoute}` : ''}`}
        isSelected={moreRoute !== undefined}
        onPress={onPressMore}
      />
    </View>
  );
}

/** Calls `onChosen` for a route that needs no detail. */
export function MoreRoutes({
  form,
  onChosen,
}: {
  form: EventForm;
  onChosen: () => void;
}): ReactElement {
  const { field } = useController({ control: form.control, name: 'route' });
  return (
    <OptionGroup
      label="More routes"
      options={MORE_ROUTE_OPTIONS}
      columnCount={3}
      value={field.value}
      onSelect={(route) => {
        field.onChange(route === field.value ? null : route);
        if (route !== 'other') onChosen();
      }}
    />
  );
}
