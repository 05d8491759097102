import type { GestureResponderEvent } from 'react-native';

export const PRESS_DEBOUNCE_MS = 600;
const SAME_POSITION_RADIUS = 24;

/** One control's part of a `TapFilter`. */
export interface TapControl {
  /** Marks the control as displayed, and returns the function that marks it as removed. */
  mount: () => () => void;
  /** Records the tap, or returns false if it is to be ignored. */
  acceptTap: (event: GestureResponderEvent | undefined, isDebounced: boolean) => boolean;
  /** While true, the end of the current touch is not a tap. */
  setIsLongPress: (isLongPress: boolean) => void;
}

export interface TapFilter {
  createControl: () => TapControl;
}

interface ControlState {
  isMounted: boolean;
  /** The latest accepted tap when the control was mounted. */
  tapBeforeMount: Tap | null;
  lastTapMs: number;
  isLongPress: boolean;
}

interface Tap {
  control: ControlState;
  x: number;
  y: number;
  timeMs: number;
  isDebounced: boolean;
}

function isNear(first: Tap, second: Tap): boolean {
  return (
    second.timeMs - first.timeMs < PRESS_DEBOUNCE_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < SAME_POSITION_RADIUS
  );
}

function isInsideTarget({ x, y }: Tap, event: GestureResponderEvent | undefined): boolean {
  const bounds = event?.currentTarget?.getBoundingClientRect();
  if (!bounds) return false;
  return x > bounds.left && x < bounds.right && y > bounds.top && y < bounds.bottom;
}

/** True if `first` put the control of `second` under the finger: mounted, uncovered or moved. */
function hasReplacedControl(first: Tap, second: Tap, event?: GestureResponderEvent): boolean {
  return (
    !first.control.isMounted ||
    second.control.tapBeforeMount === first ||
    isInsideTarget(first, event)
  );
}

/**
 * Ignores the second half of a double tap: on the same control, or on one that has taken its
 * position. Two controls that were both displayed all along are two taps, however close. Two
 * undebounced controls, such as keypad keys, always pass.
 */
export function createTapFilter(): TapFilter {
  let previousTap: Tap | null = null;

  function acceptTap(
    control: ControlState,
    event: GestureResponderEvent | undefined,
    isDebounced: boolean,
  ): boolean {
    // A monotonic clock, so changing the device's time cannot disable a button.
    const timeMs = performance.now();
    if (control.isLongPress) return false;
    if (isDebounced && timeMs - control.lastTapMs < PRESS_DEBOUNCE_MS) return false;
    // A screen reader's activation has no position.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const tap = x && y ? { control, x, y, timeMs, isDebounced } : null;
    if (
      tap &&
      previousTap &&
      (isDebounced || previousTap.isDebounced) &&
      isNear(previousTap, tap) &&
      hasReplacedControl(previousTap, tap, event)
    ) {
      return false;
    }
    control.lastTapMs = timeMs;
    previousTap = tap;
    return true;
  }

  return {
    createControl() {
      const control: ControlState = {
        isMounted: false,
        tapBeforeMount: null,
        lastTapMs: -Infinity,
        isLongPress: false,
      };
      return {
        mount() {
          control.isMounted = true;
          control.tapBeforeMount = previousTap;
          return () => void (control.isMounted = false);
        },
        acceptTap: (event, isDebounced) => acceptTap(control, event, isDebounced),
        setIsLongPress: (isLongPress) => void (control.isLongPress = isLongPress),
      };
    },
  };
}
