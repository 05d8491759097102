import { type Phase, PHASES } from './job';
import type { Settings } from './settings';

/** Keeps `requiredTimings` in phase order. */
export function setTimingRequired(settings: Settings, phase: Phase, isRequired: boolean): Settings {
  const requiredTimings = PHASES.filter((other) =>
    other === phase ? isRequired : settings.requiredTimings.includes(other),
  );
  return { ...settings, requiredTimings };
}
