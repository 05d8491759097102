import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TileGrid } from '../layout/TileGrid';
import { OptionTile, type OptionTileProps } from './OptionTile';

export interface Option<T> extends Pick<
  OptionTileProps,
  'label' | 'accessibilityLabel' | 'icon' | 'isCompact'
> {
  value: T;
}

interface OptionGroupProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  /** Also called for the option that is already selected. */
  onSelect: (value: T) => void;
  /** Defaults to one row. */
  columnCount?: number;
}

export function OptionGroup<T>({
  label,
  options,
  value,
  onSelect,
  columnCount,
}: OptionGroupProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <TileGrid columnCount={columnCount ?? options.length}>
        {options.map(({ value: optionValue, ...tileProps }) => (
          <OptionTile
            key={tileProps.accessibilityLabel ?? tileProps.label}
            isSelected={optionValue === value}
            onPress={() => onSelect(optionValue)}
            {...tileProps}
          />
        ))}
      </TileGrid>
    </View>
  );
}
