import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaletteScope } from './PaletteScope';

interface HeroSurfaceProps {
  tone?: 'dark' | 'simulation';
  /**
   * Extends the surface under the status bar and makes the bar's text light. The surface must then
   * be the first view of its screen, and outside any scroll view. False for a card.
   */
  isUnderStatusBar?: boolean;
  className?: string;
  children: ReactNode;
}

/** A dark or violet panel in both themes. Colour tokens inside it resolve to values that suit it. */
export function HeroSurface({
  tone = 'dark',
  isUnderStatusBar = true,
  className = '',
  children,
}: HeroSurfaceProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bleed = {
    marginTop: -top,
    marginLeft: -left,
    marginRight: -right,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <PaletteScope name={tone}>
      {isUnderStatusBar && <StatusBar style="light" />}
      <View className={`bg-card ${className}`} style={isUnderStatusBar ? bleed : undefined}>
        {children}
      </View>
    </PaletteScope>
  );
}
