/** `failAfterApplying` is a write that reaches the disk but is reported as failed. */
export type CallOutcome = 'succeed' | 'fail' | 'failAfterApplying';

/** No call takes effect until the test settles it. Dropping the queue is a kill. */
export class CallQueue {
  private readonly calls: ((outcome: CallOutcome) => void)[] = [];

  /** `run` decides what each outcome does, and rejects the call by throwing. */
  enqueueWithOutcome<T>(run: (outcome: CallOutcome) => T | Promise<T>) {
    return new Promise<CallOutcome>((resolve) => this.calls.push(resolve)).then(run);
  }

  enqueue<T>(apply: () => T | Promise<T>) {
    return this.enqueueWithOutcome(async (outcome) => {
      if (outcome === 'succeed') return apply();
      if (outcome === 'failAfterApplying') await apply();
      throw new Error('Injected storage failure');
    });
  }

  /** Settles one queued call, in any order. Returns false if none is queued. */
  settleCall(index: number, outcome: CallOutcome) {
    if (this.calls.length === 0) return false;
    this.calls.splice(index % this.calls.length, 1)[0](outcome);
    return true;
  }
}
