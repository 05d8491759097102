import { yieldToEventLoop } from '@/lib/services/yield-to-event-loop';

const TIME_SLICE_MS = 25;

export interface BatchOptions {
  signal: AbortSignal;
  onProgress: (processedCount: number) => void;
}

/** Processes `items` in order, yielding to touches and frames. Stops early if `signal` aborts. */
export async function processInTimeSlices<T>(
  items: T[],
  processItem: (item: T) => Promise<void> | void,
  { signal, onProgress }: BatchOptions,
): Promise<void> {
  const progressInterval = Math.ceil(items.length / 100);
  let sliceStartMs = performance.now();
  for (const [index, item] of items.entries()) {
    if (signal.aborted) return;
    await processItem(item);
    if ((index + 1) % progressInterval === 0) onProgress(index + 1);
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The task was aborted');
}
