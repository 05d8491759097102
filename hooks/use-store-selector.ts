import { createContext, useContext, useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** False inside a screen that is mounted but not displayed. */
export const VisibilityContext = createContext(true);

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Selects from `store` with a shallow comparison, so the result's own fields must be primitives or
 * stable references. A hidden screen is not subscribed, and catches up when it is shown.
 */
export function useStoreSelector<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const isVisible = useContext(VisibilityContext);
  const source = useMemo(
    () => (isVisible ? store : { ...store, subscribe: skipSubscription }),
    [store, isVisible],
  );
  return useStore(source, useShallow(selector));
}
