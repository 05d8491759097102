import { createContext, useContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

export type VisibilityStore = StoreApi<{ isVisible: boolean }>;

export function createVisibilityStore(isVisible: boolean): VisibilityStore {
  return createStore(() => ({ isVisible }));
}

/** A store rather than a boolean, so that showing or hiding a screen does not re-render all of it. */
export const VisibilityContext = createContext(createVisibilityStore(true));

/** False inside a screen or pane that is mounted but not displayed. */
export function useIsVisible(): boolean {
  return useStore(useContext(VisibilityContext), ({ isVisible }) => isVisible);
}
