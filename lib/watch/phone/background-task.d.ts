import type { BackgroundServices } from './background-alerts';

/** Handles a watch message that reaches a killed app. Implemented by the `.ios.ts` and `.android.ts` files. */
export function registerWatchTask(services: BackgroundServices): void;
