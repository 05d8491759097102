import type { AppPage } from '../support/app-page';

/** A sequence of user actions that calls `capture` at each screen or state worth inspecting. */
export type ScreenScenario = (
  app: AppPage,
  capture: (stateName: string) => Promise<void>,
) => Promise<void>;
