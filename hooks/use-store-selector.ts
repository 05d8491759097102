import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/**
 * Selects from `store` with a shallow comparison, so the result's own fields must be primitives or
 * stable references.
 */
export function useStoreSelector<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  return useStore(store, useShallow(selector));
}
