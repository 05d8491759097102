import type { InitialEventAnswer, InitialEventCode, Timing } from './entry';
import type { JobEnd, NotConveyedReason, Outcome } from './job';
import type { AtmistSection } from './note-entry';

export const PHASE_LABELS: Record<Timing, string> = {
  incident: 'Incident',
  emergencyCall: '999 call',
  activation: 'Activation',
  mobile: 'Mobile',
  onScene: 'On scene',
  atPatient: 'At patient',
  leavingScene: 'Leaving scene',
  hospitalArrival: 'Hospital arrival',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  handover: 'Hospital handover',
  notConveyed: 'Not conveyed',
  standDown: 'Stand down',
  lifeExtinct: 'Life extinct',
};

export const SHORT_OUTCOME_LABELS: Record<Outcome, string> = {
  ...OUTCOME_LABELS,
  handover: 'Handover',
};

export const NOT_CONVEYED_REASON_LABELS: Record<NotConveyedReason, string> = {
  treatedOnScene: 'Treated on scene',
  refused: 'Refused',
  handedToCrew: 'Handed to another crew',
};

/** Returns the outcome with any reason: `Not conveyed (refused)`. */
export function formatOutcome({
  outcome,
  notConveyedReason,
}: Pick<JobEnd, 'outcome' | 'notConveyedReason'>): string {
  if (!notConveyedReason) return OUTCOME_LABELS[outcome];
  return `${OUTCOME_LABELS[outcome]} (${NOT_CONVEYED_REASON_LABELS[notConveyedReason].toLowerCase()})`;
}

export const ATMIST_LABELS: Record<AtmistSection, string> = {
  A: 'Age',
  T: 'Time',
  M: 'Mechanism',
  I: 'Injuries',
  S: 'Signs',
  T2: 'Treatment',
};

export const INITIAL_EVENT_LABELS: Record<InitialEventCode, string> = {
  arrestTime: 'Time of arrest',
  witnessed: 'Arrest witnessed',
  bystanderCpr: 'Bystander CPR',
  bystanderAed: 'Bystander AED',
};

export const INITIAL_ANSWER_LABELS: Record<InitialEventAnswer, string> = {
  yes: 'yes',
  no: 'no',
  bystander: 'by bystander',
  crew: 'by crew',
  unknown: 'unknown',
};

export function getPatientReachedLabel(isPatientReached: boolean): string {
  return isPatientReached ? 'Patient reached' : 'Patient not reached';
}
