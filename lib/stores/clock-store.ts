import { createStore, type StoreApi } from 'zustand';

import { SECOND_MS, type Timestamp } from '@/lib/domain/time/timestamp';
import { type Clock, getNow } from '@/lib/services/clock';

interface ClockState {
  /** Only notifies subscribers. Times come from `getNow`, never from counted ticks. */
  tickCount: number;
  getNow: () => Timestamp;
  /** Ticks on each second boundary until the returned function is called. */
  startTicking: () => () => void;
}

export type ClockStore = StoreApi<ClockState>;

export function createClockStore(clock: Clock): ClockStore {
  return createStore<ClockState>()((set) => ({
    tickCount: 0,
    getNow: () => getNow(clock),
    startTicking() {
      let timeoutId: ReturnType<typeof setTimeout>;
      function emitTick(): void {
        timeoutId = setTimeout(emitTick, SECOND_MS - (clock.getEpochMs() % SECOND_MS));
        set(({ tickCount }) => ({ tickCount: tickCount + 1 }));
      }
      emitTick();
      return () => clearTimeout(timeoutId);
    },
  }));
}
