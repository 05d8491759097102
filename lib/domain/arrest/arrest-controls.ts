import type { Drug } from '../catalogue/catalogue';
import type { Entry } from '../job/entry';
import type { Job } from '../job/job';
import { getJobIndex } from '../job/job-index';
import { isTimed } from '../time/time-order';
import { getRhythmEvents, isArrestEvent } from './cpr-periods';

const LEADING_DRUG_CODES = ['adrenaline-arrest', 'amiodarone'];

/** Returns the visible arrest drugs: adrenaline, amiodarone, then the rest in catalogue order. */
export function getArrestDrugs(drugs: Drug[]): Drug[] {
  const arrestDrugs = drugs.filter(({ isArrestDrug, isHidden }) => isArrestDrug && !isHidden);
  return [
    ...LEADING_DRUG_CODES.flatMap((code) => arrestDrugs.filter((drug) => drug.code === code)),
    ...arrestDrugs.filter(({ code }) => !LEADING_DRUG_CODES.includes(code)),
  ];
}

function isMechanicalCprEvent(entry: Entry): boolean {
  return isArrestEvent(entry, 'mechanicalCprOn') || isArrestEvent(entry, 'mechanicalCprOff');
}

/** The latest time decides, unless the last one entered has no time. */
export function isMechanicalCprOn(job: Job): boolean {
  const lastEntered = job.entries.findLast(isMechanicalCprEvent);
  const latest = lastEntered?.time
    ? getJobIndex(job).entries.findLast((entry) => isTimed(entry) && isMechanicalCprEvent(entry))
    : lastEntered;
  return latest !== undefined && isArrestEvent(latest, 'mechanicalCprOn');
}

export function getLatestRhythmCode(job: Job): string | null {
  return getRhythmEvents(job).findLast(isTimed)?.code ?? null;
}
