import { startTransition, useEffect, useState } from 'react';

/**
 * Counts from 0 to `total`, one background render a step. React abandons such a render for a tap or
 * a clock tick and starts it again, so each step must be small enough to finish between two ticks.
 */
export function usePreloadCount(total: number): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < total) startTransition(() => setCount(count + 1));
  }, [count, total]);
  return count;
}
