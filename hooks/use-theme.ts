import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/lib/design/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');
export const PaletteContext = createContext<Palette>(PALETTES.light);

export function useResolvedScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** For the few props that need a raw colour. Everything else uses class names. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}
