import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PaletteContext } from '@/hooks/use-theme';
import { FIXED_COLORS, type Palette, type PaletteName, PALETTES } from '@/lib/design/tokens';

// NativeWind copies every inherited variable when a view mounts, so there are as few as possible.
function createVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette)
        .filter(([token]) => !(token in FIXED_COLORS))
        .map(([token, color]) => [`--${token}`, color]),
    ),
  );
}

const VARIABLES: Record<PaletteName, ReturnType<typeof vars>> = {
  light: createVariables(PALETTES.light),
  dark: createVariables(PALETTES.dark),
  simulation: createVariables(PALETTES.simulation),
};

interface PaletteScopeProps {
  name: PaletteName;
  className?: string;
  children: ReactNode;
}

/** A view that gives its own colour classes, those below it and `usePalette` the values of the palette `name`. */
export function PaletteScope({ name, className, children }: PaletteScopeProps): ReactElement {
  return (
    <PaletteContext value={PALETTES[name]}>
      <View style={VARIABLES[name]} className={className}>
        {children}
      </View>
    </PaletteContext>
  );
}
