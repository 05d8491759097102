import { createContext } from 'react';

import type { Timestamp } from '@/lib/domain/time/timestamp';
import type { ClockStore } from '@/lib/stores/clock-store';

import { useRequiredContext } from './use-required-context';
import { useStoreSelector } from './use-store-selector';

export const ClockContext = createContext<ClockStore | null>(null);

/** Runs `selector` every second, and re-renders only when its result changes. */
export function useClockSelector<T extends string | number | boolean | null>(
  selector: (now: Timestamp) => T,
): T {
  return useStoreSelector(useRequiredContext(ClockContext, 'ClockContext'), ({ getNow }) =>
    selector(getNow()),
  );
}

/** Returns a function that reads the current time. The component does not re-render on ticks. */
export function useGetNow(): () => Timestamp {
  return useRequiredContext(ClockContext, 'ClockContext').getState().getNow;
}
