import { createStore, type StoreApi } from 'zustand';

interface NextJobState {
  isSimulation: boolean;
  setIsSimulation: (isSimulation: boolean) => void;
}

export type NextJobStore = StoreApi<NextJobState>;

/** Not persisted, so a real job is never marked as a simulation by an earlier launch. */
export function createNextJobStore(): NextJobStore {
  return createStore<NextJobState>()((set) => ({
    isSimulation: false,
    setIsSimulation: (isSimulation) => set({ isSimulation }),
  }));
}
