interface LongPressGuard {
  isActive: () => boolean;
  setIsActive: (isActive: boolean) => void;
}

/**
 * Records that the current touch became a long-press, so that its end is not also a press. It is not
 * React state, because the touch can end before the next render. On iOS, react-native-gesture-handler
 * does not cancel the touch itself if its handler was attached in a preloaded screen.
 */
export function createLongPressGuard(): LongPressGuard {
  let isActive = false;
  return {
    isActive: () => isActive,
    setIsActive(nextIsActive) {
      isActive = nextIsActive;
    },
  };
}
