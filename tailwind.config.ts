import path from 'node:path';

import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { FIXED_COLORS, FONT_FAMILIES, FONT_SIZES, PALETTES } from './lib/design/tokens';

const SOURCE_DIRECTORIES = ['app', 'components', 'watch/wear-os/app', 'watch/wear-os/components'];
const colorTokens = Object.keys(PALETTES.light);

export default {
  content: SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [nativewindPreset],
  darkMode: 'class',
  // Components build colour classes from a token prop, which the content scan cannot see.
  safelist: colorTokens.flatMap((token) => [`text-${token}`, `bg-${token}`, `border-${token}`]),
  // `font-semibold` selects a font family instead; see FONT_FAMILIES.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--${token})`])),
      ...FIXED_COLORS,
    },
    fontFamily: FONT_FAMILIES,
    fontSize: FONT_SIZES,
  },
} satisfies Config;
