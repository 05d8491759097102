import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionTile } from '@/components/primitives/form/OptionTile';
import { TileGrid } from '@/components/primitives/layout/TileGrid';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SYRINGE_COLORS, type SyringeColor } from '@/lib/domain/catalogue/catalogue';

import { SyringeStripe } from '../events/SyringeStripe';

const DRUG_CLASSES: Record<SyringeColor, string> = {
  yellow: 'Induction agent',
  blue: 'Opioid',
  red: 'Muscle relaxant',
  orange: 'Benzodiazepine',
  violet: 'Vasopressor',
  green: 'Anticholinergic',
  salmon: 'Anti-emetic',
  grey: 'Local anaesthetic',
};

interface SyringeColorOptionsProps {
  value: SyringeColor | null;
  onSelect: (color: SyringeColor | null) => void;
}

export function SyringeColorOptions({ value, onSelect }: SyringeColorOptionsProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View role="radiogroup" aria-label="Syringe label colour">
      <TileGrid columnCount={hasLargeText ? 1 : 2}>
        {[...SYRINGE_COLORS, null].map((color) => (
          <View key={color ?? 'none'} className="flex-1 overflow-hidden rounded-xl">
            <SyringeStripe color={color} />
            <OptionTile
              label={color ? DRUG_CLASSES[color] : 'No colour'}
              accessibilityLabel={color ? `${DRUG_CLASSES[color]}, ${color}` : undefined}
              isSelected={color === value}
              className="bg-transparent pl-2"
              onPress={() => onSelect(color)}
            />
          </View>
        ))}
      </TileGrid>
    </View>
  );
}
