import { useWindowDimensions } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { useIsPaneShort } from '../job/use-is-pane-short';

/** A lower window has no room for the tablet's 72-point figures. */
const TABLET_LAYOUT_MIN_HEIGHT = 820;

/** Only `largeText` scrolls. The others fit their pane. */
export type ArrestLayout = 'short' | 'tall' | 'tablet' | 'largeText';

export function useArrestLayout(): ArrestLayout {
  const { hasLargeText, isTablet } = useWindowLayout();
  const { height } = useWindowDimensions();
  const isPaneShort = useIsPaneShort();
  if (hasLargeText) return 'largeText';
  if (isPaneShort) return 'short';
  return isTablet && height >= TABLET_LAYOUT_MIN_HEIGHT ? 'tablet' : 'tall';
}

/** True if the figures are rows, one under another: with large text, and on an upright tablet. */
export function useHasStackedFigures(layout: ArrestLayout): boolean {
  const { width, height } = useWindowDimensions();
  return layout === 'largeText' || (layout === 'tablet' && height > width);
}
