import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

/** `failAfterApplying` is a write that reaches the disk but is reported as failed. */
export type CallOutcome = 'succeed' | 'fail' | 'failAfterApplying';

export interface QueuedStorage extends KeyValueStorage {
  /** Settles one queued call, in any order. Returns false if none is queued. */
  settleCall(index: number, outcome: CallOutcome): boolean;
}

/** No call takes effect until the test settles it. Dropping the object is a kill. */
export function createQueuedStorage(values: Map<string, string>): QueuedStorage {
  const queue: ((outcome: CallOutcome) => void)[] = [];

  function enqueueCall<T>(apply: () => T) {
    return new Promise<T>((resolve, reject) => {
      queue.push((outcome) => {
        if (outcome === 'succeed') return resolve(apply());
        if (outcome === 'failAfterApplying') apply();
        reject(new Error('Injected storage failure'));
      });
    });
  }

  return {
    getItem: (key) => enqueueCall(() => values.get(key) ?? null),
    setItem: (key, value) => enqueueCall(() => void values.set(key, value)),
    getAllKeys: () => enqueueCall(() => [...values.keys()]),
    // One call per key, because AsyncStorage's multi-key operations are not atomic.
    async multiRemove(keys) {
      for (const key of keys) await enqueueCall(() => values.delete(key));
    },
    settleCall(index, outcome) {
      if (queue.length === 0) return false;
      queue.splice(index % queue.length, 1)[0](outcome);
      return true;
    },
  };
}
