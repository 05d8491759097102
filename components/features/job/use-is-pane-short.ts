import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The header, the pane selector and the tab bar, and a pane of seven 64-point rows with their gaps. */
const TALL_PANE_MIN_SAFE_HEIGHT = 750;

/** True if a pane of the Job tab has no room for seven rows of controls. */
export function useIsPaneShort(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < TALL_PANE_MIN_SAFE_HEIGHT;
}
