/** iOS launches the whole app in the background for a watch's message, so it needs no task. */
export function registerWatchTask(): void {}
