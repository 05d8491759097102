import {
  createEventDetails,
  getDefaultUnit,
  type EventType,
} from '@/lib/domain/catalogue/catalogue';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from '@/lib/domain/catalogue/default-catalogue';
import type {
  EntryContent,
  InitialEventAnswer,
  InitialEventCode,
  KnownTime,
  Timing,
} from '@/lib/domain/job/entry';
import type { Outcome } from '@/lib/domain/job/job';
import { EMPTY_VITALS, type Vitals } from '@/lib/domain/vitals/vitals';

type CreateContent = (time: KnownTime) => EntryContent;

/** An entry and its time in seconds from activation. */
export type ScriptStep = [offsetSeconds: number, createContent: CreateContent];

export interface Script {
  outcome: Outcome;
  callSign?: string;
  /** The steps up to this offset make a job that is still on scene. */
  runningSeconds: number;
  steps: ScriptStep[];
  notes: Record<string, string>;
}

export function stampPhase(phase: Timing): CreateContent {
  return (time) => ({ kind: 'phase', phase, ...time });
}

export function logEvent(eventType: EventType): CreateContent {
  return (time) => ({ kind: 'event', ...createEventDetails(eventType), ...time });
}

export function logItem(code: string, dose?: string): CreateContent {
  const item = [...DEFAULT_DRUGS, ...DEFAULT_INTERVENTIONS].find((other) => other.code === code);
  if (!item) throw new Error(`No catalogue item has code "${code}"`);
  if (item.category !== 'drug' || !dose) return logEvent(item);
  return (time) => ({
    kind: 'event',
    ...createEventDetails(item),
    dose,
    unit: getDefaultUnit(item) ?? 'g',
    route: 'IV',
    ...time,
  });
}

export function logInitialEvent(
  code: InitialEventCode,
  answer: InitialEventAnswer | null,
): CreateContent {
  return (time) => ({ kind: 'initialEvent', code, answer, ...time });
}

export function logVitals(vitals: Partial<Vitals>): CreateContent {
  return (time) => ({ kind: 'vitals', ...EMPTY_VITALS, ...vitals, isInHandover: true, ...time });
}
