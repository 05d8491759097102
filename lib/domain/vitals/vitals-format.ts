import { joinParts } from '../text/text-format';
import { calculateNews2, type News2Parameter, type News2Patient, type News2Result } from './news2';
import { describeObservation, OBSERVATION_KEYS, type ObservationKey } from './observations';
import { READINGS } from './readings';
import type { Vitals } from './vitals';

export const NEWS2_LIMITS = 'NEWS2 is not for under-16s or pregnancy.';
export const NEWS2_NOT_APPLICABLE = 'NEWS2 not applicable';

function getParameterName(parameter: News2Parameter): string {
  if (parameter === 'onOxygen') return 'air or oxygen';
  return parameter === 'acvpu' ? 'consciousness' : READINGS[parameter].name;
}

export function formatParameterNames(parameters: News2Parameter[]): string {
  return parameters.map(getParameterName).join(', ');
}

export function formatSpo2Scale({ scale2 }: Vitals): string {
  return scale2 ? 'Scale 2' : 'Scale 1';
}

/** Returns, for example, `RR 22, SpO₂ 95% on air, BP 105/68, pulse 115, 38.5 °C, ACVPU A`. */
export function formatVitals(vitals: Vitals): string {
  const getPhrase = (key: ObservationKey): string | undefined =>
    describeObservation(key, vitals)?.phrase;
  const phrases = OBSERVATION_KEYS.filter((key) => key !== 'oxygen').map((key) =>
    key === 'spo2' ? joinParts([getPhrase(key), getPhrase('oxygen')], ' ') : getPhrase(key),
  );
  return joinParts(phrases, ', ');
}

/** Returns, for example, `NEWS2: 7 · red`, `Missing: temperature` or `Unrecordable: SpO₂`. */
export function formatNews2Result(result: News2Result): string {
  if (!result.isApplicable) return NEWS2_NOT_APPLICABLE;
  if (result.isComplete) return `NEWS2: ${result.score} · ${result.band}`;
  const { missing, unrecordable } = result;
  return joinParts([
    unrecordable.length > 0 && `Unrecordable: ${formatParameterNames(unrecordable)}`,
    missing.length > 0 && `Missing: ${formatParameterNames(missing)}`,
  ]);
}

/** Returns, for example, `3 points for pulse`, or null if no parameter scores 3. */
export function formatNews2Flag({ flagged }: News2Result): string | null {
  return flagged.length > 0 ? `3 points for ${formatParameterNames(flagged)}` : null;
}

/**
 * The text that is handed over: `NEWS2: 7 · red (adult score) · Scale 1`, or
 * `No NEWS2 · Missing: temperature · Scale 1`.
 */
export function formatNews2(vitals: Vitals, patient: News2Patient): string {
  const result = calculateNews2(vitals, patient);
  if (!result.isApplicable)
    return joinParts([NEWS2_NOT_APPLICABLE, vitals.scale2 && formatSpo2Scale(vitals)]);
  const resultText = formatNews2Result(result);
  return joinParts([
    result.isComplete ? `${resultText} (adult score)` : `No NEWS2 · ${resultText}`,
    formatSpo2Scale(vitals),
    formatNews2Flag(result),
  ]);
}
