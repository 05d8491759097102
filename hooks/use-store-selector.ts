import { useContext, useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { VisibilityContext, type VisibilityStore } from './use-visibility';

function pauseWhileHidden<State>(
  store: StoreApi<State>,
  visibility: VisibilityStore,
): StoreApi<State> {
  return {
    ...store,
    subscribe(listener) {
      function notifyIfVisible(): void {
        if (visibility.getState().isVisible) listener(store.getState(), store.getState());
      }
      const stopFunctions = [
        store.subscribe(notifyIfVisible),
        visibility.subscribe(notifyIfVisible),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}

/**
 * Selects from `store` with a shallow comparison, so the result's own fields must be primitives or
 * stable references. A hidden screen or pane is not notified, and catches up when it is shown.
 */
export function useStoreSelector<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const visibility = useContext(VisibilityContext);
  const source = useMemo(() => pauseWhileHidden(store, visibility), [store, visibility]);
  return useStore(source, useShallow(selector));
}
