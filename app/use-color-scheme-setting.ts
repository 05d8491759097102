import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '@/hooks/use-settings';
import { type ColorScheme, PALETTES } from '@/lib/design/tokens';

/** Resolves the theme setting, and applies it to the keyboard, system pickers and root view. */
export function useColorSchemeSetting(): ColorScheme {
  const theme = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => nativeColorScheme.set(theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].background), [scheme]);

  return scheme;
}
