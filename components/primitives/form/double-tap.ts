import type { GestureResponderEvent } from 'react-native';

export const PRESS_DEBOUNCE_MS = 600;
const SAME_POSITION_RADIUS = 24;

interface Tap {
  pageX: number;
  pageY: number;
  timeMs: number;
  isDebounced: boolean;
}

// Shared by every control, because the first tap often replaces the control under the finger.
let previousTap: Tap | null = null;

/**
 * Records a tap, and returns false if it is the second half of a double tap: soon after the previous
 * tap and in the same position, on whichever control is there now. Two undebounced controls, such as
 * keypad keys, always pass. So does a screen reader's activation, which has no position.
 */
export function acceptTap(event: GestureResponderEvent | undefined, isDebounced: boolean): boolean {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return true;
  const timeMs = performance.now();
  if (
    previousTap &&
    (isDebounced || previousTap.isDebounced) &&
    Math.abs(timeMs - previousTap.timeMs) < PRESS_DEBOUNCE_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < SAME_POSITION_RADIUS
  ) {
    return false;
  }
  previousTap = { pageX, pageY, timeMs, isDebounced };
  return true;
}
