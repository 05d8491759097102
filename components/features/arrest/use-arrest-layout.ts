import { useWindowDimensions } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { useIsPaneShort } from '../job/use-is-pane-short';

/** `short` and `tall` fit their pane without scrolling. `largeText` scrolls above its main buttons. */
export type ArrestLayout = 'short' | 'tall' | 'tablet' | 'largeText';

export function useArrestLayout(): ArrestLayout {
  const { hasLargeText, isTablet } = useWindowLayout();
  const isPaneShort = useIsPaneShort();
  if (hasLargeText) return 'largeText';
  if (isPaneShort) return 'short';
  return isTablet ? 'tablet' : 'tall';
}

/** True if the figures are rows, one under another: with large text, and on an upright tablet. */
export function useHasStackedFigures(layout: ArrestLayout): boolean {
  const { width, height } = useWindowDimensions();
  return layout === 'largeText' || (layout === 'tablet' && height > width);
}
