/** Runs Jest's fake timers until none is left, which fails if `promise` polls forever. */
export async function runToCompletion<T>(promise: Promise<T>) {
  await jest.runAllTimersAsync();
  return promise;
}
