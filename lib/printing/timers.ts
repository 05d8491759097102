const POLL_INTERVAL_MS = 50;

export function waitForDelay(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Calls `getValue` until it is not null. Resolves to null once `timeoutMs` has passed. */
export async function pollForValue<T>(
  getValue: () => Promise<T | null>,
  timeoutMs: number,
  intervalMs = POLL_INTERVAL_MS,
): Promise<T | null> {
  let isExpired = false;
  const timeoutId = setTimeout(() => (isExpired = true), timeoutMs);
  try {
    for (;;) {
      const value = await getValue();
      if (value !== null || isExpired) return value;
      await waitForDelay(intervalMs);
    }
  } finally {
    clearTimeout(timeoutId);
  }
}
