import { ARREST_EVENTS, RHYTHM_EVENTS } from '@/lib/domain/catalogue/catalogue';

import {
  logEvent,
  logInitialEvent,
  logItem,
  logVitals,
  type Script,
  type ScriptStep,
  stampPhase,
} from './script-steps';

/** Returns steps whose offsets are in seconds, from steps whose offsets are in minutes. */
function convertMinutes(steps: ScriptStep[]): ScriptStep[] {
  return steps.map(([offsetMinutes, createContent]) => [offsetMinutes * 60, createContent]);
}

const logShock = logEvent(ARREST_EVENTS.shock);
const logAdrenaline = logItem('adrenaline-arrest', '1');
const VENTILATED = { rr: 16, onOxygen: true, acvpu: 'U' } as const;

/** On the way to hospital, with four drugs, a tourniquet, blood and six sets of vitals. */
// prettier-ignore
export const MAJOR_TRAUMA_SCRIPT: Script = {
  outcome: 'handover',
  callSign: 'Helimed 99',
  runningSeconds: 62 * 60,
  steps: convertMinutes([
    [0, stampPhase('activation')],
    [-12, stampPhase('incident')],
    [3, stampPhase('mobile')],
    [18, stampPhase('onScene')],
    [20, stampPhase('atPatient')],
    [22, logItem('tourniquet-on')],
    [26, logVitals({
      rr: 28, unrecordable: ['spo2'], sbp: 84, dbp: 50, pulse: 132, onOxygen: true, acvpu: 'P',
      gcs: { eyes: 1, verbal: 2, motor: 3 },
    })],
    [29, logItem('txa', '2')],
    [32, logVitals({ rr: 26, spo2: 94, onOxygen: true, sbp: 88, dbp: 52, pulse: 128 })],
    [33, logItem('red-cells')],
    [35, logItem('phea-induction')],
    [35, logItem('fentanyl', '80')],
    [35, logItem('ketamine', '80')],
    [35, logItem('rocuronium', '80')],
    [37, logItem('tube-confirmed')],
    [39, logVitals({ ...VENTILATED, spo2: 97, sbp: 92, dbp: 58, pulse: 124, etco2Kpa: 4.1, tempC: 35.8 })],
    [44, logVitals({ ...VENTILATED, spo2: 99, sbp: 104, dbp: 64, pulse: 112, etco2Kpa: 4.4 })],
    [46, logItem('ketamine', '20')],
    [48, logItem('red-cells')],
    [50, logVitals({ ...VENTILATED, spo2: 99, sbp: 108, dbp: 68, pulse: 108, etco2Kpa: 4.5 })],
    [53, logItem('ketamine', '20')],
    [55, stampPhase('leavingScene')],
    [60, logVitals({
      ...VENTILATED, spo2: 99, sbp: 112, dbp: 70, pulse: 104, etco2Kpa: 4.5, tempC: 35.9,
      gcs: { eyes: 1, verbal: 'T', motor: 1 },
    })],
    [79, stampPhase('hospitalArrival')],
  ]),
  notes: {
    age: 'About 40, male, 80 kg',
    mechanism: 'Motorcycle into car',
    injuries: 'Head, right chest, right femur',
    history: 'None known',
    treatment: 'Needs trauma team and blood',
  },
};

/** On the way to hospital, with ROSC after five shocks and four doses of adrenaline. */
// prettier-ignore
export const SHOCKABLE_ARREST_SCRIPT: Script = {
  outcome: 'handover',
  callSign: 'Medic 21',
  runningSeconds: 46 * 60,
  steps: convertMinutes([
    [0, stampPhase('activation')],
    [-3, logInitialEvent('arrestTime', null)],
    [-3, logInitialEvent('witnessed', 'bystander')],
    [-1, logInitialEvent('bystanderCpr', 'yes')],
    [7, stampPhase('onScene')],
    [8, stampPhase('atPatient')],
    [8, logEvent(ARREST_EVENTS.cprStart)],
    [9, logEvent(RHYTHM_EVENTS.vf)],
    [9, logShock],
    [11, logShock],
    [12, logItem('io-access')],
    [13, logShock],
    [14, logAdrenaline],
    [15, logItem('amiodarone', '300')],
    [18, logAdrenaline],
    [19, logShock],
    [22, logAdrenaline],
    [26, logAdrenaline],
    [27, logShock],
    [29, logEvent(ARREST_EVENTS.rosc)],
    [32, logVitals({ ...VENTILATED, spo2: 92, sbp: 86, dbp: 54, pulse: 118, etco2Kpa: 5.8 })],
    [41, stampPhase('leavingScene')],
    [44, logVitals({ ...VENTILATED, spo2: 96, sbp: 108, dbp: 66, pulse: 98, etco2Kpa: 4.9, tempC: 35.6 })],
    [58, stampPhase('hospitalArrival')],
  ]),
  notes: { age: 'About 60, male', mechanism: 'Chest pain, then collapsed' },
};
