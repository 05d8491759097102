import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ColorSchemeContext } from '@/hooks/use-theme';
import { type ColorScheme, type Palette, PALETTES } from '@/lib/design/tokens';

function createVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color])),
  );
}

const VARIABLES = { light: createVariables(PALETTES.light), dark: createVariables(PALETTES.dark) };

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Gives the colour classes and `usePalette` below it the values of `scheme`. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View style={VARIABLES[scheme]} className="flex-1">
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}
