import type { Drug } from '../catalogue/catalogue';
import type { Job } from '../job/job';
import { getRhythmEvents, isArrestEvent, isTimed } from './cpr-periods';

const LEADING_DRUG_CODES = ['adrenaline-arrest', 'amiodarone'];

/** Returns the visible arrest drugs: adrenaline, amiodarone, then the rest in catalogue order. */
export function getArrestDrugs(drugs: Drug[]): Drug[] {
  const arrestDrugs = drugs.filter(({ isArrestDrug, isHidden }) => isArrestDrug && !isHidden);
  return [
    ...LEADING_DRUG_CODES.flatMap((code) => arrestDrugs.filter((drug) => drug.code === code)),
    ...arrestDrugs.filter(({ code }) => !LEADING_DRUG_CODES.includes(code)),
  ];
}

/** Uses entry order, so the button alternates even after a backdated or no-time entry. */
export function isMechanicalCprOn(job: Job): boolean {
  const lastEntry = job.entries.findLast(
    (entry) => isArrestEvent(entry, 'mechanicalCprOn') || isArrestEvent(entry, 'mechanicalCprOff'),
  );
  return lastEntry !== undefined && isArrestEvent(lastEntry, 'mechanicalCprOn');
}

export function getLatestRhythmCode(job: Job): string | null {
  return getRhythmEvents(job).findLast(isTimed)?.code ?? null;
}
