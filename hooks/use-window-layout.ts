import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/lib/design/tokens';

const NARROW_MAX_WIDTH = 389;
const SHORT_MAX_HEIGHT = 759;
const LARGE_TEXT_MIN_SCALE = 1.3;

export interface WindowLayout {
  isTablet: boolean;
  isNarrow: boolean;
  isShort: boolean;
  /** The system font size is large enough that rows and grids need fewer columns. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= TABLET_MIN_WIDTH,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
