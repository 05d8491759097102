import {
  ARREST_EVENTS,
  createEventDetails,
  getDefaultUnit,
  type EventType,
  RHYTHM_EVENTS,
} from '@/lib/domain/catalogue/catalogue';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from '@/lib/domain/catalogue/default-catalogue';
import type {
  EntryContent,
  InitialEventAnswer,
  InitialEventCode,
  KnownTime,
  Phase,
} from '@/lib/domain/job/entry';
import type { Outcome } from '@/lib/domain/job/job';
import { EMPTY_VITALS, type Vitals } from '@/lib/domain/vitals/vitals';

export type Scenario = 'trauma' | 'arrest' | 'standDown';
type CreateContent = (time: KnownTime) => EntryContent;

/** An entry and its time in seconds from activation. */
export type ScriptStep = [offsetSeconds: number, createContent: CreateContent];

export interface Script {
  outcome: Outcome;
  /** The steps up to this offset make a job that is still on scene. */
  runningSeconds: number;
  steps: ScriptStep[];
  notes: Record<string, string>;
}

function stampPhase(phase: Phase): CreateContent {
  return (time) => ({ kind: 'phase', phase, ...time });
}

export function logEvent(eventType: EventType): CreateContent {
  return (time) => ({ kind: 'event', ...createEventDetails(eventType), ...time });
}

function logItem(code: string, dose?: string): CreateContent {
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

function logInitialEvent(code: InitialEventCode, answer: InitialEventAnswer | null): CreateContent {
  return (time) => ({ kind: 'initialEvent', code, answer, ...time });
}

function logVitals(vitals: Partial<Vitals>): CreateContent {
  return (time) => ({ kind: 'vitals', ...EMPTY_VITALS, ...vitals, isInHandover: true, ...time });
}

export const SCRIPTS: Record<Scenario, Script> = {
  trauma: {
    outcome: 'handover',
    runningSeconds: 1568,
    steps: [
      [0, stampPhase('activation')],
      [108, stampPhase('mobile')],
      [720, stampPhase('onScene')],
      [805, stampPhase('atPatient')],
      [
        900,
        logVitals({
          rr: 22,
          spo2: 95,
          onOxygen: false,
          sbp: 105,
          dbp: 68,
          pulse: 115,
          tempC: 36.4,
          acvpu: 'A',
        }),
      ],
      [990, logItem('iv-access')],
      [1030, logItem('fentanyl', '50')],
      [1155, logItem('fentanyl', '50')],
      [
        1260,
        logVitals({
          rr: 26,
          spo2: 93,
          onOxygen: true,
          sbp: 94,
          dbp: 60,
          pulse: 128,
          tempC: 36.1,
          acvpu: 'V',
        }),
      ],
      [1430, logItem('phea-induction')],
      [1442, logItem('ketamine', '80')],
      [1460, logItem('rocuronium', '80')],
      [1541, logItem('tube-confirmed')],
      [1620, logItem('txa', '1')],
      [1700, logItem('red-cells')],
      [1842, stampPhase('leavingScene')],
      [
        2200,
        logVitals({
          rr: 14,
          spo2: 99,
          onOxygen: true,
          sbp: 112,
          dbp: 70,
          pulse: 104,
          tempC: 36,
          acvpu: 'U',
        }),
      ],
      [3100, stampPhase('hospitalArrival')],
    ],
    notes: {
      age: 'About 40, male, 80 kg',
      'incident-time': 'About 10 minutes before the call',
      mechanism: 'Motorcycle into car',
      injuries: 'Head, right chest, right femur',
    },
  },
  arrest: {
    outcome: 'lifeExtinct',
    runningSeconds: 1448,
    steps: [
      [0, stampPhase('activation')],
      [75, stampPhase('mobile')],
      [540, stampPhase('onScene')],
      [590, stampPhase('atPatient')],
      [-120, logInitialEvent('arrestTime', null)],
      [120, logInitialEvent('bystanderCpr', 'yes')],
      [600, logEvent(ARREST_EVENTS.cprStart)],
      [640, logEvent(RHYTHM_EVENTS.vf)],
      [655, logEvent(ARREST_EVENTS.shock)],
      [780, logEvent(ARREST_EVENTS.shock)],
      [840, logItem('io-access')],
      [900, logEvent(ARREST_EVENTS.mechanicalCprOn)],
      [960, logItem('adrenaline-arrest', '1')],
      [1256, logItem('adrenaline-arrest', '1')],
      [1407, logItem('amiodarone', '300')],
      [1432, logEvent(ARREST_EVENTS.shock)],
      [1560, logEvent(ARREST_EVENTS.rosc)],
      [1800, logEvent(ARREST_EVENTS.reArrest)],
      [1830, logEvent(RHYTHM_EVENTS.asystole)],
      [3000, logEvent(ARREST_EVENTS.tor)],
    ],
    notes: { age: 'About 70, female', mechanism: 'Collapsed at home' },
  },
  standDown: {
    outcome: 'standDown',
    runningSeconds: 200,
    steps: [
      [0, stampPhase('activation')],
      [95, stampPhase('mobile')],
    ],
    notes: {},
  },
};
