import { type Phase, PHASES } from '../job/entry';
import { type MoveDirection, moveItem, upsertItem } from './list-updates';
import type { NoteHeading, Settings } from './settings';

/** Keeps `requiredTimings` in phase order. */
export function setTimingRequired(settings: Settings, phase: Phase, isRequired: boolean): Settings {
  const requiredTimings = PHASES.filter((other) =>
    other === phase ? isRequired : settings.requiredTimings.includes(other),
  );
  return { ...settings, requiredTimings };
}

/** Replaces the heading that has the same id, or appends `heading`. */
export function saveHeading(settings: Settings, heading: NoteHeading): Settings {
  const headings = upsertItem(settings.headings, heading, ({ id }) => id === heading.id);
  return { ...settings, headings };
}

export function deleteHeading(settings: Settings, headingId: string): Settings {
  return { ...settings, headings: settings.headings.filter(({ id }) => id !== headingId) };
}

export function moveHeading(
  settings: Settings,
  headingId: string,
  direction: MoveDirection,
): Settings {
  const { headings } = settings;
  const heading = headings.find(({ id }) => id === headingId);
  if (!heading) return settings;
  return { ...settings, headings: moveItem(headings, headings, heading, direction) };
}
